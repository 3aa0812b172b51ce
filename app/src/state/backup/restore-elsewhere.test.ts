import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { EMPTY_MOSQUE } from '../../domain/mosque/mosque';
import { NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { locateDeviceAtom } from '../location/location';
import { mosqueAtom, updateMosqueAtom } from '../mosque/mosque';
import { linkMosqueAtom, unlinkedMosquesAtom } from '../mosque/unlinked-mosques';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';
import { exportBackupFileAtom } from './export-file';
import { mergeBackupAtom } from './merge-backup';
import { loadBackupFileAtom, loadCurrentBackupAtom } from './restore-sources';

const OFFSETS = { ...NO_OFFSETS, isha: 7 };
const MOSQUE = { ...EMPTY_MOSQUE, iqamahRules: { asr: { kind: 'delay', minutes: 15 } } };
const LONDON = { latitude: 51.55, longitude: 0.02 };
const LEEDS = { latitude: 53.81, longitude: -1.54 };
const MAKKAH = { latitude: 21.42, longitude: 39.83 };
const DELHI = { latitude: 28.61, longitude: 77.21 };

async function locateAt({ store, services }, position) {
  services.geolocation.position = position;
  await store.set(locateDeviceAtom);
}

/** Without a `position`, the backup is made with London as the chosen city. */
async function createBackupText({ position = undefined, mosque = MOSQUE, deviceTimeZone = 'Europe/London' }) {
  const device = await createTestDevice({ city: position ? null : 'London', deviceTimeZone });
  if (position) await locateAt(device, position);
  device.store.set(updatePrayerSettingsAtom, { offsets: OFFSETS });
  if (mosque !== EMPTY_MOSQUE) device.store.set(updateMosqueAtom, mosque);
  await device.store.set(exportBackupFileAtom);
  return device.services.backupFiles.sharedFiles.at(-1).text;
}

const createNewDevice = (pickedText: string, scenario) =>
  createTestDevice({ city: null, ...scenario, fakes: { backupFiles: { pickedText } } });

const readPlace = ({ store }) => [store.get(prayerSettingsAtom).offsets, store.get(mosqueAtom)];

describe.each([
  ['offsets', EMPTY_MOSQUE],
  ['offsets and a mosque', MOSQUE],
])('a backup with %s', (_title, mosque) => {
  describe('that was made in GPS mode', () => {
    async function restoreIn(scenario) {
      const device = await createNewDevice(await createBackupText({ position: LONDON, mosque }), scenario);
      await device.restoreFrom(loadBackupFileAtom);
      return device;
    }

    it('gives them to the first position in its time zone', async () => {
      const device = await restoreIn({ deviceTimeZone: 'Europe/London' });

      await locateAt(device, LONDON);

      expect(readPlace(device)).toEqual([OFFSETS, mosque]);
    });

    it('does not give them to the first position in another time zone', async () => {
      const device = await restoreIn({ deviceTimeZone: 'Asia/Riyadh' });

      await locateAt(device, MAKKAH);

      expect(readPlace(device)).toEqual([NO_OFFSETS, EMPTY_MOSQUE]);
    });

    it('does not give them to the chosen city of another time zone', async () => {
      const device = await restoreIn({ city: 'Makkah' });

      expect(readPlace(device)).toEqual([NO_OFFSETS, EMPTY_MOSQUE]);
    });

    it('keeps them for the user to link at home', async () => {
      const device = await restoreIn({ city: 'Makkah' });
      await locateAt(device, LONDON);

      device.store.set(linkMosqueAtom, device.store.get(unlinkedMosquesAtom)[0]);

      expect(readPlace(device)).toEqual([OFFSETS, mosque]);
    });
  });

  describe('that was made in a chosen city', () => {
    async function restoreAt(position) {
      const device = await createNewDevice(await createBackupText({ mosque }), {
        deviceTimeZone: 'Europe/London',
      });
      await locateAt(device, position);
      await device.restoreFrom(loadBackupFileAtom);
      return device;
    }

    it('gives them to a GPS position in that city', async () => {
      expect(readPlace(await restoreAt(LONDON))).toEqual([OFFSETS, mosque]);
    });

    it('does not give them to a distant GPS position', async () => {
      expect(readPlace(await restoreAt(LEEDS))).toEqual([NO_OFFSETS, EMPTY_MOSQUE]);
    });

    it('has them when the user returns to that city', async () => {
      const device = await restoreAt(LEEDS);

      await locateAt(device, LONDON);

      expect(readPlace(device)).toEqual([OFFSETS, mosque]);
    });
  });
});

it('treats a time zone and its former name as one', async () => {
  const text = await createBackupText({ position: DELHI, deviceTimeZone: 'Asia/Calcutta' });
  const device = await createNewDevice(text, { deviceTimeZone: 'Asia/Kolkata' });
  await device.restoreFrom(loadBackupFileAtom);

  await locateAt(device, DELHI);

  expect(readPlace(device)).toEqual([OFFSETS, MOSQUE]);
});

describe('the account’s backup of a GPS place', () => {
  async function backUpInLondon() {
    const account = createAccount();
    const device = await createTestDevice({ account, city: null, deviceTimeZone: 'Europe/London' });
    await locateAt(device, LONDON);
    device.store.set(updatePrayerSettingsAtom, { offsets: OFFSETS });
    device.store.set(updateMosqueAtom, MOSQUE);
    await device.backUpNow();
    return { account, device };
  }

  it('does not apply to a distant position in its time zone on the device that knows the place', async () => {
    const { device } = await backUpInLondon();
    await locateAt(device, LEEDS);

    await device.restoreFrom(loadCurrentBackupAtom);

    expect(readPlace(device)).toEqual([NO_OFFSETS, EMPTY_MOSQUE]);
  });

  it('does not give its mosque to another time zone in a merge', async () => {
    const { account } = await backUpInLondon();
    const { store } = await createTestDevice({ account, city: 'Makkah' });

    await store.set(mergeBackupAtom);

    expect(store.get(unlinkedMosquesAtom)).toMatchObject([{ mosque: MOSQUE }]);
  });
});
