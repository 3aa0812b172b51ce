import { getBundledEntry } from '@remembrance/content/editions/test/bundled-texts';
import { screen } from '@testing-library/react-native';

import { createSampleEditionFiles, getSampleEntry } from '../../../dev/fakes/media/sample-edition-files';
import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { pressButton, pressByRole, renderApp, runAndSettle } from '../render-app';

const mediaSource = { editionFiles: createSampleEditionFiles(['ru-kuliev', 'en-mukhtasar']) };

const chooseTranslations = (...translationIds: string[]) => ({
  quranReaderSettings: { ...DEFAULT_READER_SETTINGS, translationIds },
});

it('shows Urdu below English in its own font and direction, offline', async () => {
  await renderApp({
    link: 'quran/112',
    storedValues: chooseTranslations('en-sahih', 'ur-jalandhry'),
    fakes: { network: { isConnected: false } },
  });

  expect(await screen.findByText(`1 ${getBundledEntry('en-sahih', 112, 1)}`)).toBeOnTheScreen();
  expect(screen.getByText(`1 ${getBundledEntry('ur-jalandhry', 112, 1)}`)).toHaveStyle({
    fontFamily: 'NotoNastaliqUrdu_400Regular',
    writingDirection: 'rtl',
  });
});

it('downloads a translation that waits for Wi-Fi once the user allows mobile data', async () => {
  await renderApp({
    link: 'translations',
    storedValues: chooseTranslations('ru-kuliev'),
    fakes: { mediaSource, network: { hasWifi: false } },
  });
  await screen.findByText(/^Waiting for Wi-Fi · /);

  await pressButton('Use mobile data');

  expect(await screen.findByText(/^Downloaded · /)).toBeOnTheScreen();
});

it('does not offer mobile data for a translation without a connection', async () => {
  const { services } = await renderApp({
    link: 'translations',
    storedValues: chooseTranslations('ru-kuliev'),
    fakes: { mediaSource, network: { hasWifi: false } },
  });
  await screen.findByText('Use mobile data');

  await runAndSettle(() => services.network.setOnline(false));

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(screen.queryByText('Use mobile data')).toBeNull();
});

it('says in the reading settings that a translation waits for Wi-Fi', async () => {
  await renderApp({
    link: 'quran/112',
    storedValues: chooseTranslations('ru-kuliev'),
    fakes: { mediaSource, network: { hasWifi: false } },
  });

  await pressButton('Reading settings');

  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(screen.getByText(/Kuliev · .+ left to download/)).toBeOnTheScreen();
});

it('says that a faulty verse is withheld', async () => {
  await renderApp({ link: 'quran/13', storedValues: chooseTranslations('bn-muhiuddin') });

  expect(await screen.findByText(/^Muhiuddin Khan: our copy of this verse is faulty/)).toBeOnTheScreen();
});

it('reads a translation again after a failed read', async () => {
  const { services } = await renderApp({
    link: 'quran/112',
    fakes: { contentReader: { unreadableFileIds: ['editions/en-sahih.json'] } },
  });
  await screen.findByText('Saheeh International could not be opened.');
  services.contentReader.unreadableFileIds = [];

  await pressButton('Try again');

  expect(await screen.findByText(`1 ${getBundledEntry('en-sahih', 112, 1)}`)).toBeOnTheScreen();
});

it('gives an English reader al-Mukhtasar with one tap in the tafsir sheet', async () => {
  await renderApp({ link: 'quran/1', fakes: { mediaSource } });
  await pressButton(/^Verse 2,/);

  await pressButton('Download Tafsir al-Mukhtasar');

  expect(await screen.findByText(getSampleEntry('en-mukhtasar', 1))).toBeOnTheScreen();
});

it('deletes a downloaded translation after a confirmation', async () => {
  const { services } = await renderApp({ link: 'translations', fakes: { mediaSource } });
  await pressByRole('checkbox', /Russian/);
  await screen.findByText(/^Downloaded/);

  await pressButton('Delete Elmir Kuliev');
  await pressButton('Delete');

  expect(services.mediaFiles.files).toEqual({});
});
