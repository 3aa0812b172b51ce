const LETTER_BY_LATIN_CONSONANT: Record<string, string> = {
  '’': 'ء',
  b: 'ب',
  t: 'ت',
  th: 'ث',
  j: 'ج',
  ḥ: 'ح',
  kh: 'خ',
  d: 'د',
  dh: 'ذ',
  r: 'ر',
  z: 'ز',
  s: 'س',
  sh: 'ش',
  ṣ: 'ص',
  ḍ: 'ض',
  ṭ: 'ط',
  ẓ: 'ظ',
  '‘': 'ع',
  gh: 'غ',
  f: 'ف',
  q: 'ق',
  k: 'ك',
  l: 'ل',
  m: 'م',
  n: 'ن',
  h: 'ه',
  w: 'و',
  y: 'ي',
};

/** A digraph, or any character but a vowel, a space or punctuation. A hyphen splits a digraph. */
const LATIN_CONSONANTS = /[tdksg]h|[^aiuāīū\s,.[\]-]/g;
/** A letter or a combining hamza, with the marks that follow it. */
const MARKED_LETTERS =
  /([\u0621-\u063a\u0641-\u064a\u0654\u0655\u0671])([^\u0621-\u063a\u0641-\u064a\u0654\u0655\u0671]*)/g;
const HAMZA = /[ءأإؤئ\u0654\u0655]/;
/** The particles and the article, after which a hamza starts a word and is not transliterated. */
const PREFIXES = /^[وف]?([يه]|[بكل]?[اٱ]?ل?)$/;
const VOWEL_OR_SUKUN = /[\u064b-\u0652]/;
const TANWIN = /[\u064b-\u064d]/;
const SHADDA = '\u0651';
/** A vowelless nun is dropped at a pause, and merges into some following letters. */
const NUN_READINGS = ['', ...'نملروي'];

interface MarkedLetter {
  letter: string;
  marks: string;
  precedingLetters: string;
  isLast: boolean;
}

/** Returns each sequence of consonants that a letter can be read as, without its tanwin. */
function listReadings({ letter, marks, precedingLetters, isLast }: MarkedLetter): string[] {
  if (letter === 'ا' || letter === 'ٱ') return [''];
  if (letter === 'آ') return ['', 'ء'];
  if (HAMZA.test(letter)) return PREFIXES.test(precedingLetters) ? ['', 'ء'] : ['ء'];
  if (letter === 'ة') return ['ت', 'ه'];
  const consonant = letter === 'ى' ? 'ي' : letter;
  // An unmarked letter is a long vowel, or merges into the next letter.
  if (!VOWEL_OR_SUKUN.test(marks)) return letter === 'ن' ? NUN_READINGS : ['', consonant];
  if (marks.includes(SHADDA)) {
    return isLast || precedingLetters === '' ? [consonant, consonant.repeat(2)] : [consonant.repeat(2)];
  }
  // At a pause, a final waw or ya becomes a long vowel.
  return isLast && 'وي'.includes(consonant) ? ['', consonant] : [consonant];
}

/** Returns the possible readings of each letter and tanwin of `word`, in order. */
function listWordReadings(word: string): string[][] {
  const matches = [...word.matchAll(MARKED_LETTERS)];
  const letters = matches.map(([, letter]) => letter).join('');
  return matches.flatMap(([, letter = '', marks = ''], index) => {
    const isLast = index === letters.length - 1;
    const readings = listReadings({ letter, marks, precedingLetters: letters.slice(0, index), isLast });
    return TANWIN.test(marks) ? [readings, NUN_READINGS] : [readings];
  });
}

/**
 * Compares the consonants of `transliteration` with those of the vowelled `arabicText`, in modern or
 * Uthmani spelling. Returns the first Arabic word at which they differ, or null if they agree.
 */
export function findConsonantMismatch(arabicText: string, transliteration: string): string | null {
  const consonants = (transliteration.normalize('NFC').toLowerCase().match(LATIN_CONSONANTS) ?? [])
    .map((consonant) => LETTER_BY_LATIN_CONSONANT[consonant] ?? consonant)
    .join('');
  const words = arabicText.normalize('NFC').split(/\s+/);
  // The offsets in `consonants` at which a reading of the words so far can end.
  let offsets = [0];
  for (const word of words) {
    for (const readings of listWordReadings(word)) {
      const nextOffsets = offsets.flatMap((offset) =>
        readings
          .filter((reading) => consonants.startsWith(reading, offset))
          .map(({ length }) => offset + length),
      );
      offsets = [...new Set(nextOffsets)];
    }
    if (offsets.length === 0) return word;
  }
  return offsets.includes(consonants.length) ? null : (words.at(-1) ?? '');
}
