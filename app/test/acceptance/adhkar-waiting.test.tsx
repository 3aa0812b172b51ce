import { screen } from '@testing-library/react-native';

import { ADVANCE_DELAY_MS } from '../../src/state/adhkar/reader-actions';
import { pressButton, renderApp, runAndSettle } from '../render-app';

const MAX_READING_PAUSE_MS = 10_000;

async function finishFirstCard(textScalePercent = 100) {
  const { services } = await renderApp({ link: 'adhkar/morning', displaySettings: { textScalePercent } });
  await pressButton('Mark as done');
  await runAndSettle(() => services.clock.advanceBy(ADVANCE_DELAY_MS));
  return services;
}

describe('the counter of a card that has just appeared', () => {
  it.each([100, 200])('says that it waits at a text size of %d percent', async (textScalePercent) => {
    await finishFirstCard(textScalePercent);

    expect(screen.getByRole('button', { name: /^Count: / })).toHaveTextContent('Say it, then tap');
  });

  it('says that it waits in eyes-free mode', async () => {
    await finishFirstCard();

    await pressButton('Eyes-free mode');

    expect(screen.getByText(/^Say it, then tap/)).toBeOnTheScreen();
  });

  it('shows the repetitions after the wait', async () => {
    const { clock } = await finishFirstCard(200);

    await runAndSettle(() => clock.advanceBy(MAX_READING_PAUSE_MS));

    expect(screen.getByRole('button', { name: /^Count: / })).toHaveTextContent('3 times');
  });
});
