import { hasOpeningBasmala } from '../quran/surahs';
import { getBasmala, getStandardText, getTranslation, getTransliteration, listVerses } from '../quran/verses';
import { toArabicIndicDigits } from '../text/normalize';
import type { Dhikr, DhikrText, QuranPassage } from '../types/adhkar';

/** The standard edition has a space after a hizb sign and before a pause mark; neither is a word. */
const WORD_SEPARATOR = /(?<!\u06de) (?![\u06d6-\u06dc])/;
const QUOTATION_MARKS = /"|^'|'(?=[" ]*$)/g;
const WHOLE_VERSE = { text: 1, meaning: 1, transliteration: 1 };

/** Returns `text` from its word `wordNumber`, counted from 1. */
export function sliceFromWord(text: string, wordNumber: number): string {
  return text
    .split(WORD_SEPARATOR)
    .slice(wordNumber - 1)
    .join(' ');
}

/** Removes the punctuation that ties `meaning` to a quotation or sentence outside its passage. */
function trimOuterPunctuation(meaning: string, startsInsideVerse: boolean): string {
  const hasUnpairedQuotationMark = meaning.split('"').length % 2 === 0;
  const unquotedMeaning =
    startsInsideVerse || hasUnpairedQuotationMark ? meaning.replace(QUOTATION_MARKS, '').trim() : meaning;
  return unquotedMeaning.replace(/,$/, '.');
}

function resolvePassage({ surah, firstAyah, lastAyah, firstWord }: QuranPassage): DhikrText {
  const verses = listVerses(surah, firstAyah, lastAyah).map(({ ayah, text }) => {
    const start = ayah === firstAyah && firstWord !== undefined ? firstWord : WHOLE_VERSE;
    return {
      ayah,
      text: sliceFromWord(text, start.text),
      plainText: sliceFromWord(getStandardText(surah, ayah), start.text),
      meaning: sliceFromWord(getTranslation(surah, ayah), start.meaning),
      transliteration: sliceFromWord(getTransliteration(surah, ayah), start.transliteration),
    };
  });
  const hasBasmala = firstAyah === 1 && firstWord === undefined && hasOpeningBasmala(surah);
  const text = verses.map((verse) => `${verse.text}\u00a0${toArabicIndicDigits(`${verse.ayah}`)}`).join(' ');
  const plainText = verses
    .map((verse) => `${verse.plainText}\u00a0(${toArabicIndicDigits(`${verse.ayah}`)})`)
    .join(' ');
  const meaning = trimOuterPunctuation(
    verses.map((verse) => verse.meaning).join(' '),
    firstWord !== undefined,
  );
  const transliteration = verses.map((verse) => verse.transliteration).join('. ');
  return {
    text: hasBasmala ? `${getBasmala()}\n${text}` : text,
    plainText: hasBasmala ? `${getStandardText(1, 1)}\n${plainText}` : plainText,
    meaning: hasBasmala ? `${getTranslation(1, 1)}\n${meaning}` : meaning,
    transliteration: hasBasmala ? `${getTransliteration(1, 1)}\n${transliteration}` : transliteration,
    quran: {
      basmala: hasBasmala ? getBasmala() : null,
      verses: verses.map((verse) => ({ surah, ayah: verse.ayah, text: verse.text })),
    },
  };
}

/** Returns the texts of `dhikr`. A Quran entry loads its surah. */
export function resolveDhikrText(dhikr: Dhikr): DhikrText {
  if (dhikr.kind === 'quran') return resolvePassage(dhikr.passage);
  const { text, meaning, transliteration } = dhikr;
  return { text, plainText: text, meaning, transliteration, quran: null };
}
