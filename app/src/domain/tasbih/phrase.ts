import type { EditionLanguage } from '@remembrance/content/types/edition';
import { z } from 'zod';

import { targetSchema } from '../adhkar/form-fields';

export const MAX_PHRASE_COUNT = 50;
export const MAX_PHRASE_LENGTH = 500;
export const DEFAULT_PHRASE_TARGET = 33;

const storedPhraseSchema = z.object({
  id: z.string(),
  /** Null while the phrase has the wording of the catalog entry `id`. */
  text: z.string().min(1).max(MAX_PHRASE_LENGTH).nullable(),
  target: targetSchema,
});

export const storedPhrasesSchema = z.array(storedPhraseSchema).max(MAX_PHRASE_COUNT);

export type StoredPhrase = z.infer<typeof storedPhraseSchema>;

export interface TasbihPhrase {
  id: string;
  text: string;
  /** Null for a text that the user wrote or edited. */
  meaning: { text: string; language: EditionLanguage } | null;
  target: number;
}

export type PhraseFields = Pick<TasbihPhrase, 'text' | 'target'>;
