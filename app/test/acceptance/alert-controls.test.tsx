import { FORGIVENESS_ID } from '@remembrance/content/adhkar/entry-ids';
import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  ADHANS_OFF,
  ALL_SOUND_FILE_NAMES,
  createStoredReminders,
} from '../../../dev/fakes/alert/alert-scenarios';
import { DEFAULT_SUHOOR_ALARM } from '../../src/domain/alerts/suhoor-alarm';
import { selectedPhraseAtom } from '../../src/state/tasbih/phrases';
import { enterText, pressButton, pressByRole, renderApp, runAndSettle } from '../render-app';

const findPending = ({ notifications }, title: RegExp) =>
  notifications.listPending().find((request) => title.test(request.title));

describe('the first launch', () => {
  const storedValues = { onboardingStep: 'notifications' };

  it('offers the morning and evening reminders', async () => {
    const { services } = await renderApp({ storedValues });

    await pressByRole('switch', 'Morning and evening adhkar');

    expect([/^Morning/, /^Evening/].map((title) => findPending(services, title).link)).toEqual([
      'adhkar/morning',
      'adhkar/evening',
    ]);
  });

  it('offers to sound Fajr in silent mode on Android', async () => {
    const { services } = await renderApp({ storedValues, fakes: { notifications: { platform: 'android' } } });

    await pressByRole('switch', 'Sound Fajr even when silent');

    expect([/^Fajr/, /^Isha/].map((title) => findPending(services, title).channel.usage)).toEqual([
      'alarm',
      'notification',
    ]);
  });
});

describe('Home with notifications denied', () => {
  const fakes = { alertPermissions: { notifications: 'denied' } } as const;

  it('has one line that opens the system settings', async () => {
    const { services } = await renderApp({ fakes });

    await pressButton(/^Notifications are off/);

    expect(services.systemLinks.settingsOpenCount).toBe(1);
  });

  it('has no line for a user who has turned every alert off', async () => {
    await renderApp({ fakes, storedValues: ADHANS_OFF });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

it('keeps Stop in view on another screen while the adhan plays', async () => {
  const now = '2027-01-09T17:12:00+02:00';
  const { services } = await renderApp({
    now,
    link: `adhan/maghrib/${Date.parse(now)}`,
    fakes: { bundledSounds: { fileNames: ALL_SOUND_FILE_NAMES } },
  });
  await runAndSettle(() => services.notifications.openNotification({ link: 'qibla' }));

  await pressButton('Stop');

  expect(services.audioPlayer.currentTrack).toBeUndefined();
});

describe('an opened reminder', () => {
  it('starts its reader again if that reader is still open', async () => {
    const { services } = await renderApp({ link: 'adhkar/morning' });
    const previousHeading = screen.getByRole('heading', { name: /^Morning/ });

    await runAndSettle(() => services.notifications.openNotification({ link: 'adhkar/morning' }));

    expect(screen.getByRole('heading', { name: /^Morning/ })).not.toBe(previousHeading);
  });

  it('opens istighfar after its tasbih phrase was deleted', async () => {
    const { services, loadStore } = await renderApp({
      storedValues: { tasbihPhrases: [], ...createStoredReminders({ istighfar: {} }) },
    });

    await runAndSettle(() =>
      services.notifications.openNotification(findPending(services, /^Seeking forgiveness/)),
    );

    expect((await loadStore()).get(selectedPhraseAtom).id).toBe(FORGIVENESS_ID);
  });
});

describe('saving a new reminder', () => {
  async function addReminder(name: string, storedValues = {}) {
    const app = await renderApp({ link: 'reminders', storedValues });
    await pressButton('Add reminder');
    await enterText('Name', name);
    await pressButton('Save');
    return app;
  }

  it('scrolls the list to its row', async () => {
    const scrollToEnd = jest.spyOn(FlatList.prototype, 'scrollToEnd');

    await addReminder('Charity');

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it('offers to open an equal reminder', async () => {
    await addReminder(' charity', createStoredReminders({ Charity: {} }));

    await pressButton('Open that reminder');

    expect(screen.getByRole('heading', { name: 'Edit reminder' })).toBeOnTheScreen();
  });

  it('offers to turn on an equal reminder that is off', async () => {
    const { services } = await addReminder(
      'charity',
      createStoredReminders({ Charity: { isEnabled: false } }),
    );

    await pressButton('Turn it on');

    expect(findPending(services, /charity/i).title).toBe('Charity');
  });
});

describe('a row label', () => {
  it.each([
    ['23:10', /^Tonight at 11:1\d PM/],
    ['23:20', /^Next: Tomorrow at 11:1\d PM/],
  ])('gives the midnight alarm at %s as %s', async (time, expectedText) => {
    await renderApp({ link: 'reminders', now: `2027-01-09T${time}:00+02:00` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the suhoor alarm from the end of suhoor, not from an adjusted Fajr', async () => {
    await renderApp({
      link: 'reminders',
      prayerSettings: { offsets: { fajr: 20 } },
      storedValues: { suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
    });

    expect(screen.getByText('45 minutes before suhoor ends')).toBeOnTheScreen();
  });
});

it('starts a "Download all" that waits for Wi-Fi once the user agrees to use mobile data', async () => {
  const { services } = await renderApp({ link: 'reciters/alafasy', fakes: { network: { hasWifi: false } } });
  await pressButton('Download all');
  await pressButton('Download');

  await pressButton('Use mobile data');

  expect(services.downloader.tasks).toHaveLength(114);
});
