import { getPageNumber, getPageStart } from '@remembrance/content/quran/positions';
import { PAGE_COUNT, type VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { khatmahProgressAtom, recordPageReadAtom } from '../../state/khatmah/khatmah';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { formatTodayStatus } from './format-khatmah';

interface KhatmahReaderBarProps {
  position: VerseReference;
  onJump: (verse: VerseReference) => void;
}

/** Today's progress above the reader, with a button that marks the plan's page or returns to it. */
export function KhatmahReaderBar({ position, onJump }: KhatmahReaderBarProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const navigation = useRootNavigation();
  const progress = useAtomValue(khatmahProgressAtom);
  const recordPageRead = useSetAtom(recordPageReadAtom);
  if (progress === null || progress.isComplete) return null;

  const { nextPage, portion } = progress;
  const isLastPage = nextPage === PAGE_COUNT;
  const markPageRead = (): void => {
    recordPageRead(nextPage);
    if (isLastPage) navigation.popTo('Khatmah');
    else onJump(getPageStart(nextPage + 1));
  };
  const action =
    getPageNumber(position) === nextPage
      ? { label: t(isLastPage ? 'khatmah.finish' : 'khatmah.markPage'), onPress: markPageRead }
      : {
          label: t('khatmah.returnToPage', { page: nextPage }),
          onPress: () => onJump(getPageStart(nextPage)),
        };

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <Text variant="caption" scaling="limited" aria-live="polite">
          {formatTodayStatus(locale, progress)}
        </Text>
        <ProgressBar
          label={t('khatmah.today')}
          height={3}
          trackColor="background"
          progress={1 - portion.unreadPageCount / portion.pageCount}
        />
      </View>
      <Touchable onPress={action.onPress} style={styles.action}>
        <Text variant="caption" weight="medium" color="primary" scaling="limited">
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GAP,
    marginBottom: 6,
    paddingStart: 14,
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
  status: { flex: 1, gap: 3, paddingVertical: 6 },
  action: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16, justifyContent: 'center' },
}));
