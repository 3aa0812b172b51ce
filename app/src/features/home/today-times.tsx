import type { ReactNode } from 'react';

import type { PrayerReference } from '../../domain/notifications/notification-request';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { TimeStrip } from '../../ui/surfaces/time-strip';

export interface TodayTimesProps {
  schedule: PrayerSchedule;
  /** Returns the journal's control for a prayer. */
  renderLogButton?: (reference: PrayerReference) => ReactNode;
}

/** Today's five prayers, with the current one marked. At night, the current or next one is another date's. */
export function TodayTimes({ schedule, renderLogButton }: TodayTimesProps): ReactNode {
  const { t, formatTimeParts } = useLocale();
  const { todayTimes, period, location } = schedule;
  const items = PRAYER_NAMES.map((name) => {
    const occurrence = [period.previous, period.next].find((prayer) => prayer.name === name);
    const isCurrent = name === period.name;
    return {
      label: formatPrayerName(name, todayTimes.date, t),
      time: formatTimeParts(occurrence?.time ?? todayTimes[name], location.timeZone).clock,
      isHighlighted: isCurrent,
      statusLabel: isCurrent ? t('prayer.current') : undefined,
      accessory: renderLogButton?.({ prayer: name, date: todayTimes.date }),
    };
  });
  return <TimeStrip items={items} />;
}
