import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeStoredValue } from '../../src/domain/storage/stored-format';
import { collectBackupRecords } from '../../src/state/backup/backup-records';
import { restoreBackupAtom } from '../../src/state/backup/restore';
import { loadBackupFileAtom } from '../../src/state/backup/restore-sources';
import { STATE_MODULES } from '../../src/state/state-modules';
import { DATA_KEY_PREFIX, repositoryAtom } from '../../src/state/storage/repository';
import { createTestStore } from '../create-test-store';

// Never edit a fixture: users' phones hold these formats. After a migration, change the expected values here.
const readFixture = (fileName: string) => readFileSync(path.join(__dirname, fileName), 'utf8');

const definitions = STATE_MODULES.flatMap((module) => module.storedDefinitions);
const findFormat = (key: string) =>
  definitions.find((definition) => definition.key === key.split('/')[0]).format;

/** By key, the current form of each fixture value that a migration changes. */
const EXPECTED_MIGRATIONS = {
  // A card shows no virtue box, so nothing is left to hide.
  adhkarReaderSettings: ({ showsVirtue: _, ...value }) => expect.objectContaining(value),
  khatmahPlan: ({ goal, startDate, progressDate }) =>
    expect.objectContaining({ goal, startDate, progressDate, readVerseCount: 745, dayStartVerseCount: 633 }),
  adhanSettings: (value) =>
    Object.fromEntries(
      Object.entries(value).map(([prayer, setting]) => [
        prayer,
        { ...setting, soundsWhenSilent: setting.mode !== 'tone' },
      ]),
    ),
  prayerSettings: (value) =>
    expect.objectContaining({ ...value, methodSource: 'user', madhabSource: 'user' }),
  quranReaderSettings: (value) => ({ ...value, translationIds: [], tafsirId: 'ar-jalalayn' }),
  rollbackCreatedAt: (createdAt) => [{ createdAt, keyPrefix: 'rollback/', dataHash: null }],
};
const getExpectedValue = (key: string, value) => EXPECTED_MIGRATIONS[key.split('/')[0]]?.(value) ?? value;

describe('version 1', () => {
  const storedEntries = Object.entries(JSON.parse(readFixture('storage-v1.json')));

  it.each(storedEntries)('opens the stored value %s whole', (storageKey, envelope) => {
    const key = storageKey.slice(DATA_KEY_PREFIX.length);

    expect(decodeStoredValue(JSON.stringify(envelope), findFormat(key))).toEqual({
      value: getExpectedValue(key, envelope.value),
      isValid: true,
    });
  });

  it('starts from the stored values without a recovery copy', async () => {
    const entries = new Map(storedEntries.map(([key, envelope]) => [key, JSON.stringify(envelope)]));

    const { store } = await createTestStore({ fakes: { storage: { entries } } });

    expect(store.get(repositoryAtom).invalidTexts.size).toBe(0);
  });

  it('restores every entry of the backup document', async () => {
    const pickedText = readFixture('backup-v1.json');
    const { store } = await createTestStore({ isFirstLaunch: true, fakes: { backupFiles: { pickedText } } });

    await store.set(restoreBackupAtom, (await store.set(loadBackupFileAtom)).value);

    const restoredValues = collectBackupRecords(store.get).map(({ key, value }) => [key, value]);
    const expectedValues = Object.entries(JSON.parse(pickedText).entries).map(([key, { value }]) => [
      key,
      getExpectedValue(key, value),
    ]);
    // Each location also gains an elevation and more names.
    expect(Object.fromEntries(restoredValues)).toMatchObject(Object.fromEntries(expectedValues));
  });
});
