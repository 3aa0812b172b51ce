import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';

import { truncateExcerpt } from './truncate-excerpt';

it('returns a text that fits unchanged', () => {
  expect(truncateExcerpt('one two', 7)).toBe('one two');
});

it('ends on a whole word', () => {
  expect(truncateExcerpt('one two three', 10)).toBe('one two…');
});

it('does not count vowel marks', () => {
  const { text } = resolveDhikrText(getDhikr('praise-subhanallah'));

  expect(truncateExcerpt(text, 10)).toBe(text);
});

it('drops a comma before the ellipsis', () => {
  expect(truncateExcerpt('واحد، اثنان', 6)).toBe('واحد…');
});

it.each([7, 11, 15])('ends before "la ilaha illa" when %d characters would split it', (maxLength) => {
  const { text } = resolveDhikrText(getDhikr('morning-ayat-al-kursi'));

  expect(truncateExcerpt(text, maxLength)).toBe(`${text.split(' ')[0]}…`);
});
