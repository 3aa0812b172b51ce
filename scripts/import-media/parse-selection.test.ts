import { parseSurahs, selectEntries } from './parse-selection';

it('parses numbers and ranges into ascending unique surahs', () => {
  expect(parseSurahs('112 - 114, 1,113')).toEqual([1, 112, 113, 114]);
});

it.each(['0', '115', '5-3', 'yasin', '1,'])('rejects the surahs "%s"', (text) => {
  expect(() => parseSurahs(text)).toThrow('--surahs takes numbers and ranges from 1 to 114');
});

it('names the known ids when one is unknown', () => {
  expect(() => selectEntries([{ id: 'husary' }], 'Husary, hosary', '--reciters')).toThrow(
    'any of husary; received "hosary"',
  );
});
