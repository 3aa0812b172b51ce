import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { fireEvent, screen } from '@testing-library/react-native';

import { ADVANCE_DELAY_MS } from '../../src/features/adhkar/reader/use-auto-advance';
import { adhkar as messages } from '../../src/i18n/en/adhkar';
import { DHIKR_PALETTE } from '../../src/ui/tokens/dhikr-colors';
import { createCounterValue, createEntryValues } from '../adhkar-fixtures';
import {
  chooseCardAction,
  editText,
  getCounter,
  getText,
  getTitle,
  listCardNames,
  renderCard,
  renderMyAdhkar,
} from '../adhkar-reader';
import { pressRapidly } from '../press-rapidly';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../render-app';

describe('acceptance checks', () => {
  it('3: marks a morning card as done after 3 taps, and keeps the count at a 4th', async () => {
    const { services } = await renderApp({ link: 'adhkar/morning' });
    const title = getTitle('morning-al-ikhlas');

    for (let tapCount = 0; tapCount < 4; tapCount++) await fireEvent.press(screen.getByText(title));

    expect(screen.getByRole('button', { name: `Done: ${title}` })).toHaveAccessibilityValue({
      text: '3 of 3',
    });
    expect(services.haptics.playedPatterns).toEqual(['tap', 'tap', 'success']);
  });

  it('4: keeps a green entry with a target of 10 after a relaunch', async () => {
    const { services } = await renderMyAdhkar([]);
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();

    await pressButton('Add a dhikr');
    await enterText('Text', 'Test entry');
    await enterText('Repeat target', '10');
    await pressByRole('radio', 'Green');
    await pressButton('Save');
    expect(await screen.findByText('Test entry')).toBeOnTheScreen();
    await relaunchApp(services, { link: 'adhkar/mine' });

    expect(getCounter('Test entry')).toHaveAccessibilityValue({ text: '0 of 10' });
    expect(getCounter('Test entry')).toHaveStyle({ backgroundColor: DHIKR_PALETTE.green.light.strong });
  });

  it('5: edits the copy of an evening card and leaves the original unchanged', async () => {
    await renderCard('evening-no-harm');

    await fireEvent(screen.getByText(getText('evening-no-harm')), 'longPress');
    await pressButton('Copy to My Adhkar');
    await pressButton('Back');
    await openTab('Adhkar');
    await pressButton(/^My Adhkar/);
    await editText(getTitle('evening-no-harm'), 'My wording');
    expect(screen.getByText('My wording')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton(/^Evening adhkar/);
    expect(screen.getByText(getText('evening-no-harm'))).toBeOnTheScreen();
  });

  it('6: returns a deleted card in the original order after "Restore defaults"', async () => {
    const expectedNames = ['Ayat al-Kursi', 'Surah al-Ikhlas', 'Surah al-Falaq', 'Surah an-Nas'];
    await renderCard('morning-al-ikhlas');

    await chooseCardAction(getTitle('morning-al-ikhlas'), 'Delete');
    expect(listCardNames()).not.toContain(getTitle('morning-al-ikhlas'));
    await pressButton('Category options');
    await pressButton('Restore defaults');
    await pressButton('Restore');

    expect(listCardNames().slice(0, 4)).toEqual(expectedNames);
  });
});

describe('counting', () => {
  it('keeps 100 rapid taps after backgrounding and a relaunch', async () => {
    const { services } = await renderMyAdhkar([{ repeatTarget: 200 }]);

    await pressRapidly(getCounter('Entry 0'), 100);
    await runAndSettle(() => services.appLifecycle.setForeground(false));
    await relaunchApp(services, { link: 'adhkar/mine' });

    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '100 of 200' });
  });

  it('renders neither another card nor the screen again at a tap', async () => {
    await renderMyAdhkar([{}, {}]);
    const elements = [getCounter('Entry 0'), getCounter('Entry 1'), screen.getByLabelText('Add a dhikr')];
    const previousProps = elements.map(({ props }) => props);

    await fireEvent.press(getCounter('Entry 0'));

    expect(elements.map(({ props }, index) => props !== previousProps[index])).toEqual([true, false, false]);
  });

  it('undoes the last count of a collapsed card', async () => {
    await renderMyAdhkar([{ repeatTarget: 3 }], createCounterValue('entry-0', 3));

    await fireEvent.press(screen.getByRole('button', { name: 'Done: Entry 0', expanded: false }));
    await pressButton('Undo one count: Entry 0');

    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '2 of 3' });
  });

  it('collapses the last card above the completion state', async () => {
    const { services } = await renderMyAdhkar([{}]);

    await fireEvent.press(getCounter('Entry 0'));
    await runAndSettle(() => services.clock.advanceBy(ADVANCE_DELAY_MS));

    expect(getCounter('Entry 0')).toBeCollapsed();
    expect(screen.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it('resets all counters, with an undo', async () => {
    await renderMyAdhkar([{ repeatTarget: 3 }], createCounterValue('entry-0', 2));

    await pressButton('Category options');
    await pressButton('Reset all counters');
    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '0 of 3' });

    await pressButton('Undo');
    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '2 of 3' });
  });

  it('keeps the screen awake only while the reader is open', async () => {
    const { services } = await renderMyAdhkar([{}]);
    expect(services.screenWakeLock.lockCount).toBe(1);

    await pressButton('Back');

    expect(services.screenWakeLock.lockCount).toBe(0);
  });
});

describe('cards', () => {
  it('shares a disputed dhikr with its citation and graders, and without a hidden translation', async () => {
    const { services } = await renderCard('morning-hasbiyallah');
    await pressButton('Reading options');
    await pressByRole('switch', 'Translation');
    await pressButton('Close');

    await chooseCardAction(getTitle('morning-hasbiyallah'), 'Share text');

    expect(services.shareSheet.sharedTexts[0]).toMatch(/^[^a-z]+Abu Dawud 5081.*disputed.*al-Albani/s);
  });

  it('previews the image of a dhikr with its citation', async () => {
    await renderCard('morning-no-harm');

    await chooseCardAction(getTitle('morning-no-harm'), 'Share image');

    expect(screen.getByTestId('card-image')).toHaveTextContent(getText('morning-no-harm'), { exact: false });
    expect(screen.getByTestId('card-image')).toHaveTextContent(/Abu Dawud 5088/);
  });

  it('schedules a reminder that opens the dhikr', async () => {
    const { services } = await renderCard('morning-no-harm');

    await chooseCardAction(getTitle('morning-no-harm'), 'Remind me');
    await pressButton('Save');
    await runAndSettle(() => services.clock.advanceBy(5000));

    const links = services.notifications.listPending().map(({ link }) => link);
    expect(links).toContain('adhkar/morning?dhikrId=morning-no-harm');
  });

  it('marks an edited text, and neither shows nor copies its citation', async () => {
    const { services } = await renderCard('morning-no-harm');
    expect(screen.getByText(/Abu Dawud 5088/)).toBeOnTheScreen();

    await editText(getTitle('morning-no-harm'), 'My wording');
    await chooseCardAction(getTitle('morning-no-harm'), 'Copy text');

    expect(screen.getByText('Edited by you')).toBeOnTheScreen();
    expect(screen.queryByText(/Abu Dawud 5088/)).toBeNull();
    expect(services.clipboard.text).toBe('My wording');
  });

  it('saves an edit of a copy that is longer than 2,000 characters', async () => {
    const { id } = listAdhkar('sleep').find((dhikr) => getText(dhikr.id).length > 2000)!;
    await renderMyAdhkar([{ origin: { id, isEdited: false } }]);

    await editText(getTitle(id), `${getText(id)}\nMy addition`);

    expect(screen.getByText('My addition')).toBeOnTheScreen();
  });

  it('keeps an order that was changed without a drag', async () => {
    const { services } = await renderMyAdhkar([{}, {}, {}]);

    await chooseCardAction('Entry 0', 'Reorder');
    await pressButton('Move down: Entry 0');
    await relaunchApp(services, { link: 'adhkar/mine' });

    expect(listCardNames()).toEqual(['Entry 1', 'Entry 0', 'Entry 2']);
  });
});

describe('the form', () => {
  beforeEach(async () => {
    await renderMyAdhkar([]);
    await pressButton('Add a dhikr');
  });

  it('names the cause beside each invalid field', async () => {
    await enterText('Repeat target', '0');
    await enterText('Note (optional)', 'n'.repeat(501));
    await pressButton('Save');

    expect(screen.getAllByRole('alert').flatMap(({ children }) => children)).toEqual([
      'Write the words that you want to say.',
      'Enter a whole number from 1 to 9,999.',
      'This has 501 characters, and the limit is 500.',
    ]);
  });

  it('asks before discarding changes', async () => {
    await enterText('Text', 'Unsaved');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Unsaved');
  });
});

describe('navigation', () => {
  it('lists every category', async () => {
    await renderApp({ link: 'adhkar' });

    const titles = Object.values(messages.titles);
    const name = new RegExp(`^(${titles.join('|')})`);
    expect(screen.getAllByRole('button', { name })).toHaveLength(titles.length);
  });

  it('opens a search result in its reader', async () => {
    await renderApp({
      link: 'adhkar/search',
      storedValues: createEntryValues([{ text: 'For the commute' }]),
    });

    await enterText('Words, meaning or occasion', 'commute');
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
});
