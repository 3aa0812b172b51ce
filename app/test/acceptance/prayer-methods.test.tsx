import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressByRole, renderApp } from '../render-app';

const RAMADAN = '2027-02-10T10:30:00Z';

async function startInCity(city: string) {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Continue');
  await enterText('Find a city', city);
  await pressButton(new RegExp(`^${city} ?(.*, )?(France|Algeria)`));
}

describe('first launch', () => {
  it('applies the method and Asr chosen where mosques disagree', async () => {
    await startInCity('Grenoble');

    await pressByRole('radio', /^France 12°/);
    await pressByRole('radio', /Hanafi$/);
    await pressButton('Continue');
    await pressButton('Not now');
    await pressByRole('tab', 'More');
    await pressButton(/^Prayer times.*France 12°/);

    expect(screen.getByRole('radio', { name: /^Hanafi/ })).toBeChecked();
  });

  it('asks nothing about times in a country with one authority', async () => {
    await startInCity('Algiers');

    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('returns from the choice of times to the location', async () => {
    await startInCity('Grenoble');

    await pressButton('Back');

    expect(screen.getByLabelText('Find a city')).toBeOnTheScreen();
  });
});

describe('the sheet of a prayer', () => {
  it.each([
    ['Dhuhr', { city: 'Amman' }, 'This time follows the method “Ministry of Awqaf, Jordan”.'],
    ['Dhuhr', { city: 'Baghdad' }, 'This time follows the method “Iraq (approximate)”.'],
    ['Isha', { city: 'Makkah', now: RAMADAN }, /^In Ramadan, “Umm al-Qura” sets Isha later, 120 minutes/],
    ['Isha', { city: 'Amsterdam', now: '2027-06-13T10:00:00Z' }, /estimated by the rule “By twilight angle”/],
    ['Isha', { prayerSettings: { offsets: { isha: 5 } } }, /with your adjustment of .?\+5.? min/],
  ])('says where %s comes from with %j', async (prayer, scenario, sentence) => {
    await renderApp({ link: 'prayer', ...scenario });

    await pressButton(new RegExp(`^${prayer},`));

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  it('offers the madhab for Asr', async () => {
    await renderApp({ link: 'prayer' });
    await pressButton(/^Asr, 2:53/);

    await pressByRole('radio', '3:35 Hanafi');

    expect(screen.getByText('Calculated: 3:35 PM')).toBeOnTheScreen();
  });
});

describe('offsets', () => {
  const prayerSettings = { offsets: { fajr: 15, isha: 5 } };

  it('show in the rows of the Prayer tab', async () => {
    await renderApp({ link: 'prayer', prayerSettings });

    expect(screen.getByRole('button', { name: /^Isha, 6:39 PM, .?\+5.? min/ })).toBeOnTheScreen();
  });

  it('are reset together', async () => {
    await renderApp({ link: 'prayer', prayerSettings });

    await pressButton('Reset');

    expect(screen.getAllByRole('button', { name: /^(Fajr, 5:20|Isha, 6:34)/ })).toHaveLength(2);
  });

  it('show on the shared timetable', async () => {
    await renderApp({ link: 'timetable', prayerSettings });

    await pressButton('Share timetable');

    expect(screen.getByText(/^Adjusted: Fajr .?\+15.* Isha .?\+5/)).toBeOnTheScreen();
  });

  it('leave the end of suhoor on the timetable of Ramadan', async () => {
    await renderApp({ link: 'timetable', now: RAMADAN, prayerSettings });

    expect(screen.getByLabelText(/^Today.*Suhoor ends 5:11, Fajr 5:26/)).toBeOnTheScreen();
  });
});

it('shows on Home the times before and after an upgrade changed the method', async () => {
  await renderApp({
    city: 'Algiers',
    now: '2027-01-22T09:00:00Z',
    storedValues: { replacedPrayerDefaults: { method: 'MWL', madhab: 'shafi' } },
  });

  expect(screen.getByText('Before: Muslim World League')).toBeOnTheScreen();
  expect(screen.getByLabelText('Maghrib 6:03')).toBeOnTheScreen();
});

it('shows on Home the times before an upgrade revised the method', async () => {
  await renderApp({ city: 'Bandung', storedValues: { retainedPrayerMethod: 'Kemenag' } });

  expect(screen.getByLabelText('Maghrib 6:15')).toBeOnTheScreen();
});

it('closes the notice of changed times', async () => {
  await renderApp({ city: 'Bandung', storedValues: { retainedPrayerMethod: 'Kemenag' } });

  await pressButton('Close');

  expect(screen.queryByText('Your prayer times have changed')).toBeNull();
});
