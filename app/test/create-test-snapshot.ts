import type { Language } from '@remembrance/content/types/language';

import { createHijriCalendar } from '../src/domain/calendar/hijri';
import { createPrayerCalculator } from '../src/domain/prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../src/domain/prayer/prayer-settings';
import { createLocale } from '../src/i18n/locale';
import { createWidgetSnapshot } from '../src/state/widgets/create-widget-snapshot';

/** Saturday, 16:09 in Cairo: between Asr and Maghrib. */
export const SNAPSHOT_NOW = new Date('2027-01-09T14:09:00Z');

const CAIRO = {
  latitude: 30.0626,
  longitude: 31.2497,
  timeZone: 'Africa/Cairo',
  cityName: { en: 'Cairo', ar: 'القاهرة' },
};

/** Returns the widget snapshot that the app writes in Cairo at SNAPSHOT_NOW. */
export function createTestSnapshot(language: Language) {
  const locale = createLocale({ language });
  const settings = getDefaultPrayerSettings('EG');
  const calculateTimes = createPrayerCalculator(CAIRO, settings);
  return createWidgetSnapshot({
    isOnboardingComplete: true,
    today: '2027-01-09',
    timeZone: CAIRO.timeZone,
    locale,
    prayerContext: {
      location: CAIRO,
      calculateTimes,
      hijriCalendar: createHijriCalendar(settings),
      isHijriDateVisible: true,
      locale,
    },
  });
}
