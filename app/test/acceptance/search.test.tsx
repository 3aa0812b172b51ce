import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, relaunchApp, renderApp } from '../render-app';

const SEARCH_LABEL = /^(Dua, verse or setting|Word or topic)$/;

it('opens a setting from the search on Home', async () => {
  await renderApp();

  await pressButton('Search');
  await enterText(SEARCH_LABEL, 'dark mode');
  await pressButton(/^Appearance/);

  expect(screen.getByText('Accent colour')).toBeOnTheScreen();
});

it('lists an opened result as recent after a relaunch', async () => {
  const { services } = await renderApp({ link: 'search' });
  await enterText(SEARCH_LABEL, 'ikhlas 2');
  await pressButton(/^Al-Ikhlas 112:2/);

  await relaunchApp(services);
  await pressButton('Search');

  expect(screen.getByRole('button', { name: 'Al-Ikhlas 112:2' })).toBeOnTheScreen();
});

it('shows the adhkar of a topic', async () => {
  await renderApp({ link: 'search' });

  await pressButton('Debt');

  expect(screen.getByRole('heading', { name: 'Adhkar' })).toBeOnTheScreen();
});

it('searches after a retry of a failed read', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.logger, 'logError').mockImplementation();
  jest.spyOn(services.contentReader, 'readText').mockRejectedValueOnce(new Error('Read failed'));
  await pressButton('Search');

  await pressButton('Try again');
  await enterText(SEARCH_LABEL, 'Yaseen');

  expect(screen.getByText('Surah Yasin')).toBeOnTheScreen();
});

it('shows the meaning of a result whole', async () => {
  await renderApp({ link: 'search' });

  await enterText(SEARCH_LABEL, 'leaving a gathering');

  expect(screen.getByText(getHadithMeaning(getDhikr('daily-life-gathering'), 'en'))).toBeOnTheScreen();
});
