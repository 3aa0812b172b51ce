import { preventNameBreaks } from './prevent-name-breaks';

it.each([
  ['Saad Al-Ghamdi', 'Saad Al-\u2060Ghamdi'],
  ['عبد الباسط عبد الصمد', 'عبد\u00a0الباسط عبد\u00a0الصمد'],
])('lets "%s" break only between its two names', (text, expected) => {
  expect(preventNameBreaks(text)).toBe(expected);
});
