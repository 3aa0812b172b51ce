import { atom } from 'jotai/vanilla';

import type { WidgetName } from '../../domain/widgets/widget-snapshot';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { servicesAtom } from '../core/services';
import { hasLeftTimeZoneAtom, locationAtom } from '../location/location';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { displaySettingsAtom, onboardingStepAtom } from '../settings/settings';
import { createWidgetSnapshot, type WidgetInputs } from './create-widget-snapshot';
import type { PrayerWidgetContext } from './format-prayer-widgets';

const isHijriDateVisibleAtom = atom((get) => get(displaySettingsAtom).isHijriDateVisible);

const prayerContextAtom = atom((get): PrayerWidgetContext | null => {
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (location === null || calculateTimes === null) return null;
  return {
    location,
    calculateTimes,
    hijriCalendar: get(hijriCalendarAtom),
    isHijriDateVisible: get(isHijriDateVisibleAtom),
    locale: get(localeAtom),
  };
});

/** Changes whenever the snapshot does, but a subscription to it calculates nothing. */
export const widgetInputsAtom = atom((get): WidgetInputs => ({
  isOnboardingComplete: get(onboardingStepAtom) === 'complete',
  today: get(todayAtom),
  timeZone: get(timeZoneAtom),
  locale: get(localeAtom),
  prayerContext: get(prayerContextAtom),
  hasLeftTimeZone: get(hasLeftTimeZoneAtom),
}));

export const widgetSnapshotAtom = atom((get) => createWidgetSnapshot(get(widgetInputsAtom)));

export const pinWidgetAtom = atom(null, async (get, _set, name: WidgetName) => {
  const { widgets, toast, logger } = get(servicesAtom);
  const isAccepted = await widgets.requestPin(name).catch((error: unknown) => {
    logger.logWarning('requestPin failed', error);
    return false;
  });
  if (!isAccepted) toast.showMessage(get(localeAtom).t('widgets.addFailed'), 'error');
});
