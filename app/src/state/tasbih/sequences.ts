import { atom, type Getter, type Setter } from 'jotai/vanilla';
import * as v from 'valibot';

import { integerSchema } from '../../domain/storage/primitive-schemas';
import {
  getSequencePosition,
  locateNextTap,
  SEQUENCE_IDS,
  type SequenceId,
} from '../../domain/tasbih/sequence';
import { addToLifetime } from '../../domain/tasbih/tally';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { createStoredCollection } from '../storage/stored-atoms';
import { selectedPhraseIdAtom, storedPhrasesAtom } from './phrases';
import { getTallyAtom, tallies } from './tallies';

/** The taps of each sequence since its last reset. */
export const sequenceTapCounts = createStoredCollection({
  key: 'tasbihSequenceTapCounts',
  version: 1,
  schema: v.pipe(integerSchema, v.minValue(0)),
  isBackedUp: true,
  merge: (localCount, remoteCount) => Math.max(localCount, remoteCount),
});

export const getSequenceTapCountAtom = createAtomFamily((id: SequenceId) =>
  atom((get) => get(sequenceTapCounts.getRecordAtom(id)) ?? 0),
);

/** Null while a single phrase is selected. */
export const selectedSequenceIdAtom = atom(
  (get) => SEQUENCE_IDS.find((id) => id === get(selectedPhraseIdAtom)) ?? null,
);

/** Changes the lifetime total of the phrase of tap `tapIndex`, unless the user deleted or rewrote that phrase. */
function updatePhraseTotal(get: Getter, set: Setter, id: SequenceId, tapIndex: number, step: 1 | -1): void {
  const { phraseId } = locateNextTap(id, tapIndex);
  if (get(storedPhrasesAtom).some((phrase) => phrase.id === phraseId && phrase.text === null))
    set(tallies.getRecordAtom(phraseId), addToLifetime(get(getTallyAtom(phraseId)), step));
}

export const incrementSequenceAtom = atom(null, (get, set, id: SequenceId) => {
  const tapCount = get(getSequenceTapCountAtom(id));
  updatePhraseTotal(get, set, id, tapCount, 1);
  set(sequenceTapCounts.getRecordAtom(id), tapCount + 1);
  const { count, target } = getSequencePosition(id, tapCount + 1);
  const { haptics } = get(servicesAtom);
  if (count === target) haptics.playPattern('completion');
  else haptics.playPattern(count === 0 ? 'success' : 'tap');
});

export const decrementSequenceAtom = atom(null, (get, set, id: SequenceId) => {
  const tapCount = get(getSequenceTapCountAtom(id));
  if (tapCount === 0) return;
  updatePhraseTotal(get, set, id, tapCount - 1, -1);
  set(sequenceTapCounts.getRecordAtom(id), tapCount - 1);
});

export const resetSequenceAtom = atom(null, (_get, set, id: SequenceId) =>
  set(sequenceTapCounts.getRecordAtom(id), undefined),
);
