import { findDhikr, listAdhkar } from '@remembrance/content/adhkar/catalog';
import { getDhikrTitle } from '@remembrance/content/adhkar/localized-texts';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { PERSONAL_CATEGORY_ID, type Dhikr, type CategoryId } from '@remembrance/content/types/adhkar';
import type { Language } from '@remembrance/content/types/language';
import { atom, type Getter } from 'jotai/vanilla';

import type { PersonalEntry } from '../../domain/adhkar/dhikr-records';
import { applyOrder } from '../../domain/adhkar/order';
import {
  getUneditedOriginal,
  resolveCatalogEntry,
  resolvePersonalEntry,
  type ResolvedDhikr,
} from '../../domain/adhkar/resolved-dhikr';
import { createAtomFamily } from '../core/atom-family';
import { lastPrayerNameAtom } from './last-prayer';
import { orders, overrides, personalEntries } from './records';

/** Returns `original` with the `repeatTarget` that follows the last prayer, if that prayer is known. */
function applyLastPrayer(get: Getter, original: Dhikr): Dhikr {
  if (original.repeatTargetByPrayer === undefined) return original;
  const prayerName = get(lastPrayerNameAtom);
  const repeatTarget = prayerName && original.repeatTargetByPrayer[prayerName];
  return repeatTarget ? { ...original, repeatTarget } : original;
}

function applyOverride(get: Getter, original: Dhikr): ResolvedDhikr | null {
  return resolveCatalogEntry(applyLastPrayer(get, original), get(overrides.getRecordAtom(original.id)));
}

function resolveWithOrigin(id: string, entry: PersonalEntry): ResolvedDhikr {
  return resolvePersonalEntry(id, entry, entry.origin && findDhikr(entry.origin.id));
}

function listInDefaultOrder(get: Getter, categoryId: CategoryId): ResolvedDhikr[] {
  if (categoryId !== PERSONAL_CATEGORY_ID)
    return listAdhkar(categoryId).flatMap((original) => applyOverride(get, original) ?? []);
  return get(personalEntries.idsAtom)
    .flatMap((id) => {
      const entry = get(personalEntries.getRecordAtom(id));
      return entry === undefined ? [] : [{ id, entry }];
    })
    .sort((first, second) => first.entry.sequenceNumber - second.entry.sequenceNumber)
    .map(({ id, entry }) => resolveWithOrigin(id, entry));
}

/** The adhkar of a category in the user's order, without the deleted ones. */
export const getCategoryAdhkarAtom = createAtomFamily((categoryId: CategoryId) => {
  // A separate atom keeps the identity of each dhikr through a change of order.
  const defaultOrderAtom = atom((get) => listInDefaultOrder(get, categoryId));
  return atom((get) => applyOrder(get(defaultOrderAtom), get(orders.getRecordAtom(categoryId))));
});

/** The atom's value is null for an unknown or deleted `id`. */
export const getDhikrAtom = createAtomFamily((id: string) =>
  atom((get): ResolvedDhikr | null => {
    const entry = get(personalEntries.getRecordAtom(id));
    if (entry !== undefined) return resolveWithOrigin(id, entry);
    const original = findDhikr(id);
    return original && applyOverride(get, original);
  }),
);

/** Returns the recited words in standard Unicode. A Quran entry loads its surah. */
export function getPlainText(dhikr: ResolvedDhikr): string {
  return dhikr.userText === null ? resolveDhikrText(dhikr.original).plainText : dhikr.userText;
}

/** Returns the user's title, else the catalog's while the text is unchanged, else null. */
export function findTitle(dhikr: ResolvedDhikr, language: Language): string | null {
  const original = getUneditedOriginal(dhikr);
  return dhikr.title ?? (original && getDhikrTitle(original, language));
}
