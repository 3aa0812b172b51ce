import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { BUTTON_HEIGHT, CONTROL_RADIUS, SCREEN_MARGIN } from '../tokens/layout';

const DISMISS_TIMEOUT_MS = 10_000;

export interface UndoableChange {
  message: string;
  undoChange: () => void;
}

interface UndoBarProps {
  change: UndoableChange;
  undoLabel: string;
  /** Called after an undo, or after DISMISS_TIMEOUT_MS. */
  onDismiss: () => void;
}

/** Reports a change and offers to undo it. It takes its own space, so it covers no content. */
export function UndoBar({ change, undoLabel, onDismiss }: UndoBarProps): ReactNode {
  const styles = useStyles();
  const dismissBar = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(change.message);
    const timeoutId = setTimeout(() => dismissBar(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [change]);

  const undoAndDismiss = (): void => {
    change.undoChange();
    onDismiss();
  };

  return (
    <View style={styles.bar}>
      <View style={styles.message}>
        <Text color="background" scaling="limited">
          {change.message}
        </Text>
      </View>
      <Touchable onPress={undoAndDismiss} style={styles.action}>
        <Text weight="semibold" color="accentContainer" scaling="limited">
          {undoLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 8,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: 18, paddingVertical: 8 },
  action: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', paddingHorizontal: 18 },
}));
