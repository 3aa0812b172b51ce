import type { Dhikr } from '@remembrance/content/types/adhkar';

import { PERSONAL_CATEGORY_ID, type CategoryId } from './categories';
import type { EditableFields, Override, PersonalEntry } from './dhikr-records';

/** Only the catalog's own wording, where `userText` is null, may be shown with its citation and meaning. */
type Wording = { userText: null; original: Dhikr } | { userText: string; original: Dhikr | null };

/** A catalog entry with the user's changes, or an entry of My Adhkar. */
export type ResolvedDhikr = { id: string; categoryId: CategoryId } & Omit<EditableFields, 'text'> & Wording;

/** Returns null for a deleted entry. */
export function resolveCatalogEntry(original: Dhikr, override: Override = {}): ResolvedDhikr | null {
  if (override.isDeleted) return null;
  return {
    id: original.id,
    categoryId: original.categoryId,
    repeatTarget: override.repeatTarget ?? original.repeatTarget,
    color: override.color ?? null,
    note: override.note ?? '',
    userText: override.text ?? null,
    original,
  };
}

/** `original` is the catalog entry of `entry.origin`, or null if the catalog has none. */
export function resolvePersonalEntry(
  id: string,
  entry: PersonalEntry,
  original: Dhikr | null,
): ResolvedDhikr {
  const { text, repeatTarget, color, note, origin } = entry;
  const wording: Wording =
    original !== null && !origin?.isEdited ? { userText: null, original } : { userText: text, original };
  return { id, categoryId: PERSONAL_CATEGORY_ID, repeatTarget, color, note, ...wording };
}

/** Returns the `fields` that differ from `defaults`, so that a catalog update reaches the others. */
export function createOverride(
  { text, repeatTarget, color, note }: EditableFields,
  defaults: Pick<EditableFields, 'text' | 'repeatTarget'>,
): Override | undefined {
  const override: Override = {
    ...(text !== defaults.text && { text }),
    ...(repeatTarget !== defaults.repeatTarget && { repeatTarget }),
    ...(color !== null && { color }),
    ...(note !== '' && { note }),
  };
  return Object.keys(override).length > 0 ? override : undefined;
}
