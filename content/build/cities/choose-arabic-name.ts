import { normalizeSearchText } from '../../src/text/normalize';

export const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Excludes the additional letters of Persian, Urdu, Kurdish and Uyghur. */
const STANDARD_ARABIC_NAME = /^[\u0621-\u063a\u0641-\u064a ]+$/;

/** Kurdish, Uyghur and machine-transliterated spellings: a final form inside a word, or a doubled letter. */
const NON_ARABIC_SPELLING = /[ىة]\S|(^| )ئ|أ\S*أ|([^ل])\2|\S[^ ]لل/;

/** Consonant classes, each with the Latin and Arabic letters that transliterations exchange. */
const CONSONANT_CLASSES: [pattern: RegExp, symbol: string][] = [
  [/kh|[kqقكخ]|c(?![heiy])/g, 'K'],
  [/t?[sc]h|تش|[sczxسصشزظ]/g, 'S'],
  [/gh|d?j|[gجغ]/g, 'J'],
  [/[td]h|[tdتطثدضذ]/g, 'T'],
  [/ph|[fvف]/g, 'F'],
  [/[bpب]/g, 'B'],
  [/[lل]/g, 'L'],
  [/[mم]/g, 'M'],
  [/[nن]/g, 'N'],
  [/[rر]/g, 'R'],
];

/** Returns the consonant classes of `name` without articles, which are equal in both scripts. */
function toConsonantKey(name: string): string {
  const withoutArticles = normalizeSearchText(name).replace(/(^| )(ال|[ae]l|[ae](sh|th|dh|[dnrstz]) )/g, ' ');
  return CONSONANT_CLASSES.reduce((text, [pattern, symbol]) => text.replace(pattern, symbol), withoutArticles)
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Counts the features that Arabic spelling has and Persian or Urdu spelling of the same name lacks. */
function countArabicFeatures(name: string): number {
  return name.match(/(^| )(ال|[أإ])|[ةء]/g)?.length ?? 0;
}

/**
 * Returns the Arabic spelling of `name` among `alternateNames`, or null. GeoNames gives these no language
 * tag, and they include historical names, so a candidate must have the consonants of `name`.
 */
export function chooseArabicName(name: string, alternateNames: string[]): string | null {
  const candidates = alternateNames
    .filter((alternateName) => ARABIC_LETTER.test(alternateName))
    .map((alternateName) => alternateName.replace(/[\p{M}\p{Cf}\u0640]/gu, '').trim())
    .filter((candidate) => STANDARD_ARABIC_NAME.test(candidate) && !NON_ARABIC_SPELLING.test(candidate))
    // Egyptian spelling omits the dots of a final ya.
    .map((candidate) => (/[iy]$/.test(normalizeSearchText(name)) ? candidate.replace(/ى$/, 'ي') : candidate))
    // A ta marbuta before another word is pronounced "t": Madinat Nasr.
    .filter((candidate) =>
      [candidate, candidate.replace('ة ', 'ت ')].map(toConsonantKey).includes(toConsonantKey(name)),
    )
    .sort(
      (first, second) =>
        countArabicFeatures(second) - countArabicFeatures(first) || first.length - second.length,
    );
  return candidates[0] ?? null;
}
