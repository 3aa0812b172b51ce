import { useAtomValue } from 'jotai/react';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toEpochDay } from '../../domain/calendar/civil-date';
import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { timeZoneAtom, todayAtom } from '../../state/prayer/today';
import { fastTimesAtom, islamicDayAtom, ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Icon } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { CONTROL_RADIUS, GAP } from '../../ui/tokens/layout';

function FastTimes({ times }: { times: PrayerTimes }): ReactNode {
  const { t, formatTime, formatTimeParts, formatWeekdayAndDate, formatDetails } = useLocale();
  const { hasLargeText } = useTheme();
  const timeZone = useAtomValue(timeZoneAtom);
  const formatBoundary = (time: Date): string =>
    hasLargeText ? formatTimeParts(time, timeZone).clock : formatTime(time, timeZone);
  const title = t(times.isAwaitingAnnouncement ? 'ramadan.possibleFastOn' : 'ramadan.fastOn', {
    date: formatWeekdayAndDate(times.date),
  });
  const isEstimated = times.estimatedTimeNames.some((name) => name === 'fajr' || name === 'maghrib');
  return (
    <View style={styles.fastTimes}>
      <Text variant="caption" color="onArtworkAccent" align="center">
        {isEstimated ? formatDetails([title, t('prayer.estimated')]) : title}
      </Text>
      <TimeStrip
        isOnArtwork
        items={[
          { label: t('prayer.imsak'), time: formatBoundary(times.imsak) },
          { label: t('ramadan.boundaries.suhoorEnd'), time: formatBoundary(times.suhoorEnd) },
          { label: t('ramadan.boundaries.iftar'), time: formatBoundary(times.maghrib) },
        ]}
      />
    </View>
  );
}

/** The dates of the current or coming Ramadan, the position in it, and the times of the next fast. */
export function RamadanCard(): ReactNode {
  const { t, formatMonth, formatDayAndMonth, formatDate } = useLocale();
  const { hasLargeText } = useTheme();
  const { month, firstDate, lastDate, dayCount, isStartAnnounced, isEndAnnounced } =
    useAtomValue(ramadanMonthAtom);
  const { date, isNight } = useAtomValue(islamicDayAtom);
  const today = useAtomValue(todayAtom);
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const fastTimes = useAtomValue(fastTimesAtom);

  const day = toEpochDay(date) - toEpochDay(firstDate) + 1;
  const hasBegun = day >= 1;
  const formatStatus = (): string => {
    if (getRamadanCertainty(date, hijriCalendar) === 'maybe') return t('hijriCalendar.marks.unannounced');
    if (hasBegun) return t(isNight ? 'ramadan.nightOfMonth' : 'ramadan.dayOfMonth', { day, dayCount });
    const count = toEpochDay(firstDate) - toEpochDay(today);
    return t(isStartAnnounced ? 'ramadan.beginsIn' : 'ramadan.expectedIn', { count });
  };
  const status = formatStatus();
  const dates = [formatDayAndMonth(firstDate), formatDate(lastDate)].join(hasLargeText ? ' –\n' : ' – ');

  return (
    <HighlightCard style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={MoonStarsIcon} size={34} weight="duotone" color="onArtworkAccent" />
        <Text variant={hasLargeText ? 'heading' : 'title'} color="onArtwork" align="center">
          {formatMonth(month)}
        </Text>
        <Text variant="caption" color="onArtworkSecondary" align="center">
          {isEndAnnounced ? dates : t('occasions.expected', { date: dates })}
        </Text>
      </View>
      <View style={styles.status}>
        <Text weight="medium" color="onArtworkAccent" align="center">
          {status}
        </Text>
        {hasBegun && (
          <ProgressBar
            label={status}
            progress={Math.min(day / dayCount, 1)}
            color="onArtworkAccent"
            trackColor="artworkOverlay"
          />
        )}
      </View>
      {fastTimes && <FastTimes times={fastTimes} />}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  heading: { alignItems: 'center' },
  status: { gap: 8 },
  fastTimes: {
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 4,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: HIGHLIGHT_GRADIENT[0],
  },
});
