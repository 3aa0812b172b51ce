import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { SEPIA_COLORS } from '../../src/ui/tokens/colors';
import { createMushafFakes, FAKE_GLYPH } from '../mushaf-fixtures';
import { pressButton, pressByRole, renderApp, runAndSettle } from '../render-app';

const STORED_VALUES = { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } };

const renderMushaf = (link, fakes = {}) =>
  renderApp({ link, storedValues: STORED_VALUES, fakes: { ...createMushafFakes(), ...fakes } });
const listGlyphStyles = () =>
  screen
    .queryAllByText(FAKE_GLYPH, { includeHiddenElements: true })
    .map(({ props }) => StyleSheet.flatten(props.style));

describe('the page fonts', () => {
  it('draws each glyph code in the font of its page', async () => {
    await renderMushaf('quran/2');

    expect(new Set(listGlyphStyles().map(({ fontFamily }) => fontFamily))).toEqual(
      new Set(['mushaf-madinah-p2']),
    );
  });

  it('registers only the fonts of the page and the adjacent pages', async () => {
    const { services } = await renderMushaf('quran/2');

    expect(new Set(services.fontRegistry.fontFamilies)).toEqual(
      new Set([1, 2, 3].map((page) => `mushaf-madinah-p${page}`)),
    );
  });

  it('registers no font for a page that the recitation turns in the background', async () => {
    const { services } = await renderMushaf('quran/1');
    await pressButton('Listen');

    await runAndSettle(() => services.appLifecycle.setForeground(false));
    await runAndSettle(() => services.clock.advanceBy(71_000));

    expect(screen.getByText('Juz 1 · Page 2')).toBeOnTheScreen();
    expect(services.fontRegistry.fontFamilies).not.toContain('mushaf-madinah-p3');
  });

  it.each([
    ['is still downloading', { fileFetcher: { maxResponseCount: 1 } }],
    ['cannot be registered', { fontRegistry: { isFailing: true } }],
  ])('draws no glyph code while the font %s', async (_state, fakes) => {
    await renderMushaf('quran/2', fakes);

    expect(listGlyphStyles()).toEqual([]);
    expect(screen.getAllByTestId('mushaf-line')).toHaveLength(6);
  });

  it('loads the font when the connection returns', async () => {
    const { services } = await renderMushaf('quran/2', { network: { isConnected: false } });

    await runAndSettle(() => services.network.setOnline(true));
    await runAndSettle();

    expect(listGlyphStyles()).not.toEqual([]);
  });

  it('downloads every page with one tap', async () => {
    const { services } = await renderMushaf('quran/2');

    await pressButton('Reading settings');
    await pressButton('Download Madinah mushaf');

    expect(services.fileFetcher.requestedUrls).toHaveLength(11);
  });

  it('gives screen readers the Unicode text', async () => {
    await renderMushaf('quran/2');

    expect(
      screen.getByRole('link', { name: `Verse 2, ${getBundledVerse(2, 2).standardText}` }),
    ).toBeOnTheScreen();
  });
});

it('keeps the verse after a change to the IndoPak mushaf', async () => {
  await renderMushaf('quran/2/5');

  await pressButton('Reading settings');
  await pressByRole('radio', /^IndoPak/);
  await pressButton('Close');

  expect(screen.getByText('Juz 1 · Page 3')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^Verse 5,/ })).toBeSelected();
});

it('opens in the mushaf for an Arabic user', async () => {
  await renderApp({ link: 'quran/1', displaySettings: { language: 'ar' } });

  expect(screen.getByTestId('mushaf-pager')).toBeOnTheScreen();
});

it('hides the bars after a tap on the margin', async () => {
  await renderMushaf('quran/1');

  await fireEvent.press(screen.getByTestId('mushaf-margin'));

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Show the controls' })]);
});

it('keeps the bars hidden when the second tap on "Full screen" hits the margin', async () => {
  await renderMushaf('quran/1');
  const nativeEvent = { pageX: 300, pageY: 80 };

  await fireEvent.press(screen.getByRole('button', { name: 'Full screen' }), { timeStamp: 0, nativeEvent });
  await fireEvent.press(screen.getByTestId('mushaf-margin'), { timeStamp: 100, nativeEvent });

  expect(screen.getByRole('button', { name: 'Show the controls' })).toBeOnTheScreen();
});

/** Each argument holds the x coordinates of the fingers at one moment. */
async function pinchReader(start: number[], ...moves: number[][]) {
  const reader = screen.getByTestId('reader-pinch');
  const createEvent = (xs: number[]) => ({
    nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 300 })) },
  });
  await fireEvent(reader, 'responderGrant', createEvent(start));
  for (const move of moves) await fireEvent(reader, 'responderMove', createEvent(move));
  await fireEvent(reader, 'responderRelease', createEvent([]));
}

it('keeps the size of a pinch whose fingers lift one after the other', async () => {
  await renderMushaf('quran/1');
  const [{ fontSize }] = listGlyphStyles();

  await pinchReader([100, 200], [50, 250], [60]);

  expect(listGlyphStyles()[0].fontSize).toBeGreaterThanOrEqual(2 * fontSize);
});

it('enlarges the text after a pinch', async () => {
  await renderMushaf('quran/1');
  const [{ fontSize }] = listGlyphStyles();

  await pinchReader([100, 200], [50, 250]);

  expect(listGlyphStyles()[0].fontSize).toBeGreaterThanOrEqual(2 * fontSize);
});

it('draws the text in sepia', async () => {
  await renderMushaf('quran/1');

  await pressButton('Reading settings');
  await pressByRole('switch', 'Sepia page');

  expect(listGlyphStyles()[0].color).toBe(SEPIA_COLORS.text);
});

it('opens the last page at the left end of the slider', async () => {
  await renderMushaf('quran/1');

  await fireEvent(screen.getByRole('adjustable', { name: 'Page' }), 'responderRelease', {
    nativeEvent: { pageX: 0 },
  });

  expect(screen.getByText('Juz 30 · Page 604')).toBeOnTheScreen();
});

it('opens a hizb quarter from the index, on a page that has its mark', async () => {
  await renderMushaf('quran');

  await pressByRole('radio', 'Hizb');
  await pressButton('¼ Hizb 1, Al-Baqarah 2:26');

  expect(screen.getByText('Juz 1 · ¼ Hizb 1')).toBeOnTheScreen();
});
