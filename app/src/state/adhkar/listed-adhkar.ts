import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { atom, type Getter } from 'jotai/vanilla';

import type { Scope } from '../../domain/adhkar/reader-settings';
import { getUneditedOriginal, type ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { createAtomFamily } from '../core/atom-family';
import { lastPrayerNameAtom } from './last-prayer';
import { getScopeAtom, hidesDisputedAtom } from './reader-settings';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

/** True for a disputed entry while the setting hides those. An edited entry or a copy is never hidden. */
export function isDhikrHidden(get: Getter, dhikr: ResolvedDhikr): boolean {
  const isDisputed = getUneditedOriginal(dhikr)?.dispute !== undefined;
  return isDisputed && dhikr.categoryId !== PERSONAL_CATEGORY_ID && get(hidesDisputedAtom);
}

export function isDhikrListed(get: Getter, dhikr: ResolvedDhikr, scope: Scope): boolean {
  return scope === 'essentials' ? dhikr.original?.isEssential === true : !isDhikrHidden(get, dhikr);
}

/** False for an after-prayer dhikr of other prayers than the last one. */
export function isDhikrDue(get: Getter, { categoryId, original }: ResolvedDhikr): boolean {
  if (categoryId !== 'after-prayer' || original?.prayers === undefined) return true;
  const prayerName = get(lastPrayerNameAtom);
  return prayerName === null || original.prayers.some((name) => name === prayerName);
}

export function listDueAdhkar(get: Getter, categoryId: CategoryId, scope: Scope): ResolvedDhikr[] {
  return get(getCategoryAdhkarAtom(categoryId)).filter(
    (dhikr) => isDhikrListed(get, dhikr, scope) && isDhikrDue(get, dhikr),
  );
}

/** The adhkar that make up the progress of a category, in its selected scope. */
export const getDueAdhkarAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get) => listDueAdhkar(get, categoryId, get(getScopeAtom(categoryId)))),
);
