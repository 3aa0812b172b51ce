import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { PrayerReference } from '../../domain/notifications/notification-request';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { hasIftarHeadlineAtom } from '../../state/ramadan/iftar';
import { useLocale } from '../../state/settings/locale';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { useLeadingEvent } from './use-leading-event';

export interface TodayTimesProps {
  schedule: PrayerSchedule;
  /** Returns the journal's control for a prayer. */
  renderLogButton?: (reference: PrayerReference) => ReactNode;
}

/**
 * Today's five prayers. At night, the current or next one is another date's. The highlight is on the next prayer, as
 * on the Prayer tab, except while the headline is about the current one.
 */
export function TodayTimes({ schedule, renderLogButton }: TodayTimesProps): ReactNode {
  const { t, formatTimeParts, formatDayAndMonth } = useLocale();
  const { todayTimes, period, location, calculateTimes } = schedule;
  const { previous, next } = period;
  const today = todayTimes.date;
  const { kind } = useLeadingEvent(schedule);
  const hasIftarHeadline = useAtomValue(hasIftarHeadlineAtom);
  const highlighted = hasIftarHeadline || kind === 'iqamah' || kind === 'fajrEnd' ? previous : next;
  const hasLogButtons = renderLogButton !== undefined;
  // Tomorrow's Fajr would hide the log of today's.
  const occurrences = hasLogButtons && next.date > today ? [previous] : [previous, next];

  const items = PRAYER_NAMES.map((name) => {
    const date = occurrences.find((occurrence) => occurrence.name === name)?.date ?? today;
    const isCurrent = name === period.name;
    const isNext = name === next.name && date === next.date;
    const nextLabel = isNext ? t('prayer.next') : undefined;
    return {
      label: formatPrayerName(name, date, t),
      time: formatTimeParts(calculateTimes(date)[name], location.timeZone).clock,
      isHighlighted: name === highlighted.name && date === highlighted.date,
      isCurrent,
      statusLabel: isCurrent ? t('prayer.current') : nextLabel,
      accessory: renderLogButton?.({ prayer: name, date }),
      note: date === today ? undefined : formatDayAndMonth(date, 'short'),
    };
  });
  return <TimeStrip items={items} />;
}
