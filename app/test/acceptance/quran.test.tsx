import { getTafsirEntry } from '@remembrance/content/quran/tafsir';
import {
  getBasmala,
  getStandardText,
  getTranslation,
  getTransliteration,
  getVerse,
} from '@remembrance/content/quran/verses';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../render-app';

const SEARCH_LABEL = /^Surah(,| or) verse/;
const VERSE_ROW = /^Verse \d+,/;
const queryAllContaining = (text) => screen.queryAllByText(text, { exact: false });

async function swipeToPage(page) {
  const contentOffset = { x: (604 - page) * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(screen.getByTestId('mushaf-pager'), { nativeEvent: { contentOffset } });
}

// The module cache lasts for the whole file, so these tests come first.
describe('loading', () => {
  it('loads no tafsir, search text or page layout at startup or for the surah list', async () => {
    await renderApp();
    await openTab('Quran');

    const loadedFiles = Object.keys(require.cache).flatMap(
      (filePath) => filePath.split('generated/quran/')[1] ?? [],
    );
    expect(loadedFiles.filter((file) => /muyassar|jalalayn|search|page-layouts/.test(file))).toEqual([]);
    expect(loadedFiles).toContain('metadata.json');
  });

  it('mounts only the verses of Al-Baqarah that are near the viewport', async () => {
    await renderApp({ link: 'quran/2' });

    expect(screen.getAllByLabelText(VERSE_ROW).length).toBeLessThan(25);
  });
});

describe('tafsir sheet', () => {
  it('acceptance check 11: shares the verse text, reference and commentary', async () => {
    const { services } = await renderApp({ link: 'quran/112', fakes: { network: { isConnected: false } } });

    await pressButton(/^Verse 4,/);
    await pressButton('Share');

    const [sharedText] = services.shareSheet.sharedTexts;
    expect(sharedText).toContain(getStandardText(112, 4));
    expect(sharedText).toContain('Al-Ikhlas 112:4');
    expect(sharedText).toContain(`Tafsir al-Muyassar · Verse 4\n${getTafsirEntry('muyassar', 112, 4).text}`);
  });

  it('copies the verse in standard Unicode', async () => {
    const { services } = await renderApp({ link: 'quran/112' });

    await pressButton(/^Verse 4,/);
    await pressButton('Copy');

    expect(services.clipboard.text).toContain(getStandardText(112, 4));
  });

  it('shows the chosen tafsir', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton(/^Verse 1,/);
    await pressByRole('radio', 'Al-Jalalayn');

    expect(screen.getByText(getTafsirEntry('jalalayn', 112, 1).text)).toBeOnTheScreen();
    expect(screen.getByText('The tafsir is in Arabic.')).toBeOnTheScreen();
  });

  it('names the other tafsir where the chosen one is defective', async () => {
    await renderApp({ link: 'quran/38' });

    await pressButton(/^Verse 1,/);

    expect(screen.getByText('Tafsir al-Jalalayn · Verse 1')).toBeOnTheScreen();
  });

  it('steps from the last verse into the next surah', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton(/^Verse 4,/);
    await pressButton('Next verse');

    expect(screen.getByText('Al-Falaq 113:1')).toBeOnTheScreen();
  });
});

describe('verse reader', () => {
  it.each([
    [1, 1],
    [9, 0],
    [112, 1],
  ])('shows the basmala of surah %d %d times', async (surah, expectedCount) => {
    await renderApp({ link: `quran/${surah}` });

    expect(queryAllContaining(getBasmala())).toHaveLength(expectedCount);
  });

  it('shows the transliteration in place of the translation when so set', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton('Reading settings');
    await pressByRole('switch', 'Translation');
    await pressByRole('switch', 'Transliteration');

    expect(queryAllContaining(getTranslation(112, 1))).toHaveLength(0);
    expect(queryAllContaining(getTransliteration(112, 1))).toHaveLength(1);
  });

  it('shows no translation by default in Arabic', async () => {
    await renderApp({ link: 'quran/112', displaySettings: { language: 'ar' } });

    expect(queryAllContaining(getVerse(112, 1).text)).toHaveLength(1);
    expect(queryAllContaining(getTranslation(112, 1))).toHaveLength(0);
  });

  it('leads from the end of a surah to the next', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton(/^Next surah/);

    expect(screen.getByRole('heading', { name: 'Surah Al-Falaq' })).toBeOnTheScreen();
  });

  it.each(['quran/115', 'quran/2/287', 'quran/abc'])('explains the invalid link %s', async (link) => {
    await renderApp({ link });

    expect(screen.getByText('This link leads to no verse')).toBeOnTheScreen();
  });
});

describe('mushaf', () => {
  it('keeps the verse through a switch to the mushaf and back', async () => {
    await renderApp({ link: 'quran/2/255' });

    await pressButton('Show mushaf pages');
    expect(screen.getByRole('link', { name: /^Verse 255,/ })).toBeSelected();
    await pressButton('Show verse by verse');

    expect(screen.getByText('Verse 255 of 286')).toBeOnTheScreen();
  });

  it('shows the surah, juz and page after a swipe', async () => {
    await renderApp({ link: 'quran/1' });
    await pressButton('Show mushaf pages');

    await swipeToPage(2);

    expect(screen.getByText('Al-Baqarah')).toBeOnTheScreen();
    expect(screen.getByText('Juz 1 · Page 2')).toBeOnTheScreen();
  });

  it('opens the tafsir of a pressed verse', async () => {
    await renderApp({ link: 'quran/1' });
    await pressButton('Show mushaf pages');

    await pressByRole('link', /^Verse 5,/);

    expect(screen.getByText('Al-Fatihah 1:5')).toBeOnTheScreen();
  });
});

describe('recitation', () => {
  it('highlights the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67' });

    await pressButton('Listen');
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByLabelText(/^Verse 2,/)).toBeSelected();
    expect(screen.getByLabelText(/^Verse 1,/)).not.toBeSelected();
  });

  it('turns the mushaf page with the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67/12' });
    await pressButton('Show mushaf pages');

    await pressButton('Listen');
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByText('Juz 29 · Page 563')).toBeOnTheScreen();
  });

  it('stays on a page far from the playing verse', async () => {
    const { services } = await renderApp({ link: 'quran/67' });
    await pressButton('Show mushaf pages');
    await pressButton('Listen');

    await swipeToPage(2);
    await runAndSettle(() => services.clock.advanceBy(10_000));

    expect(screen.getByText('Juz 1 · Page 2')).toBeOnTheScreen();
  });
});

describe('Quran tab', () => {
  it('continues at the same verse after a relaunch', async () => {
    const { services } = await renderApp({ link: 'quran/18' });
    await pressButton('Go to verse');
    await enterText('Verse number', '٢٨');
    await pressButton('Go');

    await relaunchApp(services, { link: 'quran' });
    await pressButton(/^Continue reading, Al-Kahf/);

    expect(screen.getByText('Verse 28 of 110')).toBeOnTheScreen();
  });

  it('lists a bookmark after a relaunch', async () => {
    const { services } = await renderApp({ link: 'quran/112' });
    await pressButton('Bookmark Al-Ikhlas 112:1');

    await relaunchApp(services, { link: 'quran' });
    await pressByRole('radio', 'Bookmarks');

    expect(screen.getByText('Al-Ikhlas 112:1')).toBeOnTheScreen();
  });

  it('shows the empty state after the last bookmark is removed', async () => {
    await renderApp({ link: 'quran', storedValues: { quranBookmarks: [{ surah: 112, ayah: 1 }] } });
    await pressByRole('radio', 'Bookmarks');

    await pressButton('Remove the bookmark at Al-Ikhlas 112:1');

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  it('opens a juz at its first verse', async () => {
    await renderApp({ link: 'quran' });

    await pressByRole('radio', 'Juz');
    await pressButton(/^Juz 2,/);

    expect(screen.getByText('Verse 142 of 286')).toBeOnTheScreen();
  });

  it('counts search results and highlights the match in the Uthmani text', async () => {
    await renderApp({ link: 'quran' });

    await enterText(SEARCH_LABEL, 'الصمد');

    expect(screen.getByText('1 result')).toBeOnTheScreen();
    expect(screen.getByText(getVerse(112, 2).text.split(' ')[1])).toHaveStyle({ backgroundColor: '#F6EBD2' });
  });

  it('gives the verse count for a reference past the end of a surah', async () => {
    await renderApp({ link: 'quran' });

    await enterText(SEARCH_LABEL, '2:300');

    expect(screen.getByText('Al-Baqarah has 286 verses.')).toBeOnTheScreen();
  });
});

describe('Home shortcuts', () => {
  it('opens Ayat al-Kursi', async () => {
    await renderApp();

    await pressButton('Ayat al-Kursi');

    expect(await screen.findByLabelText(/^Verse 255,/)).toBeSelected();
  });

  it.each([
    ['Friday', '2027-01-15', 1],
    ['Saturday', '2027-01-16', 0],
  ])('on %s %s has %d shortcuts to Al-Kahf', async (_weekday, date, expectedCount) => {
    await renderApp({ now: `${date}T08:00:00Z` });

    expect(screen.queryAllByRole('button', { name: 'Al-Kahf' })).toHaveLength(expectedCount);
  });
});
