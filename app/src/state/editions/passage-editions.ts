import type { PassageTranslation } from '@remembrance/content/adhkar/segments';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';

import { defaultTranslationIdAtom } from './edition-choices';
import { getEditionTextAtom } from './edition-texts';

/** The translation of the Quran passages in adhkar and cards. Null until its first read has loaded it. */
export const passageTranslationAtom = atom((get): PassageTranslation | null => {
  const id = get(defaultTranslationIdAtom);
  const text = get(getEditionTextAtom(id)).value;
  return text ? { id, text } : null;
});

const nullAtom = atom(null);

export function usePassageTranslation(isShown: boolean): PassageTranslation | null {
  return useAtomValue(isShown ? passageTranslationAtom : nullAtom);
}
