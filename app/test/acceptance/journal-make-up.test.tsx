import { screen } from '@testing-library/react-native';

import { getJournalDayAtom } from '../../src/state/journal/journal-days';
import { createAnnouncement } from '../create-test-calendar';
import { doubleTap } from '../double-tap';
import { IN_RAMADAN, pressMark, renderJournal } from '../journal-screens';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';

it('counts down a starting balance of prayers that is typed in Arabic-Indic digits', async () => {
  await renderJournal({ link: 'journal/make-up/prayers' });
  await pressButton('Add earlier prayers');
  await pressButton(/^Fajr/);
  await enterText('Total left from before the journal', '٤٠');
  await pressButton('Save');

  await pressButton('Made up one Fajr');

  expect(screen.getByText('To make up: 39')).toBeOnTheScreen();
});

it('shows the earlier prayers that are left in the field that replaces them', async () => {
  const journalPrayerBalances = { fajr: { startingCount: 360, madeUpCount: 10 } };
  await renderJournal({ link: 'journal/make-up/prayers', storedValues: { journalPrayerBalances } });

  await pressButton(/^Earlier prayers/);
  await pressButton(/^Fajr/);

  expect(screen.getByLabelText('Total left from before the journal')).toHaveDisplayValue('350');
});

it('logs one made-up prayer for a double tap', async () => {
  const journalPrayerBalances = { fajr: { startingCount: 40, madeUpCount: 0 } };
  await renderJournal({ link: 'journal/make-up/prayers', storedValues: { journalPrayerBalances } });

  await doubleTap(screen.getByRole('button', { name: 'Made up one Fajr' }));

  expect(screen.getByText('To make up: 39')).toBeOnTheScreen();
});

it('offers "Made up one" only for a prayer that is owed', async () => {
  await renderJournal({
    link: 'journal/make-up/prayers',
    days: { '2027-01-08': { prayers: { asr: 'missed' } } },
  });

  expect(screen.getByRole('button', { name: /^Made up one/ })).toHaveAccessibleName('Made up one Asr');
});

describe('fasts', () => {
  it('counts a day not fasted', async () => {
    await renderJournal({ link: 'journal/make-up/fasts', days: { '2026-02-20': { fast: 'owed' } } });

    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('takes a make-up fast off the days not fasted', async () => {
    await renderJournal({ link: 'journal/make-up/fasts', days: { '2026-02-20': { fast: 'owed' } } });

    await pressMark('Fasted today');

    expect(screen.queryByText('1')).toBeNull();
  });

  it('shows the starting balance in the field that replaces it', async () => {
    await renderJournal({ link: 'journal/make-up/fasts', storedValues: { journalStartingFastCount: 12 } });

    await pressButton(/^Starting balance/);

    expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-13T00:30:00Z', 'Fasted yesterday', '2027-02-12'],
    ['2027-02-13T06:30:00Z', 'Fasted today', '2027-02-13'],
  ])('at %s, "%s" logs %s', async (now, label, expectedDate) => {
    const store = await (await renderJournal({ link: 'journal', city: 'London', now })).loadStore();

    await pressMark(label);

    expect(store.get(getJournalDayAtom(expectedDate)).fast).toBe('fasted');
  });

  it('names the day of the fast between midnight and Fajr', async () => {
    await renderJournal({ link: 'journal', city: 'London', now: '2027-02-13T00:30:00Z' });

    expect(screen.getByText(/12 Feb.*Not logged/)).toBeOnTheScreen();
  });

  it('offers no make-up fast before the Fajr that follows a possible Eid', async () => {
    await renderApp({ link: 'journal/make-up/fasts', city: 'London', now: '2027-03-11T00:30:00Z' });

    expect(screen.getByRole('heading', { name: 'Fasts to make up' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Make-up fast/)).toBeNull();
  });

  it('offers no make-up fast on a day that may be Eid', async () => {
    await renderApp({ link: 'journal/make-up/fasts', city: 'London', now: '2027-03-10T07:20:00Z' });

    expect(screen.getByRole('heading', { name: 'Fasts to make up' })).toBeOnTheScreen();
    expect(screen.queryByText('Make-up fast today')).toBeNull();
  });

  it('gives a planned day the iftar countdown', async () => {
    const { services } = await renderApp({ link: 'journal/fasts' });

    await pressButton(/^Monday, 11 January/);
    await pressButton('Voluntary fast');
    await relaunchApp(services, { now: '2027-01-11T10:00:00+02:00' });

    expect(screen.getByRole('timer', { name: /^Iftar in/ })).toBeOnTheScreen();
  });

  it('offers the days of Shawwal during Ramadan', async () => {
    await renderApp({ link: 'journal/fasts', now: IN_RAMADAN });

    expect(screen.getByRole('button', { name: /^Friday, 12 March/ })).toBeOnTheScreen();
  });

  it('offers no plan on Eid or the days of Tashriq', async () => {
    const prayerSettings = { hijriAnnouncements: [createAnnouncement(12, '2027-05-07')] };

    await renderApp({ link: 'journal/fasts', now: '2027-05-14T10:00:00Z', prayerSettings });

    expect(screen.getAllByText(/No fasting on this day/)).toHaveLength(4);
    expect(screen.queryByRole('button', { name: /1[6-9] May/ })).toBeNull();
  });

  it('schedules the reminder that is turned on', async () => {
    const { services } = await renderApp({ link: 'journal/fasts' });

    await pressByRole('switch', 'Mondays');
    await runAndSettle(() => services.clock.setNow('2027-01-10T20:00:00+02:00'));

    expect(services.notifications.listDelivered().map(({ title }) => title)).toContain('Tomorrow is Monday');
  });
});
