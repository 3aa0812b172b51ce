import { nodeContentReader } from '../files/node-content-reader';
import { loadLanguagePack } from '../text/language-packs';
import { loadQuranSearchIndex, searchQuran } from './search-quran';
import { createSurahIndex, searchSurahs } from './search/search-surahs';
import { listSurahs } from './surahs';

let search;
const listPassageKeys = (query) => search(query).passage.map(({ surah, ayah }) => `${surah}:${ayah}`);

beforeAll(async () => {
  const index = await loadQuranSearchIndex('en', nodeContentReader);
  search = (query) => searchQuran(index, index.parseQuery(query));
});

describe('surah names', () => {
  it.each([
    'yasin',
    'Yaseen',
    'ya-sin',
    'Yassine',
    'Yasin Suresi',
    'يس',
    '36',
    '٣٦',
    ' Surah Yā Sīn ',
    'سورۃ ياسين',
  ])('ranks surah 36 first for "%s"', (query) => {
    expect(search(query).surahs[0].number).toBe(36);
  });

  it.each(['baqara', 'al baqarah', 'albaqarah', 'Bakara', 'Al-Baqoroh', 'baqarha', 'البقره', 'بقرة', 'cow'])(
    'ranks surah 2 first for "%s"',
    (query) => {
      expect(search(query).surahs[0].number).toBe(2);
    },
  );

  it.each([
    ['Al-Kahfi', 18],
    ['Asy-Syams', 91],
    ['Kevser', 108],
    ['Şûrâ', 42],
    ['Ach-Charh', 94],
    ['Surah Rehman', 55],
    ['Suratul Mulk', 67],
  ])('ranks the regional spelling "%s" as surah %i', (query, expectedNumber) => {
    expect(search(query).surahs[0].number).toBe(expectedNumber);
  });

  it.each(['en', 'ar'])('ranks each surah first for its own %s name', (language) => {
    const misranked = listSurahs().filter((surah) => search(surah.name[language]).surahs[0] !== surah);

    expect(misranked).toEqual([]);
  });

  it.each([
    ['bn', 'সূরা ইয়াসীন', 36],
    ['ur', 'سورۃ کہف', 18],
    ['fr', 'Sourate La Vache', 2],
  ])('finds a surah in %s from "%s"', async (language, query, expectedNumber) => {
    await loadLanguagePack(language, nodeContentReader);

    expect(searchSurahs(createSurahIndex(language), query)[0].number).toBe(expectedNumber);
  });

  it('does not read an English word as a misspelled name', () => {
    expect(search('milk').surahs).toEqual([]);
  });

  it.each(['tarawih', 'shaytan', 'hidayah'])('does not match "%s" by its few consonants', (query) => {
    expect(search(query).surahs).toEqual([]);
  });
});

describe('references', () => {
  it.each([
    '2:255',
    '2 255',
    '٢:٢٥٥',
    '2.255',
    'Q2:255',
    'baqarah 255',
    'Al-Baqarah 2:255',
    'surah 2 verse 255',
    'verse 255 of surah 2',
    'سورة البقرة آية ٢٥٥',
    'Bakara suresi 255. ayet',
    'ayatul kursi',
    'Ayat al-Kursi',
    'Ayetel Kürsi',
    'آية الكرسي',
    'the throne verse',
  ])('resolves "%s" to 2:255', (query) => {
    expect(listPassageKeys(query)).toEqual(['2:255']);
  });

  it.each([
    '2:285-286',
    'baqarah 285–286',
    'Al-Baqarah 2:285-286',
    'baqarah 285 to 300',
    'البقرة من ٢٨٥ إلى ٢٨٦',
    'last two verses of Al-Baqarah',
    'خواتيم سورة البقرة',
    'Amenerrasulü',
  ])('resolves "%s" to 2:285 and 2:286', (query) => {
    expect(listPassageKeys(query)).toEqual(['2:285', '2:286']);
  });

  it.each(['24 hour', 'ألا إن حزب الله هم المفلحون ٢٢'])('does not read "%s" as a reference', (query) => {
    expect(listPassageKeys(query)).toEqual([]);
  });

  it('reads a range after a name as verses of that surah', () => {
    expect(listPassageKeys('baqarah 1-3')).toEqual(['2:1', '2:2', '2:3']);
  });

  it.each(['juz 30', 'para30', '30. cüz', 'جزء عم', 'Juz Amma', 'الجزء الثلاثون', 'hizb 59', 'page 582'])(
    'resolves "%s" to its first verse',
    (query) => {
      expect(listPassageKeys(query)).toEqual(['78:1']);
    },
  );

  it.each([
    ['2:300', 'ayah'],
    ['2:0', 'ayah'],
    ['115', 'surah'],
    ['0:1', 'surah'],
    ['juz 31', 'juz'],
    ['hizb 61', 'hizb'],
    ['صفحة ٦٠٥', 'page'],
  ])('reports that "%s" has its %s out of range', (query, kind) => {
    expect(search(query).rangeViolation.kind).toBe(kind);
  });
});

it.each(['', '(', '.*', '\\', 'a'.repeat(10_000), 'الله '.repeat(2000)])(
  'returns an empty result for invalid query %#',
  (query) => {
    expect(search(query)).toMatchObject({
      surahs: [],
      passage: [],
      verses: { verseIndexes: [] },
      rangeViolation: null,
    });
  },
);
