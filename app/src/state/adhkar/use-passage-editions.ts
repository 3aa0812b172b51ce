import type { PassageTranslation } from '@remembrance/content/adhkar/segments';
import type { EditionText } from '@remembrance/content/types/edition';
import { useAtomValue } from 'jotai/react';

import { usePassageTranslation, useTransliteration } from '../editions/passage-editions';
import { readerSettingsAtom } from './reader-settings';

interface PassageEditions {
  translation: PassageTranslation | null;
  transliteration: EditionText | null;
}

/** Loads the editions that the reading options show, if `isNeeded`. Each is null until it has loaded. */
export function usePassageEditions(isNeeded: boolean): PassageEditions {
  const { showsTranslation, showsTransliteration } = useAtomValue(readerSettingsAtom);
  return {
    translation: usePassageTranslation(isNeeded && showsTranslation),
    transliteration: useTransliteration(isNeeded && showsTransliteration),
  };
}
