// production-entry.test.tsx also presses "Prayed" through the native adapters of both platforms.
import { fireEvent, screen } from '@testing-library/react-native';

import { createScenarioServices } from '../../../dev/scenario';
import { createAppStore, refreshAppStore } from '../../src/state/create-app-store';
import { TODAY } from '../create-test-journal';
import { FAJR_LOGGED, getDay, IN_RAMADAN, pressMark, renderJournal } from '../journal-screens';
import { pressButton, pressByRole, renderApp } from '../render-app';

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

  it('offers every status on a long press', async () => {
    await renderJournal();

    await fireEvent(screen.getByLabelText('Prayed Dhuhr'), 'longPress');
    await pressByRole('radio', 'In congregation');

    expect(screen.getByLabelText('Dhuhr in congregation')).toBeChecked();
  });

  it('logs an Isha after midnight on its own day', async () => {
    await renderJournal({ now: '2027-01-10T00:30:00+02:00' });

    await pressMark('Prayed Isha');
    await pressButton(/^Journal/);

    expect(getDay('Saturday, 9 January: Isha on time.')).toBeOnTheScreen();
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

  it('has no mark beside tomorrow’s Fajr', async () => {
    await renderApp({ link: 'prayer', now: '2027-01-09T22:00:00+02:00' });

    expect(screen.queryByRole('checkbox', { name: /Fajr/ })).toBeNull();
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
