import { createTestAlerts } from '../../../test/create-test-alerts';
import { nextAlertAtom } from '../alerts/alert-status';
import { setPrayerOffsetAtom, updatePrayerSettingsAtom } from '../settings/settings';

const MIDNIGHT = '2027-01-10T00:00:00+02:00';

describe('an adhan that has sounded', () => {
  it('does not sound again in a city where its time is later', async () => {
    const { openAppAt, chooseCity, deliverUntil } = await createTestAlerts();
    await openAppAt('2027-01-09T17:14:00+02:00');

    await chooseCity('Alexandria');

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toHaveLength(1);
  });

  it('does not sound again after a relaunch and a later offset', async () => {
    const { deviceOnlyStorage } = await createTestAlerts();
    const { runAction, deliverUntil } = await createTestAlerts({
      now: '2027-01-09T17:14:00+02:00',
      fakes: { deviceOnlyStorage: { entries: deviceOnlyStorage.entries } },
    });

    await runAction(setPrayerOffsetAtom, 'maghrib', 10);

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toEqual([]);
  });

  it('is not the next alert after a later offset', async () => {
    const { store, openAppAt, runAction } = await createTestAlerts();
    await openAppAt('2027-01-09T17:14:00+02:00');

    await runAction(setPrayerOffsetAtom, 'maghrib', 10);

    expect(store.get(nextAlertAtom).series.label).toBe('Isha adhan');
  });
});

describe('a pending adhan whose new time has passed', () => {
  it('sounds at the next minute, and says that its prayer has begun', async () => {
    const { runAction, deliverUntil } = await createTestAlerts({
      city: 'Alexandria',
      now: '2027-01-09T18:30:00+02:00',
    });

    await runAction(updatePrayerSettingsAtom, { method: 'ISNA' });

    expect(deliverUntil(MIDNIGHT, 'Isha')).toMatchObject([
      { time: new Date('2027-01-09T18:31:00+02:00'), body: 'Isha has begun in Alexandria.' },
    ]);
  });

  it('returns to its own time if the change is undone before it sounds', async () => {
    const { runAction, deliverUntil } = await createTestAlerts({ now: '2027-01-09T17:05:00+02:00' });

    await runAction(setPrayerOffsetAtom, 'maghrib', -10);
    await runAction(setPrayerOffsetAtom, 'maghrib', 0);

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toMatchObject([
      { time: new Date('2027-01-09T17:12:00+02:00') },
    ]);
  });

  it('keeps its time after a switch to a city in another time zone and back', async () => {
    const { openAppAt, chooseCity, deliverUntil } = await createTestAlerts({
      now: '2027-01-09T16:30:00+02:00',
    });

    await chooseCity('Riyadh');
    await openAppAt('2027-01-09T16:32:00+02:00');
    await chooseCity('Cairo');

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toMatchObject([
      { time: new Date('2027-01-09T17:12:00+02:00') },
    ]);
  });

  it('does not sound hours late in a distant city', async () => {
    const { chooseCity, deliverUntil } = await createTestAlerts();

    await chooseCity('Tokyo');

    expect(deliverUntil('2027-01-10T00:00:00+09:00')).toEqual([]);
  });
});

it('sounds Maghrib and Isha once each after choosing Alexandria at 17:14 and ISNA at 18:25', async () => {
  const { openAppAt, chooseCity, runAction, deliverUntil } = await createTestAlerts();

  await openAppAt('2027-01-09T17:14:00+02:00');
  await chooseCity('Alexandria');
  await openAppAt('2027-01-09T18:25:00+02:00');
  await runAction(updatePrayerSettingsAtom, { method: 'ISNA' });

  expect(deliverUntil(MIDNIGHT).map(({ prayerReference }) => prayerReference.prayer)).toEqual([
    'maghrib',
    'isha',
  ]);
});
