import fc from 'fast-check';

import { getMinuteOfDay } from '../calendar/local-time';
import { createPrayerCalculator } from '../prayer/calculate-prayer-times';
import { listDaytimeIntervals } from '../prayer/daytime-intervals';
import { getLeadingEvent } from '../prayer/leading-event';
import { getPrayerPeriod } from '../prayer/prayer-period';
import { getDefaultPrayerSettings, NO_OFFSETS } from '../prayer/prayer-settings';
import { mapPrayerTimeNames, PRAYER_TIME_NAMES } from '../prayer/prayer-times';
import { formatMinute, LOCATIONS, parseMinute } from '../timetable-import/test/create-timetable';

const LONDON = LOCATIONS.london;
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const RAMADAN_DATE = '2027-02-20';

function createCalculator({ start = undefined, iqamah = {}, iqamahRules = {}, offsets = {} } = {}) {
  const settings = { ...getDefaultPrayerSettings('GB'), offsets: { ...NO_OFFSETS, ...offsets } };
  return createPrayerCalculator(LONDON, settings, { iqamahRules, findDay: () => start && { start, iqamah } });
}

const formatClock = (time?: Date) => time && formatMinute(getMinuteOfDay(time, LONDON.timeZone));
const createFixedRule = (time: string) => ({ kind: 'fixed', minuteOfDay: parseMinute(time) });
const createDelayRule = (minutes: number) => ({ kind: 'delay', minutes });

describe('imported starts', () => {
  it('end suhoor, also after the calculated Fajr', () => {
    const times = createCalculator({ start: { fajr: parseMinute('05:50') } })(RAMADAN_DATE);

    expect([times.imsak, times.suhoorEnd].map(formatClock)).toEqual(['05:40', '05:50']);
  });

  it('take no offset, which the calculated times keep', () => {
    const times = createCalculator({ start: { fajr: 380 }, offsets: { fajr: 9, isha: 9 } })(SATURDAY);

    expect([formatClock(times.fajr), times.appliedOffsets]).toEqual(['06:20', { ...NO_OFFSETS, isha: 9 }]);
  });

  it('are wall-clock times on the day of a clock change', () => {
    expect(formatClock(createCalculator({ start: { fajr: 310 } })('2027-03-28').fajr)).toBe('05:10');
  });

  it('can have an Isha after midnight', () => {
    expect(createCalculator({ start: { isha: 1450 } })('2027-06-20').isha).toEqual(
      new Date('2027-06-20T23:10:00Z'),
    );
  });

  it('are ignored when Maghrib is an hour from the sun', () => {
    expect(
      createCalculator({ start: { maghrib: parseMinute('15:14') } })(SATURDAY).importedTimeNames,
    ).toEqual([]);
  });

  it.each([
    ['are used', '17:23', ['maghrib']],
    ['are ignored', '17:15', []],
  ])('%s with a Maghrib at %s, where the sun sets at 17:24', (_title, maghrib, expectedNames) => {
    const times = createCalculator({ start: { maghrib: parseMinute(maghrib) } })(RAMADAN_DATE);

    expect(times.importedTimeNames).toEqual(expectedNames);
  });

  it('never put the six times out of order', () => {
    const minutes = mapPrayerTimeNames(() => fc.integer({ min: -100, max: 1600 }));
    fc.assert(
      fc.property(fc.record(minutes, { requiredKeys: [] }), (start) => {
        const times = createCalculator({ start })(SATURDAY);
        const timestamps = PRAYER_TIME_NAMES.map((name) => times[name].getTime());

        expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
      }),
    );
  });
});

describe('iqamah', () => {
  it.each([
    [
      'follows the adhan by a delay',
      { start: { dhuhr: 735 }, iqamahRules: { dhuhr: createDelayRule(15) } },
      '12:30',
    ],
    ['is at a fixed time', { iqamahRules: { dhuhr: createFixedRule('13:00') } }, '13:00'],
    [
      'is absent at a fixed time before the adhan',
      { iqamahRules: { dhuhr: createFixedRule('12:00') } },
      undefined,
    ],
    ['is absent after the next adhan', { iqamahRules: { dhuhr: createFixedRule('15:00') } }, undefined],
    [
      'comes from the timetable before a rule',
      { start: {}, iqamah: { dhuhr: 765 }, iqamahRules: { dhuhr: createDelayRule(5) } },
      '12:45',
    ],
    [
      'is the start when imported a minute before it',
      { start: { dhuhr: 735 }, iqamah: { dhuhr: 734 } },
      '12:15',
    ],
    [
      'is absent, not moved, when an offset puts the start after the imported time',
      { start: {}, iqamah: { dhuhr: 745 }, offsets: { dhuhr: 30 } },
      undefined,
    ],
    [
      'comes from the rule when the imported time is before the start',
      { start: { dhuhr: 735 }, iqamah: { dhuhr: 725 }, iqamahRules: { dhuhr: createDelayRule(10) } },
      '12:25',
    ],
  ])('%s', (_title, mosque, expectedTime) => {
    expect(formatClock(createCalculator(mosque)(SATURDAY).iqamah.dhuhr)).toBe(expectedTime);
  });

  it.each([
    [
      'is the time of Jumu‘ah',
      { start: {}, iqamah: { dhuhr: 765 }, iqamahRules: { jumuah: createFixedRule('13:15') } },
      '13:15',
    ],
    ['is the imported time, also before the start', { start: {}, iqamah: { dhuhr: 730 } }, '12:10'],
    ['is not the Dhuhr rule', { iqamahRules: { dhuhr: createFixedRule('13:00') } }, undefined],
  ])('on a Friday %s', (_title, mosque, expectedTime) => {
    expect(formatClock(createCalculator(mosque)(FRIDAY).iqamah.dhuhr)).toBe(expectedTime);
  });
});

describe('getLeadingEvent', () => {
  const calculateTimes = createCalculator({
    iqamahRules: { fajr: createFixedRule('06:50'), jumuah: createFixedRule('12:00') },
  });

  it.each([
    ['the iqamah after the adhan', `${SATURDAY}T06:40`, { kind: 'iqamah', prayerName: 'fajr' }],
    ['sunrise from the iqamah of Fajr', `${SATURDAY}T06:50`, { kind: 'fajrEnd' }],
    ['the next prayer after sunrise', `${SATURDAY}T09:00`, { kind: 'prayer', prayerName: 'dhuhr' }],
    ['iftar before an iqamah in Ramadan', `${RAMADAN_DATE}T06:40`, { kind: 'iftar' }],
    ['a Jumu‘ah that is held before Dhuhr', `${FRIDAY}T11:00`, { time: new Date(`${FRIDAY}T12:00Z`) }],
  ])('selects %s', (_title, instant, expectedEvent) => {
    const now = new Date(`${instant}Z`);
    const period = getPrayerPeriod(now, LONDON.timeZone, calculateTimes);

    expect(getLeadingEvent(now, period, calculateTimes)).toMatchObject(expectedEvent);
  });
});

it('keeps the disliked time at the zenith when the mosque’s Dhuhr is late', () => {
  const times = createCalculator({ start: { sunrise: 484, dhuhr: 780, maghrib: 974 } })(SATURDAY);

  expect(
    listDaytimeIntervals(times).map(({ name, start, end }) => [name, formatClock(start), formatClock(end)]),
  ).toEqual([
    ['rising', '08:04', '08:24'],
    ['duha', '08:24', '11:59'],
    ['zenith', '11:59', '12:19'],
    ['setting', '15:54', '16:14'],
  ]);
});
