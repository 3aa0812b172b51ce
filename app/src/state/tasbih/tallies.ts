import { atom } from 'jotai/vanilla';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import {
  addToTally,
  EMPTY_TALLY,
  getTallyProgress,
  mergeTallies,
  tallySchema,
} from '../../domain/tasbih/tally';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { createStoredCollection } from '../storage/stored-atoms';

/** One record per phrase ID. */
export const tallies = createStoredCollection({
  key: 'tasbihTallies',
  version: 1,
  schema: tallySchema,
  isBackedUp: true,
  merge: mergeTallies,
  emptyRecord: EMPTY_TALLY,
  summary: {
    icon: 'beads',
    getLabel: (t) => t('backup.summary.items.tasbihCount'),
    countItems: (tally) => tally.lifetimeCount,
  },
});

export const getTallyAtom = createAtomFamily((phraseId: string) =>
  atom((get) => get(tallies.getRecordAtom(phraseId)) ?? EMPTY_TALLY),
);

export const incrementTallyAtom = atom(null, (get, set, { id, target }: TasbihPhrase) => {
  const tally = addToTally(get(getTallyAtom(id)), 1);
  set(tallies.getRecordAtom(id), tally);
  get(servicesAtom).haptics.playPattern(getTallyProgress(tally, target).count === target ? 'success' : 'tap');
});

/** Does not undo a tap that was counted towards an earlier target. */
export const decrementTallyAtom = atom(null, (get, set, { id, target }: TasbihPhrase) => {
  const tally = get(getTallyAtom(id));
  if (getTallyProgress(tally, target).count > 0) set(tallies.getRecordAtom(id), addToTally(tally, -1));
});

export const resetSessionAtom = atom(null, (get, set, phraseId: string) => {
  const { lifetimeCount } = get(getTallyAtom(phraseId));
  set(tallies.getRecordAtom(phraseId), { sessionCount: 0, lifetimeCount });
});
