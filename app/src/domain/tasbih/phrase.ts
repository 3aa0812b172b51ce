import type { EditionLanguage } from '@remembrance/content/types/edition';
import * as v from 'valibot';

import { targetSchema } from '../adhkar/form-fields';
import { limitCodePoints } from '../storage/primitive-schemas';

export const MAX_PHRASE_COUNT = 50;
export const MAX_PHRASE_LENGTH = 500;
export const DEFAULT_PHRASE_TARGET = 33;

const storedPhraseSchema = v.object({
  id: v.string(),
  /** Null while the phrase has the wording of the catalog entry `id`. */
  text: v.nullable(v.pipe(v.string(), v.nonEmpty(), limitCodePoints(MAX_PHRASE_LENGTH))),
  target: targetSchema,
});

export const storedPhrasesSchema = v.pipe(v.array(storedPhraseSchema), v.maxLength(MAX_PHRASE_COUNT));

export type StoredPhrase = v.InferOutput<typeof storedPhraseSchema>;

export interface TasbihPhrase {
  id: string;
  text: string;
  /** Null for a text that the user wrote or edited. */
  meaning: { text: string; language: EditionLanguage } | null;
  target: number;
}

export type PhraseFields = Pick<TasbihPhrase, 'text' | 'target'>;
