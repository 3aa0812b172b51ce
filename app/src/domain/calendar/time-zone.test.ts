import {
  getUtcOffsetMinutes,
  isSupportedTimeZone,
  listFixedOffsetZones,
  toCurrentTimeZoneName,
} from './time-zone';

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

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['America/Denver', 'America/Denver'],
])('gives %s the current name %s', (timeZone, expectedName) => {
  expect(toCurrentTimeZoneName(timeZone)).toBe(expectedName);
});
