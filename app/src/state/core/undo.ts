import { atom } from 'jotai/vanilla';

export interface UndoableChange {
  /** What the undo bar says about the change. */
  message: string;
  undoChange: () => void;
}

/** The changes that the undo bar offers, oldest first. */
export const undoStackAtom = atom<UndoableChange[]>([]);

/** Shows the undo bar on the focused screen. Earlier changes are offered again once `change` is undone. */
export const pushUndoAtom = atom(null, (_get, set, change: UndoableChange) =>
  set(undoStackAtom, (changes) => [...changes, change]),
);

export const undoLastChangeAtom = atom(null, (get, set) => {
  const changes = get(undoStackAtom);
  set(undoStackAtom, changes.slice(0, -1));
  changes.at(-1)?.undoChange();
});

export const clearUndoStackAtom = atom(null, (_get, set) => set(undoStackAtom, []));
