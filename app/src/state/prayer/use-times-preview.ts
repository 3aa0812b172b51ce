import { useAtomValue } from 'jotai/react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { calculatePrayerTimes } from '../../domain/prayer/calculate-prayer-times';
import { MADHABS, type PrayerSettings } from '../../domain/prayer/prayer-settings';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import type { Locale } from '../../i18n/locale';
import { locationAtom } from '../location/location';
import { useLocale } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { todayAtom } from './today';

export interface PreviewTime {
  name: PrayerName;
  label: string;
  time: string;
}

type DescribeTimes = (changes: Partial<PrayerSettings>, names: PrayerName[]) => string | undefined;

export function listPreviewTimes(
  times: Record<PrayerName, Date>,
  timeZone: string,
  { t, formatTimeParts }: Locale,
): PreviewTime[] {
  return PRAYER_NAMES.map((name) => ({
    name,
    label: t(`prayer.names.${name}`),
    time: formatTimeParts(times[name], timeZone).clock,
  }));
}

/**
 * Returns a function that lists the five prayers of `date`, by default today, under `changes`.
 * Without a location the list is empty.
 */
export function useTimesPreview(date?: CivilDate): (changes?: Partial<PrayerSettings>) => PreviewTime[] {
  const locale = useLocale();
  const location = useAtomValue(locationAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const today = useAtomValue(todayAtom);
  return (changes) => {
    if (location === null) return [];
    const times = calculatePrayerTimes(date ?? today, location, { ...settings, ...changes });
    return listPreviewTimes(times, location.timeZone, locale);
  };
}

/** Returns a function that gives today's times of `names` under `changes` as one line. */
export function useTimesDescription(): DescribeTimes {
  const { formatDetails } = useLocale();
  const previewTimes = useTimesPreview();
  return (changes, names) => {
    const times = previewTimes(changes).filter(({ name }) => names.includes(name));
    return times.length > 0
      ? formatDetails(times.map(({ label, time }) => `${label}\u00a0${time}`))
      : undefined;
  };
}

/** Returns one option for each madhab, labelled with its Asr. */
export function useMadhabOptions(date?: CivilDate): { value: PrayerSettings['madhab']; label: string }[] {
  const { t } = useLocale();
  const previewTimes = useTimesPreview(date);
  return MADHABS.flatMap((madhab) =>
    previewTimes({ madhab })
      .filter(({ name }) => name === 'asr')
      .map(({ time }) => ({ value: madhab, label: t(`prayer.asrOptions.${madhab}`, { time }) })),
  );
}
