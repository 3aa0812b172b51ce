import fc from 'fast-check';

import { normalizeSearchText } from './normalize';

it.each([
  [' São  Paulo ', 'sao paulo'],
  ['İZMİR', 'izmir'],
  ['Diyarbakır', 'diyarbakir'],
  ['Ta’if', 'taif'],
  ['مَكَّة', 'مكه'],
  ['الإسكنـدرية', 'الاسكندريه'],
  ['کربلاء', 'كربلاء'],
  ['٢:٢٥٥', '2 255'],
  ['سورۃ یٰسین', 'سوره يسين'],
  ['ٹھیک ہے', 'ٹهيك هي'],
  ['ঘুমের আগে', 'ঘুমের আগে'],
  ['সূরা', 'সুরা'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('is idempotent on Latin and Arabic text', () => {
  const characters = fc
    .oneof(fc.integer({ min: 0x20, max: 0x24f }), fc.integer({ min: 0x600, max: 0x6ff }))
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: characters }), (text) => {
      expect(normalizeSearchText(normalizeSearchText(text))).toBe(normalizeSearchText(text));
    }),
  );
});
