import { getStandardText } from '@remembrance/content/quran/verses';

import { findConsonantMismatch } from './consonants';

it.each([
  ['an assimilated article', 'ذَهَبَ الظَّمَأُ', 'Dhahabaẓ-ẓama’'],
  ['a pausal ta marbuta', 'لَا قُوَّةَ', 'lā quwwah'],
  ['a tanwin', 'خَيْرًا مِنْهَا', 'khayran minhā'],
  ['a hyphen that splits a digraph', 'أَشْهَدُ', 'ash-hadu'],
  ['Uthmani spelling', getStandardText(1, 1), 'Bismillāhir-raḥmānir-raḥīm'],
  ['a nun that merges into the next word', getStandardText(112, 4), 'Wa lam yakul lahū kufuwan aḥad'],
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
