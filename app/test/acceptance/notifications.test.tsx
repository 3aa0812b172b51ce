import { screen } from '@testing-library/react-native';

import {
  ADHANS_OFF,
  ALL_SOUND_FILE_NAMES,
  createStoredReminders,
} from '../../../dev/fakes/alert/alert-scenarios';
import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { pickDateTime } from '../pick-date-time';
import { enterText, pressButton, pressByRole, renderApp, runAndSettle } from '../render-app';

const bundledSounds = { fileNames: ALL_SOUND_FILE_NAMES };
const DENIED = { alertPermissions: { notifications: 'denied' } } as const;
const MAGHRIB = '2027-01-09T17:12:00+02:00';
const MAGHRIB_LINK = `adhan/maghrib/${Date.parse(MAGHRIB)}`;

/** Moves the clock to `time` with the app suspended, and returns the deliveries whose title starts with `title`. */
function deliverUntil({ clock, notifications }: FakeServices, time: string, title: string) {
  clock.setNow(time);
  return notifications.listDelivered().filter((notification) => notification.title.startsWith(title));
}

describe('a scheduled alert', () => {
  it('sounds Fajr 2 minutes after its computed time with the second voice', async () => {
    const { services } = await renderApp({
      link: 'prayer',
      now: '2027-01-09T03:00:00+02:00',
      fakes: { bundledSounds },
    });

    await pressButton(/^Fajr, 5:20 AM/);
    await pressButton('Increase: Adjust time');
    await pressButton('Increase: Adjust time');
    await pressButton(/^Voice/);
    await pressByRole('radio', /^Malmö/);

    expect(deliverUntil(services, '2027-01-09T06:00:00+02:00', 'Fajr')).toMatchObject([
      {
        title: 'Fajr · 5:22\u00a0AM',
        time: new Date('2027-01-09T05:22:00+02:00'),
        channel: { soundFileName: 'adhan_malmo_fajr_clip.wav' },
      },
    ]);
  });

  it('delivers a custom reminder on Fridays at 10:00 only', async () => {
    const { services } = await renderApp({ link: 'reminders' });

    await pressButton('Add reminder');
    await enterText('Name', 'Read Al-Kahf');
    await pickDateTime('Time', '10:00');
    await pressButton('Clear');
    await pressByRole('checkbox', 'Friday');
    await pressButton('Save');

    expect(screen.getByText(/Next: 15 January at 10:00 AM/)).toBeOnTheScreen();
    expect(deliverUntil(services, '2027-01-24T00:00:00Z', 'Read Al-Kahf').map(({ time }) => time)).toEqual([
      new Date('2027-01-15T10:00:00+02:00'),
      new Date('2027-01-22T10:00:00+02:00'),
    ]);
  });
});

describe('permissions', () => {
  it('asks for notifications, then exact alarms, at the first launch on Android', async () => {
    const { services } = await renderApp({
      storedValues: { onboardingStep: 'notifications' },
      fakes: {
        notifications: { platform: 'android' },
        alertPermissions: { notifications: 'requestable', allowsExactAlarms: false },
      },
    });

    await pressButton('Allow notifications');
    await pressButton('Allow exact alarms');

    expect(services.alertPermissions.allowsExactAlarms).toBe(true);
    expect(deliverUntil(services, MAGHRIB, 'Maghrib')).toHaveLength(1);
  });

  it.each(['prayer', 'reminders'])(
    'offers the system settings at "%s" when notifications are denied',
    async (link) => {
      const { services } = await renderApp({ link, fakes: DENIED });

      await pressButton(/Open settings/);

      expect(services.systemLinks.settingsOpenCount).toBe(1);
    },
  );

  it('reports blocked sounds while no alert is scheduled', async () => {
    await renderApp({
      link: 'alert-status',
      storedValues: ADHANS_OFF,
      fakes: { alertPermissions: { allowsSound: false } },
    });

    expect(screen.getByText(/settings silence some/)).toBeOnTheScreen();
  });

  it('delivers a test alert with the sound of an adhan', async () => {
    const { services } = await renderApp({ link: 'alert-status', fakes: { bundledSounds } });

    await pressButton('Send a test alert');

    expect(deliverUntil(services, '2027-01-09T14:09:23Z', 'Test alert')).toMatchObject([
      { channel: { soundFileName: 'adhan_doha_fajr_clip.wav' } },
    ]);
  });
});

it.each(['reminders', 'alert-status'])(
  'says at "%s" that no adhan sounds without a location',
  async (link) => {
    await renderApp({ link, city: null, storedValues: createStoredReminders({ sleep: {} }) });

    expect(screen.getByText('The adhan needs your location')).toBeOnTheScreen();
  },
);

describe("a prayer's row", () => {
  it.each([
    ['Adhan', 'by default', {}],
    ['Silent', 'during a mute', { storedValues: { adhanMuteEnd: '2027-01-10T00:00:00.000Z' } }],
    [
      'Adhan',
      'during a mute that ends before it',
      { storedValues: { adhanMuteEnd: '2027-01-09T15:30:00.000Z' } },
    ],
    ['Off', 'without the permission', { fakes: DENIED }],
  ])('is labelled "%s" %s', async (expectedMode, _description, scenario) => {
    await renderApp({ link: 'prayer', ...scenario });

    expect(screen.getByRole('button', { name: `Isha, 6:34 PM, Alert: ${expectedMode}` })).toBeOnTheScreen();
  });
});

describe('adhan settings', () => {
  it('plays the preview of a voice', async () => {
    const { services } = await renderApp({ link: 'settings/adhan', fakes: { bundledSounds } });
    await pressButton(/^Isha/);
    await pressButton(/^Voice/);

    await pressButton('Play Madinah');

    expect(services.audioPlayer.currentTrack?.uri).toContain('adhan_madinah_full.mp3');
  });

  it('stops a preview when its sheet closes', async () => {
    const { services } = await renderApp({ link: 'settings/adhan', fakes: { bundledSounds } });
    await pressButton(/^Isha/);
    await pressButton(/^Voice/);
    await pressButton('Play Madinah');

    await pressButton('Done');

    expect(services.audioPlayer.currentTrack).toBeFalsy();
  });

  it('mutes until a date, whose adhans sound again', async () => {
    const { services } = await renderApp({ link: 'settings/adhan' });

    await pressButton('Until a date');
    await pickDateTime('Sound returns on', '2027-01-12');
    await pressButton('Mute');

    const deliveries = deliverUntil(services, '2027-01-12T12:00:00Z', 'Fajr');
    expect(deliveries.map(({ channel }) => channel.soundFileName)).toEqual([null, null, 'tone_calm.wav']);
  });
});

describe('an opened adhan notification', () => {
  const fakes = { bundledSounds, notifications: { launchLink: MAGHRIB_LINK } };

  it('plays the full adhan after a cold start', async () => {
    const { services } = await renderApp({ now: MAGHRIB, fakes });

    expect(await screen.findByText('Supplication after the adhan')).toBeOnTheScreen();
    expect(services.audioPlayer.currentTrack?.uri).toContain('adhan_makkah_full.mp3');
  });

  it('starts no adhan hours later', async () => {
    const { services } = await renderApp({ now: '2027-01-09T21:00:00+02:00', fakes });

    expect(await screen.findByRole('button', { name: 'Play the adhan' })).toBeOnTheScreen();
    expect(services.audioPlayer.currentTrack).toBeFalsy();
  });

  it('closes a sheet that would cover the adhan screen', async () => {
    const { services } = await renderApp({ link: 'settings/adhan', now: MAGHRIB });
    await pressButton('Until a date');
    await screen.findByText('Sound returns on');

    await runAndSettle(() => services.notifications.openNotification({ link: MAGHRIB_LINK }));

    expect(screen.queryByText('Sound returns on', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the adhan settings for an invalid link', async () => {
    await renderApp({ link: 'adhan/sunrise/soon' });

    expect(screen.getByText('Mute the adhan')).toBeOnTheScreen();
  });
});
