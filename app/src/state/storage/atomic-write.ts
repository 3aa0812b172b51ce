import { atom } from 'jotai/vanilla';

import { createInjectedAtom } from '../core/injected-atom';
import type { WriteAheadLog } from './write-ahead-log';
import { repositoryAtom } from './repository';
import type { StorageChange } from './storage-changes';

export const writeAheadLogAtom = createInjectedAtom<WriteAheadLog>('writeAheadLogAtom');

/** Stores `changes` from the write-ahead log, and updates every stored atom in one step. */
export const applyCommittedChangesAtom = atom(null, (get, set, changes: StorageChange[]) => {
  // Enqueued first, so that a value written by a subscriber of the new data is not overwritten.
  const completion = get(writeAheadLogAtom).applyChanges(changes);
  set(repositoryAtom, get(repositoryAtom).copyWithChanges(changes));
  return completion;
});

/** Applies all of `changes`, or applies none and rejects with the storage error. Calls must not overlap. */
export const writeAtomicallyAtom = atom(null, async (get, set, changes: StorageChange[]) => {
  await get(writeAheadLogAtom).commitChanges(changes);
  await set(applyCommittedChangesAtom, changes);
});
