import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import { screen } from '@testing-library/react-native';

import { createEntryValues } from '../adhkar-fixtures';
import { chooseCardAction, getCounter, getTitle, renderCard } from '../adhkar-reader';
import { enterText, pressButton, renderApp, runAndSettle } from '../render-app';

it('lists every category', async () => {
  await renderApp({ link: 'adhkar' });

  const titles = CATEGORY_IDS.map((id) => getCategoryTitle(id, 'en'));
  const name = new RegExp(`^(${titles.join('|')})`);
  expect(screen.getAllByRole('button', { name })).toHaveLength(titles.length);
});

it('opens a search result in its reader', async () => {
  await renderApp({
    link: 'adhkar/search',
    storedValues: createEntryValues([{ text: 'For the commute' }]),
  });

  await enterText('Word or topic', 'commute');
  await pressButton(/For the commute/);

  expect(getCounter('For the commute')).toBeOnTheScreen();
});

it.each([
  ['adhkar/constructor', 'We could not find this'],
  ['adhkar/mine?dhikrId=deleted', /^That dhikr is no longer here/],
])('explains the broken link %s', async (link, expectedText) => {
  await renderApp({ link });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('schedules a reminder that opens the dhikr', async () => {
  const { services } = await renderCard('morning-no-harm');

  await chooseCardAction(getTitle('morning-no-harm'), 'Remind me');
  await pressButton('Save');
  await runAndSettle(() => services.clock.advanceBy(5000));

  const links = services.notifications.listPending().map(({ link }) => link);
  expect(links).toContain('adhkar/morning?dhikrId=morning-no-harm');
});
