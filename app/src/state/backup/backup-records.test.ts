import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';
import { listAllAdhkar } from '@remembrance/content/adhkar/catalog';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createEntryValues } from '../../../test/adhkar-fixtures';
import { USER_VALUES } from '../../../test/backup-fixtures';
import { createAccount, createTestDevice } from '../../../test/create-test-device';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PERSONAL_ENTRY_COUNT,
} from '../../domain/adhkar/dhikr-records';
import { BACKUP_SCHEMA_VERSION } from '../../domain/backup/backup-document';
import { locateDeviceAtom } from '../location/location';
import { STATE_MODULES } from '../state-modules';
import { loadCurrentBackupAtom } from './restore-sources';

/** `<key>@<version>` by each released BACKUP_SCHEMA_VERSION. Add a list at its release; never edit one. */
const RELEASED_KEYS = {
  1: [
    'adhanSettings@1',
    'adhkarEntries@1',
    'adhkarOrders@1',
    'adhkarOverrides@1',
    'adhkarReaderSettings@1',
    'appearance@1',
    'cardSettings@1',
    'displaySettings@1',
    'khatmahPlan@1',
    'khatmahReminder@1',
    'likedCards@1',
    'manualLocation@1',
    'prayerSettings@1',
    'quranBookmarks@1',
    'quranLastReadVerse@1',
    'quranReaderSettings@1',
    'recitationSettings@1',
    'reminders@1',
    'savedCities@1',
    'suhoorAlarm@1',
    'tasbihPhrases@1',
    'tasbihTallies@1',
  ],
  2: [
    'adhanSettings@2',
    'adhkarEntries@1',
    'adhkarOrders@1',
    'adhkarOverrides@1',
    'adhkarReaderSettings@2',
    'appearance@1',
    'cardSettings@1',
    'displaySettings@2',
    'isCountdownEnabled@1',
    'journalDaytimeResumeDate@1',
    'journalMonths@1',
    'journalPause@1',
    'journalPlannedFasts@1',
    'journalPrayerBalances@1',
    'journalSettings@1',
    'journalStartingFastCount@1',
    'khatmahPlan@2',
    'khatmahReminder@1',
    'likedCards@1',
    'manualLocation@1',
    'memorizationSettings@1',
    'memorizedSpans@1',
    'mosques@1',
    'prayerSettings@2',
    'quranBookmarks@1',
    'quranEarlierVerses@1',
    'quranLastReadVerse@1',
    'quranMushafSettings@1',
    'quranReaderSettings@2',
    'recitationSettings@1',
    'reminders@1',
    'revisionReminder@1',
    'savedCities@1',
    'savedPlaces@1',
    'searchRecentResults@1',
    'showsDaytimeIntervals@1',
    'suhoorAlarm@1',
    'tasbihPhrases@1',
    'tasbihSequenceTapCounts@1',
    'tasbihTallies@1',
    'weakVerses@1',
  ],
  3: [
    'adhanSettings@2',
    'adhkarEntries@1',
    'adhkarOrders@1',
    'adhkarOverrides@1',
    'adhkarReaderSettings@2',
    'appearance@1',
    'cardSettings@1',
    'displaySettings@2',
    'isCountdownEnabled@1',
    'journalDaytimeResumeDate@1',
    'journalMonths@1',
    'journalPause@1',
    'journalPlannedFasts@1',
    'journalPrayerBalances@1',
    'journalSettings@1',
    'journalStartingFastCount@1',
    'khatmahPlan@2',
    'khatmahReminder@1',
    'likedCards@1',
    'manualLocation@1',
    'memorizationSettings@1',
    'memorizedSpans@1',
    'mosques@1',
    'prayerSettings@3',
    'quranBookmarks@1',
    'quranEarlierVerses@1',
    'quranLastReadVerse@1',
    'quranMushafSettings@1',
    'quranReaderSettings@2',
    'recitationSettings@1',
    'reminders@1',
    'revisionReminder@1',
    'savedCities@1',
    'savedPlaces@1',
    'searchRecentResults@1',
    'showsDaytimeIntervals@1',
    'suhoorAlarm@1',
    'tasbihPhrases@1',
    'tasbihSequenceTapCounts@1',
    'tasbihTallies@1',
    'weakVerses@1',
  ],
};

describe('the stored keys', () => {
  const definitions = STATE_MODULES.flatMap((module) => module.storedDefinitions);

  const backedUpKeys = definitions
    .filter(({ isBackedUp }) => isBackedUp)
    .map(({ key, format }) => `${key}@${format.version}`)
    .sort();

  it.each(Object.entries(RELEASED_KEYS))(
    'have schema version %s only while they equal its keys',
    (version, releasedKeys) => {
      expect(BACKUP_SCHEMA_VERSION === Number(version)).toBe(backedUpKeys.join() === releasedKeys.join());
    },
  );

  it('include every key that a release has backed up', () => {
    const removeVersion = (key: string) => key.split('@')[0];

    expect(backedUpKeys.map(removeVersion)).toEqual(
      expect.arrayContaining(Object.values(RELEASED_KEYS).flat().map(removeVersion)),
    );
  });

  it('are not both device-only and backed up', () => {
    expect(definitions.filter(({ isDeviceOnly, isBackedUp }) => isDeviceOnly && isBackedUp)).toEqual([]);
  });

  it('are each listed in a state module', () => {
    const stateDirectory = path.join(__dirname, '..');
    const declaredKeys = readdirSync(stateDirectory, { recursive: true })
      .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
      .flatMap((fileName) => [
        ...readFileSync(path.join(stateDirectory, fileName), 'utf8').matchAll(
          /= createStored\w+.*?key: '(\w+)'/gs,
        ),
      ])
      .map((match) => match[1]);

    expect(definitions.map(({ key }) => key).sort()).toEqual(declaredKeys.sort());
  });
});

it('uploads no GPS position, token or email address', async () => {
  const account = createAccount();
  const { store, services, backUpNow } = await createTestDevice({ account, storedValues: USER_VALUES });
  await store.set(locateDeviceAtom);

  await backUpNow();

  const secrets = Object.values({ ...services.geolocation.position, ...services.sessionStore.session });
  expect(secrets.filter((secret) => account.backups.at(-1).text.includes(secret))).toEqual([]);
});

describe('the largest valid adhkar', () => {
  /** For bookmarks, likes, reminders, tasbih phrases and settings. */
  const OTHER_DATA_BYTES = 2 * 1024 * 1024;
  const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
  const THREE_BYTE_CHARACTER = 'অ';
  const account = createAccount();

  beforeAll(async () => {
    const fields = {
      text: THREE_BYTE_CHARACTER.repeat(MAX_LONG_TEXT_LENGTH),
      note: THREE_BYTE_CHARACTER.repeat(MAX_NOTE_LENGTH),
    };
    const overrides = listAllAdhkar().map(({ id }) => [`adhkarOverrides/${id}`, fields]);
    const entries = createEntryValues(Array(MAX_PERSONAL_ENTRY_COUNT).fill(fields));
    await createTestDevice({ account, storedValues: { ...entries, ...Object.fromEntries(overrides) } });
  });

  it('fit the limit of the server with room for the other data', () => {
    expect(Buffer.byteLength(account.backups[0].text) + OTHER_DATA_BYTES).toBeLessThan(MAX_BACKUP_BYTES);
  });

  it('are restored without a storage value past the row limit of Android', async () => {
    const device = await createTestDevice({ account });
    const writeEntries = jest.spyOn(device.services.storage, 'writeEntries');

    await device.restoreFrom(loadCurrentBackupAtom);

    const byteCounts = writeEntries.mock.calls.flat(2).map(([, text]) => Buffer.byteLength(text));
    expect(device.listEntryTexts()).toHaveLength(MAX_PERSONAL_ENTRY_COUNT);
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});
