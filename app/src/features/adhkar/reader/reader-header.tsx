import { useAtomValue } from 'jotai/react';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isRoutineId } from '../../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { getDueAdhkarAtom } from '../../../state/adhkar/listed-adhkar';
import { getProgressAtom } from '../../../state/adhkar/progress';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { getScopeAtom } from '../../../state/adhkar/reader-settings';
import { getRemainingMinutesAtom } from '../../../state/adhkar/remaining-time';
import { useCount } from '../../../state/adhkar/use-count';
import { useLocale } from '../../../state/settings/locale';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { formatProgress, formatRemainingTime } from '../format-progress';

/** A longer category has one continuous bar. */
const MAX_SEGMENT_COUNT = 25;
const BAR_HEIGHT = 4;

const Segment = memo(function Segment({
  dhikr,
  isCurrent,
}: {
  dhikr: ResolvedDhikr;
  isCurrent: boolean;
}): ReactNode {
  const styles = useStyles();
  const isDone = useCount(dhikr) === dhikr.repeatTarget;
  return <View style={[styles.segment, isCurrent && styles.current, isDone && styles.done]} />;
});

/** The title and the progress of a category. */
export function ReaderHeader({
  session,
  actions,
}: {
  session: ReaderSession;
  actions: ReactNode;
}): ReactNode {
  const { categoryId } = session;
  const { t, formatDetails } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const progress = useAtomValue(getProgressAtom(categoryId));
  const minutes = useAtomValue(getRemainingMinutesAtom(categoryId));
  const scope = useAtomValue(getScopeAtom(categoryId));
  const adhkar = useAtomValue(getDueAdhkarAtom(categoryId));
  const currentDhikr = useAtomValue(session.currentDhikrAtom);
  const details = [
    scope === 'essentials' && !hasLargeText && t('adhkar.scopes.essentials'),
    formatProgress(progress, t),
    isRoutineId(categoryId) && !progress.isComplete && formatRemainingTime(minutes, t),
  ].filter((detail) => detail !== false);
  return (
    <>
      <ScreenHeader
        title={t(`adhkar.titles.${categoryId}`)}
        subtitle={formatDetails(details)}
        actions={actions}
      />
      <View style={styles.progress}>
        {adhkar.length > MAX_SEGMENT_COUNT ? (
          <ProgressBar label={t('adhkar.progress.label')} progress={progress.fraction} height={BAR_HEIGHT} />
        ) : (
          <View aria-hidden style={styles.segments}>
            {adhkar.map((dhikr) => (
              <Segment key={dhikr.id} dhikr={dhikr} isCurrent={dhikr === currentDhikr} />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.border },
  current: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.primary },
}));
