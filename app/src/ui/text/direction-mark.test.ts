import { addDirectionMark } from './direction-mark';

it('marks a right-to-left text that starts with a Latin day period', () => {
  expect(addDirectionMark('5:30 AM تا 6:45 PM', 'rtl')).toBe('\u200f5:30 AM تا 6:45 PM');
});

it('marks a left-to-right text that starts with Arabic', () => {
  expect(addDirectionMark('القاهرة · 33 times', 'ltr')).toBe('\u200eالقاهرة · 33 times');
});

it.each([
  ['ملف MP3', 'rtl'],
  ['UTC+٣', 'rtl'],
  ['القاهرة', 'ltr'],
  ['Cairo · القاهرة', 'ltr'],
])('leaves %s unchanged in the direction %s', (text, direction) => {
  expect(addDirectionMark(text, direction)).toBe(text);
});
