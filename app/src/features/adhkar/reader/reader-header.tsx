import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProgressAtom } from '../../../state/adhkar/progress';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { getScopeAtom } from '../../../state/adhkar/reader-settings';
import { getRemainingMinutesAtom } from '../../../state/adhkar/remaining-time';
import { useLocale } from '../../../state/settings/locale';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { useTheme } from '../../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { formatProgress, formatRemainingTime } from '../format-progress';
import { BAR_HEIGHT, ProgressSegments } from './progress-segments';

/** A longer category has one continuous bar. */
const MAX_SEGMENT_COUNT = 40;

/** The title and the progress of a category. */
export function ReaderHeader({
  session,
  actions,
}: {
  session: ReaderSession;
  actions: ReactNode;
}): ReactNode {
  const { categoryId } = session;
  const { t, formatDetails, language } = useLocale();
  const { hasLargeText } = useTheme();
  const progress = useAtomValue(getProgressAtom(categoryId));
  const minutes = useAtomValue(getRemainingMinutesAtom(categoryId));
  const scope = useAtomValue(getScopeAtom(categoryId));
  const isEssentials = scope === 'essentials';
  // Large text leaves room for two details.
  const showsMinutes = minutes > 0 && !(isEssentials && hasLargeText);
  const details = [
    isEssentials && t('adhkar.scopes.essentials'),
    formatProgress(progress, t),
    showsMinutes && formatRemainingTime(minutes, t),
  ].filter((detail) => detail !== false);
  return (
    <>
      <ScreenHeader
        title={getCategoryTitle(categoryId, language)}
        subtitle={formatDetails(details)}
        actions={actions}
      />
      <View style={styles.progress}>
        {progress.totalCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar label={t('adhkar.progress.label')} progress={progress.fraction} height={BAR_HEIGHT} />
        ) : (
          <ProgressSegments session={session} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
