import { estimateDurationSeconds, estimateTextSeconds } from '@remembrance/content/adhkar/duration';
import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { secondsInMinute } from 'date-fns/constants';
import { atom, type Atom } from 'jotai/vanilla';

import type { Scope } from '../../domain/adhkar/reader-settings';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { createAtomFamily } from '../core/atom-family';
import { readCount } from './counts';
import { listDueAdhkar } from './listed-adhkar';
import { getScopeAtom } from './reader-settings';
import { createSumAtom } from './sum-atom';

/** Estimates the time to say `dhikr` once. */
export function estimateRepetitionSeconds(dhikr: ResolvedDhikr): number {
  return dhikr.userText === null
    ? estimateDurationSeconds(dhikr.original, 1)
    : estimateTextSeconds(dhikr.userText);
}

function createMinutesAtom(categoryId: CategoryId, scope: Scope): Atom<number> {
  // The estimate would count the words of up to 1,000 long texts.
  if (categoryId === PERSONAL_CATEGORY_ID) return atom(0);
  const secondsAtom = createSumAtom(
    (get) => listDueAdhkar(get, categoryId, scope),
    (get, dhikr) => (dhikr.repeatTarget - readCount(get, dhikr)) * estimateRepetitionSeconds(dhikr),
  );
  return atom((get) => Math.ceil(get(secondsAtom) / secondsInMinute));
}

/** The minutes that the unfinished repetitions of each scope take, rounded up. My Adhkar has no estimate, so 0. */
export const getScopeMinutesAtoms = createAtomFamily(
  (categoryId: CategoryId): Record<Scope, Atom<number>> => ({
    essentials: createMinutesAtom(categoryId, 'essentials'),
    all: createMinutesAtom(categoryId, 'all'),
  }),
);

export const getRemainingMinutesAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get) => get(getScopeMinutesAtoms(categoryId)[get(getScopeAtom(categoryId))])),
);
