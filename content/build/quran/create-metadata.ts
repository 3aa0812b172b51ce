import { getListsOfRiwaya, surahNamesEn } from 'quran-meta';

import {
  JUZ_COUNT,
  QUARTER_COUNT,
  SURAH_COUNT,
  VERSE_COUNT,
  type QuranMetadata,
} from '../../src/quran/quran-format';
import { PAGE_COUNT, type Surah } from '../../src/types/quran';
import { listPageStartIndexes } from '../mushaf/madinah-placement';
import { assertCount, readSourceJson, resolveVerifiedSource, SOURCES } from './sources';

const SAJDA_COUNT = 15;

/** By verse ID. The source starts a quarter at 15:50, and the mushaf has its mark at 15:49. */
const QUARTER_CORRECTIONS: Record<number, number> = { 1852: 1851 };

/** The usual English forms, where the sources have another. */
const NAME_OVERRIDES: Record<number, string> = { 3: "Ali 'Imran", 20: 'Taha', 36: 'Yasin' };
const MEANING_OVERRIDES: Record<number, string> = {
  3: 'The Family of Imran',
  10: 'Jonah',
  20: 'Ta Ha',
  36: 'Ya Sin',
  38: 'The Letter Sad',
  50: 'The Letter Qaf',
  97: 'The Decree',
  103: 'The Declining Day',
  113: 'The Daybreak',
};

interface SourceSurah {
  number: number;
  name: string;
  englishName: string;
  revelationType: 'Meccan' | 'Medinan';
  versesCount: number;
}

function toSurah({ number, name, englishName, revelationType, versesCount }: SourceSurah): Surah {
  // The source omits the "h" of a final ta marbuta: "Al-Baqara".
  const transliteratedName = name.endsWith('ة') ? `${englishName}h` : englishName;
  return {
    number,
    name: { en: NAME_OVERRIDES[number] ?? transliteratedName, ar: name },
    meaning: MEANING_OVERRIDES[number] ?? String(surahNamesEn[number]?.[1]),
    verseCount: versesCount,
    revelation: revelationType === 'Meccan' ? 'meccan' : 'medinan',
  };
}

/** Converts the one-based verse IDs of quran-meta, and drops the sentinel at each end of its lists. */
function toVerseIndexes(verseIds: readonly number[]): number[] {
  return verseIds.filter((id) => id >= 1 && id <= VERSE_COUNT).map((id) => id - 1);
}

export function createMetadata(): QuranMetadata {
  resolveVerifiedSource(SOURCES.metadata);
  const lists = getListsOfRiwaya('Hafs');
  const metadata: QuranMetadata = {
    surahs: readSourceJson<SourceSurah[]>(SOURCES.surahNames).map(toSurah),
    surahStartIndexes: toVerseIndexes(lists.SurahList.map(([firstVerseId]) => firstVerseId)),
    juzStartIndexes: toVerseIndexes(lists.JuzList),
    quarterStartIndexes: toVerseIndexes(lists.HizbQuarterList.map((id) => QUARTER_CORRECTIONS[id] ?? id)),
    rukuStartIndexes: toVerseIndexes(lists.RukuList),
    pageStartIndexes: listPageStartIndexes(),
    pageStartIndexes1405: toVerseIndexes(lists.PageList),
    sajdaIndexes: toVerseIndexes(lists.SajdaList),
  };
  assertCount('surahs', metadata.surahs.length, SURAH_COUNT);
  assertCount('juz', metadata.juzStartIndexes.length, JUZ_COUNT);
  assertCount('hizb quarters', metadata.quarterStartIndexes.length, QUARTER_COUNT);
  assertCount('pages', metadata.pageStartIndexes.length, PAGE_COUNT);
  assertCount('sajda verses', metadata.sajdaIndexes.length, SAJDA_COUNT);
  for (const { number, verseCount } of metadata.surahs) {
    assertCount(`verses in surah ${number}`, verseCount, Number(lists.SurahList[number]?.[1]));
  }
  return metadata;
}
