import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createBackupText } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { loadBackupFileAtom, loadRollbackCopyAtom } from './restore-sources';
import { rollbackCopiesAtom } from './rollback-copies';

async function createRestoredDevice() {
  const device = await createTestDevice({ fakes: { backupFiles: { pickedText: createBackupText() } } });
  device.addEntry('Local');
  await device.restoreFrom(loadBackupFileAtom);
  return device;
}

it('keeps a copy for 30 days', async () => {
  const device = await createRestoredDevice();
  await device.runBackgroundTaskAfter(30 * 24);

  await device.restoreFrom(loadRollbackCopyAtom);

  expect(device.listEntryTexts()).toEqual(['Local']);
});

it('removes a copy from storage after 30 days', async () => {
  const device = await createRestoredDevice();

  await device.runBackgroundTaskAfter(30 * 24 + 1);

  expect(device.store.get(rollbackCopiesAtom)).toEqual([]);
  expect([...device.services.storage.entries.values()].join()).not.toContain('Local');
});

it('stores the same data once however often a restore is undone', async () => {
  const device = await createRestoredDevice();

  for (let count = 0; count < 5; count++) await device.restoreFrom(loadRollbackCopyAtom);

  expect(device.store.get(rollbackCopiesAtom)).toHaveLength(2);
});

it('restores the single copy of the released format', async () => {
  const device = await createTestDevice();
  const [entry] = Object.values(createEntryValues([{ text: 'Released' }]));
  device.services.storage.entries
    .set('data/rollbackCreatedAt', '{"version":1,"value":"2027-01-02T10:00:00.000Z"}')
    .set('rollback/adhkarEntries/entry-0', JSON.stringify({ version: 1, value: entry }));
  const upgradedDevice = await device.relaunchApp();

  await upgradedDevice.restoreFrom(loadRollbackCopyAtom);

  expect(upgradedDevice.listEntryTexts()).toEqual(['Released']);
});
