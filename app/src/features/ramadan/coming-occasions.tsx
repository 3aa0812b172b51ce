import { useAtomValue } from 'jotai/react';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';

import type { Sighting } from '../../domain/calendar/announcements';
import { toEpochDay, type CivilDate } from '../../domain/calendar/civil-date';
import { listComingOccasions, type Occasion } from '../../domain/ramadan/occasions';
import type { Locale } from '../../i18n/locale';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { currentSightingAtom } from '../../state/calendar/sighting';
import { todayAtom } from '../../state/prayer/today';
import { ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { OCCASION_ICONS } from './occasion-icons';

function formatOccasionDates(
  { name, firstDate, lastDate, isExpected }: Occasion,
  sighting: Sighting | null,
  { t, formatWeekdayAndDate, formatDayAndMonth }: Locale,
): string {
  if (name === 'sixOfShawwal') return t('occasions.afterEid');
  if (isExpected && sighting?.startDate === firstDate) {
    return t('occasions.eitherDate', {
      first: formatDayAndMonth(sighting.earlyStartDate, 'short'),
      second: formatDayAndMonth(sighting.lateStartDate, 'short'),
    });
  }
  const date =
    firstDate === lastDate
      ? formatWeekdayAndDate(firstDate, 'short')
      : `${formatDayAndMonth(firstDate, 'short')} – ${formatDayAndMonth(lastDate, 'short')}`;
  return isExpected ? t('occasions.expected', { date }) : date;
}

export function ComingOccasions({ onSelectDate }: { onSelectDate?: (date: CivilDate) => void }): ReactNode {
  const locale = useLocale();
  const { t, formatDayAndMonth } = locale;
  const today = useAtomValue(todayAtom);
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const sighting = useAtomValue(currentSightingAtom);
  const { lastTenNightsDate } = useAtomValue(ramadanMonthAtom);

  const dayRows = listComingOccasions(today, hijriCalendar).map((occasion) => ({
    firstDate: occasion.firstDate,
    icon: OCCASION_ICONS[occasion.name],
    title: t(`occasions.names.${occasion.name}`),
    subtitle: formatOccasionDates(occasion, sighting, locale),
  }));
  const nightsRow = {
    firstDate: lastTenNightsDate,
    icon: SparkleIcon,
    title: t('occasions.lastTenNights'),
    subtitle: t('occasions.fromMaghrib', { date: formatDayAndMonth(lastTenNightsDate, 'short') }),
  };
  const rows = [...dayRows, nightsRow].sort((first, second) => (first.firstDate < second.firstDate ? -1 : 1));

  /** An occasion that has begun, or that depends on the awaited announcement, has no countdown. */
  const formatCountdown = (firstDate: CivilDate): string | undefined => {
    const isUndecided = sighting !== null && !sighting.isAnnounced && firstDate <= sighting.lateStartDate;
    if (firstDate < today || isUndecided) return undefined;
    const count = toEpochDay(firstDate) - toEpochDay(today);
    return count > 0 ? t('occasions.inDays', { count }) : t('calendar.today');
  };

  return (
    <ListSection title={t('occasions.coming')} footer={t('occasions.comingFooter')}>
      {rows.map(({ firstDate, ...content }) => (
        <ListRow
          key={content.title}
          {...content}
          value={formatCountdown(firstDate)}
          onPress={onSelectDate && (() => onSelectDate(firstDate))}
        />
      ))}
    </ListSection>
  );
}
