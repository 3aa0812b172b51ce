import fc from 'fast-check';

import { getBundledEntry, getBundledText } from '../editions/test/bundled-texts';
import { nodeContentReader } from '../files/node-content-reader';
import { toVerseReference } from './positions';
import { searchQuran } from './search-quran';
import { findVerseMatches, listMatchRanges, searchVerses } from './search-verses';
import { listSurahs } from './surahs';
import { getStandardText, getVerse } from './verses';

const translation = getBundledText('en-sahih');
const getTranslation = (surah, ayah) => getBundledEntry('en-sahih', surah, ayah);
const listVerseKeys = (query) =>
  findVerseMatches(query, translation).map(({ surah, ayah }) => `${surah}:${ayah}`);

function listHighlights(query, surah, ayah) {
  const match = findVerseMatches(query, translation).find(
    (verse) => verse.surah === surah && verse.ayah === ayah,
  );
  const text = match.field === 'text' ? getVerse(surah, ayah).text : getTranslation(surah, ayah);
  return listMatchRanges(match).map(({ start, end }) => text.slice(start, end));
}

describe('surah names', () => {
  it.each(['yasin', 'Yaseen', 'ya-sin', 'يس', '36', '٣٦', ' Surah Yā Sīn ', 'سورة ياسين'])(
    'ranks surah 36 first for "%s"',
    (query) => {
      expect(searchQuran(query, translation).surahs[0].number).toBe(36);
    },
  );

  it.each(['baqara', 'al baqarah', 'albaqarah', 'البقره', 'بقرة', 'cow'])(
    'ranks surah 2 first for "%s"',
    (query) => {
      expect(searchQuran(query, translation).surahs[0].number).toBe(2);
    },
  );

  it.each(['en', 'ar'])('ranks each surah first for its own %s name', (language) => {
    const misranked = listSurahs().filter(
      (surah) => searchQuran(surah.name[language], translation).surahs[0] !== surah,
    );

    expect(misranked).toEqual([]);
  });
});

describe('references', () => {
  it.each([
    '2:255',
    '2 255',
    '٢:٢٥٥',
    '2.255',
    'baqarah 255',
    'Al-Baqarah 2:255',
    'سورة البقرة آية ٢٥٥',
    'ayatul kursi',
    'Ayat al-Kursi',
    'آية الكرسي',
  ])('resolves "%s" to 2:255', (query) => {
    expect(searchQuran(query, translation).reference).toEqual({ surah: 2, ayah: 255 });
  });

  it('resolves a page to its first verse', () => {
    expect(searchQuran('page 562', translation).reference).toEqual({ surah: 67, ayah: 1 });
  });

  it.each([
    ['2:300', 'ayah'],
    ['2:0', 'ayah'],
    ['115', 'surah'],
    ['0:1', 'surah'],
    ['صفحة ٦٠٥', 'page'],
  ])('reports that "%s" has its %s out of range', (query, kind) => {
    expect(searchQuran(query, translation).rangeViolation.kind).toBe(kind);
  });
});

describe('verse text', () => {
  it.each([
    ['آمنوا بالله ورسوله', '4:136'],
    ['آمنوا بالله ورسوله', '57:7'],
    ['الصلاة', '2:3'],
    ['الصلوة', '2:3'],
    ['السموات', '2:255'],
    ['السماوات', '2:255'],
    ['ياأيها الناس', '2:21'],
    ['يا أيها الناس', '2:21'],
    ['داود', '38:26'],
    ['اسحق', '2:133'],
    ['رؤوف رحيم', '9:128'],
    ['مسؤولا', '17:34'],
    ['الرحمان', '55:1'],
    ['WITH HARDSHIP', '94:6'],
    ['quran', '2:185'],
    ['prayer patience', '2:45'],
  ])('finds "%s" in %s', (query, verseKey) => {
    expect(listVerseKeys(query)).toContain(verseKey);
  });

  it('does not read a modern word as the Uthmani spelling of another', () => {
    expect(listVerseKeys('ملك')).not.toContain('1:4');
  });

  it.each([
    ['display text', (surah, ayah) => getVerse(surah, ayah).text],
    ['standard text', getStandardText],
    ['translation', getTranslation],
  ])('finds a verse from the first words of its %s', (_name, getText) => {
    fc.assert(
      fc.property(
        fc.nat(6235).map(toVerseReference),
        fc.integer({ min: 2, max: 200 }),
        ({ surah, ayah }, wordCount) => {
          const query = getText(surah, ayah).split(' ').slice(0, wordCount).join(' ');

          expect(listVerseKeys(query)).toContain(`${surah}:${ayah}`);
        },
      ),
    );
  });

  it.each(['', '(', '.*', '\\', 'a'.repeat(10_000), 'الله '.repeat(2000)])(
    'returns an empty result for invalid query %#',
    (query) => {
      expect(searchQuran(query, translation)).toEqual({
        surahs: [],
        reference: null,
        verses: [],
        rangeViolation: null,
      });
    },
  );
});

describe('listMatchRanges', () => {
  it('selects the Uthmani words of a modern query', () => {
    const expectedText = getVerse(2, 21).text.split(' ').slice(0, 2).join(' ');

    expect(listHighlights('يا أيها الناس', 2, 21).join('')).toBe(expectedText);
  });

  it('selects each word of a query that is not a phrase of the translation', () => {
    expect(listHighlights('prayer patience', 2, 45)).toEqual(['patience', 'prayer']);
  });
});

it('searches the corrected translation through a content reader', async () => {
  expect(await searchVerses('are our gods better', nodeContentReader)).toMatchObject([
    { surah: 43, ayah: 58 },
  ]);
});
