import { getPageNumber, toVerseReference } from '@remembrance/content/quran/positions';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { useRootNavigation } from '../../routes/root-routes';
import { useDoubleTapGuard } from '../../state/core/use-double-tap-guard';
import { khatmahProgressAtom } from '../../state/khatmah/khatmah';
import {
  countHeardPagesAtom,
  discardHeardPagesAtom,
  markPageReadAtom,
} from '../../state/khatmah/khatmah-actions';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useContentWidth } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { formatTodayStatus } from './format-khatmah';

/** The button keeps its position and acts on the next page, so a second press within this time is ignored. */
const DOUBLE_TAP_TIMEOUT_MS = 700;

interface KhatmahReaderBarProps {
  position: VerseReference;
  /** Keeps the bar on pages other than the plan's next one. */
  isPinned: boolean;
  onMove: (verse: VerseReference, cause: 'step' | 'jump') => void;
}

interface ActionButtonProps extends Pick<KhatmahReaderBarProps, 'onMove'> {
  page: number;
  progress: KhatmahProgress;
}

function ActionButton({ page, progress, onMove }: ActionButtonProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const markPageRead = useSetAtom(markPageReadAtom);
  const countHeardPages = useSetAtom(countHeardPagesAtom);
  const guardPress = useDoubleTapGuard(DOUBLE_TAP_TIMEOUT_MS);
  const { nextPage } = progress;

  const markAndAdvance = (): void => {
    const nextVerseIndex = markPageRead(nextPage);
    if (nextVerseIndex === VERSE_COUNT) navigation.popTo('Khatmah');
    else onMove(toVerseReference(nextVerseIndex), 'step');
  };
  const getAction = (): { label: string; runAction: () => void } => {
    if (progress.heardPageCount > 0) return { label: t('khatmah.countHeard'), runAction: countHeardPages };
    if (page !== nextPage) {
      const runAction = (): void => onMove(toVerseReference(progress.readVerseCount), 'jump');
      return { label: t('khatmah.returnToPage', { page: nextPage }), runAction };
    }
    const isLastPage = nextPage === progress.totalPageCount;
    return {
      label: isLastPage ? t('khatmah.finish') : t('khatmah.markPage', { page }),
      runAction: markAndAdvance,
    };
  };
  const { label, runAction } = getAction();

  return (
    <Touchable onPress={() => guardPress(runAction)} style={useStyles().action}>
      <Text variant="caption" weight="medium" color="primary" scaling="limited" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Today's progress above the reader, with a button that marks the plan's page, returns to it or counts heard pages. */
export function KhatmahReaderBar({ position, isPinned, onMove }: KhatmahReaderBarProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const width = useContentWidth() - 2 * GAP;
  const progress = useAtomValue(khatmahProgressAtom);
  const page = getPageNumber(position, useAtomValue(paginationAtom));
  const discardHeardPages = useSetAtom(discardHeardPagesAtom);
  if (progress === null || progress.isComplete) return null;

  const { heardPageCount, portion } = progress;
  const hasHeardPages = heardPageCount > 0;
  if (!isPinned && !hasHeardPages && page !== progress.nextPage) return null;
  return (
    <View style={[styles.bar, { width }]}>
      <View style={styles.status}>
        <Text variant="caption" scaling="limited" aria-live="polite">
          {hasHeardPages
            ? t('khatmah.heardPages', { count: heardPageCount })
            : formatTodayStatus(locale, progress)}
        </Text>
        {!hasHeardPages && (
          <ProgressBar
            label={t('khatmah.today')}
            height={3}
            trackColor="background"
            progress={1 - portion.unreadPageCount / portion.pageCount}
          />
        )}
      </View>
      <ActionButton page={page} progress={progress} onMove={onMove} />
      {hasHeardPages && (
        <IconButton
          icon={XIcon}
          size={16}
          color="textSecondary"
          label={t('khatmah.discardHeard')}
          onPress={discardHeardPages}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    marginBottom: 2,
    paddingStart: 14,
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
  status: { flex: 1, gap: 3, paddingVertical: 6 },
  action: { maxWidth: '50%', minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14, justifyContent: 'center' },
}));
