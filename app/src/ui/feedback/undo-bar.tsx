import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { BUTTON_HEIGHT, CONTROL_RADIUS, SCREEN_MARGIN } from '../tokens/layout';

const DISMISS_TIMEOUT_MS = 10_000;

interface UndoBarProps {
  message: string;
  /** A second line, about the earlier changes that can be undone next. */
  detail?: string;
  undoLabel: string;
  onUndo: () => void;
  /** Called DISMISS_TIMEOUT_MS after the last change to `message` or `detail`. */
  onTimeout: () => void;
}

/** Reports a change and offers to undo it. It takes its own space, so it covers no content. */
export function UndoBar({ message, detail, undoLabel, onUndo, onTimeout }: UndoBarProps): ReactNode {
  const styles = useStyles();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => handleTimeout(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [message, detail]);

  return (
    <View style={styles.bar}>
      <View style={styles.message}>
        <Text color="background" scaling="limited">
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="background" scaling="limited">
            {detail}
          </Text>
        )}
      </View>
      <Touchable onPress={() => onUndo()} style={styles.action}>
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
