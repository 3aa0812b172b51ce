import { applyErrata } from './errata';

const ENTRIES = ['one two two', 'three'];

it('replaces a misprint in its verse only', () => {
  expect(applyErrata(ENTRIES, { corrections: [['1:2', 't', 'T']] })).toEqual(['one two two', 'Three']);
});

it('fails when a misprint no longer matches', () => {
  expect(() => applyErrata(ENTRIES, { corrections: [['1:1', 'four', '4']] })).toThrow(
    'Expected "four" once in 1:1',
  );
});

it('fails when a misprint is ambiguous', () => {
  expect(() => applyErrata(ENTRIES, { corrections: [['1:1', 'two', '2']] })).toThrow('received 2 matches');
});

it('empties a withheld entry', () => {
  expect(applyErrata(ENTRIES, { withheld: { truncated: ['1:1'] } })).toEqual(['', 'three']);
});
