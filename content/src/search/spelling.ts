/** Letters that spellings of one word differ in. The Latin ones cover English, French, Indonesian, Turkish and South Asian usage. */
const SOUNDS: Record<string, string> = {
  ch: 's',
  sh: 's',
  sy: 's',
  th: 't',
  ts: 't',
  dh: 'd',
  dz: 'd',
  zh: 'd',
  kh: 'h',
  gh: 'g',
  dj: 'j',
  ee: 'i',
  c: 'j',
  q: 'k',
  z: 'd',
  e: 'a',
  y: 'i',
  o: 'u',
  v: 'u',
  w: 'u',
  ء: '',
  শ: 'স',
  ষ: 'স',
  ছ: 'স',
  ণ: 'ন',
  য: 'জ',
  ঈ: 'ই',
  ঊ: 'উ',
};

/** An n or l that recitation merges with the next letter: "min rabbihim" is "mir rabbihim", "al-nas" is "an-nas". */
const ASSIMILATED_LETTERS = 'n(?= ?[lmr]| [vwy])|l(?= ?[dnrstz])';
/** Spaces, and the verse numbers in a pasted passage. */
const SEPARATORS = '[ 0-9]';
const DIGRAPHS = Object.keys(SOUNDS).filter((letters) => letters.length > 1);
/** A character class, which an interpreter tests faster than alternatives. */
const SINGLE_LETTERS = `[${Object.keys(SOUNDS)
  .filter((letters) => letters.length === 1)
  .join('')}]`;
const VARIABLE_LETTERS = new RegExp(
  [ASSIMILATED_LETTERS, SEPARATORS, ...DIGRAPHS, SINGLE_LETTERS].join('|'),
  'g',
);
/** It equals ta marbuta, because the mushaf writes رحمة also as رحمت. */
const FINAL_TA = /ت(?= |$)/g;
/** Each letter of a run but the last. */
const REPEATED_LETTERS = /(.)(?=\1)/g;
const VOWELS = /[aiuاوي\u09be-\u09c8]/g;

/** Reduces the spellings and word breaks of `normalizedText` to one key: "yaseen" and "ya sin" give "iasin". */
export function toSoundKey(normalizedText: string): string {
  return normalizedText
    .replace(FINAL_TA, 'ه')
    .replace(VARIABLE_LETTERS, (letters) => SOUNDS[letters] ?? '')
    .replace(REPEATED_LETTERS, '');
}

/** Returns the sound key of a whole word or name, whose final h is optional: "baqarah" equals "bakara". */
export function toNameKey(normalizedText: string): string {
  return toSoundKey(normalizedText).replace(/h$(?<=...[aiu]h)/, '');
}

/**
 * Returns the consonants of `soundKey`. Every ta equals ta marbuta, because a query may divide its words otherwise,
 * and t equals s, because the letter tha is written as either.
 */
export function toConsonantKey(soundKey: string): string {
  return soundKey.replace(VOWELS, '').replaceAll('ت', 'ه').replaceAll('t', 's').replace(REPEATED_LETTERS, '');
}
