import { useAtomValue } from 'jotai/react';

import { calculatePrayerTimes } from '../../domain/prayer/calculate-prayer-times';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import type { PrayerName } from '../../domain/prayer/prayer-times';
import { locationAtom } from '../location/location';
import { useLocale } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { todayAtom } from './today';

type DescribeTimes = (changes: Partial<PrayerSettings>, names: PrayerName[]) => string | undefined;

/** Returns a function that lists today's times of `names` under `changes`, or undefined without a location. */
export function useTimesDescription(): DescribeTimes {
  const { t, formatTimeParts, formatDetails } = useLocale();
  const location = useAtomValue(locationAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const today = useAtomValue(todayAtom);
  return (changes, names) => {
    if (location === null) return undefined;
    const times = calculatePrayerTimes(today, location, { ...settings, ...changes });
    return formatDetails(
      names.map(
        (name) =>
          `${t(`prayer.names.${name}`)}\u00a0${formatTimeParts(times[name], location.timeZone).clock}`,
      ),
    );
  };
}
