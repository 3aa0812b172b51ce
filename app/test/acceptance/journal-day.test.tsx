import { fireEvent, screen } from '@testing-library/react-native';

import { doubleTap } from '../double-tap';
import { getDay, renderJournal } from '../journal-screens';
import { pressButton, pressByRole } from '../render-app';

async function openToday(options = {}) {
  await renderJournal({ link: 'journal', ...options });
  await fireEvent.press(getDay(/^Saturday, 9 January/));
}

describe('the sheet of a day', () => {
  it('logs the fast with a double tap', async () => {
    await openToday();

    await doubleTap(screen.getByRole('radio', { name: 'Fasted' }));

    expect(screen.getByRole('radio', { name: 'Fasted' })).toBeChecked();
  });

  it('logs an optional prayer with a double tap', async () => {
    await openToday({ settings: { optionalPrayers: ['witr'] } });

    await doubleTap(screen.getByRole('checkbox', { name: 'Witr' }));

    expect(screen.getByRole('checkbox', { name: 'Witr' })).toBeChecked();
  });

  it('offers the statuses of a prayer by name with 200% text', async () => {
    await openToday({ displaySettings: { textScalePercent: 200 } });

    await pressButton(/^Fajr ?Not logged/);
    await pressByRole('radio', 'In congregation');

    expect(screen.getByRole('button', { name: /^Fajr ?In congregation/ })).toBeCollapsed();
  });
});
