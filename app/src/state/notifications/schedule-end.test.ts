import { ADHANS_OFF, createStoredReminders } from '../../../../dev/fakes/alert/alert-scenarios';
import { createTestAlerts, isAdhan } from '../../../test/create-test-alerts';
import { DEFAULT_SUHOOR_ALARM } from '../../domain/alerts/suhoor-alarm';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { nextAlertAtom } from '../alerts/alert-status';
import { appliedPlanAtom } from './notification-plan';

describe('with three reminders after each prayer on iOS', () => {
  const entries = PRAYER_NAMES.flatMap((prayer) =>
    [10, 20, 30].map((offsetMinutes) => [
      `After ${prayer} ${offsetMinutes}`,
      { schedule: { type: 'prayer', prayer, offsetMinutes } },
    ]),
  );
  const scenario = { storedValues: createStoredReminders(Object.fromEntries(entries)) };
  const END_TIME = '2027-01-25T00:00:00Z';

  it('is scheduled until the reminders end, days before the adhans do', async () => {
    const { store, deliverUntil } = await createTestAlerts(scenario);

    const lastReminderTime = deliverUntil(END_TIME, 'After').at(-1).time;

    expect(store.get(appliedPlanAtom).scheduledUntil - lastReminderTime).toBeLessThan(12 * 3_600_000);
  });

  it('asks to open the app before the reminders end', async () => {
    const { deliverUntil } = await createTestAlerts(scenario);

    const [notice] = deliverUntil(END_TIME, 'Open the app');

    expect(+notice.time).toBeLessThan(+deliverUntil(END_TIME, 'After').at(-1).time);
  });

  it('sends a second notice after the last adhan', async () => {
    const deliveries = (await createTestAlerts(scenario)).deliverUntil(END_TIME);

    expect(deliveries[deliveries.findLastIndex(isAdhan) + 1].title).toBe('That was the last scheduled adhan');
  });
});

it('names the suhoor alarm as the next alert 30 days before Ramadan', async () => {
  const { store } = await createTestAlerts({
    storedValues: { ...ADHANS_OFF, suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
  });

  expect(store.get(nextAlertAtom).series.label).toBe('Suhoor alarm');
});
