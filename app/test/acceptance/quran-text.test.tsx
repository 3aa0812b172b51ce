import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { openTab, pressByRole, renderApp, runAndSettle } from '../render-app';

const ERROR_MESSAGE = 'Quran could not be opened.';
/** In no adhkar entry or card pool. */
const VERSE = getBundledVerse(111, 2);
const REFERENCE = { surah: VERSE.surah, ayah: VERSE.ayah };
const MUSHAF_VALUES = { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } };
const LIKED_VALUES = {
  'likedCards/verse-111-2': { card: { kind: 'verse', ...REFERENCE }, likedAt: '2027-01-01T00:00:00Z' },
};

function listQuranFileIds({ contentReader }) {
  return contentReader.readFileIds.filter((fileId) => fileId.startsWith('quran/')).sort();
}

async function retryReading({ contentReader }) {
  contentReader.isUnreadable = false;
  await fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
  await runAndSettle();
}

describe('the files of the Arabic text', () => {
  it.each(['', 'quran', 'adhkar/morning', 'cards/today'])('are not read for the link "%s"', async (link) => {
    const { services } = await renderApp({ link });

    expect(listQuranFileIds(services)).toEqual([]);
  });

  it('are read for one surah in the verse list', async () => {
    const { services } = await renderApp({ link: 'quran/67' });

    expect(listQuranFileIds(services)).toEqual(['quran/surahs/67.json']);
  });

  it('are read for the surahs of the bookmarks', async () => {
    const quranBookmarks = [REFERENCE, { surah: 3, ayah: 1 }, { surah: 3, ayah: 2 }];
    const { services } = await renderApp({ link: 'quran', storedValues: { quranBookmarks } });

    await pressByRole('radio', 'Bookmarks');

    expect(listQuranFileIds(services)).toEqual(['quran/surahs/111.json', 'quran/surahs/3.json']);
  });

  it('are read for the surahs of a mushaf page and of the adjacent pages', async () => {
    const { services } = await renderApp({ link: 'quran/2/255', storedValues: MUSHAF_VALUES });

    expect(listQuranFileIds(services)).toEqual(['quran/surahs/2.json']);
  });
});

describe('after a failed read of the Arabic text', () => {
  const fakes = { contentReader: { isUnreadable: true } };

  it('shows an error instead of the verse list', async () => {
    await renderApp({ link: 'quran/111', fakes });

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Verse 1,/ })).toBeNull();
  });

  it('shows the verse list on a retry', async () => {
    const { services } = await renderApp({ link: 'quran/111', fakes });

    await retryReading(services);

    expect(screen.getByText(VERSE.text, { exact: false })).toBeOnTheScreen();
  });

  it('keeps the head of the mushaf page', async () => {
    await renderApp({ link: 'quran/67', storedValues: MUSHAF_VALUES, fakes });

    expect(screen.getByTestId('mushaf-page-562')).toHaveTextContent(/^Al-Mulk.*Juz 29/);
  });

  it('shows the mushaf page on a retry', async () => {
    const { services } = await renderApp({ link: 'quran/111', storedValues: MUSHAF_VALUES, fakes });

    await retryReading(services);

    expect(screen.getByRole('link', { name: `Verse 2, ${VERSE.standardText}` })).toBeOnTheScreen();
  });

  it('still names a bookmark', async () => {
    await renderApp({ storedValues: { quranBookmarks: [REFERENCE] }, fakes });
    await openTab('Quran');

    await pressByRole('radio', 'Bookmarks');

    expect(screen.getByText(/111:2/)).toBeOnTheScreen();
  });

  it('shows a bookmark on a retry', async () => {
    const { services } = await renderApp({ storedValues: { quranBookmarks: [REFERENCE] }, fakes });
    await openTab('Quran');
    await pressByRole('radio', 'Bookmarks');

    await retryReading(services);

    expect(screen.getByText(VERSE.text)).toBeOnTheScreen();
  });

  it('shows a liked verse on a retry', async () => {
    const { services } = await renderApp({ link: 'cards/today', storedValues: LIKED_VALUES, fakes });
    await pressByRole('radio', 'Liked');

    await retryReading(services);

    expect(screen.getByText(VERSE.text, { exact: false })).toBeOnTheScreen();
  });
});
