import { getSurah } from '@remembrance/content/quran/surahs';
import type { VerseReference } from '@remembrance/content/types/quran';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState, type ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { BookmarkButton } from './bookmark-button';
import { ReaderSettingsSheet } from './reader-settings-sheet';
import { useJuzAndPage } from './use-juz-and-page';

export function ReaderHeader({ position }: { position: VerseReference }): ReactNode {
  const locale = useLocale();
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  return (
    <>
      <ScreenHeader
        title={locale.localize(getSurah(position.surah).name)}
        subtitle={useJuzAndPage(position)}
        actionCount={2}
        actions={
          <>
            <IconButton
              icon={TextAaIcon}
              label={locale.t('quran.reader.settings')}
              onPress={() => setIsSettingsVisible(true)}
            />
            <BookmarkButton verse={position} />
          </>
        }
      />
      <ReaderSettingsSheet isVisible={isSettingsVisible} onClose={() => setIsSettingsVisible(false)} />
    </>
  );
}
