import { extractReferenceWords, includesWords } from './arabic-words';

it.each([
  ['لاَ', 'لَا'],
  ['إلاَّ', 'إِلَّا'],
  ['دِيناً', 'دِينًا'],
  ['شَىْءٍ', 'شَيْءٍ'],
  ['الأَرْضِ', 'الْأَرْضِ'],
  ['وَهْوَ', 'وَهُوَ'],
  ['عَلَى', 'عَلَى'],
])('spells the reference word %s as %s', (referenceWord, expected) => {
  expect(extractReferenceWords(referenceWord)).toBe(expected.normalize('NFC'));
});

it('does not match the remainder of a damaged reference word', () => {
  expect(includesWords(extractReferenceWords('\ufffd\ufffdلاَ يَغْفِرُ'), 'لَا يَغْفِرُ')).toBe(false);
});
