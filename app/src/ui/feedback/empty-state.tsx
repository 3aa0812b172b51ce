import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/button';
import type { IconComponent } from '../icons/icon';
import { StarFrame } from '../ornaments/star-frame';
import { Text } from '../text/text';
import { createStylesHook, useTheme } from '../theme';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** Uses a smaller ornament, for a state above the keyboard or inside a sheet. */
  isCompact?: boolean;
}

/** The empty, error, offline or completion state of a screen: an ornament, one sentence, one action. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const ornamentSize = isCompact ? 104 : 160;
  return (
    <View style={[styles.container, !isCompact && styles.centered]}>
      <StarFrame icon={icon} size={hasLargeText ? 72 : ornamentSize} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  container: hasLargeText
    ? { gap: 12, paddingVertical: 4 }
    : { gap: 22, paddingHorizontal: 16, paddingVertical: 24 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  texts: { gap: 6 },
  actions: { gap: 4 },
}));
