import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from '../../ui/controls/switch';
import { Touchable } from '../../ui/controls/touchable';
import type { IconComponent } from '../../ui/icons/icon';
import { IconBadge } from '../../ui/icons/icon-badge';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { Text, type TextProps } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';

interface AlertRowProps {
  icon: IconComponent;
  title: string;
  scheduleText: string;
  nextOccurrenceText: string | null;
  warning?: string | null;
  isEnabled: boolean;
  onPress: () => void;
  onToggle: (isEnabled: boolean) => void;
}

function renderDetail(text: string | null, color: TextProps['color']): ReactNode {
  return text ? (
    <Text variant="caption" color={color}>
      {text}
    </Text>
  ) : null;
}

/** A reminder or an alarm in a list. With large text, its details extend below the switch. */
export function AlertRow({
  icon,
  title,
  scheduleText,
  nextOccurrenceText,
  warning = null,
  isEnabled,
  onPress,
  onToggle,
}: AlertRowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Touchable onPress={() => onPress()} style={styles.row}>
        {!hasLargeText && <IconBadge icon={icon} />}
        <View style={styles.texts}>
          <Text scale={1.05} style={styles.title}>
            {title}
          </Text>
          {renderDetail(scheduleText, 'textSecondary')}
          {renderDetail(nextOccurrenceText, isEnabled ? 'primary' : 'textSecondary')}
          {renderDetail(warning, 'accentText')}
        </View>
      </Touchable>
      <Switch label={title} value={isEnabled} onChange={onToggle} style={styles.switch} />
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: { ...ROW_STYLE, flex: 1 },
  texts: { flex: 1 },
  title: { paddingEnd: hasLargeText ? 58 : 0 },
  switch: hasLargeText ? { position: 'absolute', top: 8, end: 0 } : {},
}));
