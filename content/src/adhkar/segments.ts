import { getVerseEntry } from '../editions/edition-text';
import { getBasmala } from '../quran/embedded-verses';
import type { Dhikr, DhikrSegment, QuranDhikr, QuranPassage } from '../types/adhkar';
import type { EditionText } from '../types/edition';
import type { Language } from '../types/language';
import { listPhraseMeanings } from './localized-texts';
import { hasBasmala, listDisplayVerses, listPassageVerses } from './resolve-text';

const QUOTATION_MARKS = /"|^'|'(?=[" ]*$)/g;
const WITHHELD_VERSE_MARK = '[…]';

/** The edition from which a Quran passage takes its meaning. */
export interface PassageTranslation {
  id: string;
  text: EditionText;
}

/** By translation ID, then by `wordingId`: the 1-based number of the word at which an excerpt starts. */
const FIRST_WORD_LOADERS: Record<string, () => Record<string, number>> = {
  'en-sahih': () => require('../../adhkar/first-words/en-sahih.json'),
};

function findFirstWordNumber({ wordingId }: QuranDhikr, translationId: string): number | undefined {
  return FIRST_WORD_LOADERS[translationId]?.()[wordingId];
}

/** True if the Arabic starts inside a verse, and the meaning in `translationId` covers the whole verse. */
export function hasWholeVerseMeaning(dhikr: Dhikr, translationId: string): boolean {
  return (
    dhikr.kind === 'quran' &&
    dhikr.passage.firstWord !== undefined &&
    findFirstWordNumber(dhikr, translationId) === undefined
  );
}

function listPassageTexts(
  passage: QuranPassage,
  editionText: EditionText,
  firstWordNumber?: number,
): string[] {
  const getText = (surah: number, ayah: number): string =>
    getVerseEntry(editionText, { surah, ayah }) || WITHHELD_VERSE_MARK;
  const texts = listPassageVerses(passage, getText, firstWordNumber).map(({ text }) => text);
  return hasBasmala(passage) ? [getText(1, 1), ...texts] : texts;
}

/** Removes the punctuation that ties `meanings` to a quotation or sentence outside their passage. */
function trimOuterPunctuation(meanings: string[], startsInsideVerse: boolean): string[] {
  const hasUnpairedQuotationMark = meanings.join('').split('"').length % 2 === 0;
  return meanings
    .map((meaning) =>
      startsInsideVerse || hasUnpairedQuotationMark ? meaning.replace(QUOTATION_MARKS, '').trim() : meaning,
    )
    .map((meaning, index) => (index === meanings.length - 1 ? meaning.replace(/,$/, '.') : meaning));
}

/** Returns the Arabic phrase by phrase, or the basmala and then verse by verse. */
export function listSegments(dhikr: Dhikr): DhikrSegment[] {
  if (dhikr.kind === 'hadith') {
    return dhikr.phrases.map(({ text, isFollowedByNeed = false }) => ({
      kind: 'phrase',
      text,
      isFollowedByNeed,
    }));
  }
  const verses = listDisplayVerses(dhikr.passage).map((verse): DhikrSegment => ({ kind: 'verse', ...verse }));
  return hasBasmala(dhikr.passage) ? [{ kind: 'basmala', text: getBasmala().text }, ...verses] : verses;
}

/** Returns one transliteration for each segment of `listSegments`. A passage has none while its edition is null. */
export function listSegmentTransliterations(
  dhikr: Dhikr,
  quranTransliteration: EditionText | null,
): string[] {
  if (dhikr.kind === 'hadith') return dhikr.phrases.map(({ transliteration }) => transliteration);
  if (quranTransliteration === null) return [];
  const { firstWord } = dhikr.passage;
  return listPassageTexts(dhikr.passage, quranTransliteration, firstWord?.transliteration).map(
    (text, index) =>
      index === 0 && firstWord !== undefined ? text.replace(/^\S+/, firstWord.spelling) : text,
  );
}

/** Returns one meaning for each segment: a hadith's in `language`, a Quran passage's from `translation` unless that is null. */
export function listSegmentMeanings(
  dhikr: Dhikr,
  language: Language,
  translation: PassageTranslation | null,
): string[] {
  if (dhikr.kind === 'hadith') return listPhraseMeanings(dhikr, language);
  if (translation === null) return [];
  const firstWordNumber = findFirstWordNumber(dhikr, translation.id);
  const meanings = listPassageTexts(dhikr.passage, translation.text, firstWordNumber);
  return trimOuterPunctuation(meanings, firstWordNumber !== undefined);
}

/** Puts a basmala on its own line. */
function joinSegments(dhikr: Dhikr, texts: string[]): string {
  return texts.length > 0 && dhikr.kind === 'quran' && hasBasmala(dhikr.passage)
    ? `${texts[0]}\n${texts.slice(1).join(' ')}`
    : texts.join(' ');
}

export function getDhikrTransliteration(dhikr: Dhikr, quranTransliteration: EditionText | null): string {
  return joinSegments(dhikr, listSegmentTransliterations(dhikr, quranTransliteration));
}

export function getDhikrMeaning(
  dhikr: Dhikr,
  language: Language,
  translation: PassageTranslation | null,
): string {
  return joinSegments(dhikr, listSegmentMeanings(dhikr, language, translation));
}
