import { calculateNightTimes } from './night-times';

it('splits the night at one half and two thirds', () => {
  expect(calculateNightTimes(new Date('2027-01-09T18:00Z'), new Date('2027-01-10T06:00Z'))).toEqual({
    midnight: new Date('2027-01-10T00:00Z'),
    lastThird: new Date('2027-01-10T02:00Z'),
  });
});

it('rounds midnight down and the last third up', () => {
  expect(calculateNightTimes(new Date('2027-01-09T18:00Z'), new Date('2027-01-10T06:01Z'))).toEqual({
    midnight: new Date('2027-01-10T00:00Z'),
    lastThird: new Date('2027-01-10T02:01Z'),
  });
});
