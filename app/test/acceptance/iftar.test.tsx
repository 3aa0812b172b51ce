import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { IFTAR_ID } from '@remembrance/content/adhkar/entry-ids';
import { screen } from '@testing-library/react-native';

import { createTestAlerts } from '../create-test-alerts';
import { renderApp, runAndSettle } from '../render-app';

const IFTAR_SUPPLICATION = getDhikr(IFTAR_ID).text;
/** In London, on 3 Ramadan. */
const MAGHRIB = '2027-02-10T17:09:00Z';
const MAGHRIB_LINK = `adhan/maghrib/${Date.parse(MAGHRIB)}`;
const PLANNED_FAST = { journalPlannedFasts: [{ date: '2027-01-11', kind: 'fasted' }] };

const listSupplicationTitles = () =>
  screen.getAllByRole('heading', { name: /^Supplication/ }).map(({ children }) => children.join(''));

describe('the adhan notifications', () => {
  it.each([
    ['a day of Ramadan', '2027-02-10', ['Maghrib · Iftar']],
    ['a day that may be 30 Ramadan', '2027-03-09', ['Maghrib · Iftar']],
    ['a planned fast', '2027-01-11', ['Maghrib · Iftar']],
    ['the eve of a planned fast', '2027-01-10', []],
    ['29 Sha‘ban', '2027-02-06', []],
  ])('of %s (%s) name iftar in %j', async (_description, date, expectedNames) => {
    const { deliverUntil } = await createTestAlerts({ now: `${date}T00:00:00Z`, storedValues: PLANNED_FAST });

    const titles = deliverUntil(`${date}T21:00:00Z`).map(({ title }) => title);

    expect(titles.flatMap((title) => title.match(/^.*Iftar/) ?? [])).toEqual(expectedNames);
  });
});

describe('the screen of the Maghrib adhan', () => {
  it('leads with the iftar supplication', async () => {
    await renderApp({ city: 'London', now: MAGHRIB, link: MAGHRIB_LINK });

    expect(listSupplicationTitles()).toEqual(['Supplication for iftar', 'Supplication after the adhan']);
  });

  it('has no iftar supplication when it is opened during the next fast', async () => {
    await renderApp({ city: 'London', now: '2027-02-11T17:00:00Z', link: MAGHRIB_LINK });

    expect(listSupplicationTitles()).toEqual(['Supplication after the adhan']);
  });
});

describe('Home', () => {
  it.each([
    [-1, /^Iftar in 1 minute/],
    [0, 'Time for iftar, Maghrib at 5:09 PM, Isha in 1 hour, 24 minutes'],
    [19, /^Time for iftar/],
    [20, /^Suhoor ends in/],
  ])('%i minutes after Maghrib leads with %s', async (minutes, expectedName) => {
    const { services } = await renderApp({ city: 'London', now: '2027-02-10T17:07:00Z' });

    await runAndSettle(() => services.clock.advanceBy((minutes + 2) * 60_000));

    expect(screen.getByRole('timer', { name: expectedName })).toBeOnTheScreen();
  });

  it('offers the iftar supplication after a planned fast', async () => {
    await renderApp({ now: '2027-01-11T17:20:00+02:00', storedValues: PLANNED_FAST });

    expect(screen.getByText(IFTAR_SUPPLICATION)).toBeOnTheScreen();
  });
});
