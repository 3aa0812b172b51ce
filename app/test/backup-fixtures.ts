import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createStoredReminders } from '../../dev/fakes/alert/alert-scenarios';
import { createCityLocation } from '../src/domain/location/user-location';
import { STATE_MODULES } from '../src/state/state-modules';
import { createEntryValues } from './adhkar-fixtures';

export const SESSION = { token: 'token of this phone', email: 'name@example.com' };

/** The `storedValues` of a user with a record of each kind. */
export const USER_VALUES = {
  ...createEntryValues([{ text: 'Test entry', repeatTarget: 10, color: 'green' }, {}, {}]),
  ...createStoredReminders({ kahf: { name: 'Read Al-Kahf' }, morning: {} }),
  'tasbihTallies/phrase': { sessionCount: 12, lifetimeCount: 14_250 },
  appearance: { accentId: 'rose', backgroundId: 'dunes', iconId: 'night' },
  'likedCards/verse-2-152': {
    card: { kind: 'verse', surah: 2, ayah: 152 },
    likedAt: '2027-01-05T08:00:00.000Z',
  },
  quranBookmarks: [
    { surah: 2, ayah: 255 },
    { surah: 18, ayah: 10 },
  ],
  khatmahPlan: {
    goal: { kind: 'days', dayCount: 30 },
    startDate: '2027-01-03',
    readVerseCount: 746,
    progressDate: '2027-01-08',
    dayStartVerseCount: 633,
    heardVerseCount: 0,
    extendedEndDate: null,
  },
  savedCities: [createCityLocation(getMajorCity('Istanbul'))],
};

function getCurrentVersion(key: string) {
  const definitions = STATE_MODULES.flatMap((module) => module.storedDefinitions);
  return definitions.find((definition) => definition.key === key.split('/')[0])?.format.version ?? 1;
}

/** Returns a document of `storedValues`. `fields` replace its top-level fields. */
export function createBackupText(storedValues: object = USER_VALUES, fields: object = {}) {
  const entries = Object.entries(storedValues).map(([key, value]) => [
    key,
    { version: getCurrentVersion(key), value },
  ]);
  return JSON.stringify({
    format: 'remembrance-backup',
    schemaVersion: 1,
    createdAt: '2027-01-08T19:40:00.000Z',
    entries: Object.fromEntries(entries),
    ...fields,
  });
}

/** Returns the `fakes.backupStore` of an account to which another phone wrote `texts`, one a day. */
export function createRemoteBackups(...texts: string[]) {
  const backups = texts.map((text, index) => ({
    text,
    etag: `"${index}"`,
    token: 'token of another phone',
    writtenAt: new Date(Date.UTC(2027, 0, 9 - texts.length + index, 19, 40)).toISOString(),
  }));
  return { backups };
}
