import { useAtomValue } from 'jotai/react';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Separator } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { GAP } from '../../ui/tokens/layout';
import { formatDayFacts, formatDaySentence } from './format-journal';
import { PrayerMark } from './prayer-mark';
import type { WeekViewProps } from './week-grid';

/** Replaces WeekGrid where seven columns do not fit. The latest day is first. */
export function WeekList({ days, onSelectDate }: WeekViewProps): ReactNode {
  const locale = useLocale();
  const today = useAtomValue(todayAtom);
  return days
    .filter(({ date }) => date <= today)
    .reverse()
    .map((day) => (
      <Fragment key={day.date}>
        <Separator />
        <Touchable
          aria-label={formatDaySentence(day, locale)}
          onPress={() => onSelectDate(day.date)}
          style={styles.day}
        >
          <Text weight="medium" color={day.date === today ? 'accentText' : 'text'}>
            {locale.formatWeekdayAndDate(day.date)}
          </Text>
          <View style={styles.marks}>
            {PRAYER_NAMES.map((prayer) => (
              <PrayerMark
                key={prayer}
                kind={day.prayers[prayer] ?? (day.isPaused ? 'paused' : 'upcoming')}
                size={38}
              />
            ))}
          </View>
          <Text variant="label" color="textSecondary">
            {locale.formatDetails(formatDayFacts(day, locale))}
          </Text>
        </Touchable>
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  day: { gap: 8, paddingVertical: GAP },
  marks: { flexDirection: 'row', gap: 10 },
});
