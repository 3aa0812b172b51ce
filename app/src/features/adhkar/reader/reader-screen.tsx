import { useIsFocused } from '@react-navigation/native';
import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import type { CategoryId } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createReaderSession } from '../../../state/adhkar/reader-session';
import { useScreenWakeLock } from '../../../state/core/use-screen-wake-lock';
import { useLocale } from '../../../state/settings/locale';
import { Banner } from '../../../ui/feedback/banner';
import { Screen } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { CardListScreen } from './card-list-screen';
import { EmptyCategory } from './empty-category';
import { EyesFreeScreen } from './eyes-free-screen';
import { ReaderSheet, type OpenSheet, type SheetState } from './reader-sheet';
import { useDhikrTap } from './use-dhikr-tap';

interface ReaderScreenProps {
  categoryId: CategoryId;
  dhikrId?: string;
  playbackBar: ReactNode;
}

export function ReaderScreen({ categoryId, dhikrId, playbackBar }: ReaderScreenProps): ReactNode {
  const { t, language } = useLocale();
  const [session, setSession] = useState(() => createReaderSession(categoryId, dhikrId));
  const [restartCount, setRestartCount] = useState(0);
  const adhkar = useAtomValue(session.adhkarAtom);
  const handleTap = useDhikrTap(session);
  const [isEyesFree, setIsEyesFree] = useState(false);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const [isLinkBroken, setIsLinkBroken] = useState(
    () => dhikrId !== undefined && !adhkar.some(({ id }) => id === dhikrId),
  );
  const openSheet = useCallback<OpenSheet>((name, dhikr) => setSheet({ name, dhikr, isVisible: true }), []);
  useScreenWakeLock(useIsFocused());

  /** Mounts a new list, which opens at the first unfinished card. */
  const restartSession = (): void => {
    setSession(createReaderSession(categoryId));
    setRestartCount(restartCount + 1);
  };

  if (isEyesFree) return <EyesFreeScreen session={session} onExit={() => setIsEyesFree(false)} />;

  const banner = isLinkBroken && (
    <View style={styles.banner}>
      <Banner
        message={t('adhkar.reader.missingDhikr')}
        action={{ label: t('common.close'), onPress: () => setIsLinkBroken(false) }}
      />
    </View>
  );
  return (
    <>
      {adhkar.length > 0 ? (
        <CardListScreen
          key={restartCount}
          session={session}
          banner={banner}
          playbackBar={playbackBar}
          onTap={handleTap}
          onOpenSheet={openSheet}
          onEyesFree={() => setIsEyesFree(true)}
        />
      ) : (
        <Screen>
          <ScreenHeader title={getCategoryTitle(categoryId, language)} />
          {banner}
          <EmptyCategory categoryId={categoryId} onRestore={() => openSheet('restore')} />
        </Screen>
      )}
      {sheet && (
        <ReaderSheet
          {...sheet}
          categoryId={categoryId}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
          onOpenSheet={openSheet}
          onEyesFree={() => setIsEyesFree(true)}
          onRestart={restartSession}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
