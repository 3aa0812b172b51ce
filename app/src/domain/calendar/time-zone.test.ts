import { getUtcOffsetMinutes, isSupportedTimeZone, listFixedOffsetZones } from './time-zone';

afterEach(() => jest.restoreAllMocks());

it('uses the older name of a zone that the runtime rejects', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });

  expect(getUtcOffsetMinutes(new Date('2027-01-09'), 'Asia/Kolkata')).toBe(330);
});

it('supports every listed fixed offset', () => {
  expect(listFixedOffsetZones().filter((timeZone) => !isSupportedTimeZone(timeZone))).toEqual([]);
});

it('does not support an unknown name', () => {
  expect(isSupportedTimeZone('Mars/Olympus')).toBe(false);
});
