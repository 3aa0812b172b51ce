import type { SearchQuery } from '../../search/search-query';
import { toNameKey } from '../../search/spelling';
import { normalizeDigits } from '../../text/normalize';
import type { Pagination } from '../../types/mushaf';
import type { Surah, VerseReference } from '../../types/quran';
import { getJuzNumber, getJuzStart, getPageStart, getQuarterStart, isValidReference } from '../positions';
import { JUZ_COUNT, QUARTER_COUNT, QUARTERS_PER_HIZB } from '../quran-format';
import { isTranslatedText, type VerseSearchIndex } from '../search-verses';
import { listSurahs, loadQuranMetadata } from '../surahs';
import { listReferences } from './list-references';
import { listNameKeys } from './name-index';
import type { ReferenceWords } from './reference-words';
import { findSurahsByName, type SurahIndex } from './search-surahs';

const DIVISIONS = ['juz', 'hizb', 'page'] as const;
type Division = (typeof DIVISIONS)[number];

const RANGE_WORDS = 'to|a|à|au|ile|sampai|hingga|إلى|الى|الي|تا|سے|سي|থেকে';
/** The last two numbers of the query are a range. */
const RANGE = new RegExp(`\\d\\s*(?:[-‐–—~]|${RANGE_WORDS})\\s*\\d+\\D*$`, 'i');
const TRAILING_RANGE_WORD = new RegExp(`(?:^| )(?:${RANGE_WORDS})$`);

/** The query has a number that is out of range. */
export type RangeViolation = { kind: 'surah' | Division; count: number } | { kind: 'ayah'; surah: Surah };

export interface ResolvedReference {
  surahs?: Surah[];
  passage?: VerseReference[];
  rangeViolation?: RangeViolation;
}

interface ReferenceContext {
  index: VerseSearchIndex;
  surahIndex: SurahIndex;
  pagination: Pagination;
}

function resolveDivision(kind: Division, number: number, pagination: Pagination): ResolvedReference {
  const { count, getStart } = {
    juz: { count: JUZ_COUNT, getStart: () => getJuzStart(number) },
    hizb: {
      count: QUARTER_COUNT / QUARTERS_PER_HIZB,
      getStart: () => getQuarterStart((number - 1) * QUARTERS_PER_HIZB + 1),
    },
    page: { count: pagination.pageStartIndexes.length, getStart: () => getPageStart(number, pagination) },
  }[kind];
  return number >= 1 && number <= count ? { passage: [getStart()] } : { rangeViolation: { kind, count } };
}

/** A juz is named after its first words, as "amma" is, or after a surah that ends in it. */
function findNamedJuz(name: string, { index, surahIndex }: ReferenceContext): number | undefined {
  const key = toNameKey(name);
  const juzIndex = loadQuranMetadata().juzStartIndexes.findIndex((verseIndex) =>
    [index.arabic, index.transliteration].some(({ phrases }) =>
      phrases.soundKeys[verseIndex]?.startsWith(key),
    ),
  );
  if (juzIndex !== -1) return juzIndex + 1;
  const {
    surahs: [surah],
    isWholeName,
  } = findSurahsByName(surahIndex, listNameKeys(name), false);
  return surah && isWholeName ? getJuzNumber({ surah: surah.number, ayah: surah.verseCount }) : undefined;
}

/** Several other words beside a number make the query a text, such as a pasted verse with the word حزب. */
function findDivisionNumber(
  division: Division,
  { labels, numbers, name }: ReferenceWords,
  context: ReferenceContext,
): number | undefined {
  if (numbers.length > 0) return name.includes(' ') ? undefined : numbers[0];
  if (division !== 'juz') return undefined;
  if (labels.has('first')) return 1;
  if (labels.has('last')) return JUZ_COUNT;
  return name === '' ? undefined : findNamedJuz(name, context);
}

/** A range that runs past the surah ends with it. */
function resolveVerses(surah: Surah, firstAyah: number, lastAyah = firstAyah): ResolvedReference {
  if (!isValidReference({ surah: surah.number, ayah: firstAyah }))
    return { rangeViolation: { kind: 'ayah', surah } };
  const endAyah = Math.max(firstAyah, Math.min(lastAyah, surah.verseCount));
  return { passage: listReferences(surah.number, firstAyah, endAyah) };
}

/** Resolves "36", "2:255" and "2:285-286". */
function resolveNumbers([surahNumber = 0, firstAyah, lastAyah]: number[]): ResolvedReference {
  const surah = listSurahs()[surahNumber - 1];
  if (surah === undefined) return { rangeViolation: { kind: 'surah', count: listSurahs().length } };
  return firstAyah === undefined ? { surahs: [surah] } : resolveVerses(surah, firstAyah, lastAyah);
}

/** Resolves a query with a number or a division. Returns null for any other. */
export function resolveReference(
  query: SearchQuery,
  words: ReferenceWords,
  context: ReferenceContext,
): ResolvedReference | null {
  const { labels, numbers } = words;
  const division = DIVISIONS.find((kind) => labels.has(kind));
  if (division) {
    const number = findDivisionNumber(division, words, context);
    return number === undefined ? null : resolveDivision(division, number, context.pagination);
  }

  const [firstNumber, secondNumber] = numbers;
  if (firstNumber === undefined) return null;
  const isRange = RANGE.test(normalizeDigits(query.input));
  const name = isRange ? words.name.replace(TRAILING_RANGE_WORD, '') : words.name;
  const isVerseCount = labels.has('first') || labels.has('last');
  if (name === '') return isVerseCount ? null : resolveNumbers(numbers);

  const [surah] = findSurahsByName(
    context.surahIndex,
    listNameKeys(name),
    labels.has('surah') || !isTranslatedText(context.index, query),
  ).surahs;
  if (surah === undefined) return null;
  if (labels.has('first')) return resolveVerses(surah, 1, firstNumber);
  if (labels.has('last'))
    return resolveVerses(surah, Math.max(1, surah.verseCount - firstNumber + 1), surah.verseCount);
  // "Al-Baqarah 2:255" has the surah's number too.
  if (numbers.length > (isRange ? 2 : 1)) return resolveNumbers(numbers);
  const verses = resolveVerses(surah, firstNumber, secondNumber);
  // The number in "Yasin 36" can be the surah's own.
  if (isRange || labels.has('verse') || firstNumber !== surah.number) return verses;
  return { surahs: [surah], passage: verses.passage ?? [] };
}
