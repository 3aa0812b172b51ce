import { createTestJournal } from '../../../test/create-test-journal';
import { planFastAtom } from './planned-fasts';

it('ignores a negative Maghrib offset on the day of a planned fast only', async () => {
  const { runAction, deliverUntil } = await createTestJournal({
    prayerSettings: { offsets: { maghrib: -5 } },
  });

  await runAction(planFastAtom, { date: '2027-01-09', kind: 'fasted' });

  expect(deliverUntil('2027-01-11T00:00:00+02:00', 'Maghrib').map(({ time }) => time)).toEqual([
    new Date('2027-01-09T17:12:00+02:00'),
    new Date('2027-01-10T17:08:00+02:00'),
  ]);
});
