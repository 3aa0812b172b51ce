import { getEdition } from '@remembrance/content/editions/editions';

import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { createSampleEditionFiles } from '../../dev/fakes/media/sample-edition-files';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect } from '../support/fixtures';

const mediaSource = {
  editionFiles: createSampleEditionFiles([
    'hi-farooq',
    'fa-fooladvand',
    'ru-kuliev',
    'es-garcia',
    'en-mukhtasar',
  ]),
};

function createScenario(readerSettings = {}) {
  const quranReaderSettings = { ...DEFAULT_READER_SETTINGS, mode: 'verses', ...readerSettings };
  return { storedValues: { quranReaderSettings }, fakes: { mediaSource } };
}

async function openTafsirSheet({ openApp, pressControl, page, t }: SceneContext) {
  await openApp('quran/4', createScenario());
  await pressControl(`${t('quran.verse', { ayah: 1 })},`);
  await page
    .getByRole('dialog')
    .getByText(t('quran.verse', { ayah: 1 }))
    .waitFor();
}

defineScene('editions-translations', ({ openApp }) => openApp('translations', createScenario()));

defineScene('editions-translations-offline', async ({ openApp, page, t }) => {
  await openApp('translations', { fakes: { network: { isConnected: false } } });
  await page.getByText(t('editions.offline')).scrollIntoViewIfNeeded();
});

defineScene('editions-download-states', async ({ openApp, pressControl, page, localize }) => {
  const chooseEdition = (editionId: string) => pressControl(localize(getEdition(editionId).name), 'checkbox');
  await openApp('translations', { fakes: { mediaSource, fileFetcher: { maxResponseCount: 6 } } });
  await chooseEdition('hi-farooq');
  await chooseEdition('fa-fooladvand');
  await page.evaluate(() => (window.fakes.mediaFiles.freeByteCount = 0));
  await chooseEdition('es-garcia');
});

async function openWaitingTranslations({ openApp, page, t }: SceneContext) {
  const { storedValues } = createScenario({ translationIds: ['ru-kuliev'], showsTranslation: true });
  await openApp('translations', { storedValues, fakes: { mediaSource, network: { hasWifi: false } } });
  await page.getByRole('button', { name: t('downloads.wifi.useMobileData') }).waitFor();
}

defineScene('editions-waiting-for-wifi', openWaitingTranslations);

defineScene('editions-waiting-row', async (context) => {
  await openWaitingTranslations(context);
  await context.page.getByText(context.t('downloads.wifi.waiting')).last().scrollIntoViewIfNeeded();
});

defineScene('editions-waiting-reader-settings', async ({ openApp, pressControl, page, t }) => {
  const { storedValues } = createScenario({ translationIds: ['ru-kuliev'], showsTranslation: true });
  await openApp('quran/112', { storedValues, fakes: { mediaSource, network: { hasWifi: false } } });
  await pressControl(t('quran.reader.settings'));
  await page.getByRole('button', { name: t('downloads.wifi.useMobileData') }).waitFor();
});

defineScene('editions-two-translations', async ({ openApp, page, t }) => {
  const translationIds = ['bn-muhiuddin', 'ur-jalandhry'];
  await openApp(
    'quran/67',
    createScenario({ translationIds, showsTranslation: true, showsTransliteration: true }),
  );
  await page.getByRole('button', { name: `${t('quran.verse', { ayah: 1 })},` }).waitFor();
});

defineScene('editions-tafsir-long-verse', openTafsirSheet);

defineScene('editions-tafsir-choices', async (context) => {
  await openTafsirSheet(context);
  await context.pressControl(context.localize(getEdition('ar-muyassar').name));
});

defineScene('editions-tafsir-actions', async (context) => {
  const { page, t } = context;
  await openTafsirSheet(context);
  for (const name of [t('recitation.playFromHere'), t('recitation.selectVerses')])
    await expect(page.getByRole('dialog').getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});
