import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';

import { createTestAlerts, getCityLocation, isAdhan, isAudible } from '../../../test/create-test-alerts';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { PRESET_METHOD_IDS } from '../../domain/prayer/methods';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { muteEndAtom, muteForHourAtom, muteUntilDateAtom, unmuteAdhanAtom } from '../adhan/adhan-mute';
import { setLocationAtom } from '../location/location';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { isForeignTimeZoneAtom, todayAtom } from '../prayer/today';
import { setPrayerOffsetAtom, updatePrayerSettingsAtom } from '../settings/settings';
import { refreshAlertsAtom } from './reconcile-notifications';

const CITY_NAMES = ['Cairo', 'Alexandria', 'Aswan', 'Riyadh', 'London', 'Oslo', 'New York', 'Auckland'];
const END_TIME = new Date('2028-01-09T00:00:00Z');
/** An adhan that a change moves at most this far into the past must still sound. No prayer is shorter. */
const OWED_MINUTES = 10;

/** The user returns within half an hour of one of the next prayers, where a change can move it across the present. */
const visitArbitrary = fc.record({
  skippedPrayerCount: fc.oneof({ arbitrary: fc.nat(2), weight: 2 }, { arbitrary: fc.nat(50), weight: 1 }),
  secondsAfterPrayer: fc.integer({ min: -1800, max: 1800 }),
  change: fc.constantFrom(
    'city',
    'city',
    'method',
    'offset',
    'offset',
    'offset',
    'muteHour',
    'muteDays',
    'unmute',
  ),
  cityIndex: fc.nat(CITY_NAMES.length - 1),
  method: fc.constantFrom(...PRESET_METHOD_IDS),
  offsetMinutes: fc.integer({ min: -30, max: 30 }),
  muteDayCount: fc.integer({ min: 1, max: 20 }),
});

/** Returns the prayers from 2 days before today until 12 days after, by the current settings. */
function listPrayers(store) {
  const calculateTimes = store.get(prayerCalculatorAtom);
  const muteEnd = store.get(muteEndAtom);
  return Array.from({ length: 15 }, (_, index) => addCivilDays(store.get(todayAtom), index - 2)).flatMap(
    (date) =>
      PRAYER_NAMES.map((prayer) => {
        const time = calculateTimes(date)[prayer];
        return { key: `${date} ${prayer}`, prayer, time, isMuted: muteEnd !== null && time < muteEnd };
      }),
  );
}

async function simulateYear(platform, seed: number) {
  const locations = await Promise.all(CITY_NAMES.map(getCityLocation));
  const { store, clock, notifications, runAction } = await createTestAlerts({
    fakes: { notifications: { platform } },
  });
  /** Each prayer as it was when it first became due. */
  const duePrayers = new Map();
  const recordDuePrayers = (prayers) => {
    for (const prayer of prayers) if (!duePrayers.has(prayer.key)) duePrayers.set(prayer.key, prayer);
  };
  const mutedIntervals = [];

  for (const visit of fc.sample(visitArbitrary, { seed, numRuns: 2000, unbiased: true })) {
    const startTime = clock.getNow();
    if (startTime >= END_TIME) break;
    const comingPrayers = listPrayers(store).filter(({ time }) => time > startTime);
    const nearestPrayer = comingPrayers[visit.skippedPrayerCount];
    const now = new Date(Math.max(startTime, addSeconds(nearestPrayer.time, visit.secondsAfterPrayer)));
    recordDuePrayers(comingPrayers.filter(({ time }) => time <= now));
    mutedIntervals.push([startTime, Math.min(now, store.get(muteEndAtom) ?? 0)]);

    clock.setNow(now);
    void store.set(refreshAlertsAtom);
    const actions = {
      city: [setLocationAtom, locations[visit.cityIndex]],
      method: [updatePrayerSettingsAtom, { method: visit.method }],
      offset: [setPrayerOffsetAtom, nearestPrayer.prayer, visit.offsetMinutes],
      muteHour: [muteForHourAtom],
      muteDays: [muteUntilDateAtom, addCivilDays(store.get(todayAtom), visit.muteDayCount)],
      unmute: [unmuteAdhanAtom],
    };
    await runAction(...actions[visit.change]);

    const closingTime = addMinutes(now, 2);
    const pendingKeys = comingPrayers.filter(({ time }) => time > now).map(({ key }) => key);
    const isForeignCityChosen = visit.change === 'city' && store.get(isForeignTimeZoneAtom);
    const isOwed = ({ key, time }) =>
      !isForeignCityChosen && pendingKeys.includes(key) && time > addMinutes(now, -OWED_MINUTES);
    recordDuePrayers(
      listPrayers(store).filter(
        (prayer) => prayer.time <= closingTime && (prayer.time > now || isOwed(prayer)),
      ),
    );
    clock.setNow(closingTime);
  }

  const adhans = notifications
    .listDelivered()
    .filter((notification) => isAdhan(notification) && isAudible(notification))
    .map(({ prayerReference: { date, prayer }, time, body }) => ({ key: `${date} ${prayer}`, time, body }));
  return { adhans, duePrayers: [...duePrayers.values()], mutedIntervals };
}

describe.each([
  ['ios', 1],
  ['android', 2],
])('a year of random changes of city, method, offset and mute on %s, with seed %i', (platform, seed) => {
  let year;
  beforeAll(async () => {
    year = await simulateYear(platform, seed);
  });

  it('includes adhans that a change moved into the past', () => {
    expect(year.adhans.filter(({ body }) => body.includes('has begun')).length).toBeGreaterThan(5);
  });

  it('sounds no adhan twice', () => {
    const keys = year.adhans.map(({ key }) => key);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('misses no unmuted adhan', () => {
    const soundedKeys = new Set(year.adhans.map(({ key }) => key));

    expect(year.duePrayers.filter(({ key, isMuted }) => !isMuted && !soundedKeys.has(key))).toEqual([]);
  });

  it('sounds no adhan during a mute', () => {
    const isMuted = ({ time }) => year.mutedIntervals.some(([start, end]) => start < time && time < end);

    expect(year.adhans.filter(isMuted)).toEqual([]);
  });
});
