import { z } from 'zod';

/** Keeps the text of every language, also one that this version does not offer. */
export const localizedTextSchema = z.object({ en: z.string(), ar: z.string() }).catchall(z.string());
