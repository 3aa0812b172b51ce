import { atom } from 'jotai/vanilla';

import { createInjectedAtom } from '../core/injected-atom';
import type { Journal } from './journal';
import { repositoryAtom } from './repository';
import type { StorageChange } from './storage-changes';

export const journalAtom = createInjectedAtom<Journal>('journalAtom');

/** Stores `changes` from the journal, and updates every stored atom in one step. */
export const applyCommittedChangesAtom = atom(null, (get, set, changes: StorageChange[]) => {
  // Enqueued first, so that a value written by a subscriber of the new data is not overwritten.
  const completion = get(journalAtom).applyChanges(changes);
  set(repositoryAtom, get(repositoryAtom).copyWithChanges(changes));
  return completion;
});

/** Applies all of `changes`, or applies none and rejects with the storage error. Calls must not overlap. */
export const writeAtomicallyAtom = atom(null, async (get, set, changes: StorageChange[]) => {
  await get(journalAtom).commitChanges(changes);
  await set(applyCommittedChangesAtom, changes);
});
