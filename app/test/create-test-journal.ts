import { createJournalValues } from '../../dev/journal-values';
import { getJournalDayAtom } from '../src/state/journal/journal-days';
import { createTestAlerts } from './create-test-alerts';

/** The default scenario's date, 1 Sha‘ban 1448. It is a Saturday, between Asr and Maghrib. */
export const TODAY = '2027-01-09';

export const ALL_ON_TIME = {
  fajr: 'onTime',
  dhuhr: 'onTime',
  asr: 'onTime',
  maghrib: 'onTime',
  isha: 'onTime',
};

/** Creates the real store for a user who has logged `days`. */
export async function createTestJournal({ days = {}, settings = {}, storedValues = {}, ...scenario } = {}) {
  const app = await createTestAlerts({
    ...scenario,
    storedValues: { ...createJournalValues(days, settings), ...storedValues },
  });
  return { ...app, readDay: (date = TODAY) => app.store.get(getJournalDayAtom(date)) };
}
