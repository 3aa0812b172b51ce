import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconComponent } from '../icons/icon';
import { IconBadge } from '../icons/icon-badge';
import { Text } from '../text/text';
import { useTheme } from '../theme';
import { GAP, ROW_HEIGHT } from '../tokens/layout';

export const ROW_STYLE: ViewStyle = {
  minHeight: ROW_HEIGHT,
  paddingVertical: 8,
  flexDirection: 'row',
  alignItems: 'center',
  gap: GAP,
};

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconComponent;
  isDestructive?: boolean;
}

/** The icon, title and subtitle at the start of every kind of row. `children` follow the subtitle. */
export function RowContent({
  title,
  subtitle,
  icon,
  isDestructive,
  children,
}: PropsWithChildren<RowContentProps>): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <>
      {icon && !hasLargeText && <IconBadge icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <Text scale={1.05} color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
