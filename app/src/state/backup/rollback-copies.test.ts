import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createBackupText } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { loadBackupFileAtom, loadRollbackCopyAtom } from './restore-sources';
import { rollbackCopiesAtom } from './rollback-copies';

async function createRestoredDevice() {
  const phone = await createTestDevice({ fakes: { backupFiles: { pickedText: createBackupText() } } });
  phone.addEntry('Local');
  await phone.restoreFrom(loadBackupFileAtom);
  return phone;
}

it('keeps a copy for 30 days', async () => {
  const phone = await createRestoredDevice();
  await phone.runBackgroundTaskAfter(30 * 24);

  await phone.restoreFrom(loadRollbackCopyAtom);

  expect(phone.listEntryTexts()).toEqual(['Local']);
});

it('removes a copy from storage after 30 days', async () => {
  const phone = await createRestoredDevice();

  await phone.runBackgroundTaskAfter(30 * 24 + 1);

  expect(phone.store.get(rollbackCopiesAtom)).toEqual([]);
  expect([...phone.services.storage.entries.values()].join()).not.toContain('Local');
});

it('stores the same data once however often a restore is undone', async () => {
  const phone = await createRestoredDevice();

  for (let count = 0; count < 5; count++) await phone.restoreFrom(loadRollbackCopyAtom);

  expect(phone.store.get(rollbackCopiesAtom)).toHaveLength(2);
});

it('restores the single copy of the released format', async () => {
  const phone = await createTestDevice();
  const [entry] = Object.values(createEntryValues([{ text: 'Released' }]));
  phone.services.storage.entries
    .set('data/rollbackCreatedAt', '{"version":1,"value":"2027-01-02T10:00:00.000Z"}')
    .set('rollback/adhkarEntries/entry-0', JSON.stringify({ version: 1, value: entry }));
  const upgradedPhone = await phone.relaunchApp();

  await upgradedPhone.restoreFrom(loadRollbackCopyAtom);

  expect(upgradedPhone.listEntryTexts()).toEqual(['Released']);
});
