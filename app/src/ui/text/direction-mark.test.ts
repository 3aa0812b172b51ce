import { addDirectionMark } from './direction-mark';

it('marks a right-to-left text that starts with a Latin day period', () => {
  expect(addDirectionMark('5:30 AM تا 6:45 PM', 'rtl')).toBe('\u200f5:30 AM تا 6:45 PM');
});

it.each(['القاهرة · 33 times', 'القاهرة · ৩৩ বার'])('marks the left-to-right text %s', (text) => {
  expect(addDirectionMark(text, 'ltr')).toBe(`\u200e${text}`);
});

it.each([
  ['ملف MP3', 'rtl'],
  ['UTC+٣', 'rtl'],
  ['القاهرة', 'ltr'],
  ['Cairo · القاهرة', 'ltr'],
])('leaves %s unchanged in the direction %s', (text, direction) => {
  expect(addDirectionMark(text, direction)).toBe(text);
});
