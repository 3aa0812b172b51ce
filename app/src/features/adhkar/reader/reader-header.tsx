import { useAtomValue } from 'jotai/react';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CategoryId } from '../../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { getDueAdhkarAtom, getProgressAtom } from '../../../state/adhkar/progress';
import { useCount } from '../../../state/adhkar/use-count';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { createStylesHook } from '../../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';

/** A longer category has one continuous bar. */
const MAX_SEGMENT_COUNT = 40;
const BAR_HEIGHT = 4;

const Segment = memo(function Segment({ dhikr }: { dhikr: ResolvedDhikr }): ReactNode {
  const styles = useStyles();
  const count = useCount(dhikr);
  return (
    <View
      style={[styles.segment, count > 0 && styles.started, count === dhikr.repeatTarget && styles.done]}
    />
  );
});

interface ReaderHeaderProps {
  categoryId: CategoryId;
  onOpenOptions: () => void;
  onOpenMenu: () => void;
}

/** The title and the progress of a category. */
export function ReaderHeader({ categoryId, onOpenOptions, onOpenMenu }: ReaderHeaderProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { doneCount, totalCount, fraction } = useAtomValue(getProgressAtom(categoryId));
  const adhkar = useAtomValue(getDueAdhkarAtom(categoryId));
  return (
    <>
      <ScreenHeader
        title={t(`adhkar.titles.${categoryId}`)}
        subtitle={
          doneCount === 0
            ? t('adhkar.progress.total', { count: totalCount })
            : t('adhkar.progress.partial', { done: doneCount, total: totalCount })
        }
        actionCount={2}
        actions={
          <>
            <IconButton icon={TextAaIcon} label={t('adhkar.options.title')} onPress={onOpenOptions} />
            <IconButton
              icon={DotsThreeIcon}
              weight="bold"
              label={t('adhkar.reader.categoryMenu')}
              onPress={onOpenMenu}
            />
          </>
        }
      />
      <View style={styles.progress}>
        {totalCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar label={t('adhkar.progress.label')} progress={fraction} height={BAR_HEIGHT} />
        ) : (
          <View aria-hidden style={styles.segments}>
            {adhkar.map((dhikr) => (
              <Segment key={dhikr.id} dhikr={dhikr} />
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
  started: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.primary },
}));
