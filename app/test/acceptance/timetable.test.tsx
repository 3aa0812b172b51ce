import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, renderApp } from '../render-app';

describe('timetable', () => {
  it('uses the new UTC offset in the row of the day that DST starts', async () => {
    await renderApp({ city: 'London', now: '2027-03-20T12:00:00Z', link: 'timetable' });

    expect(screen.getByLabelText(/27 March.*Dhuhr 12:1\d/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/28 March.*Dhuhr 1:1\d/)).toBeOnTheScreen();
  });

  it('has imsak on each of the 29 days of Ramadan 1448', async () => {
    await renderApp({ link: 'timetable' });

    await pressByRole('radio', 'Hijri');
    await pressButton('Next month');

    expect(screen.getAllByLabelText(/Imsak \d/)).toHaveLength(29);
  });

  it('stays at the viewed month when the calendar changes', async () => {
    await renderApp({ link: 'ramadan/timetable' });

    await pressByRole('radio', 'Gregorian');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('names another time zone without the UTC offset of today', async () => {
    await renderApp({ city: 'London', deviceTimeZone: 'Africa/Cairo', link: 'timetable' });

    expect(screen.getByText('London time')).toBeOnTheScreen();
  });

  it('gives a screen reader both dates of a row', async () => {
    await renderApp({ link: 'timetable' });

    expect(screen.getByLabelText(/^Today, Saturday, 9 January, 1 Sha‘ban, Fajr/)).toBeOnTheScreen();
  });

  it('shares the month as an image', async () => {
    const { services } = await renderApp({ link: 'timetable' });

    await pressButton('Share timetable');
    await pressButton('Share image');

    expect(services.shareSheet.sharedImages.map(({ fileName }) => fileName)).toEqual(['prayer-times']);
  });
});
