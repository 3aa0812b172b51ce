import { normalizeSearchText } from '../text/normalize';
import type { EditionText } from '../types/edition';
import type { Pagination } from '../types/mushaf';
import type { Surah, VerseMatch, VerseReference } from '../types/quran';
import { getPageStart, isValidPage, isValidReference } from './positions';
import { AYAT_AL_KURSI } from './quran-format';
import { searchSurahs, toNameKey } from './search-surahs';
import { findVerseMatches, MAX_QUERY_LENGTH } from './search-verses';
import { listSurahs } from './surahs';

const SURAH_PREFIX = /^(?:s(?:u|oo)ra[ht]?|سوره) /;
const PAGE_QUERY = /^(?:page|صفحه|الصفحه) (\d+)$/;
/** The surah is the last number before the verse ("al baqarah 2 255"), or else a name. */
const VERSE_QUERY = /^(?:\D+ (?=\d+ \d+$))?(.+?) (?:(?:verse|ayah?|ayat|ايه|الايه) )?(\d+)$/;
const AYAT_AL_KURSI_KEY = /^(?:aia[ht]?[aiu]l|aiat|ايه|ايت)?(?:(?:al)?kursi|الكرسي)$/;

/** The query has a number that is out of range. */
export type RangeViolation = { kind: 'surah' | 'page' } | { kind: 'ayah'; surah: Surah };

export interface QuranSearchResult {
  surahs: Surah[];
  /** The verse that the query names. */
  reference: VerseReference | null;
  verses: VerseMatch[];
  rangeViolation: RangeViolation | null;
}

const EMPTY_RESULT: QuranSearchResult = { surahs: [], reference: null, verses: [], rangeViolation: null };

function isNumber(text: string): boolean {
  return /^\d+$/.test(text);
}

function findSurah(numberOrName: string): Surah | undefined {
  return isNumber(numberOrName) ? listSurahs()[Number(numberOrName) - 1] : searchSurahs(numberOrName)[0];
}

/** Resolves "36", "2 255", "baqarah 255" and "page 50". Returns null for any other `normalizedQuery`. */
function resolveNumbers(normalizedQuery: string, pagination?: Pagination): Partial<QuranSearchResult> | null {
  const [, pageText] = PAGE_QUERY.exec(normalizedQuery) ?? [];
  if (pageText !== undefined) {
    const page = Number(pageText);
    return isValidPage(page, pagination)
      ? { reference: getPageStart(page, pagination) }
      : { rangeViolation: { kind: 'page' } };
  }

  const [, surahText = normalizedQuery, ayahText] = VERSE_QUERY.exec(normalizedQuery) ?? [];
  if (ayahText === undefined && !isNumber(surahText)) return null;
  const surah = findSurah(surahText);
  if (surah === undefined) return isNumber(surahText) ? { rangeViolation: { kind: 'surah' } } : null;
  if (ayahText === undefined) return { surahs: [surah] };
  const reference = { surah: surah.number, ayah: Number(ayahText) };
  return isValidReference(reference) ? { reference } : { rangeViolation: { kind: 'ayah', surah } };
}

/** Searches references, surah names and verse text with one `query`. */
export function searchQuran(
  query: string,
  translation: EditionText,
  pagination?: Pagination,
): QuranSearchResult {
  if (query.length > MAX_QUERY_LENGTH) return EMPTY_RESULT;
  const normalizedQuery = normalizeSearchText(query).replace(SURAH_PREFIX, '');
  const result = resolveNumbers(normalizedQuery, pagination) ?? {
    surahs: searchSurahs(normalizedQuery),
    reference: AYAT_AL_KURSI_KEY.test(toNameKey(normalizedQuery)) ? AYAT_AL_KURSI : null,
    verses: findVerseMatches(query, translation),
  };
  return { ...EMPTY_RESULT, ...result };
}
