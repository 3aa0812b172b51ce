import { getPageNumber } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState, type ReactNode } from 'react';

import { bookmarksAtom } from '../../state/quran/bookmarks';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { readerModeAtom } from '../../state/quran/mushaf-settings';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { BookmarkButton } from './bookmark-button';
import { ReaderSettingsSheet } from './reader-settings-sheet';
import { useJuzAndPage } from './use-juz-and-page';

/** In the mushaf, the button applies to any bookmark on the page. */
function PositionBookmarkButton({ position }: { position: VerseReference }): ReactNode {
  const isMushaf = useAtomValue(readerModeAtom) === 'mushaf';
  const pagination = useAtomValue(paginationAtom);
  const bookmarks = useAtomValue(bookmarksAtom);
  const page = getPageNumber(position, pagination);
  const pageBookmark = isMushaf
    ? bookmarks.find((bookmark) => getPageNumber(bookmark, pagination) === page)
    : undefined;
  return <BookmarkButton verse={pageBookmark ?? position} />;
}

export function ReaderHeader({ position }: { position: VerseReference }): ReactNode {
  const locale = useLocale();
  const [settingsSheet, setSettingsSheet] = useState<{ isVisible: boolean } | null>(null);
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
              onPress={() => setSettingsSheet({ isVisible: true })}
            />
            <PositionBookmarkButton position={position} />
          </>
        }
      />
      {settingsSheet && (
        <ReaderSettingsSheet {...settingsSheet} onClose={() => setSettingsSheet({ isVisible: false })} />
      )}
    </>
  );
}
