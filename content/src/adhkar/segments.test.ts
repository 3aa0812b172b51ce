import { findConsonantMismatch } from '../../build/consonants';
import { getBundledEntry, getBundledText } from '../editions/test/bundled-texts';
import { getBundledVerse } from '../quran/test/bundled-verses';
import { normalizeSearchText } from '../text/normalize';
import { getDhikr, listAllAdhkar } from './catalog';
import { sliceFromWord } from './resolve-text';
import {
  getDhikrMeaning,
  getDhikrTransliteration,
  hasWholeVerseMeaning,
  listSegmentMeanings,
  listSegments,
  listSegmentTransliterations,
} from './segments';

const translation = { id: 'en-sahih', text: getBundledText('en-sahih') };
const quranTransliteration = getBundledText('en-transliteration');
const catalog = listAllAdhkar();
const passages = catalog.filter(({ kind }) => kind === 'quran');
const excerpts = passages.filter(({ passage }) => passage.firstWord !== undefined);
const getFirstWord = (dhikr) => normalizeSearchText(listSegments(dhikr)[0].text).split(' ')[0];
const getMeaning = (id) => getDhikrMeaning(getDhikr(id), 'en', translation);

describe('segments', () => {
  it('are the basmala and then each verse of a surah', () => {
    expect(listSegments(getDhikr('morning-al-ikhlas'))).toEqual([
      { kind: 'basmala', text: getBundledVerse(1, 1).text },
      ...[1, 2, 3, 4].map((ayah) => ({
        kind: 'verse',
        surah: 112,
        ayah,
        text: getBundledVerse(112, ayah).text,
      })),
    ]);
  });

  it.each([
    ['meaning', (dhikr) => listSegmentMeanings(dhikr, 'en', translation)],
    ['transliteration', (dhikr) => listSegmentTransliterations(dhikr, quranTransliteration)],
  ])('have one %s each', (_, listTexts) => {
    expect(catalog.filter((dhikr) => listTexts(dhikr).length !== listSegments(dhikr).length)).toEqual([]);
  });

  it('have as many words as the wordCount of their passage', () => {
    const countWords = (dhikr) => listSegments(dhikr).flatMap(({ text }) => text.split(' ')).length;

    expect(passages.filter((dhikr) => countWords(dhikr) !== dhikr.passage.wordCount)).toEqual([]);
  });
});

describe('an excerpt of a verse', () => {
  it.each([
    ['ربنا', /^Our Lord/, /^Rabban[aā]/],
    ['رب', /^My Lord/, /^Rabbi/],
  ])('starts its meaning and transliteration at %s', (word, meaning, transliteration) => {
    const entries = passages.filter((dhikr) => getFirstWord(dhikr) === word);

    expect(entries.length).toBeGreaterThan(10);
    for (const dhikr of entries) {
      expect(getMeaning(dhikr.id)).toMatch(meaning);
      expect(getDhikrTransliteration(dhikr, quranTransliteration)).toMatch(transliteration);
    }
  });

  it.each([
    ['travel-riding', 'Exalted is He'],
    ['quranic-supplications-hear-and-obey', 'We hear'],
    ['quranic-supplications-sovereignty', 'O Allah'],
    ['quranic-supplications-reliance', 'Sufficient for me'],
    ['quranic-supplications-yusuf', 'Creator of'],
    ['quranic-supplications-yunus', 'There is no deity'],
    ['distress-sufficient', 'Sufficient for us'],
  ])('starts the meaning of %s at "%s"', (id, expected) => {
    expect(getMeaning(id).slice(0, expected.length)).toBe(expected);
  });

  it('respells only the opening of the transliterated word at which it starts', () => {
    for (const { surah, firstAyah, firstWord } of excerpts.map(({ passage }) => passage)) {
      const word = getBundledEntry('en-transliteration', surah, firstAyah).split(' ')[
        firstWord.transliteration - 1
      ];

      expect(word).toContain(firstWord.spelling.slice(1));
    }
  });

  it('has the consonants of its Arabic in its transliteration', () => {
    const findMismatch = (dhikr) => {
      const { surah, firstAyah, firstWord } = dhikr.passage;
      const arabicText = sliceFromWord(getBundledVerse(surah, firstAyah).standardText, firstWord.text);
      return findConsonantMismatch(arabicText, listSegmentTransliterations(dhikr, quranTransliteration)[0]);
    };

    expect(excerpts.filter(findMismatch).map(({ id }) => id)).toEqual([]);
  });

  it('has no quotation marks around its meaning', () => {
    expect(excerpts.filter(({ id }) => /"|^'|'$/.test(getMeaning(id)))).toEqual([]);
  });

  it('shows the whole verse of a translation in which its first word is unknown', () => {
    const dhikr = getDhikr('quranic-supplications-both-worlds');

    const meaning = getDhikrMeaning(dhikr, 'en', { ...translation, id: 'unknown' });

    expect(meaning).toBe(getBundledEntry('en-sahih', 2, 201));
    expect(hasWholeVerseMeaning(dhikr, 'unknown')).toBe(true);
  });

  it('has a known first word in Saheeh International', () => {
    expect(excerpts.filter((dhikr) => hasWholeVerseMeaning(dhikr, 'en-sahih'))).toEqual([]);
  });
});

describe('the meaning of a passage', () => {
  it('has the basmala on its own line', () => {
    expect(getMeaning('morning-al-ikhlas').split('\n')[0]).toBe(getBundledEntry('en-sahih', 1, 1));
  });

  it('loses a quotation mark whose pair is outside the passage', () => {
    expect(getMeaning('quranic-supplications-righteous-child')).not.toContain('"');
  });

  it('keeps the paired quotation marks of whole verses', () => {
    expect(getMeaning('morning-al-ikhlas')).toMatch(/Say, ".+"$/);
  });

  it('ends with a full stop in place of a comma', () => {
    expect(getMeaning('quranic-supplications-believers')).toMatch(/the Fire\.$/);
  });
});
