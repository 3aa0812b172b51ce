import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { isRamadan } from '../../domain/calendar/hijri';
import {
  countOwedFasts,
  countRemaining,
  getPrayerBalance,
  listMissedDates,
  listUnansweredFastDates,
  MAX_STARTING_FAST_COUNT,
  mergePrayerBalances,
  prayerBalancesSchema,
  type PrayerBalance,
} from '../../domain/journal/make-up';
import { decodeDay } from '../../domain/journal/month-record';
import { sumBy } from '../../domain/math/statistics';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { integerSchema } from '../../domain/storage/primitive-schemas';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { createAtomFamily } from '../core/atom-family';
import { pushUndoAtom } from '../core/undo';
import { formatSalahName } from '../prayer/format-prayer-name';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { interruptedFastDatesAtom } from './interrupted-fasts';
import { isInCurrentPause, isJournalPausedAtom } from './journal-pause';
import { journalMonths, logJournalDayAtom } from './journal-records';
import { exemptFastDatesAtom } from './owed-fast-origins';
import { setPrayerStatusAtom } from './prayer-log';

export const prayerBalancesAtom = createStoredAtom({
  key: 'journalPrayerBalances',
  version: 1,
  schema: prayerBalancesSchema,
  defaultValue: {},
  isBackedUp: true,
  merge: mergePrayerBalances,
});

export const startingFastCountAtom = createStoredAtom({
  key: 'journalStartingFastCount',
  version: 1,
  schema: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_STARTING_FAST_COUNT)),
  defaultValue: 0,
  isBackedUp: true,
  merge: (localCount, remoteCount) => Math.max(localCount, remoteCount),
});

const getDecodedMonthAtom = createAtomFamily((monthId: string) =>
  atom((get) => get(journalMonths.getRecordAtom(monthId))?.map(decodeDay) ?? []),
);

/**
 * In date order, with the current pause applied. It reads every month, so only the journal's own screens may depend
 * on it.
 */
const storedDaysAtom = atom((get) =>
  get(journalMonths.idsAtom)
    .flatMap((monthId) => get(getDecodedMonthAtom(monthId)))
    .map((day) => (isInCurrentPause(get, day.date) ? { ...day, isPaused: true } : day)),
);

export const getOwedPrayerCountAtom = createAtomFamily((prayer: PrayerName) =>
  atom(
    (get) =>
      listMissedDates(get(storedDaysAtom), prayer).length +
      countRemaining(getPrayerBalance(get(prayerBalancesAtom), prayer)),
  ),
);

export const owedPrayerTotalAtom = atom((get) =>
  sumBy(PRAYER_NAMES, (prayer) => get(getOwedPrayerCountAtom(prayer))),
);

const updatePrayerBalanceAtom = atom(null, (_get, set, prayer: PrayerName, changes: Partial<PrayerBalance>) =>
  set(prayerBalancesAtom, (balances) => ({
    ...balances,
    [prayer]: { ...getPrayerBalance(balances, prayer), ...changes },
  })),
);

/** `remainingCount` is how many prayers from before the journal are still to be made up. */
export const setPrayerBalanceAtom = atom(null, (get, set, prayer: PrayerName, remainingCount: number) => {
  const { madeUpCount } = getPrayerBalance(get(prayerBalancesAtom), prayer);
  set(updatePrayerBalanceAtom, prayer, { startingCount: madeUpCount + remainingCount });
});

/** Marks the oldest missed `prayer` as made up, or else takes one from its starting balance. Offers Undo. */
export const makeUpPrayerAtom = atom(null, (get, set, prayer: PrayerName) => {
  const { t } = get(localeAtom);
  const message = t('journal.prayerFacts.madeUp', { prayer: formatSalahName(prayer, t) });
  const [date] = listMissedDates(get(storedDaysAtom), prayer);
  const balance = getPrayerBalance(get(prayerBalancesAtom), prayer);
  if (date !== undefined) {
    set(setPrayerStatusAtom, { date, prayer }, 'madeUp');
    set(pushUndoAtom, { message, undoChange: () => set(setPrayerStatusAtom, { date, prayer }, 'missed') });
  } else if (countRemaining(balance) > 0) {
    const { madeUpCount } = balance;
    set(updatePrayerBalanceAtom, prayer, { madeUpCount: madeUpCount + 1 });
    set(pushUndoAtom, { message, undoChange: () => set(updatePrayerBalanceAtom, prayer, { madeUpCount }) });
  }
});

export const owedFastCountAtom = atom((get) =>
  countOwedFasts(get(storedDaysAtom), get(startingFastCountAtom), get(exemptFastDatesAtom)),
);

/** The days of Ramadan in an ended pause for which the user has not said whether they are to be made up. */
export const pausedRamadanDatesAtom = atom((get) => {
  if (get(isJournalPausedAtom)) return [];
  const dates = listUnansweredFastDates(get(storedDaysAtom), get(interruptedFastDatesAtom));
  return dates.filter((date) => isRamadan(date, get(hijriCalendarAtom)));
});

export const markPausedRamadanDaysAtom = atom(null, (get, set, fast: 'owed' | 'notOwed') => {
  for (const date of get(pausedRamadanDatesAtom)) set(logJournalDayAtom, date, (day) => ({ ...day, fast }));
});
