import { screen } from '@testing-library/react-native';

import { ADHANS_OFF, createStoredReminders } from '../../../dev/fakes/alert/alert-scenarios';
import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { createBackupText } from '../backup-fixtures';
import { enterText, pressButton, renderApp, runAndSettle } from '../render-app';

/** Moves the clock to `time` with the app suspended, and returns the deliveries whose title starts with `title`. */
function deliverUntil({ clock, notifications }: FakeServices, time: string, title: string) {
  clock.setNow(time);
  return notifications.listDelivered().filter((notification) => notification.title.startsWith(title));
}

describe('reminders', () => {
  it('opens the dhikr that was chosen in the form', async () => {
    const { services } = await renderApp({ link: 'reminders' });
    await pressButton('Add reminder');
    await enterText('Name', 'Wasilah');
    await pressButton('Anything you name');
    await pressButton('One dhikr or supplication');
    await pressButton('Hearing the adhan');
    await pressButton(/^After the adhan/);
    await pressButton('Save');

    const [delivery] = deliverUntil(services, '2027-01-10T12:00:00Z', 'Wasilah');
    await runAndSettle(() => services.notifications.openNotification(delivery!));

    expect(await screen.findByText(/Lord of this perfect call/)).toBeOnTheScreen();
  });

  it('names the date of a next alert that is more than a day away', async () => {
    await renderApp({
      link: 'reminders',
      storedValues: { ...ADHANS_OFF, ...createStoredReminders({ Charity: { weekdays: [5] } }) },
    });

    expect(screen.getByText('Next: Charity · 15 January at 9:00 AM')).toBeOnTheScreen();
  });

  it('renders only the first rows of a long list', async () => {
    const entries = Array.from({ length: 50 }, (_, index) => [`Habit ${index}`, {}]);

    await renderApp({ link: 'reminders', storedValues: createStoredReminders(Object.fromEntries(entries)) });

    expect(screen.getAllByText(/^Habit/).length).toBeLessThan(10);
  });

  it('says when a reminder is too frequent for the phone', async () => {
    const schedule = { type: 'interval', intervalMinutes: 30, startMinute: 480, endMinute: 1320 } as const;
    await renderApp({ link: 'reminders', storedValues: createStoredReminders({ istighfar: { schedule } }) });
    await pressButton(/^Seeking forgiveness/);

    await pressButton('Decrease: Every');

    expect(screen.getByText(/^Too frequent/)).toBeOnTheScreen();
  });

  it('cancels the notifications of a deleted reminder', async () => {
    const { services } = await renderApp({
      link: 'reminders',
      storedValues: createStoredReminders({ Charity: {} }),
    });

    await pressButton(/^Charity/);
    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(deliverUntil(services, '2027-01-12T00:00:00Z', 'Charity')).toEqual([]);
  });

  it('pauses a reminder whose target was deleted', async () => {
    const storedValues = createStoredReminders({ Orphan: { target: { kind: 'tasbih', id: 'deleted' } } });

    const { services } = await renderApp({ link: 'reminders', storedValues });

    expect(screen.getByText('Paused: its item was deleted')).toBeOnTheScreen();
    expect(deliverUntil(services, '2027-01-12T00:00:00Z', 'Orphan')).toEqual([]);
  });

  it('delivers the reminders of a restored backup', async () => {
    const { services } = await renderApp({
      link: 'backup',
      fakes: { backupFiles: { pickedText: createBackupText() } },
    });

    await pressButton(/^Import from a file/);
    await pressButton('Restore to this phone');

    expect(deliverUntil(services, '2027-01-16T00:00:00Z', 'Read Al-Kahf')).not.toEqual([]);
  });
});
