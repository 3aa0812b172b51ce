import * as v from 'valibot';

/** Keeps the text of every language, also one that this version does not offer. */
export const localizedTextSchema = v.objectWithRest({ en: v.string(), ar: v.string() }, v.string());
