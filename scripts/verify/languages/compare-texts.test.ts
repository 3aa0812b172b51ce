import { compareTexts } from './compare-texts';

const rules = {
  pluralCategories: ['one', 'other'],
  isLatin: true,
  hasCharacter: (character) => character !== 'ж',
};
const englishTexts = {
  title: 'Read the next page',
  pages_one: 'One page',
  pages_other: '{{count}} pages in all',
};
const texts = { title: 'Sonraki sayfayı oku', pages_one: 'Bir sayfa', pages_other: '{{count}} sayfa' };

it('accepts a complete translation', () => {
  expect(compareTexts(englishTexts, texts, rules)).toEqual([]);
});

it('does not check calligraphy against the font of the language', () => {
  const arabicTexts = { 'tile.calligraphy': 'أذكار الصباح' };
  expect(compareTexts(arabicTexts, { ...arabicTexts }, { ...rules, hasCharacter: () => false })).toEqual([]);
});

it.each([
  [{ title: undefined }, 'title: missing'],
  [{ pages_one: undefined }, 'pages_one: missing'],
  [{ pages_other: 'sayfa' }, 'pages_other: expected the placeholders "{{count}}", received ""'],
  [{ title: englishTexts.title }, 'title: untranslated'],
  [{ title: 'ж' }, 'title: the font lacks "ж"'],
  [{ subtitle: 'Oku' }, 'subtitle: not an English key'],
])('reports the change %j as "%s"', (changes, expectedFault) => {
  expect(compareTexts(englishTexts, { ...texts, ...changes }, rules)).toEqual([expectedFault]);
});
