import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ALL_WEEKDAYS } from '../../domain/notifications/recurrence';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { SectionTitle } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../../ui/tokens/layout';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { t, formatWeekday } = useLocale();
  const styles = useStyles();
  const isEveryDay = weekdays.length === ALL_WEEKDAYS.length;
  const toggleWeekday = (toggledWeekday: number): void =>
    onChange(
      ALL_WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !weekdays.includes(weekday) : weekdays.includes(weekday),
      ),
    );
  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title={t('reminders.form.days')} />
        <Touchable onPress={() => onChange(isEveryDay ? [] : ALL_WEEKDAYS)} style={styles.toggleAll}>
          <Text variant="caption" weight="medium" color="primary">
            {t(isEveryDay ? 'common.clear' : 'reminders.form.selectAllDays')}
          </Text>
        </Touchable>
      </View>
      <View style={styles.weekdays}>
        {ALL_WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text
                variant="caption"
                scale={0.92}
                weight="medium"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {formatWeekday(weekday, 'short')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: -8 },
  toggleAll: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingTop: 6,
  },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  weekday: {
    flexGrow: hasLargeText ? 0 : 1,
    minWidth: hasLargeText ? '23%' : '11%',
    paddingHorizontal: 4,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
