import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  ALL_SOUND_FILE_NAMES,
  createStoredReminders,
  HEAVY_USER_REMINDERS,
} from '../../../../dev/fakes/alert/alert-scenarios';
import type { Scenario } from '../../../../dev/scenario';
import { createAnnouncement } from '../../../test/create-test-calendar';
import { createTestStore } from '../../../test/create-test-store';
import { DEFAULT_ADHAN_SETTINGS, type AdhanSetting } from '../../domain/adhan/adhan-settings';
import { DEFAULT_SUHOOR_ALARM } from '../../domain/alerts/suhoor-alarm';
import { getCivilDate, getMinuteOfDay } from '../../domain/calendar/local-time';
import { createKhatmahPlan } from '../../../test/create-khatmah-plan';
import { prayerCalculatorAtom } from '../prayer/prayer-times';

const ADHAN_TITLE = /^(Fajr|Dhuhr|Jumu‘ah|Asr|Maghrib|Isha) ·/;

/** Launches once, then returns a query of what the phone delivers in `dayCount` days with the app closed. */
async function simulateClosedApp(scenario: Scenario, dayCount: number) {
  const { store, services } = await createTestStore(scenario);
  services.clock.setNow(new Date(+services.clock.getNow() + dayCount * millisecondsInDay));
  const delivered = services.notifications.listDelivered();
  return {
    listByTitle: (pattern: RegExp) => delivered.filter(({ title }) => pattern.test(title)),
    calculateTimes: store.get(prayerCalculatorAtom)!,
  };
}

function storeMaghribSetting(changes: Partial<AdhanSetting>) {
  return {
    adhanSettings: { ...DEFAULT_ADHAN_SETTINGS, maghrib: { ...DEFAULT_ADHAN_SETTINGS.maghrib, ...changes } },
  };
}

describe('coverage', () => {
  it.each([
    ['five adhans', 'ios', 12, {}],
    ['five adhans', 'android', 85, {}],
    ['a heavy user', 'ios', 7, HEAVY_USER_REMINDERS],
    ['a heavy user', 'android', 65, HEAVY_USER_REMINDERS],
  ] as const)('gives %s on %s every adhan of %i days', async (_user, platform, dayCount, storedValues) => {
    const { listByTitle } = await simulateClosedApp(
      { now: '2027-01-09T20:00:00Z', storedValues, fakes: { notifications: { platform } } },
      dayCount,
    );

    expect(listByTitle(ADHAN_TITLE)).toHaveLength(5 * dayCount);
  });

  it.each(['ios', 'android'] as const)('never stops the fixed-time reminders on %s', async (platform) => {
    const { listByTitle } = await simulateClosedApp(
      { city: 'Riyadh', storedValues: HEAVY_USER_REMINDERS, fakes: { notifications: { platform } } },
      105,
    );

    expect(listByTitle(/^Seeking forgiveness/)).toHaveLength(15 * 105);
    expect(listByTitle(/^Read Al-Kahf/)).toHaveLength(105 / 7);
  });

  it('keeps adhans, the last third and a Friday reminder beside a reminder every 15 minutes', async () => {
    const storedValues = createStoredReminders({
      'last-third': {},
      Friday: { weekdays: [5] },
      Frequent: { schedule: { type: 'interval', intervalMinutes: 15, startMinute: 0, endMinute: 1439 } },
    });

    const { listByTitle } = await simulateClosedApp({ storedValues }, 7);

    expect([ADHAN_TITLE, /^Last third/, /^Friday/].map((title) => listByTitle(title).length)).toEqual([
      25, 5, 1,
    ]);
  });
});

describe('times', () => {
  it('keeps the last third of the current night when planning at 00:00', async () => {
    const { listByTitle } = await simulateClosedApp(
      { now: '2027-01-10T00:00:00+02:00', storedValues: createStoredReminders({ 'last-third': {} }) },
      0.25,
    );

    expect(listByTitle(/^Last third/)).toHaveLength(1);
  });

  it('keeps an Isha after midnight when planning at 00:00', async () => {
    const { listByTitle, calculateTimes } = await simulateClosedApp(
      {
        city: 'Oslo',
        prayerSettings: { method: 'MWL', highLatitudeRule: 'angle' },
        now: '2027-06-21T00:00:00+02:00',
      },
      0.25,
    );

    expect(listByTitle(/^Isha/).map(({ time }) => time)).toEqual([calculateTimes('2027-06-20').isha]);
  });

  it('keeps a 10:00 reminder at 10:00 across a DST change', async () => {
    const storedValues = createStoredReminders({ Daily: { schedule: { type: 'time', minuteOfDay: 600 } } });

    const { listByTitle } = await simulateClosedApp(
      { city: 'London', now: '2027-03-27T00:00:00Z', storedValues },
      2,
    );

    expect(listByTitle(/^Daily/).map(({ time }) => time)).toEqual([
      new Date('2027-03-27T10:00:00+00:00'),
      new Date('2027-03-28T10:00:00+01:00'),
    ]);
  });

  it('uses the device’s clock for a fixed time when the location has another time zone', async () => {
    const storedValues = createStoredReminders({ Daily: { schedule: { type: 'time', minuteOfDay: 600 } } });

    const { listByTitle } = await simulateClosedApp({ deviceTimeZone: 'Asia/Tokyo', storedValues }, 1);

    expect(listByTitle(/^Daily/).map(({ time }) => getMinuteOfDay(time, 'Asia/Tokyo'))).toEqual([600]);
  });

  it('uses the location’s time for an adhan when the device has another time zone', async () => {
    const { listByTitle } = await simulateClosedApp({ deviceTimeZone: 'Asia/Tokyo' }, 1);

    expect(listByTitle(/^Maghrib/)).toMatchObject([
      { title: 'Maghrib · 5:12\u00a0PM', time: new Date('2027-01-09T17:12:00+02:00') },
    ]);
  });
});

describe('adhan', () => {
  it.each([
    [{ mode: 'adhan' }, 'ios', ['adhan_makkah_clip.wav']],
    [{ mode: 'adhan' }, 'android', ['adhan_makkah_full.mp3']],
    [{ mode: 'adhan', fullLength: false }, 'android', ['adhan_makkah_clip.wav']],
    [{ mode: 'tone', toneId: 'dew' }, 'ios', ['tone_dew.wav']],
    [{ mode: 'silent' }, 'ios', [null]],
    [{ mode: 'off' }, 'ios', []],
  ] as const)('with %j on %s plays %j', async (setting, platform, expectedFileNames) => {
    const fakes = { notifications: { platform }, bundledSounds: { fileNames: ALL_SOUND_FILE_NAMES } };

    const { listByTitle } = await simulateClosedApp({ storedValues: storeMaghribSetting(setting), fakes }, 1);

    expect(listByTitle(/^Maghrib/).map(({ channel }) => channel.soundFileName)).toEqual(expectedFileNames);
  });

  it('reminds the chosen minutes before the prayer', async () => {
    const { listByTitle } = await simulateClosedApp(
      { storedValues: storeMaghribSetting({ advanceMinutes: 10 }) },
      1,
    );

    expect(listByTitle(/^Maghrib in 10 minutes/)).toMatchObject([
      { time: new Date('2027-01-09T17:02:00+02:00') },
    ]);
  });

  it('is silent during a mute and sounds after it', async () => {
    const { listByTitle } = await simulateClosedApp(
      { storedValues: { adhanMuteEnd: '2027-01-09T22:00:00.000Z' } },
      2,
    );

    expect(listByTitle(/^Maghrib/).map(({ channel }) => channel.soundFileName)).toEqual([
      null,
      'tone_calm.wav',
    ]);
  });
});

describe('suhoor alarm', () => {
  const scenario: Scenario = {
    now: '2027-02-04T12:00:00Z',
    storedValues: { suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
    fakes: { notifications: { platform: 'android' } },
  };

  it.each([
    [-1, '2027-02-09', '2027-03-09'],
    [0, '2027-02-08', '2027-03-08'],
    [1, '2027-02-07', '2027-03-07'],
  ])(
    'with hijriOffset %i sounds on each day from %s to %s, and not on Eid',
    async (hijriOffset, firstDate, lastDate) => {
      const hijriAnnouncements = [createAnnouncement(9, '2027-02-08'), createAnnouncement(10, '2027-03-09')];

      const { listByTitle } = await simulateClosedApp(
        { ...scenario, prayerSettings: { hijriOffset, hijriAnnouncements } },
        40,
      );

      const dates = listByTitle(/suhoor/).map(({ time }) => getCivilDate(time, 'Africa/Cairo'));
      expect([dates[0], dates.at(-1), dates.length]).toEqual([firstDate, lastDate, 29]);
    },
  );

  it('counts back from the end of suhoor when Fajr has a positive offset', async () => {
    const { listByTitle, calculateTimes } = await simulateClosedApp(
      { ...scenario, now: '2027-02-07T12:00:00Z', prayerSettings: { offsets: { fajr: 20 } } },
      1,
    );

    const { fajr } = calculateTimes('2027-02-08');
    expect(listByTitle(/suhoor/).map(({ time }) => (+fajr - +time) / millisecondsInMinute)).toEqual([
      20 + 45,
    ]);
  });
});

describe('khatmah reminder', () => {
  /** The portion of 9 January has 21 pages. */
  async function listReminderDates(
    readPageCount: number,
    now: string,
    dayCount: number,
    platform = 'android',
  ) {
    const khatmahPlan = createKhatmahPlan(readPageCount);
    const storedValues = { khatmahPlan, khatmahReminder: { isEnabled: true, minuteOfDay: 20 * 60 } };
    const { listByTitle } = await simulateClosedApp(
      { now, storedValues, fakes: { notifications: { platform } } },
      dayCount,
    );
    return listByTitle(/Quran reading/).map(({ time }) => getCivilDate(time, 'Africa/Cairo'));
  }

  it('sounds on a day with an unread page', async () => {
    expect(await listReminderDates(20, '2027-01-09T16:00:00+02:00', 2)).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('skips a day whose pages are read', async () => {
    expect(await listReminderDates(21, '2027-01-09T16:00:00+02:00', 2)).toEqual(['2027-01-10']);
  });

  it('keeps its single daily trigger on iOS', async () => {
    expect(await listReminderDates(21, '2027-01-09T16:00:00+02:00', 1, 'ios')).toEqual(['2027-01-09']);
  });

  it('skips no later day when the pages are read after its time', async () => {
    expect(await listReminderDates(21, '2027-01-09T21:00:00+02:00', 7)).toHaveLength(7);
  });
});
