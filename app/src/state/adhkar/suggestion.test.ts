import { createTestStore } from '../../../test/create-test-store';
import { createMosqueValues } from '../../../test/mosque-fixtures';
import type { IqamahRules } from '../../domain/mosque/iqamah-rule';
import { suggestedCategoryIdAtom } from './suggestion';

/** In London on Friday 15 January 2027, Fajr is at 06:20, Dhuhr at 12:15, Asr at 14:01 and Isha at 17:53. */
async function getSuggestion(time: string, iqamahRules: IqamahRules) {
  const { store } = await createTestStore({
    city: 'London',
    now: `2027-01-15T${time}:00Z`,
    storedValues: createMosqueValues({ iqamahRules }, 'London'),
  });
  return store.get(suggestedCategoryIdAtom);
}

it.each([
  ['06:49', 'morning'],
  ['06:50', 'after-prayer'],
  ['07:34', 'after-prayer'],
  ['07:35', 'morning'],
])('with the iqamah of Fajr at 06:50, the suggestion at %s is %s', async (time, expected) => {
  expect(await getSuggestion(time, { fajr: { kind: 'fixed', minuteOfDay: 410 } })).toBe(expected);
});

it.each([
  ['12:20', 'praise'],
  ['13:20', 'after-prayer'],
  ['14:00', 'after-prayer'],
])('with Jumu‘ah at 13:15, the suggestion at %s is %s', async (time, expected) => {
  expect(await getSuggestion(time, { jumuah: { kind: 'fixed', minuteOfDay: 795 } })).toBe(expected);
});

it.each([
  ['12:05', 'morning'],
  ['12:20', 'after-prayer'],
])('with Jumu‘ah at 12:00, before Dhuhr, the suggestion at %s is %s', async (time, expected) => {
  expect(await getSuggestion(time, { jumuah: { kind: 'fixed', minuteOfDay: 720 } })).toBe(expected);
});

it.each([
  ['18:00', 'evening'],
  ['19:30', 'after-prayer'],
  ['20:15', 'sleep'],
])('with the iqamah of Isha at 19:30, the suggestion at %s is %s', async (time, expected) => {
  expect(await getSuggestion(time, { isha: { kind: 'fixed', minuteOfDay: 1170 } })).toBe(expected);
});
