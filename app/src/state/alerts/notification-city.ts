import { atom } from 'jotai/vanilla';

import type { Locale } from '../../i18n/locale';
import { servicesAtom } from '../core/services';
import { locationAtom } from '../location/location';
import { localeAtom } from '../settings/locale';

/**
 * The city that a scheduled notification may name. It is null in GPS mode on iOS, whose own backup can hold pending
 * notifications. Android's backup rules exclude them.
 */
export const notificationCityAtom = atom((get): string | null => {
  const location = get(locationAtom);
  const isHidden = location?.mode === 'gps' && get(servicesAtom).notifications.platform === 'ios';
  return location === null || isHidden ? null : get(localeAtom).localize(location.cityName);
});

/** `isLate` is true for an adhan that sounds after its prayer has begun. */
export function formatAdhanBody(prayer: string, city: string | null, { t }: Locale, isLate = false): string {
  if (city === null) return t(isLate ? 'adhan.noCity.lateBody' : 'adhan.noCity.body', { prayer });
  return t(isLate ? 'adhan.lateNotificationBody' : 'adhan.notificationBody', { prayer, city });
}

/** The body of a notice before a prayer or an iqamah at the formatted `time`. */
export function formatAdvanceBody(time: string, city: string | null, { t, formatDetails }: Locale): string {
  return city === null ? t('adhan.noCity.advanceBody', { time }) : formatDetails([time, city]);
}
