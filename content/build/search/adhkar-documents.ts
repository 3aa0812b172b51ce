import { listAllAdhkar } from '../../src/adhkar/catalog';
import {
  getCategoryTitle,
  getDhikrTitle,
  listCategoryKeywords,
  listDhikrKeywords,
} from '../../src/adhkar/localized-texts';
import { listPassageVerses, resolveDhikrText } from '../../src/adhkar/resolve-text';
import { FIELD_WEIGHTS } from '../../src/adhkar/search-adhkar';
import { getDhikrMeaning, getDhikrTransliteration, type PassageTranslation } from '../../src/adhkar/segments';
import { getVerseEntry } from '../../src/editions/edition-text';
import { getSurah } from '../../src/quran/surahs';
import type { AdhkarPhraseFile } from '../../src/search/index-files';
import { createWordAnalyzer, listSearchedLanguages, splitWords } from '../../src/search/language-rules';
import { createPhraseIndex } from '../../src/search/phrase-index';
import type { SearchField } from '../../src/search/word-index';
import { localizeText } from '../../src/text/localize-text';
import { CATEGORY_IDS, PERSONAL_CATEGORY_ID, type Dhikr } from '../../src/types/adhkar';
import type { EditionText } from '../../src/types/edition';
import type { Language } from '../../src/types/language';

// A list of fields has one element for each entry of `listAllAdhkar`.

/** What a title or keyword loses for each further word in it, and a keyword for each keyword before it. */
const PENALTY_PER_WORD = 4;
const PENALTY_PER_POSITION = 2;
/** The first keyword ranks like a title of three words. */
const FIRST_KEYWORD_POSITION = 4;
const MAX_PENALTY = 35;

/** Returns the Arabic of `dhikr`, and a Quran passage also in the spelling of `modernTexts`. */
function getArabicText(dhikr: Dhikr, modernTexts: EditionText): string {
  const { plainText } = resolveDhikrText(dhikr);
  if (dhikr.kind !== 'quran') return plainText;
  const getText = (surah: number, ayah: number): string => getVerseEntry(modernTexts, { surah, ayah });
  const verses = listPassageVerses(dhikr.passage, getText, dhikr.passage.firstWord?.text);
  return [plainText, ...verses.map(({ text }) => text)].join(' ');
}

export function listArabicFields(modernTexts: EditionText): SearchField[] {
  return listAllAdhkar().map((dhikr) => ({
    text: getArabicText(dhikr, modernTexts),
    weight: FIELD_WEIGHTS.text,
  }));
}

export function listLanguageFields(
  language: Language,
  translation: PassageTranslation | null,
): SearchField[][] {
  const { fillerWords } = createWordAnalyzer(language);
  const createTopicField = (text: string, position: number): SearchField => {
    const furtherWords = splitWords(text)
      .filter((word) => !fillerWords.has(word))
      .slice(1);
    const penalty = furtherWords.length * PENALTY_PER_WORD + position * PENALTY_PER_POSITION;
    return { text, weight: FIELD_WEIGHTS.topic - Math.min(penalty, MAX_PENALTY) };
  };
  return listAllAdhkar().map((dhikr) => {
    const surahName =
      dhikr.kind === 'quran' ? localizeText(getSurah(dhikr.passage.surah).name, language) : '';
    return [
      createTopicField(getDhikrTitle(dhikr, language), 0),
      ...listDhikrKeywords(dhikr, language).map((keyword, index) =>
        createTopicField(keyword, FIRST_KEYWORD_POSITION + index),
      ),
      {
        text: [surahName, ...listCategoryKeywords(dhikr.categoryId, language)].join(' '),
        weight: FIELD_WEIGHTS.context,
      },
      { text: getDhikrMeaning(dhikr, language, translation), weight: FIELD_WEIGHTS.text },
    ];
  });
}

/** Returns a document for each of `CATEGORY_IDS`. */
export function listCategoryDocuments(language: Language): SearchField[][] {
  return CATEGORY_IDS.map((id) => {
    const keywords =
      id === PERSONAL_CATEGORY_ID
        ? []
        : listSearchedLanguages(language).flatMap((code) => listCategoryKeywords(id, code));
    return [
      { text: getCategoryTitle(id, language), weight: FIELD_WEIGHTS.topic },
      { text: keywords.join(' '), weight: FIELD_WEIGHTS.context },
    ];
  });
}

export function createAdhkarPhraseFile(
  modernTexts: EditionText,
  transliteration: EditionText,
): AdhkarPhraseFile {
  const adhkar = listAllAdhkar();
  const wordingIds = adhkar.map(({ wordingId }) => wordingId);
  return {
    ids: adhkar.map(({ id }) => id),
    wordingIndexes: wordingIds.map((wordingId) => wordingIds.indexOf(wordingId)),
    phrases: createPhraseIndex(
      adhkar.map(
        (dhikr) => `${getArabicText(dhikr, modernTexts)} ${getDhikrTransliteration(dhikr, transliteration)}`,
      ),
    ),
  };
}
