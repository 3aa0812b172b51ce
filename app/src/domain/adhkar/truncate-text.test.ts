import fc from 'fast-check';

import { truncateText } from './truncate-text';

it('returns a text that fits on one line', () => {
  expect(truncateText('one\ntwo', 7)).toBe('one two');
});

it('ends on a whole word', () => {
  expect(truncateText('one two three', 10)).toBe('one two…');
});

it('truncates a text that has no spaces', () => {
  expect(truncateText('a'.repeat(2000), 10)).toBe(`${'a'.repeat(40)}…`);
});

it('does not count vowel marks', () => {
  expect(truncateText('نَصٌّ قَصِيرٌ', 7)).toBe('نَصٌّ قَصِيرٌ');
});

it('drops a comma before the ellipsis', () => {
  expect(truncateText('واحد، اثنان', 6)).toBe('واحد…');
});

it.each([
  ['والحمد لله ولا إله إلا الله والله أكبر', /(ولا|إله|إلا)…$/],
  ['اشهد ان لا اله الا الله وحده', / (لا|اله|الا)…$/],
  ['There is no god but Allah alone', /(no|god|but)…$/],
  ['Ashhadu an la ilaha illa Allah wahdah', / (la|ilaha|illa)…$/],
  ['قل «لا إله إلا الله» دائما', /(لا|إله|إلا)…$/],
  ['أشهد ألا إله إلا الله وحده', /(ألا|إله|إلا)…$/],
  ['Forgive me, for none forgives sins but You alone', /(none|forgives|sins|but)…$/],
])('never ends "%s" inside its negation', (text, reversedEnding) => {
  fc.assert(
    fc.property(fc.nat(text.length), (maxLength) => {
      expect(truncateText(text, maxLength)).not.toMatch(reversedEnding);
    }),
  );
});
