import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '../support/fixtures';
import { startBackend, type Backend } from '../support/start-backend';

test.use({ reusesPage: false });

const IMPORT_SCRIPT_PATH = path.join(__dirname, '../../scripts/import-media/main.ts');

let mediaDirectory: string;
let backend: Backend;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'editions-'));
  execFileSync(
    process.execPath,
    ['--import', 'tsx', IMPORT_SCRIPT_PATH, '--editions', 'ru-kuliev,es-garcia'],
    {
      env: { ...process.env, MEDIA_DIRECTORY: mediaDirectory },
    },
  );
  const damagedDirectory = path.join(mediaDirectory, 'editions/es-garcia');
  await writeFile(path.join(damagedDirectory, (await readdir(damagedDirectory))[0]), '["damaged"]');
  backend = await startBackend({ mediaDirectory });
});

test.afterAll(async () => {
  await backend.stopBackend();
  await rm(mediaDirectory, { recursive: true });
});

test('downloads an imported translation from the server and shows it in the reader', async ({
  page,
  openApp,
  pressControl,
  t,
}) => {
  await openApp('quran/112', { apiUrl: backend.origin });
  await pressControl(t('quran.reader.settings'));
  await pressControl(t('editions.chooseTranslations'));

  await page.getByRole('checkbox', { name: 'Russian' }).click();
  await page.getByText(/^Downloaded/).waitFor();
  await pressControl(t('common.back'));

  await expect(page.getByText(/Аллах/).first()).toBeVisible();
});

test('refuses a translation that has a damaged file on the server', async ({
  page,
  openApp,
  pressControl,
  t,
}) => {
  await openApp('translations', { apiUrl: backend.origin });

  await pressControl('Spanish', 'checkbox');

  await expect(page.getByText(t('editions.downloadFailed'))).toBeVisible();
});
