import { getTextDirection, splitByDirection } from './text-direction';

it.each([
  ['1. (نص) then English', 'rtl'],
  ['Say نص', 'ltr'],
  ['٣٣', 'rtl'],
  ['33', 'ltr'],
])('gives "%s" the direction %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it('starts a block at each change of direction', () => {
  expect(splitByDirection('سطر\n33\nآخر\n\nEnglish\nنص')).toEqual([
    { text: 'سطر\n33\nآخر', direction: 'rtl' },
    { text: 'English', direction: 'ltr' },
    { text: 'نص', direction: 'rtl' },
  ]);
});
