import { createTestAlerts } from '../../../test/create-test-alerts';
import { adhanSettingsAtom } from '../adhan/adhan-settings';
import { locateDeviceAtom } from '../location/location';
import { updateMosqueAtom } from '../mosque/mosque';

const ALEXANDRIA = { latitude: 31.2, longitude: 29.92 };
const NEXT_DAY = '2027-01-10T14:00:00Z';

/** Returns a day of notifications in GPS mode, with a notice before Isha and before its iqamah. */
async function deliverDay(platform: string) {
  const { runAction, deliverUntil } = await createTestAlerts({
    fakes: { geolocation: { position: ALEXANDRIA }, notifications: { platform } },
  });
  await runAction(locateDeviceAtom);
  await runAction(adhanSettingsAtom, (settings) => ({
    ...settings,
    isha: { ...settings.isha, advanceMinutes: 10 },
  }));
  await runAction(updateMosqueAtom, {
    iqamahRules: { isha: { kind: 'delay', minutes: 15 } },
    alertLeadMinutes: { isha: 5 },
  });
  return deliverUntil(NEXT_DAY);
}

const listIshaBodies = (notifications) =>
  notifications.filter(({ title }) => title.includes('Isha')).map(({ body }) => body);

it('puts the city of a GPS position in no field of an iOS notification', async () => {
  expect(JSON.stringify(await deliverDay('ios'))).not.toContain('Alexandria');
});

it('writes whole sentences without the city', async () => {
  expect(listIshaBodies(await deliverDay('ios'))).toEqual([
    expect.stringMatching(/^It begins at \d.+\.$/),
    expect.stringMatching(/^It is time for Isha\.\n/),
    expect.stringMatching(/^It begins at \d.+\.$/),
  ]);
});

it('names the city of a GPS position on Android', async () => {
  expect(listIshaBodies(await deliverDay('android'))).toEqual(
    Array(3).fill(expect.stringContaining('Alexandria')),
  );
});
