import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { addCalendarMonths, getCalendarMonth, getMonthRange } from '../../domain/calendar/calendar-month';
import type { CivilDate } from '../../domain/calendar/civil-date';
import { calculateTotals, countPrayed } from '../../domain/journal/day-counts';
import { isFinishedRamadan } from '../../domain/journal/journal-dates';
import type { JournalDay } from '../../domain/journal/journal-day';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import type { Translator } from '../../i18n/translator';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { getJournalDaysAtom } from '../../state/journal/journal-days';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { Touchable } from '../../ui/controls/touchable';
import { Card } from '../../ui/surfaces/card';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { formatDaySentence } from './format-journal';
import { PrayerMark } from './prayer-mark';
import { RamadanSummary } from './ramadan-summary';
import { StarMark } from './star-mark';

const MAX_STAR_SIZE = 36;
/** Ten stars of this fraction of the window's width fit in the card. */
const STAR_WIDTH_FRACTION = 0.079;

function formatMonthCount(days: JournalDay[], t: Translator): string {
  const { completeDayCount, prayedCount } = calculateTotals(days);
  if (completeDayCount > 0) return t('journal.completeDays', { count: completeDayCount });
  return prayedCount > 0 ? t('journal.prayerCount', { count: prayedCount }) : t('journal.emptyMonth');
}

/** A Hijri month with one star a day, which fills with that day's prayers. */
export function MonthCard({ onSelectDate }: { onSelectDate: (date: CivilDate) => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const starSize = Math.min(MAX_STAR_SIZE, useWindowDimensions().width * STAR_WIDTH_FRACTION);
  const today = useAtomValue(todayAtom);
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addCalendarMonths(getCalendarMonth(today, 'hijri', hijriCalendar), monthOffset);
  const days = useAtomValue(getJournalDaysAtom(getMonthRange(month, hijriCalendar)));
  return (
    <>
      <Card style={styles.card}>
        <PeriodSwitcher
          title={locale.formatMonth(month)}
          subtitle={formatMonthCount(days, t)}
          previousLabel={t('timetable.previousMonth')}
          nextLabel={t('timetable.nextMonth')}
          disabledStep={monthOffset === 0 ? 1 : undefined}
          scaling="limited"
          onStep={(monthCount) => setMonthOffset(monthOffset + monthCount)}
        />
        <View style={styles.stars}>
          {days.map((day) => (
            <Touchable
              key={day.date}
              aria-label={formatDaySentence(day, locale)}
              disabled={day.date > today}
              onPress={() => onSelectDate(day.date)}
              style={styles.star}
            >
              {day.isPaused ? (
                <PrayerMark kind="paused" />
              ) : (
                <StarMark
                  level={countPrayed(day) / PRAYER_NAMES.length}
                  size={starSize}
                  isHighlighted={day.date === today}
                />
              )}
            </Touchable>
          ))}
        </View>
      </Card>
      {isFinishedRamadan(month, today, hijriCalendar) && <RamadanSummary month={month} />}
    </>
  );
}

const useStyles = createStylesHook(() => ({
  card: { paddingHorizontal: 12, paddingTop: 10, paddingBottom: 8 },
  stars: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 4 },
  star: { width: '9.99%', height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
