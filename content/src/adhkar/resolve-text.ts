import { getBasmala, getEmbeddedVerse } from '../quran/embedded-verses';
import { hasOpeningBasmala } from '../quran/surahs';
import { toArabicIndicDigits } from '../text/normalize';
import type { Dhikr, DhikrText, QuranPassage } from '../types/adhkar';
import type { Verse } from '../types/quran';

/** The standard edition has a space after a hizb sign and before a pause mark; neither is a word. */
const WORD_SEPARATOR = /(?<!\u06de) (?![\u06d6-\u06dc])/;

type VerseTextGetter = (surah: number, ayah: number) => string;

/** Returns `text` from its word `wordNumber`, counted from 1. */
export function sliceFromWord(text: string, wordNumber: number): string {
  return text
    .split(WORD_SEPARATOR)
    .slice(wordNumber - 1)
    .join(' ');
}

export function hasBasmala({ surah, firstAyah, firstWord }: QuranPassage): boolean {
  return firstAyah === 1 && firstWord === undefined && hasOpeningBasmala(surah);
}

/** Returns the verses of a passage in the edition of `getText`, the first one from `firstWordNumber`. */
export function listPassageVerses(
  { surah, firstAyah, lastAyah }: QuranPassage,
  getText: VerseTextGetter,
  firstWordNumber = 1,
): Verse[] {
  return Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => {
    const ayah = firstAyah + index;
    const text = getText(surah, ayah);
    return { surah, ayah, text: index === 0 ? sliceFromWord(text, firstWordNumber) : text };
  });
}

/** Returns the verses of `passage` for the Quran font. */
export function listDisplayVerses(passage: QuranPassage): Verse[] {
  return listPassageVerses(
    passage,
    (surah, ayah) => getEmbeddedVerse(surah, ayah).text,
    passage.firstWord?.text,
  );
}

function getStandardText(surah: number, ayah: number): string {
  return getEmbeddedVerse(surah, ayah).standardText;
}

function resolvePassage(passage: QuranPassage): DhikrText {
  const verses = listDisplayVerses(passage);
  const text = verses.map((verse) => `${verse.text}\u00a0${toArabicIndicDigits(`${verse.ayah}`)}`).join(' ');
  const plainText = listPassageVerses(passage, getStandardText, passage.firstWord?.text)
    .map((verse) => `${verse.text}\u00a0(${toArabicIndicDigits(`${verse.ayah}`)})`)
    .join(' ');
  if (!hasBasmala(passage)) return { text, plainText, quran: { basmala: null, verses } };
  const basmala = getBasmala();
  return {
    text: `${basmala.text}\n${text}`,
    plainText: `${basmala.standardText}\n${plainText}`,
    quran: { basmala: basmala.text, verses },
  };
}

/** Returns the Arabic of `dhikr`. */
export function resolveDhikrText(dhikr: Dhikr): DhikrText {
  if (dhikr.kind === 'quran') return resolvePassage(dhikr.passage);
  return { text: dhikr.text, plainText: dhikr.text, quran: null };
}
