import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceMark } from '../lists/choice-row';
import { useCardStyle } from '../surfaces/card';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { Touchable } from './touchable';

interface MethodCardProps {
  title: string;
  /** A short remark beside `title`. */
  note?: string;
  times: { name: string; label: string; time: string }[];
  isSelected: boolean;
  onSelect: () => void;
}

/** A calculation method with its times. Fajr and Isha are emphasized, because methods differ most in them. */
export function MethodCard({ title, note, times, isSelected, onSelect }: MethodCardProps): ReactNode {
  const cardStyle = useCardStyle();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[cardStyle, styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="medium">{title}</Text>
          {note !== undefined && (
            <Text variant="label" color="textSecondary">
              {note}
            </Text>
          )}
        </View>
        <ChoiceMark isSelected={isSelected} />
      </View>
      <View style={styles.times}>
        {times.map(({ name, label, time }) => (
          <View key={name} style={styles.time}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {name === 'fajr' || name === 'isha' ? (
              <Text weight="semibold" color="accentText">
                {time}
              </Text>
            ) : (
              <Text>{time}</Text>
            )}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  card: { gap: 4, paddingVertical: 10 },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: hasLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  times: { flexDirection: hasLargeText ? 'column' : 'row', justifyContent: 'space-between' },
  time: hasLargeText ? { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' } : {},
}));
