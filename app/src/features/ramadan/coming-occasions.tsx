import { useAtomValue } from 'jotai/react';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';

import { toEpochDay } from '../../domain/calendar/civil-date';
import { listComingOccasions } from '../../domain/ramadan/occasions';
import { todayAtom } from '../../state/prayer/today';
import { ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { hijriOffsetAtom } from '../../state/settings/settings';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { useTheme } from '../../ui/theme';
import { OCCASION_ICONS } from './occasion-icons';

export function ComingOccasions(): ReactNode {
  const { t, formatWeekdayAndDate, formatDayAndMonth } = useLocale();
  const { hasLargeText } = useTheme();
  const today = useAtomValue(todayAtom);
  const hijriOffset = useAtomValue(hijriOffsetAtom);
  const { lastTenNightsDate } = useAtomValue(ramadanMonthAtom);

  const dayRows = listComingOccasions(today, hijriOffset).map(({ name, firstDate, lastDate }) => ({
    firstDate,
    icon: OCCASION_ICONS[name],
    title: t(`occasions.names.${name}`),
    dates:
      firstDate === lastDate
        ? formatWeekdayAndDate(firstDate)
        : `${formatDayAndMonth(firstDate, 'short')} – ${formatDayAndMonth(lastDate, 'short')}`,
  }));
  const nightsRow = {
    firstDate: lastTenNightsDate,
    icon: SparkleIcon,
    title: t('occasions.lastTenNights'),
    dates: t('occasions.fromMaghrib', { date: formatDayAndMonth(lastTenNightsDate, 'short') }),
  };
  const rows = [...dayRows, nightsRow].sort((first, second) => (first.firstDate < second.firstDate ? -1 : 1));

  return (
    <ListSection title={t('occasions.coming')} footer={t('occasions.comingFooter')}>
      {rows.map(({ firstDate, icon, title, dates }) => {
        const dayCount = toEpochDay(firstDate) - toEpochDay(today);
        const remainingDays = dayCount > 0 ? t('occasions.inDays', { count: dayCount }) : t('calendar.today');
        return hasLargeText ? (
          <ListRow key={title} title={title} subtitle={`${dates}\n${remainingDays}`} />
        ) : (
          <ListRow key={title} icon={icon} title={title} subtitle={dates} value={remainingDays} />
        );
      })}
    </ListSection>
  );
}
