import { createTestAlerts } from '../../../test/create-test-alerts';

const MIDNIGHT = '2027-01-10T00:00:00+02:00';

/** Launches with the pending notifications of a release without a ledger, whose Maghrib was `offset` from 17:12. */
async function launchAfterUpgrade(now: string, offset: number) {
  const previousRelease = await createTestAlerts({ prayerSettings: { offsets: { maghrib: offset } } });
  previousRelease.clock.setNow(now);
  const requests = new Map(
    previousRelease.notifications.listPending().map((request) => [request.id, request]),
  );
  return createTestAlerts({ now, fakes: { notifications: { requests } } });
}

describe('the first launch after an upgrade that moves a prayer time', () => {
  it('does not repeat an adhan that has sounded', async () => {
    const { deliverUntil } = await launchAfterUpgrade('2027-01-09T17:09:30+02:00', -3);

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toEqual([]);
  });

  it('sounds a pending adhan whose new time has passed', async () => {
    const { deliverUntil } = await launchAfterUpgrade('2027-01-09T17:13:00+02:00', 3);

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toMatchObject([
      { time: new Date('2027-01-09T17:14:00+02:00') },
    ]);
  });

  it.each([-3, 3])('moves an adhan that is still ahead from an offset of %i', async (offset) => {
    const { deliverUntil } = await launchAfterUpgrade('2027-01-09T17:00:00+02:00', offset);

    expect(deliverUntil(MIDNIGHT, 'Maghrib')).toMatchObject([
      { time: new Date('2027-01-09T17:12:00+02:00') },
    ]);
  });
});
