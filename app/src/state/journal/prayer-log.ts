import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { atom, type Getter } from 'jotai/vanilla';

import {
  calculateTotals,
  countDuePrayers,
  hasPrayerBegun,
  isSamePrayer,
} from '../../domain/journal/day-counts';
import { isPrayed, type PrayerStatus } from '../../domain/journal/journal-day';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { snoozeAtom } from '../adhan/snooze';
import { getProgressAtom } from '../adhkar/progress';
import { nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { NotificationAction } from '../core/state-module';
import { formatSalahNameOnDate } from '../prayer/format-prayer-name';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { interruptedFastDatesAtom } from './interrupted-fasts';
import { currentWeekAtom, getJournalDayAtom, getJournalDaysAtom } from './journal-days';
import { isJournalPausedAtom } from './journal-pause';
import { logJournalDayAtom } from './journal-records';
import { isJournalEnabledAtom } from './journal-settings';

const ADHKAR_OFFER_MINUTES = 20;

/** The latest prayer whose time has begun. Without a location, all of today's prayers can be logged. */
export const latestPrayerAtom = atom((get): PrayerReference => {
  const previous = get(prayerScheduleAtom)?.period.previous;
  return previous ? { prayer: previous.name, date: previous.date } : { prayer: 'isha', date: get(todayAtom) };
});

export const isLoggingOfferedAtom = atom((get) => get(isJournalEnabledAtom) && !get(isJournalPausedAtom));

export const weekCountsAtom = atom((get) => {
  const days = get(getJournalDaysAtom(get(currentWeekAtom)));
  return {
    prayedCount: calculateTotals(days).prayedCount,
    dueCount: countDuePrayers(days, get(latestPrayerAtom), get(interruptedFastDatesAtom)),
  };
});

function readPrayerStatus(get: Getter, { date, prayer }: PrayerReference): PrayerStatus | undefined {
  return get(getJournalDayAtom(date)).prayers[prayer];
}

const lastLogAtom = atom<{ reference: PrayerReference; time: Date } | null>(null);

/** The prayer of the current day that was just logged as prayed, for which the after-prayer adhkar are offered. */
export const recentlyPrayedAtom = atom((get) => {
  const lastLog = get(lastLogAtom);
  if (lastLog === null || differenceInMinutes(get(nowAtom), lastLog.time) >= ADHKAR_OFFER_MINUTES)
    return null;
  const isStillLogged = get(isLoggingOfferedAtom) && isPrayed(readPrayerStatus(get, lastLog.reference));
  return isStillLogged && !get(getProgressAtom('after-prayer')).isComplete ? lastLog.reference : null;
});

/** A `status` of undefined makes the prayer unknown again. */
export const setPrayerStatusAtom = atom(
  null,
  (get, set, reference: PrayerReference, status: PrayerStatus | undefined) => {
    const { date, prayer } = reference;
    set(logJournalDayAtom, date, (day) => ({ ...day, prayers: { ...day.prayers, [prayer]: status } }));
    if (!isPrayed(status)) return;
    if (isSamePrayer(get(snoozeAtom), reference)) set(snoozeAtom, null);
    if (date === get(latestPrayerAtom).date) set(lastLogAtom, { reference, time: get(nowAtom) });
  },
);

/** Logs a prayer that has begun as on time, or removes its log. */
export const togglePrayerAtom = atom(null, (get, set, reference: PrayerReference) => {
  const isLogged = readPrayerStatus(get, reference) !== undefined;
  if (!isLogged && !hasPrayerBegun(reference, get(latestPrayerAtom))) return;
  set(setPrayerStatusAtom, reference, isLogged ? undefined : 'onTime');
  get(servicesAtom).haptics.playPattern(isLogged ? 'selection' : 'success');
});

export const prayedAction: NotificationAction = {
  id: 'prayed',
  titleAtom: atom((get) => (get(isLoggingOfferedAtom) ? get(localeAtom).t('journal.prayedAction') : null)),
  handlePressAtom: atom(null, (get, set, reference: PrayerReference) => {
    // A notification that was delivered earlier keeps its button.
    if (!get(isJournalEnabledAtom)) return;
    const status = readPrayerStatus(get, reference);
    set(setPrayerStatusAtom, reference, status === 'missed' ? 'madeUp' : (status ?? 'onTime'));
    const { t } = get(localeAtom);
    const prayer = formatSalahNameOnDate(reference.prayer, reference.date, t);
    get(servicesAtom).toast.showMessage(t('journal.logged', { prayer }), 'success');
  }),
};
