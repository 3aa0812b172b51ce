import { isValidReference } from '@remembrance/content/quran/positions';
import { z } from 'zod';

export const verseReferenceSchema = z.object({ surah: z.int(), ayah: z.int() }).refine(isValidReference);
