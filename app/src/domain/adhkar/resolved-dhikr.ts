import {
  PERSONAL_CATEGORY_ID,
  type Dhikr,
  type QuranPassage,
  type CategoryId,
} from '@remembrance/content/types/adhkar';

import type { EditableFields, Override, PersonalEntry } from './dhikr-records';

const MAX_CARD_WORD_COUNT = 200;

/** Only the catalog's own wording, where `userText` is null, may be shown with its title, citation and meaning. */
type Wording = { userText: null; original: Dhikr } | { userText: string; original: Dhikr | null };

/** A catalog entry with the user's changes, or an entry of My Adhkar. */
export type ResolvedDhikr = { id: string; categoryId: CategoryId } & Omit<EditableFields, 'text'> & Wording;

/** Returns the catalog entry whose wording `dhikr` has, or null if the user wrote or changed the text. */
export function getUneditedOriginal(dhikr: ResolvedDhikr): Dhikr | null {
  return dhikr.userText === null ? dhikr.original : null;
}

export function getPassage(dhikr: ResolvedDhikr): QuranPassage | null {
  const original = getUneditedOriginal(dhikr);
  return original?.kind === 'quran' ? original.passage : null;
}

/** Returns the passage of `dhikr` if it is too long for a card, and is read in the Quran reader. */
export function getLongPassage(dhikr: ResolvedDhikr): QuranPassage | null {
  const passage = getPassage(dhikr);
  return passage && passage.wordCount > MAX_CARD_WORD_COUNT ? passage : null;
}

/** Returns null for a deleted entry. */
export function resolveCatalogEntry(original: Dhikr, override: Override = {}): ResolvedDhikr | null {
  if (override.isDeleted) return null;
  return {
    id: original.id,
    categoryId: original.categoryId,
    title: override.title,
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
  const { title, text, repeatTarget, color, note, origin } = entry;
  const wording: Wording =
    original !== null && !origin?.isEdited ? { userText: null, original } : { userText: text, original };
  return { id, categoryId: PERSONAL_CATEGORY_ID, title, repeatTarget, color, note, ...wording };
}

/** Returns the `fields` that differ from `defaults`, so that a catalog update reaches the others. */
export function createOverride(
  { title, text, repeatTarget, color, note }: EditableFields,
  defaults: Pick<EditableFields, 'text' | 'repeatTarget'>,
): Override | undefined {
  const override: Override = {
    ...(title !== undefined && { title }),
    ...(text !== defaults.text && { text }),
    ...(repeatTarget !== defaults.repeatTarget && { repeatTarget }),
    ...(color !== null && { color }),
    ...(note !== '' && { note }),
  };
  return Object.keys(override).length > 0 ? override : undefined;
}
