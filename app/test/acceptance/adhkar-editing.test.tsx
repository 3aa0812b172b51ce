import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  chooseCardAction,
  editText,
  getText,
  getTitle,
  listCardNames,
  renderCard,
  renderMyAdhkar,
} from '../adhkar-reader';
import { enterText, pressButton, relaunchApp } from '../render-app';

it('marks an edited text, and neither shows nor copies its citation', async () => {
  const { services } = await renderCard('morning-no-harm');

  await editText(getTitle('morning-no-harm'), 'My wording');
  await chooseCardAction('My wording', 'Copy text');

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
  // The grid observes the scroll view by its native tag, which the preset's mock lacks.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  const { services } = await renderMyAdhkar([{}, {}, {}]);

  await chooseCardAction('Entry 0', 'Reorder');
  await pressButton('Move down: Entry 0');
  await relaunchApp(services, { link: 'adhkar/mine' });

  expect(listCardNames()).toEqual(['Entry 1', 'Entry 0', 'Entry 2']);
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
