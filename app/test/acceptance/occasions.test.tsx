import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { ARAFAH_ID, LAYLAT_AL_QADR_ID } from '@remembrance/content/adhkar/entry-ids';
import { listSegments } from '@remembrance/content/adhkar/segments';
import { screen } from '@testing-library/react-native';

import { ANNOUNCEMENTS_OF_1448 as hijriAnnouncements } from '../create-test-calendar';
import { pressButton, renderApp } from '../render-app';

describe('the Eid card', () => {
  it.each(['2027-03-09', '2027-05-16'])('shares a greeting on %s', async (date) => {
    await renderApp({ now: `${date}T06:00:00Z`, prayerSettings: { hijriAnnouncements } });

    await pressButton('Share a greeting');

    expect(screen.getByText('Eid Mubarak', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is absent during the last fast', async () => {
    await renderApp({ now: '2027-03-08T12:00:00+02:00', prayerSettings: { hijriAnnouncements } });

    expect(screen.queryByText('عيد مبارك')).toBeNull();
  });
});

describe('occasions on Home', () => {
  it.each([
    ['2027-02-27T15:00:00+02:00', 'Night 21 begins at Maghrib, The last ten nights'],
    ['2027-02-27T18:00:00+02:00', 'Night 21 of Ramadan, The last ten nights'],
    ['2027-02-28T02:00:00+02:00', 'Night 21 of Ramadan, The last ten nights'],
    ['2027-05-15T10:00:00+03:00', 'Day of Arafah, Today · Fasting is recommended, except on Hajj'],
    ['2027-05-15T21:00:00+03:00', 'Eid al-Adha, Tomorrow · No fasting. Eid Mubarak!'],
    ['2027-05-19T10:00:00+03:00', 'Days of Tashriq, Today · No fasting on these days'],
    ['2027-05-20T10:00:00+03:00', 'White days, Today · Fasting is recommended'],
    ['2027-06-15T10:00:00+03:00', 'Ashura, Expected today · Fasting is recommended'],
  ])('marks %s as "%s"', async (now, expectedLabel) => {
    await renderApp({ now, prayerSettings: { hijriAnnouncements } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-27T20:00:00+02:00', /^Night 21 of Ramadan/, LAYLAT_AL_QADR_ID],
    ['2027-05-15T10:00:00+03:00', /^Day of Arafah/, ARAFAH_ID],
  ])('at %s, %s opens the supplication %s', async (now, bannerLabel, dhikrId) => {
    await renderApp({ now });

    await pressButton(bannerLabel);

    for (const { text } of listSegments(getDhikr(dhikrId)))
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});

describe('occasions in the timetable', () => {
  it('marks nights 21 to 29 of the coming Ramadan, from the row of 20 Ramadan', async () => {
    await renderApp({ link: 'ramadan' });

    await pressButton('Ramadan timetable');

    expect(screen.getByLabelText(/^Saturday, 27 February, .*Night 21 begins at Maghrib$/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Night \d+ begins/)).toHaveLength(9);
  });

  it('marks 13 Dhul-Hijjah as a day of Tashriq, not a white day', async () => {
    await renderApp({
      now: '2027-05-10T10:00:00Z',
      link: 'timetable?calendar=hijri',
      prayerSettings: { hijriAnnouncements },
    });

    expect(screen.getByLabelText(/^Wednesday, 19 May, .*Days of Tashriq$/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^White days/)).toHaveLength(2);
  });
});
