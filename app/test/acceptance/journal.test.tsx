import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { markAllDoneAtom } from '../../src/state/adhkar/counts';
import { recordRevisedPagesAtom } from '../../src/state/journal/record-activity';
import { recordPageReadAtom } from '../../src/state/khatmah/khatmah-actions';
import { setLocationAtom } from '../../src/state/location/location';
import { getCityLocation } from '../create-test-alerts';
import { ALL_ON_TIME } from '../create-test-journal';
import { FAJR_LOGGED, getDay, IN_RAMADAN, pressMark, renderJournal } from '../journal-screens';
import { pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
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
