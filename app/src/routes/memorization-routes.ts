import type { VerseSpan } from '../domain/memorization/memorized-spans';
import type { Passage } from '../domain/recitation/passage-sequence';

export type MemorizationRoutes = {
  Memorization: undefined;
  MemorizedPassages: undefined;
  Learn: { passage: Passage } | undefined;
  /** A revision ends with a rating. */
  Recall: { span: VerseSpan; isRevision?: boolean };
  WeakVerses: undefined;
};
