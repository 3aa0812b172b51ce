import { createScenarioServices } from '../../../../dev/scenario';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { DEFAULT_SUHOOR_ALARM } from '../../domain/alerts/suhoor-alarm';
import { createAppStore } from '../create-app-store';
import { locationAtom, setLocationAtom } from '../location/location';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { hijriTodayAtom } from '../prayer/today';
import { prayerSettingsAtom } from '../settings/settings';
import { setMonthStartAtom } from './hijri-calendar';

describe('after a move to Pakistan', () => {
  it.each([
    ['country', 'PK'],
    ['user', 'UmmAlQura'],
  ])('a calendar with the source "%s" is %s', async (hijriCalendarSource, expectedId) => {
    const { store } = await createTestStore({ prayerSettings: { hijriCalendarSource } });

    store.set(setLocationAtom, { ...store.get(locationAtom), countryCode: 'PK' });

    expect(store.get(prayerSettingsAtom).hijriCalendarId).toBe(expectedId);
  });
});

it('does not apply an offset that corrects Umm al-Qura to the calendar of another country', async () => {
  const { store } = await createTestStore({
    now: '2027-03-10T10:00:00Z',
    prayerSettings: { hijriOffset: -1 },
  });

  store.set(setLocationAtom, { ...store.get(locationAtom), countryCode: 'PK' });

  expect(store.get(hijriTodayAtom)).toEqual({ year: 1448, month: 10, day: 1 });
});

describe('version 1 settings in Malaysia', () => {
  it.each([
    [0, 'MY', 30],
    [-1, 'UmmAlQura', 29],
  ])(
    'with hijriOffset %i use the calendar %s, in which 2027-03-09 is %i Ramadan',
    async (hijriOffset, expectedId, day) => {
      const services = createScenarioServices({ city: 'Kuala Lumpur', now: '2027-03-09T02:00:00Z' });
      const value = {
        method: 'JAKIM',
        customAngles: { fajr: 18, isha: 17 },
        madhab: 'shafi',
        highLatitudeRule: 'angle',
        offsets: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
        hijriOffset,
        imsakMarginMinutes: 10,
      };
      services.storage.entries.set('data/prayerSettings', JSON.stringify({ version: 1, value }));

      const store = await createAppStore(services);

      expect(store.get(prayerSettingsAtom).hijriCalendarId).toBe(expectedId);
      expect(store.get(hijriTodayAtom)).toEqual({ year: 1448, month: 9, day });
    },
  );
});

describe('the notification about the announcement', () => {
  const SCENARIO = { now: '2027-02-01T10:00:00Z', fakes: { notifications: { platform: 'android' } } };

  function listDeliveredUntilApril({ clock, notifications }) {
    clock.setNow('2027-04-01T00:00:00Z');
    return notifications.listDelivered().filter(({ title }) => title.endsWith('announced?'));
  }

  it('follows the Maghrib of 29 Sha‘ban and of 29 Ramadan without a sound', async () => {
    const { store, services } = await createTestStore(SCENARIO);
    const calculateTimes = store.get(prayerCalculatorAtom);

    expect(listDeliveredUntilApril(services)).toMatchObject(
      ['2027-02-06', '2027-03-08'].map((date) => ({
        time: new Date(+calculateTimes(date).maghrib + 10 * 60_000),
        channel: { soundFileName: null },
      })),
    );
  });

  it('is cancelled by an answer', async () => {
    const { store, services } = await createTestStore(SCENARIO);

    store.set(setMonthStartAtom, { year: 1448, month: 9 }, '2027-02-08');
    await flushPromises();

    expect(listDeliveredUntilApril(services).map(({ title }) => title)).toEqual(['Has Eid been announced?']);
  });
});

it('makes the suhoor alarm conditional on the day that may be Eid', async () => {
  const { services } = await createTestStore({
    now: '2027-03-07T10:00:00Z',
    storedValues: { suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
  });

  services.clock.setNow('2027-03-11T10:00:00Z');

  const alarms = services.notifications.listDelivered().filter(({ title }) => title === 'Time for suhoor');
  expect(alarms.map(({ body }) => body.includes('If today is a fast'))).toEqual([false, true]);
});
