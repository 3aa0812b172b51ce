import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { markAllDoneAtom } from '../../src/state/adhkar/counts';
import { getJournalDayAtom } from '../../src/state/journal/journal-days';
import { recordRevisedPagesAtom } from '../../src/state/journal/record-activity';
import { recordPageReadAtom } from '../../src/state/khatmah/khatmah-actions';
import { setLocationAtom } from '../../src/state/location/location';
import { getCityLocation } from '../create-test-alerts';
import { createAnnouncement } from '../create-test-calendar';
import { ALL_ON_TIME } from '../create-test-journal';
import { doubleTap } from '../double-tap';
import { FAJR_LOGGED, getDay, IN_RAMADAN, pressMark, renderJournal } from '../journal-screens';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

const openDay = (name: RegExp) => fireEvent.press(getDay(name));

describe('the journal', () => {
  it('reads a day as one sentence, with the adhkar and the Quran that recorded themselves', async () => {
    const store = await (await renderJournal({ link: 'journal', days: FAJR_LOGGED })).loadStore();

    await runAndSettle(() => {
      store.set(markAllDoneAtom, 'evening');
      store.set(recordPageReadAtom, 3);
      store.set(recordRevisedPagesAtom, 2);
    });

    expect(
      getDay('Saturday, 9 January: Fajr on time, Evening adhkar, Read 1 page, Revised 2 pages.'),
    ).toBeOnTheScreen();
  });

  it('shows a page that is turned in the mushaf without a khatmah', async () => {
    const storedValues = { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } };
    const { services } = await renderApp({ link: 'quran/2', storedValues });

    await pressButton('Next page');
    await relaunchApp(services, { link: 'journal' });

    expect(getDay('Saturday, 9 January: Read 1 page.')).toBeOnTheScreen();
  });

  it('says how to fill in an empty month', async () => {
    await renderJournal({ link: 'journal', days: FAJR_LOGGED });

    await pressButton('Previous month');

    expect(screen.getByText('Tap any past day to fill it in')).toBeOnTheScreen();
  });

  it('edits a day of an earlier, empty month', async () => {
    await renderJournal({ link: 'journal', days: FAJR_LOGGED });
    await pressButton('Previous month');

    await openDay(/^Tuesday, 15 December/);
    await pressByRole('radio', 'Isha in congregation');
    await pressButton('Close');

    expect(getDay('Tuesday, 15 December: Isha in congregation.')).toBeOnTheScreen();
  });

  it('counts the days of the Hijri month that have all five prayers', async () => {
    const days = {
      '2027-01-08': { prayers: ALL_ON_TIME },
      '2027-01-10': { prayers: ALL_ON_TIME },
      ...FAJR_LOGGED,
    };

    await renderJournal({ link: 'journal', now: '2027-01-12T12:00:00Z', days });

    expect(screen.getByText('All five on 1 day')).toBeOnTheScreen();
  });

  it('keeps a record on its day after travel across midnight', async () => {
    const location = await getCityLocation('Auckland');
    const store = await (await renderJournal({ link: 'journal', days: FAJR_LOGGED })).loadStore();

    await runAndSettle(() => store.set(setLocationAtom, location));

    expect(getDay('Saturday, 9 January: Fajr on time.')).toBeOnTheScreen();
    expect(getDay('Sunday, 10 January: Nothing recorded.')).toBeEnabled();
  });

  it.each([
    ['outside Ramadan', undefined, /^Saturday, 9 January/, 0],
    ['in Ramadan', IN_RAMADAN, /^Monday, 15 February/, 1],
  ])('offers the optional rows that apply %s', async (_period, now, dayName, tarawihCount) => {
    await renderJournal({ link: 'journal', now, settings: { optionalPrayers: ['witr', 'tarawih'] } });

    await openDay(dayName);
    await pressMark('Witr');

    expect(screen.getByRole('checkbox', { name: 'Witr' })).toBeChecked();
    expect(screen.queryAllByRole('checkbox', { name: /Tarawih|Sunnah/ })).toHaveLength(tarawihCount);
  });

  it('offers the paused days of Ramadan as fasts to make up', async () => {
    const { services } = await renderJournal({ link: 'journal', now: IN_RAMADAN });
    await pressButton('Pause the journal');
    await pressButton('Pause');
    await relaunchApp(services, { link: 'journal', now: '2027-02-21T04:00:00+02:00' });

    await pressButton('Resume');
    await pressButton('Add to fasts to make up');

    expect(screen.getByRole('button', { name: /^Fasts to make up.*6$/ })).toBeOnTheScreen();
  });

  it('summarizes Ramadan after Eid', async () => {
    await renderJournal({ now: '2027-03-11T10:00:00Z', days: { '2027-02-10': { fast: 'fasted' } } });

    await pressButton(/See your Ramadan/);

    expect(screen.getByText('Your Ramadan 1448')).toBeOnTheScreen();
  });

  it('returns after a restore on a new phone', async () => {
    await restoreOnNewPhone(await renderJournal({ days: FAJR_LOGGED }));

    expect(screen.getByLabelText('Fajr on time')).toBeChecked();
  });

  it('leaves Home when it is turned off', async () => {
    await renderJournal({ link: 'journal/settings', days: FAJR_LOGGED });

    await pressByRole('switch', 'Keep a journal');
    await pressButton('Back');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect([screen.queryByRole('checkbox'), screen.queryByText('Journal')]).toEqual([null, null]);
  });

  it.each([
    ['Cancel', true],
    ['Erase', false],
  ])('is erased only after a confirmation (%s)', async (answer, isKept) => {
    const { services } = await renderJournal({ link: 'journal/settings', days: FAJR_LOGGED });

    await pressButton('Erase the journal');
    await pressButton(answer);

    expect(services.storage.entries.has('data/journalMonths/2027-01')).toBe(isKept);
  });
});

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
