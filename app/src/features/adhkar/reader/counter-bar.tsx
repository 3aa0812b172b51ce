import { useAtomValue, useSetAtom } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findUndoTarget, markDoneAtom, undoCountAtom } from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import {
  BORDER_WIDTH,
  BUTTON_HEIGHT,
  CARD_RADIUS,
  GAP,
  MAX_CONTENT_WIDTH,
  SCREEN_MARGIN,
  SHEET_RADIUS,
} from '../../../ui/tokens/layout';
import type { CardHandlers } from './card-body';
import { COUNT_BUTTON_HEIGHT, CountButton } from './count-button';

interface CounterBarProps extends Pick<CardHandlers, 'onTap'> {
  session: ReaderSession;
}

/**
 * The undo, count and done buttons for the current dhikr. It extends into the bottom safe area, or
 * floats in a window that is wider than the content.
 */
export function CounterBar({ session, onTap }: CounterBarProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFloating = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const dockedStyle = { marginBottom: -insets.bottom, paddingBottom: insets.bottom + GAP };
  const dhikr = useAtomValue(session.currentDhikrAtom);
  const isReading = useAtomValue(session.pauseAtom)?.reason === 'reading';
  const canUndo = useAtomValue(
    useMemo(() => atom((get) => findUndoTarget(get, session) !== undefined), [session]),
  );
  const undoCount = useSetAtom(undoCountAtom);
  const markDone = useSetAtom(markDoneAtom);
  return (
    <View style={[styles.bar, isFloating ? styles.floating : dockedStyle]}>
      <IconButton
        icon={ArrowUUpLeftIcon}
        color="primary"
        isDirectional
        label={t('adhkar.reader.undoCount')}
        isDisabled={!canUndo}
        isRepeatable
        onPress={() => undoCount(session)}
        style={styles.sideButton}
      />
      {dhikr ? (
        <CountButton dhikr={dhikr} isReading={isReading} onPress={() => onTap(dhikr)} />
      ) : (
        <View style={styles.allDone}>
          <Text weight="medium" color="primary" align="center" scaling="limited">
            {t('adhkar.reader.allDone')}
          </Text>
        </View>
      )}
      <IconButton
        icon={CheckIcon}
        color="primary"
        label={t('adhkar.reader.markDone')}
        isDisabled={dhikr === null}
        onPress={() => dhikr && markDone(session, dhikr)}
        style={styles.sideButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: 16,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: GAP,
    paddingBottom: GAP,
    borderWidth: BORDER_WIDTH,
    borderRadius: SHEET_RADIUS,
  },
  sideButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colorScheme === 'dark' ? colors.border : colors.surfaceVariant,
  },
  allDone: {
    flex: 1,
    minHeight: COUNT_BUTTON_HEIGHT,
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
