import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, pressByRole, relaunchApp, renderApp } from '../render-app';

const SEARCH_LABEL = /^Surah(,| or) verse/;

it('reads no tafsir or search index at startup or for the surah list', async () => {
  const { services } = await renderApp();
  await openTab('Quran');

  expect(
    services.contentReader.readFileIds.filter((fileId) => /muyassar|jalalayn|search/.test(fileId)),
  ).toEqual([]);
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
    expect(screen.getByText(getBundledVerse(112, 2).text.split(' ')[1])).toHaveStyle({
      backgroundColor: '#F6EBD2',
    });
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
