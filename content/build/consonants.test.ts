import { getBundledVerse } from '../src/quran/test/bundled-verses';
import { findConsonantMismatch, resolveApostrophes } from './consonants';

it.each([
  ['an assimilated article', 'ذَهَبَ الظَّمَأُ', 'Dhahabaẓ-ẓama’'],
  ['a pausal ta marbuta', 'لَا قُوَّةَ', 'lā quwwah'],
  ['a tanwin', 'خَيْرًا مِنْهَا', 'khayran minhā'],
  ['a hyphen that splits a digraph', 'أَشْهَدُ', 'ash-hadu'],
  ['Uthmani spelling', getBundledVerse(1, 1).standardText, 'Bismillāhir-raḥmānir-raḥīm'],
  [
    'a nun that merges into the next word',
    getBundledVerse(112, 4).standardText,
    'Wa lam yakul lahū kufuwan aḥad',
  ],
  ['the names of disjoined letters', getBundledVerse(2, 1).standardText, 'Alif lām mīm'],
])('accepts %s', (_, arabicText, transliteration) => {
  expect(findConsonantMismatch(arabicText, transliteration)).toBeNull();
});

it.each([
  ['an undotted consonant', 'Dhahabaz-zama’'],
  ['a shadda that is not doubled', 'Dhahaba ẓama’'],
  ['a missing hamza', 'Dhahabaẓ-ẓama'],
  ['an ayn in place of a hamza', 'Dhahabaẓ-ẓama‘'],
  ['an extra consonant', 'Dhahabaẓ-ẓama’un'],
  ['a letter outside the scheme', 'Dhahabaẓ-ẓoma’'],
])('names the word that has %s', (_, transliteration) => {
  expect(findConsonantMismatch('ذَهَبَ الظَّمَأُ', transliteration)).toBe('الظَّمَأُ'.normalize('NFC'));
});

it('tells an ayn from a hamza by the Arabic', () => {
  expect(resolveApostrophes('دُعَاءً', "du'ā'an")).toBe('du‘ā’an');
});

it('refuses to resolve the apostrophes of a different word', () => {
  expect(() => resolveApostrophes('دُعَاءً', "nidā'an")).toThrow('differ at the word');
});
