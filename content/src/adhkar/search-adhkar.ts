import { getSearchText } from '../quran/search-verses';
import { getSurah } from '../quran/surahs';
import { listVerses } from '../quran/verses';
import { normalizeSearchText } from '../text/normalize';
import { ADHKAR_CATEGORY_IDS, type AdhkarCategoryId, type Dhikr, type QuranPassage } from '../types/adhkar';
import type { EditionText } from '../types/edition';
import { listAdhkar } from './catalog';
import { getDhikrTitle } from './localized-texts';
import { resolveDhikrText, sliceFromWord } from './resolve-text';
import { getDhikrMeaning, getDhikrTransliteration, type PassageTranslation } from './segments';

const MAX_QUERY_LENGTH = 2000;

/** A shorter folded query occurs by chance across word boundaries. */
const MIN_FOLDED_QUERY_LENGTH = 6;

/** Spaces, and the letters that Arabic spellings of one word differ in: alif and standalone hamza. */
const FOLDED_CHARACTERS = /[ \u0627\u0621]/g;

export interface SearchDocument {
  /** Normalized, with a leading space. */
  title: string;
  /** The normalized title and body, with a leading space. */
  text: string;
  foldedText: string;
}

type DocumentTest = (document: SearchDocument) => boolean;

type DhikrDocument = SearchDocument & { dhikr: Dhikr };

/** The texts that the Quran passages are searched in, besides the Arabic. Null until they are loaded. */
export interface SearchedEditions {
  translation: PassageTranslation | null;
  transliteration: EditionText | null;
}

const indexesByEditions = new WeakMap<SearchedEditions, Partial<Record<AdhkarCategoryId, DhikrDocument[]>>>();

/** Equates spellings such as "subhaan allah" and "subhanallah", or "kareem" and "karim". */
function foldSpelling(normalizedText: string): string {
  return normalizedText
    .replace(FOLDED_CHARACTERS, '')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/([a-z])\1+/g, '$1');
}

/** Normalizes a text once, for any number of queries. */
export function createSearchDocument(body: string, title = ''): SearchDocument {
  const text = ` ${normalizeSearchText(`${title} ${body}`)}`;
  return { title: ` ${normalizeSearchText(title)}`, text, foldedText: foldSpelling(text) };
}

/** Latin text matches at the start of a word. Arabic matches anywhere, because particles join their word. */
function toSubstring(normalizedText: string): string {
  return /^[a-z]/.test(normalizedText) ? ` ${normalizedText}` : normalizedText;
}

/** Returns the ways in which a document can match `query`, best first. */
function createDocumentTests(query: string): DocumentTest[] {
  const normalizedQuery = query.length > MAX_QUERY_LENGTH ? '' : normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const phrase = toSubstring(normalizedQuery);
  const words = normalizedQuery.split(' ').map(toSubstring);
  const foldedQuery = foldSpelling(normalizedQuery);
  return [
    ({ title }) => title.includes(phrase),
    ({ text }) => text.includes(phrase),
    ({ foldedText }) => foldedQuery.length >= MIN_FOLDED_QUERY_LENGTH && foldedText.includes(foldedQuery),
    ({ text }) => words.every((word) => text.includes(word)),
  ];
}

/** Returns the names of the surah, and `passage` in modern spelling. */
function listPassageSearchTexts({ surah, firstAyah, lastAyah, firstWord }: QuranPassage): string[] {
  const { name } = getSurah(surah);
  const verseTexts = listVerses(surah, firstAyah, lastAyah).map(({ ayah }) => getSearchText(surah, ayah));
  return [name.en, name.ar, sliceFromWord(verseTexts.join(' '), firstWord?.text ?? 1)];
}

function createDhikrDocument(
  dhikr: Dhikr,
  { translation, transliteration }: SearchedEditions,
): DhikrDocument {
  const { plainText } = resolveDhikrText(dhikr);
  const passageTexts = dhikr.kind === 'quran' ? listPassageSearchTexts(dhikr.passage) : [];
  const body = [
    plainText,
    getDhikrMeaning(dhikr, 'en', translation),
    getDhikrTransliteration(dhikr, transliteration),
    ...passageTexts,
  ].join(' ');
  return {
    ...createSearchDocument(body, `${getDhikrTitle(dhikr, 'en')} ${getDhikrTitle(dhikr, 'ar')}`),
    dhikr,
  };
}

/** Returns the documents of `categoryId`. The first call builds them, and loads the surahs that they quote. */
export function indexCategory(categoryId: AdhkarCategoryId, editions: SearchedEditions): DhikrDocument[] {
  const index = indexesByEditions.get(editions) ?? {};
  indexesByEditions.set(editions, index);
  return (index[categoryId] ??= listAdhkar(categoryId).map((dhikr) => createDhikrDocument(dhikr, editions)));
}

/** Returns a predicate that applies the matching rules of `searchAdhkar` to a text outside the catalog. */
export function createQueryMatcher(query: string): DocumentTest {
  const tests = createDocumentTests(query);
  return (document) => tests.some((test) => test(document));
}

/** Returns every entry whose title, Arabic, meaning or transliteration matches `query`, best first. */
export function searchAdhkar(query: string, editions: SearchedEditions): Dhikr[] {
  const tests = createDocumentTests(query);
  if (tests.length === 0) return [];
  const documents = ADHKAR_CATEGORY_IDS.flatMap((categoryId) => indexCategory(categoryId, editions));
  return [...new Set(tests.flatMap((test) => documents.filter(test)))].map(({ dhikr }) => dhikr);
}
