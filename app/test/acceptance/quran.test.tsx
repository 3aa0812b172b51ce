import { getBundledEntry } from '@remembrance/content/editions/test/bundled-texts';
import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { SCREEN_MARGIN } from '../../src/ui/tokens/layout';
import { pressButton, pressByRole, renderApp } from '../render-app';

const queryAllContaining = (text) => screen.queryAllByText(text, { exact: false });

async function scrollToPage(page) {
  const contentOffset = { x: (604 - page) * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(screen.getByTestId('mushaf-pager'), { nativeEvent: { contentOffset } });
}

describe('tafsir sheet', () => {
  it('shares the verse text, reference and commentary', async () => {
    const { services } = await renderApp({ link: 'quran/112', fakes: { network: { isConnected: false } } });

    await pressButton(/^Verse 4,/);
    await pressButton('Share');

    const [sharedText] = services.shareSheet.sharedTexts;
    expect(sharedText).toContain(getBundledVerse(112, 4).standardText);
    expect(sharedText).toContain('Al-Ikhlas 112:4');
    expect(sharedText).toContain(`Tafsir al-Muyassar · Verse 4\n${getBundledEntry('ar-muyassar', 112, 4)}`);
  });

  it('offers a long translation instead of cutting it', async () => {
    await renderApp({ link: 'quran/5' });

    await pressButton(/^Verse 1,/);

    const card = screen.getByRole('button', { expanded: false, name: /Show the translation$/ });
    expect(card).not.toHaveTextContent(/O you who/);
  });

  it('copies the verse in standard Unicode', async () => {
    const { services } = await renderApp({ link: 'quran/112' });

    await pressButton(/^Verse 4,/);
    await pressButton('Copy');

    expect(services.clipboard.text).toContain(getBundledVerse(112, 4).standardText);
  });

  it('shows the chosen tafsir', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton(/^Verse 1,/);
    await pressButton(/^Tafsir al-Muyassar/);
    await pressByRole('radio', /al-Jalalayn/);

    expect(screen.getByText(getBundledEntry('ar-jalalayn', 112, 1))).toBeOnTheScreen();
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
  it('mounts only the verses of Al-Baqarah that are near the viewport', async () => {
    await renderApp({ link: 'quran/2' });

    expect(screen.getAllByLabelText(/^Verse \d+,/).length).toBeLessThan(25);
  });

  it.each([
    [1, 1],
    [9, 0],
    [112, 1],
  ])('shows the basmala of surah %d %d times', async (surah, expectedCount) => {
    await renderApp({ link: `quran/${surah}` });

    expect(queryAllContaining(getBundledVerse(1, 1).text)).toHaveLength(expectedCount);
  });

  it('shows the transliteration in place of the translation when so set', async () => {
    await renderApp({ link: 'quran/112' });

    await pressButton('Reading settings');
    await pressByRole('switch', 'Translation');
    await pressByRole('switch', 'Transliteration');

    expect(queryAllContaining(getBundledEntry('en-sahih', 112, 1))).toHaveLength(0);
    expect(queryAllContaining(getBundledEntry('en-transliteration', 112, 1))).toHaveLength(1);
  });

  it('shows no translation by default in Arabic', async () => {
    await renderApp({
      link: 'quran/112',
      displaySettings: { language: 'ar' },
      storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'verses' } },
    });

    expect(queryAllContaining(getBundledVerse(112, 1).text)).toHaveLength(1);
    expect(queryAllContaining(getBundledEntry('en-sahih', 112, 1))).toHaveLength(0);
  });

  it('keeps the widest word within a line at the largest text sizes', async () => {
    const widestWordEm = 4.83;
    await renderApp({
      link: 'quran/112',
      displaySettings: { textScalePercent: 200 },
      storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, textSizePercent: 200 } },
    });

    const { fontSize } = StyleSheet.flatten(queryAllContaining(getBundledVerse(112, 1).text)[0].props.style);

    expect(fontSize * widestWordEm).toBeLessThan(Dimensions.get('window').width - 2 * SCREEN_MARGIN);
  });

  it('navigates from the end of a surah to the next', async () => {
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
  it('selects the verse of the reader', async () => {
    await renderApp({ link: 'quran/2/255' });

    await pressButton('Show mushaf pages');

    expect(screen.getByRole('link', { name: /^Verse 255,/ })).toBeSelected();
  });

  it('keeps the verse through a switch to the mushaf and back', async () => {
    await renderApp({ link: 'quran/2/255' });

    await pressButton('Show mushaf pages');
    await pressButton('Show verse by verse');

    expect(screen.getByText('Verse 255 of 286')).toBeOnTheScreen();
  });

  it('shows the surah, juz and page after a swipe', async () => {
    await renderApp({ link: 'quran/1' });
    await pressButton('Show mushaf pages');

    await scrollToPage(2);

    expect(screen.getByRole('heading', { name: 'Al-Baqarah' })).toBeOnTheScreen();
    expect(screen.getByText('Juz 1 · Page 2')).toBeOnTheScreen();
  });

  it('stays on a turned page after a late scroll event of the previous page', async () => {
    await renderApp({ link: 'quran/67' });
    await pressButton('Show mushaf pages');
    await pressButton('Next page');

    await scrollToPage(562);

    expect(screen.getByText('Juz 29 · Page 563')).toBeOnTheScreen();
  });

  it('opens the tafsir of a pressed verse', async () => {
    await renderApp({ link: 'quran/1' });
    await pressButton('Show mushaf pages');

    await pressByRole('link', /^Verse 5,/);

    expect(screen.getByText('Al-Fatihah 1:5')).toBeOnTheScreen();
  });
});
