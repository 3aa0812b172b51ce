import { randomUUID } from 'node:crypto';

import { USER_VALUES } from '../../app/test/backup-fixtures';
import { runQuery } from '../../dev/server/databases';
import { expect, test } from '../support/fixtures';
import { startBackend, type Backend } from '../support/start-backend';

test.use({ reusesPage: false });

let backend: Backend;
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  backend = await startBackend();
});
test.afterAll(() => backend.stopBackend());

async function signIn({ page, pressControl }, email: string) {
  // Lifts the limit of one code a minute.
  await runQuery(backend.databaseUrl, 'DELETE FROM sign_in_challenges');
  await pressControl('Sign in with email');
  await page.getByLabel('Email address').fill(email);
  await pressControl('Send code');
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(backend.inbox.readCode(email));
}

async function expectUserValues(page) {
  await expect(page.getByRole('button', { name: /^Undo the last restore/ })).toBeVisible();
  const storedValues = await page.evaluate(
    (keys) => keys.map((key) => JSON.parse(window.fakes.storage.entries.get(`data/${key}`)).value),
    Object.keys(USER_VALUES),
  );
  expect(storedValues).toEqual(Object.values(USER_VALUES));
}

test.describe('with a backup on the real server', () => {
  let email: string;

  test.beforeEach(async ({ page, openApp, pressControl }) => {
    email = `${randomUUID()}@example.com`;
    await openApp('backup', { apiUrl: backend.origin, storedValues: USER_VALUES });
    await signIn({ page, pressControl }, email);
    await page.getByText('Today, 4:09 PM').waitFor();
    await page.evaluate(() => localStorage.clear());
    await openApp('backup', { apiUrl: backend.origin });
  });

  async function restoreBackup({ page, pressControl }) {
    await signIn({ page, pressControl }, email);
    await pressControl('Restore this backup');
    await pressControl('Restore to this phone');
  }

  test('a reinstalled app compares it with the phone', async ({ page, pressControl }) => {
    await signIn({ page, pressControl }, email);

    await expect(page.getByLabel('My Adhkar: 3 in the backup, 0 on this phone')).toBeVisible();
  });

  test('a reinstalled app restores its data', async ({ page, pressControl }) => {
    await restoreBackup({ page, pressControl });

    await expectUserValues(page);
  });

  test('My Adhkar lists a restored entry', async ({ page, pressControl }) => {
    await restoreBackup({ page, pressControl });
    await page.getByRole('button', { name: /^Undo the last restore/ }).waitFor();

    await pressControl(/^Back$/);
    await pressControl('Adhkar', 'tab');
    await pressControl(/^My Adhkar/);

    await expect(page.getByText('Test entry')).toBeVisible();
  });
});

test('an exported file restores the data without an account', async ({ page, openApp, pressControl }) => {
  await openApp('backup', { apiUrl: backend.origin, storedValues: USER_VALUES });
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl('Export to a file')]);

  await openApp('backup', { apiUrl: backend.origin });
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('Import from a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressControl('Restore to this phone');

  await expectUserValues(page);
});
