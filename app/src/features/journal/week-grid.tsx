import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday, toDateParts, type CivilDate } from '../../domain/calendar/civil-date';
import { isOptionalPrayerOffered, isSamePrayer } from '../../domain/journal/day-counts';
import {
  isFasted,
  listRoutines,
  type JournalDay,
  type OptionalPrayer,
} from '../../domain/journal/journal-day';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { optionalPrayersAtom } from '../../state/journal/journal-settings';
import { isLoggingOfferedAtom, latestPrayerAtom } from '../../state/journal/prayer-log';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Separator } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { formatDaySentence } from './format-journal';
import { PrayerMark } from './prayer-mark';
import { StarMark } from './star-mark';

const STAR_ROWS = ['adhkar', 'quran', 'fast'] as const;
const FULL_STAR_ROUTINE_COUNT = 2;

const STAR_LEVEL_GETTERS: Record<(typeof STAR_ROWS)[number], (day: JournalDay) => number> = {
  adhkar: (day) => Math.min(1, listRoutines(day).length / FULL_STAR_ROUTINE_COUNT),
  quran: (day) => Number(day.readPageCount + day.revisedPageCount > 0),
  fast: (day) => Number(isFasted(day.fast)),
};

/** Gives the cells of the labels and of each day the same heights. */
function ColumnCells({
  prayerCells,
  starCells,
}: {
  prayerCells: ReactNode[];
  starCells: ReactNode[];
}): ReactNode {
  return (
    <>
      {prayerCells.map((cell, rowIndex) => (
        <View key={rowIndex} style={styles.prayerCell}>
          {cell}
        </View>
      ))}
      <View style={styles.separator}>
        <Separator />
      </View>
      {starCells.map((cell, rowIndex) => (
        <View key={rowIndex} style={styles.starCell}>
          {cell}
        </View>
      ))}
    </>
  );
}

interface DayColumnProps {
  day: JournalDay;
  optionalPrayers: OptionalPrayer[];
  onPress: () => void;
}

function DayColumn({ day, optionalPrayers, onPress }: DayColumnProps): ReactNode {
  const locale = useLocale();
  const today = useAtomValue(todayAtom);
  const latestPrayer = useAtomValue(latestPrayerAtom);
  const isLoggingOffered = useAtomValue(isLoggingOfferedAtom);
  const { date, isPaused } = day;
  const headings = [
    locale.formatWeekday(getWeekday(date), 'short'),
    locale.formatDigits(toDateParts(date).day),
  ];
  const starLevels = [
    ...optionalPrayers.map((prayer) => Number(day.activities.includes(prayer))),
    ...STAR_ROWS.map((row) => STAR_LEVEL_GETTERS[row](day)),
  ];
  return (
    <Touchable
      aria-label={formatDaySentence(day, locale)}
      disabled={date > today}
      onPress={() => onPress()}
      style={styles.dayColumn}
    >
      <View style={styles.headings}>
        {headings.map((heading) => (
          <Text
            key={heading}
            variant="label"
            scaling="none"
            weight={date === today ? 'semibold' : 'regular'}
            color={date === today ? 'accentText' : 'textSecondary'}
          >
            {heading}
          </Text>
        ))}
      </View>
      <ColumnCells
        prayerCells={PRAYER_NAMES.map((prayer) => {
          const isCurrent = isLoggingOffered && isSamePrayer({ date, prayer }, latestPrayer);
          const unloggedKind = isCurrent ? 'current' : 'upcoming';
          return (
            <PrayerMark key={prayer} kind={day.prayers[prayer] ?? (isPaused ? 'paused' : unloggedKind)} />
          );
        })}
        starCells={starLevels.map((level, rowIndex) => (
          <StarMark key={rowIndex} level={level} size={19} />
        ))}
      />
    </Touchable>
  );
}

export interface WeekViewProps {
  days: JournalDay[];
  onSelectDate: (date: CivilDate) => void;
}

/** Each day is one target, which a screen reader reads as one sentence. */
export function WeekGrid({ days, onSelectDate }: WeekViewProps): ReactNode {
  const { t } = useLocale();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const optionalPrayers = useAtomValue(optionalPrayersAtom).filter((prayer) =>
    days.some(({ date }) => isOptionalPrayerOffered(prayer, date, hijriCalendar)),
  );
  const starLabels = [
    ...optionalPrayers.map((prayer) => t(`journal.optionalPrayers.${prayer}`)),
    ...STAR_ROWS.map((row) => t(`journal.rows.${row}`)),
  ];
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.labelColumn}>
        <ColumnCells
          prayerCells={PRAYER_NAMES.map((prayer) => (
            <Text key={prayer} variant="caption" scale={1.06} scaling="none" style={styles.label}>
              {formatSalahName(prayer, t)}
            </Text>
          ))}
          starCells={starLabels.map((label) => (
            <Text key={label} variant="caption" color="textSecondary" scaling="none" style={styles.label}>
              {label}
            </Text>
          ))}
        />
      </View>
      {days.map((day) => (
        <DayColumn
          key={day.date}
          day={day}
          optionalPrayers={optionalPrayers}
          onPress={() => onSelectDate(day.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 10 },
  labelColumn: { alignItems: 'flex-start' },
  label: { paddingEnd: 6 },
  dayColumn: { flex: 1, alignItems: 'center' },
  headings: { alignItems: 'center', paddingBottom: 4 },
  prayerCell: { height: 37, justifyContent: 'center' },
  starCell: { height: 29, justifyContent: 'center' },
  separator: { alignSelf: 'stretch', paddingVertical: 6 },
});
