import { fireEvent, screen } from '@testing-library/react-native';

import { DHIKR_PALETTE } from '../../src/ui/tokens/dhikr-colors';
import {
  chooseCardAction,
  editText,
  getCounter,
  getFirstPhrase,
  getTitle,
  listCardNames,
  renderCard,
  renderMyAdhkar,
} from '../adhkar-reader';
import { enterText, openTab, pressButton, pressByRole, relaunchApp, renderApp } from '../render-app';

it('marks a morning card as done after 3 taps, and keeps the count at a 4th', async () => {
  const { services } = await renderApp({ link: 'adhkar/morning' });
  const title = getTitle('morning-al-ikhlas');

  for (let tapCount = 0; tapCount < 4; tapCount++) await fireEvent.press(screen.getByText(title));

  expect(screen.getByRole('button', { name: `Done: ${title}` })).toHaveAccessibilityValue({
    text: '3 of 3',
  });
  expect(services.haptics.playedPatterns).toEqual(['tap', 'tap', 'success']);
});

it('shows the empty state of My Adhkar without entries', async () => {
  await renderMyAdhkar([]);

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('keeps a green entry with a target of 10 after a relaunch', async () => {
  const { services } = await renderMyAdhkar([]);

  await pressButton('Add a dhikr');
  await enterText('Text', 'Test entry');
  await enterText('Repeat target', '10');
  await pressByRole('radio', 'Green');
  await pressButton('Save');
  await relaunchApp(services, { link: 'adhkar/mine' });

  expect(getCounter('Test entry')).toHaveAccessibilityValue({ text: '0 of 10' });
  expect(getCounter('Test entry')).toHaveStyle({ backgroundColor: DHIKR_PALETTE.green.light.strong });
});

it('leaves an evening card unchanged when its copy is edited', async () => {
  await renderCard('evening-no-harm');

  await fireEvent(screen.getByText(getFirstPhrase('evening-no-harm')), 'longPress');
  await pressButton('Copy to My Adhkar');
  await pressButton('Back');
  await openTab('Adhkar');
  await pressButton(/^My Adhkar/);
  await editText(getTitle('evening-no-harm'), 'My wording');

  await pressButton('Back');
  await pressButton(/^Evening adhkar/);

  expect(screen.getByText(getFirstPhrase('evening-no-harm'))).toBeOnTheScreen();
});

it('removes a deleted card', async () => {
  await renderCard('morning-al-ikhlas');

  await chooseCardAction(getTitle('morning-al-ikhlas'), 'Delete');

  expect(listCardNames()).not.toContain(getTitle('morning-al-ikhlas'));
});

it('returns a deleted card in the original order after "Restore defaults"', async () => {
  const expectedNames = ['Ayat al-Kursi', 'Surah al-Ikhlas', 'Surah al-Falaq', 'Surah an-Nas'];
  await renderCard('morning-al-ikhlas');
  await chooseCardAction(getTitle('morning-al-ikhlas'), 'Delete');

  await pressButton('Category options');
  await pressButton('Restore defaults');
  await pressButton('Restore');

  expect(listCardNames().slice(0, 4)).toEqual(expectedNames);
});
