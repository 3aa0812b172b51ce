import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { PrayerPeriod } from '../../domain/prayer/prayer-period';
import type { Locale } from '../../i18n/locale';

/** Returns the props of an IshaCountdown, and its text for a screen reader. `period.next` must be Isha. */
export function describeIshaCountdown(
  now: Date,
  period: PrayerPeriod,
  { t, formatSpokenDuration }: Locale,
): { title: string; totalMinutes: number; label: string } {
  const title = t('prayer.countdown', { prayer: t('prayer.names.isha') });
  const totalMinutes = differenceInMinutes(period.next.time, now, { roundingMethod: 'ceil' });
  return { title, totalMinutes, label: `${title} ${formatSpokenDuration(totalMinutes)}` };
}
