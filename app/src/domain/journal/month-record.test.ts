import fc from 'fast-check';
import * as v from 'valibot';

import { PRAYER_NAMES } from '../prayer/prayer-times';
import {
  ACTIVITIES,
  createEmptyDay,
  FAST_STATUSES,
  isPrayed,
  mergeDays,
  PRAYER_STATUSES,
} from './journal-day';
import { decodeDay, findRow, mergeMonthRecords, monthRecordSchema, updateMonthRecord } from './month-record';

const dayArbitrary = fc.record({
  date: fc.integer({ min: 10, max: 14 }).map((day) => `2027-01-${day}`),
  prayers: fc.dictionary(fc.constantFrom(...PRAYER_NAMES), fc.constantFrom(...PRAYER_STATUSES), {
    minKeys: 1,
  }),
  fast: fc.constantFrom(undefined, ...FAST_STATUSES),
  activities: fc.subarray([...ACTIVITIES]),
  readPageCount: fc.nat(610),
  revisedPageCount: fc.nat(2000),
  isPaused: fc.boolean(),
});

const createRecord = (days) =>
  days.reduce((record, day) => updateMonthRecord(record, day.date, () => day), []);
const recordArbitrary = fc.array(dayArbitrary, { minLength: 1 }).map(createRecord);

it('reads a stored row', () => {
  expect(decodeDay('2027-01-09,tcmx-,m,Wme,12,3,p')).toEqual({
    date: '2027-01-09',
    prayers: { fajr: 'onTime', dhuhr: 'congregation', asr: 'madeUp', maghrib: 'missed' },
    fast: 'makeUp',
    activities: ['witr', 'morning', 'evening'],
    readPageCount: 12,
    revisedPageCount: 3,
    isPaused: true,
  });
});

it('stores any day as a valid row that reads back unchanged', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(v.parse(monthRecordSchema, createRecord([day])).map(decodeDay)).toEqual([day]);
    }),
  );
});

it('removes the row of a day that becomes empty', () => {
  expect(
    updateMonthRecord(['2027-01-09,t----,-,,0,0,-'], '2027-01-09', ({ date }) => createEmptyDay(date)),
  ).toEqual([]);
});

it.each([
  ['a date that does not exist', ['2027-02-30,t----,-,,0,0,-']],
  ['an unsupported year', ['9999-01-09,t----,-,,0,0,-']],
  ['an unknown code', ['2027-01-09,z----,-,,0,0,-']],
  ['days of two months', ['2027-01-09,t----,-,,0,0,-', '2027-02-09,t----,-,,0,0,-']],
])('rejects %s', (_description, record) => {
  expect(v.is(monthRecordSchema, record)).toBe(false);
});

describe('a merge', () => {
  it('keeps every prayer that either side has as prayed', () => {
    fc.assert(
      fc.property(recordArbitrary, recordArbitrary, (local, remote) => {
        const merged = mergeMonthRecords(local, remote);

        for (const { date, prayers } of [...local, ...remote].map(decodeDay)) {
          const mergedPrayers = decodeDay(findRow(merged, date)).prayers;
          expect(
            PRAYER_NAMES.filter((name) => isPrayed(prayers[name]) && !isPrayed(mergedPrayers[name])),
          ).toEqual([]);
        }
      }),
    );
  });

  it('changes nothing when it is repeated', () => {
    fc.assert(
      fc.property(recordArbitrary, recordArbitrary, (local, remote) => {
        const merged = mergeMonthRecords(local, remote);

        expect(mergeMonthRecords(merged, remote)).toEqual(merged);
      }),
    );
  });

  it.each([
    ['onTime', 'congregation', 'onTime'],
    ['missed', 'madeUp', 'madeUp'],
    ['missed', undefined, 'missed'],
  ])('of local %s and remote %s gives %s', (localStatus, remoteStatus, expectedStatus) => {
    const createDay = (fajr) => ({ ...createEmptyDay('2027-01-09'), prayers: { fajr } });

    expect(mergeDays(createDay(localStatus), createDay(remoteStatus)).prayers.fajr).toBe(expectedStatus);
  });
});
