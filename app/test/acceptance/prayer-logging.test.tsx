// production-entry.test.tsx also presses "Prayed" through the native adapters of both platforms.
import { fireEvent, screen } from '@testing-library/react-native';

import { createScenarioServices } from '../../../dev/scenario';
import { createAppStore, refreshAppStore } from '../../src/state/create-app-store';
import { TODAY } from '../create-test-journal';
import { doubleTap } from '../double-tap';
import { FAJR_LOGGED, getDay, IN_RAMADAN, pressMark, renderJournal } from '../journal-screens';
import { openTab, pressButton, pressByRole, renderApp } from '../render-app';

const AFTER_ISHA = '2027-01-09T22:00:00+02:00';
const AFTER_MIDNIGHT = '2027-01-10T00:30:00+02:00';
const ISHA_LOGGED = { [TODAY]: { prayers: { isha: 'onTime' } } };
const PRAYER_ROW = /^(Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha), \d/;

describe('Home', () => {
  it('has no marks for a user who has never logged, also in Ramadan', async () => {
    await renderApp({ now: IN_RAMADAN });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('opens the empty journal for a user who has never logged', async () => {
    await renderApp();

    await pressButton(/^Journal/);

    expect(screen.getByText('Your journal starts today')).toBeOnTheScreen();
  });

  it('logs a prayer with one tap', async () => {
    await renderJournal({ days: FAJR_LOGGED });

    await pressMark('Prayed Asr');

    expect(screen.getByText('2 of 3 prayers this week')).toBeOnTheScreen();
  });

  it('removes a logged prayer with a second tap', async () => {
    await renderJournal({ days: FAJR_LOGGED });
    await pressMark('Prayed Asr');

    await pressMark('Asr on time');

    expect(screen.getByText('1 of 3 prayers this week')).toBeOnTheScreen();
  });

  it('logs a prayer with a double tap', async () => {
    await renderJournal({ days: FAJR_LOGGED });

    await doubleTap(screen.getByLabelText('Prayed Asr'));

    expect(screen.getByLabelText('Asr on time')).toBeChecked();
  });

  it('logs the fast with a double tap', async () => {
    await renderJournal({ now: IN_RAMADAN });

    await doubleTap(screen.getByLabelText('Fasted today'));

    expect(screen.getByLabelText('Fasted today')).toBeChecked();
  });

  it('offers every status on a long press', async () => {
    await renderJournal();

    await fireEvent(screen.getByLabelText('Prayed Dhuhr'), 'longPress');
    await pressByRole('radio', 'In congregation');

    expect(screen.getByLabelText('Dhuhr in congregation')).toBeChecked();
  });

  it('logs an Isha after midnight on its own day', async () => {
    await renderJournal({ now: AFTER_MIDNIGHT });

    await pressMark('Prayed Isha');
    await pressButton(/^Journal/);

    expect(getDay('Saturday, 9 January: Isha on time.')).toBeOnTheScreen();
  });

  it('names the date of the Isha that it logs after midnight', async () => {
    await renderJournal({ now: AFTER_MIDNIGHT });

    expect(screen.getByLabelText('Isha 6:34, Now, 9 Jan')).toBeOnTheScreen();
  });

  it('shows the time of today’s Fajr beside its mark after Isha', async () => {
    // The next Fajr is at 5:12.
    await renderJournal({ now: '2027-02-08T22:00:00+02:00' });

    expect(screen.getByLabelText('Fajr 5:13')).toBeOnTheScreen();
  });

  it('logs the fast of a day of Ramadan with one tap', async () => {
    await renderJournal({ now: IN_RAMADAN });

    await pressMark('Fasted today');

    expect(screen.getByLabelText('Fasted today')).toBeChecked();
  });
});

describe('the Prayer tab', () => {
  it('has a mark only for the prayers whose time has begun', async () => {
    await renderApp({ link: 'prayer' });

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('lists tomorrow’s Fajr last after Isha, without a mark', async () => {
    await renderApp({ link: 'prayer', now: AFTER_ISHA });

    expect(screen.getAllByLabelText(PRAYER_ROW).at(-1)).toHaveAccessibleName(
      /^Fajr, .*Tomorrow, Next prayer/,
    );
    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });

  it('logs today’s Fajr after Isha', async () => {
    await renderApp({ link: 'prayer', now: AFTER_ISHA });

    await pressMark('Prayed Fajr');
    await openTab('Home');
    await pressButton(/^Journal/);

    expect(getDay('Saturday, 9 January: Fajr on time.')).toBeOnTheScreen();
  });

  it('lists yesterday’s Isha first after midnight, with its date and its mark', async () => {
    await renderJournal({ link: 'prayer', now: AFTER_MIDNIGHT, days: ISHA_LOGGED });

    const [firstRow, firstMark] = screen.getAllByLabelText(/^(Fajr|Isha)(, \d| on time)/);
    expect(firstRow).toHaveAccessibleName(/^Isha, 6:34\sPM, Now, 9 January/);
    expect(firstMark).toHaveAccessibleName('Isha on time');
  });

  it('offers no status for tonight’s Isha after midnight', async () => {
    await renderJournal({ link: 'prayer', now: AFTER_MIDNIGHT, days: ISHA_LOGGED });

    await pressButton(/^Isha, 6:35 PM/);

    expect(screen.queryByRole('radio', { name: 'On time' })).toBeNull();
  });

  it('offers the after-prayer adhkar after a log', async () => {
    await renderApp({ link: 'prayer' });

    await pressMark('Prayed Asr');

    expect(screen.getByRole('button', { name: /^After-prayer adhkar/ })).toBeOnTheScreen();
  });

  it('logs a status in the sheet of a prayer', async () => {
    await renderApp({ link: 'prayer' });

    await pressButton(/^Fajr, /);
    await pressByRole('radio', 'Made up');
    await pressButton('Close');

    expect(screen.getByLabelText('Fajr made up')).toBeChecked();
  });
});

describe('"Prayed" on the notification', () => {
  it('is stored with the app closed, as on Android', async () => {
    const services = createScenarioServices({});
    await refreshAppStore(await createAppStore(services), 'background');
    services.clock.setNow('2027-01-09T17:15:00+02:00');

    await services.notifications.pressAction(services.notifications.listDelivered().at(-1), 'Prayed');

    await renderApp({ link: 'journal', fakes: { storage: { entries: new Map(services.storage.entries) } } });
    expect(getDay('Saturday, 9 January: Maghrib on time.')).toBeOnTheScreen();
  });

  it('is handled on a cold start, as on iOS', async () => {
    const launchAction = {
      actionId: 'prayed',
      notificationId: 'id',
      prayerReference: { prayer: 'asr', date: TODAY },
    };

    await renderApp({ fakes: { notifications: { launchAction } } });

    expect(screen.getByLabelText('Asr on time')).toBeChecked();
  });
});
