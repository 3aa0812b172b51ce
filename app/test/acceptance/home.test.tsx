import { screen } from '@testing-library/react-native';

import { DEFAULT_ACCENT } from '../../src/ui/tokens/colors';
import { renderApp } from '../render-app';

const HIGHLIGHTED = { color: DEFAULT_ACCENT.light.accentText };

describe('the times on Home', () => {
  it('highlight the next prayer, which the headline counts down to', async () => {
    await renderApp({ now: '2027-01-09T13:00:00+02:00' });

    expect(screen.getByText('Asr')).toHaveStyle(HIGHLIGHTED);
    expect(screen.getByText('Dhuhr')).not.toHaveStyle(HIGHLIGHTED);
  });

  it('highlight the current prayer while the headline names it', async () => {
    await renderApp({ now: '2027-01-09T05:40:00+02:00' });

    expect(screen.getByText('Fajr')).toHaveStyle(HIGHLIGHTED);
    expect(screen.getByText('Dhuhr')).not.toHaveStyle(HIGHLIGHTED);
  });

  it("date yesterday's Isha after midnight", async () => {
    await renderApp({ now: '2027-01-10T02:00:00+02:00' });

    expect(screen.getByLabelText('Isha 6:34, Now, 9 Jan')).toBeOnTheScreen();
  });

  it('name the current and the next prayer to a screen reader', async () => {
    await renderApp();

    expect(screen.getByLabelText('Asr 2:53, Now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maghrib 5:12, Next prayer')).toBeOnTheScreen();
  });
});

describe('an evening of Ramadan', () => {
  it('counts down to Isha below the end of suhoor', async () => {
    // Isha is at 6:57.
    await renderApp({ now: '2027-02-08T18:43:00+02:00' });

    expect(screen.getByRole('timer', { name: /^Suhoor ends in .*, Isha in 14 minutes$/ })).toBeOnTheScreen();
    expect(screen.getByText('Isha in 14 min')).toBeOnTheScreen();
  });

  it('counts down only to the end of suhoor from Isha', async () => {
    await renderApp({ now: '2027-02-08T18:57:00+02:00' });

    expect(screen.getByRole('timer', { name: /^Suhoor ends in/ })).not.toHaveTextContent(/Isha/);
  });
});

it('says on Home that the adhan is muted', async () => {
  await renderApp({ storedValues: { adhanMuteEnd: '2027-01-20T00:00:00.000Z' } });

  expect(screen.getByText('The adhan is muted')).toBeOnTheScreen();
});
