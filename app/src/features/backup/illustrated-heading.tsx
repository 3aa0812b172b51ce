import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconComponent } from '../../ui/icons/icon';
import { StarFrame } from '../../ui/ornaments/star-frame';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';

/** In a shorter window, the ornament would push a form's field under the keyboard. */
const MIN_ORNAMENT_WINDOW_HEIGHT = 700;

interface IllustratedHeadingProps {
  icon: IconComponent;
  title: string;
  message: string;
  isError?: boolean;
  children?: ReactNode;
}

export function IllustratedHeading({
  icon,
  title,
  message,
  isError,
  children,
}: IllustratedHeadingProps): ReactNode {
  const { hasLargeText } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {!hasLargeText && height >= MIN_ORNAMENT_WINDOW_HEIGHT && <StarFrame icon={icon} size={96} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text role={isError ? 'alert' : undefined} color={isError ? 'error' : 'textSecondary'} align="center">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 14, paddingVertical: 8 }, texts: { gap: 6 } });
