import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { createKhatmahPlan } from '../create-khatmah-plan';
import { pickDateTime } from '../pick-date-time';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

/** Starts the app on the plan screen, with a 30-day plan that began today. */
function renderWithPlan(readPageCount, options = {}) {
  return renderApp({
    link: 'khatmah',
    ...options,
    storedValues: {
      khatmahPlan: createKhatmahPlan(readPageCount),
      quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' },
      ...options.storedValues,
    },
  });
}

async function listReminders({ clock, notifications }) {
  await runAndSettle(() => clock.advanceBy(5000));
  return notifications.listPending().filter(({ title }) => title === 'Your daily Quran reading');
}

describe('starting a plan', () => {
  it('starts a plan for a typed number of days from the Quran tab', async () => {
    await renderApp({ link: 'quran' });

    await pressButton(/^Khatmah/);
    await enterText('Number of days', '١٠');
    await pressButton('Start khatmah');

    expect(screen.getByText('Pages 1–62')).toBeOnTheScreen();
  });

  it('starts a plan that ends with Ramadan', async () => {
    await renderApp({ link: 'khatmah' });

    await pressByRole('radio', /^By the end of Ramadan/);
    await pressButton('Start khatmah');

    expect(screen.getByText('Finishes on 8 March 2027')).toBeOnTheScreen();
    expect(screen.getByText('Pages 1–11')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-10', 'By the end of Ramadan'],
    ['2027-03-05', 'In a number of days'],
  ])('suggests on %s in Ramadan the goal "%s"', async (date, expectedGoal) => {
    await renderApp({ link: 'khatmah', now: `${date}T10:00:00Z` });

    expect(screen.getByRole('radio', { name: new RegExp(`^${expectedGoal}`) })).toBeChecked();
  });

  it('starts a plan of a juz a day', async () => {
    await renderApp({ link: 'khatmah' });

    await pressByRole('radio', /^A juz a day/);
    await pressButton('Start khatmah');

    expect(screen.getByText('Through Al-Baqarah, verse 141')).toBeOnTheScreen();
  });

  it('refuses zero days and states the range', async () => {
    await renderApp({ link: 'khatmah' });

    await enterText('Number of days', '0');

    expect(screen.getByText('Enter a number from 1 to 604.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start khatmah' })).toBeDisabled();
  });

  it('shows no card on Home without a plan', async () => {
    await renderApp();

    expect(screen.queryByText('Khatmah')).toBeNull();
  });
});

describe('progress', () => {
  it('continues from Home and keeps a turned page after a relaunch', async () => {
    const { services } = await renderWithPlan(0, { link: '' });
    await pressButton('Continue from page 1');
    await pressButton('Next page');

    await relaunchApp(services);

    expect(screen.getByText('20 pages left today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue from page 2' })).toBeOnTheScreen();
  });

  it('counts the next page when it is turned after "Continue reading"', async () => {
    await renderWithPlan(1, { link: 'quran', storedValues: { quranLastReadVerse: { surah: 2, ayah: 1 } } });

    await pressButton(/^Continue reading/);
    await pressButton('Next page');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue from page 3' })).toBeOnTheScreen();
  });

  it('counts, on request, a page heard in the background and the page turned after it', async () => {
    const { services } = await renderWithPlan(0, { link: 'quran/1' });
    await pressButton('Listen');
    await runAndSettle(() => services.appLifecycle.setForeground(false));
    await runAndSettle(() => services.clock.advanceBy(71_000));
    await runAndSettle(() => services.appLifecycle.setForeground(true));
    await pressButton('Next page');

    await pressButton('Count as read');

    expect(screen.getByText('19 pages left today')).toBeOnTheScreen();
  });

  it('counts one page after a double tap on its button', async () => {
    const { services } = await renderWithPlan(0, { link: 'quran/1' });

    await fireEvent.press(screen.getByText(/^Mark page \d read$/));
    await runAndSettle(() => services.clock.advanceBy(200));
    await fireEvent.press(screen.getByText(/^Mark page \d read$/));

    expect(screen.getByText('20 pages left today')).toBeOnTheScreen();
  });

  it('undoes 604 entered as the last page', async () => {
    await renderWithPlan(50);
    await pressButton(/^Last page read/);
    await enterText('Page number', '604');
    await pressButton('Save');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Continue from page 51' })).toBeOnTheScreen();
  });

  it('returns to the usual portion when a plan with 583 pages left on its last day is extended', async () => {
    await renderWithPlan(21, { now: '2027-02-07T08:00:00Z' });

    await pressButton('Extend the plan');

    expect(screen.getByText('Pages 22–41')).toBeOnTheScreen();
  });

  it.each([
    [true, '20 pages left today'],
    [false, 'You listened to 1 page of your khatmah'],
  ])('after a recited page with isForeground %s shows "%s"', async (isForeground, expectedStatus) => {
    const { services } = await renderWithPlan(0);
    await pressButton('Continue from page 1');
    await pressButton('Listen');

    await runAndSettle(() => services.appLifecycle.setForeground(isForeground));
    await runAndSettle(() => services.clock.advanceBy(71_000));

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('offers the way back after another page is looked up within the plan', async () => {
    await renderWithPlan(0);
    await pressButton('Continue from page 1');

    await pressButton('Go to page');
    await enterText('Page number', '42');
    await pressButton('Go');
    await pressButton('Next page');

    expect(screen.getByRole('button', { name: 'Go to page 1' })).toBeOnTheScreen();
  });

  it('spreads ten missed days over the remaining twenty', async () => {
    await renderWithPlan(0, { now: '2027-01-19T08:00:00Z' });

    expect(screen.getByText('Pages 1–31')).toBeOnTheScreen();
  });

  it('records a portion read from a printed mushaf', async () => {
    await renderWithPlan(0);

    await pressButton('Mark today’s pages as read');

    expect(screen.getByText('Today’s reading is done')).toBeOnTheScreen();
  });

  it('corrects the last page read', async () => {
    await renderWithPlan(50);

    await pressButton(/^Last page read/);
    await enterText('Page number', '12');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Continue from page 13' })).toBeOnTheScreen();
  });

  it('shows the completion state after the last page', async () => {
    await renderWithPlan(603, { link: '' });

    await pressButton('Continue from page 604');
    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'Khatmah complete' })).toBeOnTheScreen();
  });

  it('ends the plan after confirmation', async () => {
    await renderWithPlan(50);

    await pressButton('End this plan');
    await pressButton('End plan');

    expect(screen.getByRole('button', { name: 'Start khatmah' })).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  it('hears the error of a field', async () => {
    await renderApp({ link: 'khatmah' });

    await enterText('Number of days', '0');

    expect(announce).toHaveBeenLastCalledWith('Enter a number from 1 to 604.');
  });

  it('hears the remaining pages only when they change', async () => {
    await renderWithPlan(0);

    await pressButton('Continue from page 1');
    await pressButton('Next page');

    expect(announce.mock.calls).toEqual([['20 pages left today']]);
  });
});

describe('a restore', () => {
  it('returns the plan', async () => {
    await restoreOnNewPhone(await renderWithPlan(50));

    expect(screen.getByRole('button', { name: 'Continue from page 51' })).toBeOnTheScreen();
  });

  it('schedules the reminder again', async () => {
    const storedValues = { khatmahReminder: { isEnabled: true, minuteOfDay: 1290 } };

    const { services } = await restoreOnNewPhone(await renderWithPlan(5, { storedValues }));

    expect(await listReminders(services)).toMatchObject([{ trigger: { minuteOfDay: 1290 } }]);
  });
});

describe('reminder', () => {
  it('schedules a daily notification at the chosen time', async () => {
    const { services } = await renderWithPlan(0);

    await pressByRole('switch', 'Daily reminder');
    await pickDateTime('Time', '21:30');

    expect(await listReminders(services)).toMatchObject([{ trigger: { minuteOfDay: 21 * 60 + 30 } }]);
  });

  it('schedules none for a complete plan', async () => {
    const { services } = await renderWithPlan(604, {
      storedValues: { khatmahReminder: { isEnabled: true, minuteOfDay: 1200 } },
    });

    expect(await listReminders(services)).toEqual([]);
  });
});
