import { screen } from '@testing-library/react-native';

import { personalEntries } from '../../src/state/adhkar/records';
import { loadBackupFileAtom } from '../../src/state/backup/restore-sources';
import { khatmahProgressAtom } from '../../src/state/khatmah/khatmah';
import { prayerScheduleAtom } from '../../src/state/prayer/prayer-times';
import { createBackupText, USER_VALUES } from '../backup-fixtures';
import { createTestDevice } from '../create-test-device';
import { openTab, pressButton, renderApp } from '../render-app';

/** Makes `derivedAtom` throw for as long as the entries of USER_VALUES are stored. */
function injectFailure(derivedAtom) {
  const readValue = derivedAtom.read;
  jest.spyOn(derivedAtom, 'read').mockImplementation((get) => {
    if (get(personalEntries.idsAtom).includes('entry-0')) throw new Error('Feature failure');
    return readValue(get);
  });
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => {
  for (const spy of [console.error, khatmahProgressAtom.read, prayerScheduleAtom.read]) spy.mockRestore?.();
});

describe('a feature whose state throws', () => {
  const storedValues = { ...USER_VALUES, khatmahReminder: { isEnabled: true, minuteOfDay: 1200 } };
  beforeEach(() => injectFailure(khatmahProgressAtom));

  it('leaves the adhans scheduled', async () => {
    const { services } = await renderApp({ storedValues });

    expect(services.notifications.listPending().map(({ title }) => title)).toContainEqual(
      expect.stringContaining('Maghrib'),
    );
  });

  it('leaves the rest of Home', async () => {
    await renderApp({ storedValues });

    expect(screen.getByRole('button', { name: /^Change location: Cairo/ })).toBeOnTheScreen();
  });
});

it('exports the data from the crash screen of a pushed screen', async () => {
  injectFailure(khatmahProgressAtom);
  const { services } = await renderApp({ link: 'khatmah', storedValues: USER_VALUES });

  await pressButton('Export my data');

  expect(services.backupFiles.sharedFiles[0].text).toContain('Test entry');
});

describe('the crash screen of a tab', () => {
  async function renderCrashAfterRestore() {
    const device = await createTestDevice({ fakes: { backupFiles: { pickedText: createBackupText() } } });
    await device.restoreFrom(loadBackupFileAtom);
    injectFailure(prayerScheduleAtom);
    return renderApp({ fakes: { storage: { entries: new Map(device.services.storage.entries) } } });
  }

  it('leaves the other tabs', async () => {
    await renderCrashAfterRestore();

    await openTab('More');

    expect(screen.getByRole('button', { name: /^Backup and restore/ })).toBeOnTheScreen();
  });

  it('undoes the restore that caused it', async () => {
    await renderCrashAfterRestore();

    await pressButton(/^Undo the last restore/);
    await pressButton('Undo restore');

    expect(await screen.findByRole('button', { name: /^Change location: Cairo/ })).toBeOnTheScreen();
  });
});
