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

/** `model.expectedTexts` has every text that `model.device` has held, apart from those its user has edited. */
const OPERATIONS = {
  addEntry: ({ device }, { text }) => device.addEntry(text),
  editEntry({ device, expectedTexts }, { text, index }) {
    const entry = selectEntry(device, index);
    if (entry === undefined) return;
    expectedTexts.delete(entry.userText);
    device.addEntry(text, entry.id);
  },
  deleteEntry({ device }, { index }) {
    const entry = selectEntry(device, index);
    if (entry) device.store.set(deleteDhikrAtom, entry);
  },
  undoDeletion: ({ device }) => device.store.set(undoLastChangeAtom),
  backUp: ({ device }) => device.backUpNow(),
  replaceBackup: ({ device }) => device.backUpNow(device.store.get(conflictAtom)?.etag),
  keepBoth: ({ device }) => device.store.set(mergeBackupAtom),
  restoreLatest: ({ device }) => device.restoreFrom(loadCurrentBackupAtom),
  restorePrevious: ({ device }, { index }) => device.restoreFrom(loadPreviousBackupAtom, index % 2),
  async undoRestore({ device }, { index }) {
    const copyCount = device.store.get(rollbackCopiesAtom).length;
    if (copyCount > 0) await device.restoreFrom(loadRollbackCopyAtom, index % copyCount);
  },
  async exportFile({ device }, { fileTexts }) {
    await device.store.set(exportBackupFileAtom);
    fileTexts.push(device.services.backupFiles.sharedFiles.at(-1).text);
  },
  async importFile({ device }, { fileTexts, index }) {
    if (fileTexts.length === 0) return;
    device.services.backupFiles.pickedText = selectItem(fileTexts, index);
    await device.restoreFrom(loadBackupFileAtom);
  },
  waitOneDay: ({ device }) => device.runBackgroundTaskAfter(24),
  async relaunchApp(model) {
    model.device = await model.device.relaunchApp();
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
      const createModel = async () => ({
        device: await createTestDevice({ account, city: null }),
        expectedTexts: new Set(),
      });
      const models = [await createModel(), await createModel()];

      for (const [stepIndex, { operationName, deviceIndex, index }] of steps.entries()) {
        const model = models[deviceIndex];
        await OPERATIONS[operationName](model, { text: `Text ${stepIndex}`, index, fileTexts });
        await flushPromises();
        for (const text of model.device.listEntryTexts()) model.expectedTexts.add(text);
      }

      for (const { device, expectedTexts } of models)
        expect(await listRecoverableTexts(device)).toEqual(expect.arrayContaining([...expectedTexts]));
    }),
    { numRuns: 30 },
  );
});
