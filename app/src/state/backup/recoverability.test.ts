import fc from 'fast-check';

import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { deleteDhikrAtom } from '../adhkar/edits';
import { getCategoryAdhkarAtom } from '../adhkar/resolved-adhkar';
import { undoLastChangeAtom } from '../core/undo';
import { deletedRecords } from '../storage/deleted-records';
import { conflictAtom } from './backup-state';
import { exportBackupFileAtom } from './export-file';
import { mergeBackupAtom } from './merge-backup';
import {
  loadBackupFileAtom,
  loadCurrentBackupAtom,
  loadPreviousBackupAtom,
  loadRollbackCopyAtom,
} from './restore-sources';
import { rollbackCopiesAtom } from './rollback-copies';

/** A step lasts at most a day, so every run ends within the retention period. */
const MAX_STEP_COUNT = 30;

const selectItem = (items, index: number) => items[index % items.length];
const selectEntry = ({ store }, index: number) => selectItem(store.get(getCategoryAdhkarAtom('mine')), index);

/** `device.expectedTexts` has every text that the device has held, apart from those its user has edited. */
const OPERATIONS = {
  addEntry: ({ phone }, { text }) => phone.addEntry(text),
  editEntry({ phone, expectedTexts }, { text, index }) {
    const entry = selectEntry(phone, index);
    if (entry === undefined) return;
    expectedTexts.delete(entry.userText);
    phone.addEntry(text, entry.id);
  },
  deleteEntry({ phone }, { index }) {
    const entry = selectEntry(phone, index);
    if (entry) phone.store.set(deleteDhikrAtom, entry);
  },
  undoDeletion: ({ phone }) => phone.store.set(undoLastChangeAtom),
  backUp: ({ phone }) => phone.backUpNow(),
  replaceBackup: ({ phone }) => phone.backUpNow(phone.store.get(conflictAtom)?.etag),
  keepBoth: ({ phone }) => phone.store.set(mergeBackupAtom),
  restoreLatest: ({ phone }) => phone.restoreFrom(loadCurrentBackupAtom),
  restorePrevious: ({ phone }, { index }) => phone.restoreFrom(loadPreviousBackupAtom, index % 2),
  async undoRestore({ phone }, { index }) {
    const copyCount = phone.store.get(rollbackCopiesAtom).length;
    if (copyCount > 0) await phone.restoreFrom(loadRollbackCopyAtom, index % copyCount);
  },
  async exportFile({ phone }, { fileTexts }) {
    await phone.store.set(exportBackupFileAtom);
    fileTexts.push(phone.services.backupFiles.sharedFiles.at(-1).text);
  },
  async importFile({ phone }, { fileTexts, index }) {
    if (fileTexts.length === 0) return;
    phone.services.backupFiles.pickedText = selectItem(fileTexts, index);
    await phone.restoreFrom(loadBackupFileAtom);
  },
  waitOneDay: ({ phone }) => phone.runBackgroundTaskAfter(24),
  async relaunchApp(device) {
    device.phone = await device.phone.relaunchApp();
  },
};

async function listRecoverableTexts({ store, listEntryTexts }) {
  const texts = [
    ...listEntryTexts(),
    ...store.get(deletedRecords.recordsAtom).map(({ text }) => JSON.parse(text).value.text),
  ];
  for (const index of store.get(rollbackCopiesAtom).keys()) {
    const { backup } = (await store.set(loadRollbackCopyAtom, index)).value;
    texts.push(...backup.records.map(({ value }) => value?.text));
  }
  return texts;
}

const stepArbitrary = fc.record({
  operationName: fc.constantFrom('addEntry', 'addEntry', ...Object.keys(OPERATIONS)),
  deviceIndex: fc.nat(1),
  index: fc.nat(5),
});

it('keeps every record recoverable on each device that has held it, without the account or a file', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const account = createAccount();
      const fileTexts = [];
      const createDevice = async () => ({
        phone: await createTestDevice({ account, city: null }),
        expectedTexts: new Set(),
      });
      const devices = [await createDevice(), await createDevice()];

      for (const [stepIndex, { operationName, deviceIndex, index }] of steps.entries()) {
        const device = devices[deviceIndex];
        await OPERATIONS[operationName](device, { text: `Text ${stepIndex}`, index, fileTexts });
        await flushPromises();
        for (const text of device.phone.listEntryTexts()) device.expectedTexts.add(text);
      }

      for (const { phone, expectedTexts } of devices)
        expect(await listRecoverableTexts(phone)).toEqual(expect.arrayContaining([...expectedTexts]));
    }),
    { numRuns: 30 },
  );
});
