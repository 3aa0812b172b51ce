import { atom } from 'jotai/vanilla';

import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import type { PlannedFast } from '../../domain/journal/fast-rules';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { todayAtom } from '../prayer/today';
import { plannedFastsAtom } from './planned-fasts';
import { isLoggingOfferedAtom } from './prayer-log';

/** The status that one tap gives to today's fast. Undefined unless today is planned or may be in Ramadan. */
export const todayFastKindAtom = atom((get): PlannedFast['kind'] | undefined => {
  if (!get(isLoggingOfferedAtom)) return undefined;
  const today = get(todayAtom);
  if (getRamadanCertainty(today, get(hijriCalendarAtom)) !== 'no') return 'fasted';
  return get(plannedFastsAtom).find(({ date }) => date === today)?.kind;
});
