import { createBackupText } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { loadBackupFileAtom } from '../backup/restore-sources';
import { acknowledgeDamageAtom, damagedKeysAtom } from './damaged-data';

async function createDamagedDevice(key: string) {
  const device = await createTestDevice();
  device.services.storage.entries.set(`data/${key}`, '{"version":1,"val');
  return device.relaunchApp();
}

// The launch overwrites an invalid `prayerSettings`, and leaves an invalid `appearance` in storage.
describe.each(['prayerSettings', 'appearance'])('a truncated %s', (key) => {
  it('is still reported after another relaunch', async () => {
    const { store } = await (await createDamagedDevice(key)).relaunchApp();

    expect(store.get(damagedKeysAtom)).toEqual([key]);
  });

  it('is not reported again once acknowledged', async () => {
    const device = await createDamagedDevice(key);
    device.store.set(acknowledgeDamageAtom);

    const { store } = await device.relaunchApp();

    expect(store.get(damagedKeysAtom)).toEqual([]);
  });

  it('is not reported after a restore', async () => {
    const device = await createDamagedDevice(key);
    device.services.backupFiles.pickedText = createBackupText();
    await device.restoreFrom(loadBackupFileAtom);

    const { store } = await device.relaunchApp();

    expect(store.get(damagedKeysAtom)).toEqual([]);
  });

  it('is logged with its cause', async () => {
    const { services } = await createDamagedDevice(key);

    expect(services.logger.errors).toMatchObject([
      { message: expect.stringContaining(key), cause: { name: 'SyntaxError' } },
    ]);
  });
});

it('writes nothing when it reads an invalid text', async () => {
  const { services } = await createDamagedDevice('appearance');

  expect(services.storage.entries.has('recovery/appearance')).toBe(false);
});

it('does not report a damaged cache', async () => {
  const { store } = await createDamagedDevice('feedStatus');

  expect(store.get(damagedKeysAtom)).toEqual([]);
});
