import { isValidReference } from '@remembrance/content/quran/positions';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import type { ReactNode } from 'react';

import { toVerseKey } from '../../domain/quran/verse-reference';
import type { QuranRoutes } from '../../routes/quran-routes';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { QuranReader, type QuranReaderProps } from './quran-reader';

interface ReaderScreenProps extends Omit<QuranReaderProps, 'initialVerse'> {
  /** Unvalidated when they come from a deep link. */
  params: QuranRoutes['QuranReader'];
}

export function ReaderScreen({
  params: { surah, ayah, isShortcut },
  ...readerProps
}: ReaderScreenProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const verse = { surah, ayah: ayah ?? 1 };
  if (isValidReference(verse)) {
    return (
      <QuranReader
        key={toVerseKey(verse)}
        initialVerse={verse}
        highlightsInitialVerse={ayah !== undefined}
        isShortcut={isShortcut}
        {...readerProps}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Quran')} />
      <ScreenScrollView>
        <EmptyState
          icon={LinkBreakIcon}
          title={t('quran.reader.notFoundTitle')}
          action={{
            label: t('quran.browseSurahs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Quran' }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
