import { fireEvent, screen } from '@testing-library/react-native';

import { ADVANCE_DELAY_MS } from '../../src/state/adhkar/reader-actions';
import { createCounterValue } from '../adhkar-fixtures';
import { getCounter, renderMyAdhkar } from '../adhkar-reader';
import { pressRapidly } from '../press-rapidly';
import { pressButton, relaunchApp, runAndSettle } from '../render-app';

it('states the number of repetitions before the first tap', async () => {
  await renderMyAdhkar([{ repeatTarget: 3 }]);

  expect(getCounter('Entry 0')).toHaveTextContent(/3 times$/);
});

it('keeps 100 rapid taps after backgrounding and a relaunch', async () => {
  const { services } = await renderMyAdhkar([{ repeatTarget: 200 }]);

  await pressRapidly(getCounter('Entry 0'), 100);
  await runAndSettle(() => services.appLifecycle.setForeground(false));
  await relaunchApp(services, { link: 'adhkar/mine' });

  expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '100 of 200' });
});

it('renders neither another card nor the screen again at a tap', async () => {
  await renderMyAdhkar([{ repeatTarget: 3 }, {}]);
  const elements = [
    getCounter('Entry 0'),
    screen.getByLabelText('Options: Entry 1'),
    screen.getByLabelText('Add a dhikr'),
  ];
  const previousProps = elements.map(({ props }) => props);

  await fireEvent.press(getCounter('Entry 0'));

  expect(elements.map(({ props }, index) => props !== previousProps[index])).toEqual([true, false, false]);
});

it('undoes the last count of a collapsed card', async () => {
  await renderMyAdhkar([{ repeatTarget: 3 }], createCounterValue('entry-0', 3));

  await fireEvent.press(screen.getByRole('button', { name: 'Done: Entry 0', expanded: false }));
  await pressButton('Undo the last count');

  expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '2 of 3' });
});

it('collapses the last card above the completion state', async () => {
  const { services } = await renderMyAdhkar([{}]);

  await fireEvent.press(getCounter('Entry 0'));
  await runAndSettle(() => services.clock.advanceBy(ADVANCE_DELAY_MS));

  expect(getCounter('Entry 0')).toBeCollapsed();
  expect(screen.getByText('May Allah accept it from you')).toBeOnTheScreen();
});

it('resets all counters', async () => {
  await renderMyAdhkar([{ repeatTarget: 3 }], createCounterValue('entry-0', 2));

  await pressButton('Category options');
  await pressButton('Reset all counters');

  expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '0 of 3' });
});

it('undoes a reset of all counters', async () => {
  await renderMyAdhkar([{ repeatTarget: 3 }], createCounterValue('entry-0', 2));
  await pressButton('Category options');
  await pressButton('Reset all counters');

  await pressButton('Undo');

  expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '2 of 3' });
});

it('keeps the screen awake while the reader is open', async () => {
  const { services } = await renderMyAdhkar([{}]);

  expect(services.screenWakeLock.lockCount).toBe(1);
});

it('releases the wake lock when the reader closes', async () => {
  const { services } = await renderMyAdhkar([{}]);

  await pressButton('Back');

  expect(services.screenWakeLock.lockCount).toBe(0);
});
