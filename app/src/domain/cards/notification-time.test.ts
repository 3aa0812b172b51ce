import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { addCivilDays } from '../calendar/civil-date';
import { getCivilDate, getMinuteOfDay } from '../calendar/local-time';
import { chooseNotificationTime } from './notification-time';

const FEED_DATES = Array.from({ length: 12 }, (_, index) => addCivilDays('2027-03-24', index));

function chooseUtcTime(now, { previousTime = null, feedDates = FEED_DATES } = {}) {
  const options = {
    now: new Date(now),
    timeZone: 'UTC',
    feedDates,
    previousTime: previousTime && new Date(previousTime),
  };
  return chooseNotificationTime(options);
}

it.each([
  ['by day', '2027-03-24T12:00Z', '2027-03-24T12:15Z'],
  ['before dawn', '2027-03-24T03:00Z', '2027-03-24T09:00Z'],
  ['in the evening', '2027-03-24T21:00Z', '2027-03-25T09:00Z'],
])('chooses the next daytime for a feed that arrives %s', (_name, now, expectedTime) => {
  expect(chooseUtcTime(now)).toEqual(new Date(expectedTime));
});

it('waits for the first date that the feed covers', () => {
  expect(chooseUtcTime('2027-03-24T12:00Z', { feedDates: ['2027-03-30', '2027-03-27'] })).toEqual(
    new Date('2027-03-27T09:00Z'),
  );
});

it('chooses no time for a feed of past dates', () => {
  expect(chooseUtcTime('2027-03-24T12:00Z', { feedDates: ['2027-03-23'] })).toBeNull();
});

it('does not postpone a pending notification', () => {
  expect(chooseUtcTime('2027-03-24T12:10Z', { previousTime: '2027-03-24T12:15Z' })).toEqual(
    new Date('2027-03-24T12:15Z'),
  );
});

describe('for any sequence of new feeds', () => {
  const timeZoneArbitrary = fc.constantFrom(
    'Europe/London',
    'Asia/Kathmandu',
    'America/Vancouver',
    'Pacific/Auckland',
  );
  const gapsArbitrary = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 2, maxLength: 15 });

  function listDeliveryTimes(timeZone, gapsInMinutes) {
    const deliveryTimes = new Set();
    let now = new Date('2027-03-24T00:00Z');
    let previousTime = null;
    for (const gap of gapsInMinutes) {
      now = addMinutes(now, gap);
      if (previousTime !== null && previousTime <= now) deliveryTimes.add(previousTime);
      previousTime = chooseNotificationTime({ now, timeZone, feedDates: FEED_DATES, previousTime });
    }
    return [...deliveryTimes.add(previousTime)];
  }

  it('notifies at most once a day', () => {
    fc.assert(
      fc.property(timeZoneArbitrary, gapsArbitrary, (timeZone, gaps) => {
        const dates = listDeliveryTimes(timeZone, gaps).map((time) => getCivilDate(time, timeZone));
        expect(dates).toEqual([...new Set(dates)]);
      }),
    );
  });

  it('notifies only from 09:00 to 17:00', () => {
    fc.assert(
      fc.property(timeZoneArbitrary, gapsArbitrary, (timeZone, gaps) => {
        const hours = listDeliveryTimes(timeZone, gaps).map((time) => getMinuteOfDay(time, timeZone) / 60);
        expect(hours.filter((hour) => hour < 9 || hour > 17)).toEqual([]);
      }),
    );
  });
});
