import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isApproximateMethod } from '../../domain/prayer/methods';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { useTimesPreview } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ChoiceMark } from '../../ui/lists/choice-row';
import { useCardStyle } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';

interface MethodCardProps {
  method: PrayerSettings['method'];
  isSelected: boolean;
  onSelect: () => void;
}

/** A method with today's times. Fajr and Isha stand out, because methods differ most in them. */
export function MethodCard({ method, isSelected, onSelect }: MethodCardProps): ReactNode {
  const { t } = useLocale();
  const cardStyle = useCardStyle();
  const styles = useStyles();
  const previewTimes = useTimesPreview();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[cardStyle, styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="medium">{t(`settings.methods.${method}`)}</Text>
          {isApproximateMethod(method) && (
            <Text variant="label" color="textSecondary">
              {t('prayer.approximate')}
            </Text>
          )}
        </View>
        <ChoiceMark isSelected={isSelected} />
      </View>
      <View style={styles.times}>
        {previewTimes({ method }).map(({ name, label, time }) => (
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
