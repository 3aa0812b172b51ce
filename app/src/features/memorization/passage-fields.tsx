import { getSurah } from '@remembrance/content/quran/surahs';
import { useState, type ReactNode } from 'react';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { suggestPassage } from '../../state/memorization/drill';
import { listAyahFields } from '../../state/recitation/ayah-fields';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { NumberRow } from '../../ui/lists/number-row';
import { SurahSheet } from './surah-sheet';

interface PassageFieldsProps {
  passage: Passage;
  onChange: (passage: Passage) => void;
}

/** Chooses a surah and its first and last verse. */
export function PassageFields({ passage, onChange }: PassageFieldsProps): ReactNode {
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectSurah = (surah: number): void => {
    if (surah !== passage.surah) onChange(suggestPassage({ surah, ayah: 1 }));
    setIsSheetVisible(false);
  };
  return (
    <>
      <ListSection>
        <ListRow
          title={locale.t('memorization.surah')}
          value={locale.localize(getSurah(passage.surah).name)}
          onPress={() => setIsSheetVisible(true)}
        />
        {listAyahFields(passage, onChange, locale).map((field) => (
          <NumberRow key={field.title} {...field} />
        ))}
      </ListSection>
      <SurahSheet
        isVisible={isSheetVisible}
        onSelect={selectSurah}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
