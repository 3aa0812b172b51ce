import type { CategoryId } from '@remembrance/content/types/adhkar';
import { atom, type Atom, type Getter, type PrimitiveAtom } from 'jotai/vanilla';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { isDhikrDone } from './counts';
import { isDhikrDue, isDhikrListed } from './listed-adhkar';
import { getScopeAtom } from './reader-settings';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

/** An interval in which a tap does not count. */
export interface TapPause {
  /** `finishing`: the finished card is still in place. `reading`: the next one has just come into view. */
  reason: 'finishing' | 'reading' | 'returning';
  cancelTimeout: () => void;
}

/** The count that finished a dhikr. `step` is above 1 if it was marked as done. */
export interface Completion {
  dhikrId: string;
  step: number;
}

interface Selection {
  dhikrId: string;
  /** True if the user touched the card or scrolled to it. */
  isInView: boolean;
}

/** The state of one visit to a category. Its actions are in reader-actions.ts. */
export interface ReaderSession {
  categoryId: CategoryId;
  adhkarAtom: Atom<ResolvedDhikr[]>;
  /** The dhikr of the pinned counter: the selected one, or else the first unfinished one. */
  currentDhikrAtom: Atom<ResolvedDhikr | null>;
  selectionAtom: PrimitiveAtom<Selection | null>;
  /** The ID of the current dhikr, or 'end' without one. Undefined if the user selected it where it is. */
  scrollTargetAtom: Atom<string | undefined>;
  /** The one card that is not collapsed although it is done. */
  expandedIdAtom: PrimitiveAtom<string | null>;
  pauseAtom: PrimitiveAtom<TapPause | null>;
  /** Newest first. */
  completionsAtom: PrimitiveAtom<Completion[]>;
}

export function isDhikrPending(get: Getter, dhikr: ResolvedDhikr): boolean {
  return isDhikrDue(get, dhikr) && !isDhikrDone(get, dhikr);
}

/** The dhikr `linkedId` starts as the current one, and is listed even if the settings leave it out. */
export function createReaderSession(categoryId: CategoryId, linkedId: string | null = null): ReaderSession {
  const selectionAtom = atom<Selection | null>(
    linkedId === null ? null : { dhikrId: linkedId, isInView: false },
  );
  const expandedIdAtom = atom(linkedId);
  const adhkarAtom = atom((get) =>
    get(getCategoryAdhkarAtom(categoryId)).filter(
      (dhikr) => dhikr.id === linkedId || isDhikrListed(get, dhikr, get(getScopeAtom(categoryId))),
    ),
  );
  const adhkarByIdAtom = atom((get) => new Map(get(adhkarAtom).map((dhikr) => [dhikr.id, dhikr])));
  const currentDhikrAtom = atom((get) => {
    const selection = get(selectionAtom);
    const selectedDhikr = selection && get(adhkarByIdAtom).get(selection.dhikrId);
    if (selectedDhikr && (!isDhikrDone(get, selectedDhikr) || selectedDhikr.id === get(expandedIdAtom)))
      return selectedDhikr;
    return get(adhkarAtom).find((dhikr) => isDhikrPending(get, dhikr)) ?? null;
  });
  const scrollTargetAtom = atom((get) => {
    const selection = get(selectionAtom);
    const currentId = get(currentDhikrAtom)?.id ?? 'end';
    return selection?.isInView && selection.dhikrId === currentId ? undefined : currentId;
  });
  return {
    categoryId,
    adhkarAtom,
    currentDhikrAtom,
    selectionAtom,
    scrollTargetAtom,
    expandedIdAtom,
    pauseAtom: atom<TapPause | null>(null),
    completionsAtom: atom<Completion[]>([]),
  };
}
