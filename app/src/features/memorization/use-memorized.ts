import { useAtomValue, useSetAtom } from 'jotai/react';

import { containsSpan, type VerseSpan } from '../../domain/memorization/memorized-spans';
import {
  markMemorizedAtom,
  memorizedSpansAtom,
  unmarkMemorizedAtom,
} from '../../state/memorization/memorized';

/** Returns whether all of `span` is memorized, and a function that toggles that. */
export function useMemorized(span: VerseSpan): [boolean, () => void] {
  const isMemorized = containsSpan(useAtomValue(memorizedSpansAtom), span);
  const updateSpan = useSetAtom(isMemorized ? unmarkMemorizedAtom : markMemorizedAtom);
  return [isMemorized, () => updateSpan(span)];
}
