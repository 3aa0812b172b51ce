import { millisecondsInHour } from 'date-fns/constants';

import { FakeBackupStore } from '../../dev/fakes/backup/fake-backup-store';
import { createScenarioServices, type Scenario } from '../../dev/scenario';
import { personalEntries } from '../src/state/adhkar/records';
import { backUpNowAtom } from '../src/state/backup/back-up';
import { backupStatusAtom } from '../src/state/backup/backup-state';
import { restoreBackupAtom } from '../src/state/backup/restore';
import { completeLaunch, createAppStore, refreshAppStore } from '../src/state/create-app-store';
import { createEntryValues } from './adhkar-fixtures';
import { createRemoteBackups, SESSION } from './backup-fixtures';
import { flushPromises } from './create-test-store';

/** Creates the backups of an account that several phones can share. */
export function createAccount(...texts: string[]) {
  return Object.assign(new FakeBackupStore({ getNow: () => new Date() }), createRemoteBackups(...texts));
}

/** Creates a device, which is signed in if it has an `account`. */
export async function createTestDevice({
  account,
  ...scenario
}: Scenario & { account?: FakeBackupStore } = {}) {
  const services = createScenarioServices(scenario);
  if (account) {
    services.backupStore = account;
    services.sessionStore.session ??= { ...SESSION, token: crypto.randomUUID() };
  }
  const store = await createAppStore(services);
  void completeLaunch(store);
  await flushPromises();

  return {
    store,
    services,
    getStatus: () => store.get(backupStatusAtom),
    listEntryTexts: () => store.get(personalEntries.recordsAtom).map((entry) => entry.text),
    /** Adds an entry, or edits the one with `id`. */
    addEntry(text: string, id = text) {
      store.set(personalEntries.getRecordAtom(id), Object.values(createEntryValues([{ text }]))[0]);
    },
    backUpNow: (approvedEtag?: string) => store.set(backUpNowAtom, approvedEtag),
    runBackgroundTaskAfter(hourCount: number) {
      services.clock.setNow(new Date(services.clock.getNow().getTime() + hourCount * millisecondsInHour));
      return refreshAppStore(store, 'background');
    },
    /** Restores the backup that `loadAtom` loads. Resolves to the error code, or undefined. */
    async restoreFrom(loadAtom, ...parameters) {
      const loadResult = await store.set(loadAtom, ...parameters);
      const { error } = loadResult.error ? loadResult : await store.set(restoreBackupAtom, loadResult.value);
      await flushPromises();
      return error?.code;
    },
    /** Launches again with the same session and time, on a copy of `entries`. */
    async relaunchApp(entries = services.storage.entries) {
      await flushPromises();
      return createTestDevice({
        account,
        now: services.clock.getNow().toISOString(),
        fakes: {
          storage: { entries: new Map(entries) },
          deviceOnlyStorage: { entries: new Map(services.deviceOnlyStorage.entries) },
          sessionStore: services.sessionStore,
        },
      });
    },
  };
}

/** Creates a device whose one entry, "Original", is backed up. */
export async function createBackedUpDevice() {
  const account = createAccount();
  const device = await createTestDevice({ account, storedValues: createEntryValues([{ text: 'Original' }]) });
  return { account, device, readRemoteText: () => account.backups.at(-1).text };
}
