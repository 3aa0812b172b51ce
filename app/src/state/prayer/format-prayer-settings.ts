import { isApproximateMethod } from '../../domain/prayer/methods';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { PRAYER_TIME_NAMES } from '../../domain/prayer/prayer-times';
import type { Locale } from '../../i18n/locale';

/** Returns the method's name, qualified as approximate unless it was checked against an authority. */
export function formatMethod(method: PrayerSettings['method'], { t }: Locale): string {
  const name = t(`settings.methods.${method}`);
  return isApproximateMethod(method) ? t('prayer.approximateMethod', { method: name }) : name;
}

export function formatOffset(minutes: number, { t, formatSignedNumber }: Locale): string {
  return t('calendar.minutesShort', { minutes: formatSignedNumber(minutes) });
}

/** Lists the offsets that are not zero. */
export function formatOffsets(offsets: PrayerSettings['offsets'], locale: Locale): string {
  return locale.formatDetails(
    PRAYER_TIME_NAMES.filter((name) => offsets[name] !== 0).map((name) =>
      `${locale.t(`prayer.names.${name}`)} ${formatOffset(offsets[name], locale)}`.replaceAll(' ', '\u00a0'),
    ),
  );
}
