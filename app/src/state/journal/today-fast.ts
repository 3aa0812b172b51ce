import { atom } from 'jotai/vanilla';

import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import type { PlannedFast } from '../../domain/journal/fast-rules';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { plannedFastsAtom } from './planned-fasts';
import { isLoggingOfferedAtom, latestPrayerAtom } from './prayer-log';

/** The date of the latest fast that has begun: yesterday from midnight until Fajr. */
export const fastDateAtom = atom((get) => get(latestPrayerAtom).date);

/** The status that one tap gives to `fastDateAtom`. Undefined unless that date is planned or may be in Ramadan. */
export const todayFastKindAtom = atom((get): PlannedFast['kind'] | undefined => {
  if (!get(isLoggingOfferedAtom)) return undefined;
  const fastDate = get(fastDateAtom);
  if (getRamadanCertainty(fastDate, get(hijriCalendarAtom)) !== 'no') return 'fasted';
  return get(plannedFastsAtom).find(({ date }) => date === fastDate)?.kind;
});
