import type { PassageTranslation } from '@remembrance/content/adhkar/segments';
import { TRANSLITERATION_EDITION } from '@remembrance/content/editions/editions';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';

import { defaultTranslationIdAtom } from './edition-choices';
import { getEditionTextAtom } from './edition-texts';

// The editions for the Quran passages in adhkar and cards. Each is null until its first read has loaded it.

export const passageTranslationAtom = atom((get): PassageTranslation | null => {
  const id = get(defaultTranslationIdAtom);
  const text = get(getEditionTextAtom(id)).value;
  return text ? { id, text } : null;
});

export const transliterationAtom = atom(
  (get) => get(getEditionTextAtom(TRANSLITERATION_EDITION.id)).value ?? null,
);

const nullAtom = atom(null);

export function usePassageTranslation(isShown: boolean): PassageTranslation | null {
  return useAtomValue(isShown ? passageTranslationAtom : nullAtom);
}
