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
const LATIN_CONSONANTS = /[tdksg]h|[^aiuāēīū\s,.[\]-]/g;
/** A letter or a combining hamza, with the marks that follow it. */
const MARKED_LETTERS =
  /([\u0621-\u063a\u0641-\u064a\u0654\u0655\u0671])([^\u0621-\u063a\u0641-\u064a\u0654\u0655\u0671]*)/g;
const HAMZA = /[ءأإؤئ\u0654\u0655]/;
/** The particles and the article, after which a hamza starts a word and is not transliterated. */
const PREFIXES = /^(أ?[وف])?([يه]|[بكل]?[اٱ]?ل?)$/;
const AYN_OR_HAMZA = /[عء]/g;
const VOWEL_OR_SUKUN = /[\u064b-\u0652]/;
const TANWIN = /[\u064b-\u064d]/;
const SHADDA = '\u0651';
/** A vowelless nun is dropped at a pause, and merges into some following letters. */
const NUN_READINGS = ['', ...'نملروي'];
const SMALL_SEEN = /[\u06dc\u06e3]/;
/** Uthmani spelling writes some consonants as marks: a hamza without a seat, a small nun and a vowelled small ya. */
const SMALL_LETTER_SPELLINGS = [
  [/\u0640([\u064b-\u0652]?)\u0654/g, 'ء$1'],
  [/\u06e8/g, 'ن'],
  [/\u0640([\u064e-\u0651]+)\u06e7|[\u06e6\u06e7](?=[\u064e-\u0651])/g, 'ي$1'],
] as const;
/** The consonants in the names of the disjoined letters that open some surahs. The other names have only one. */
const LETTER_NAMES: Record<string, string[]> = {
  ا: ['لف'],
  ل: ['لم'],
  م: ['مم'],
  ص: ['صد'],
  ك: ['كف'],
  ع: ['عين'],
  س: ['سن', 'سم'],
  ق: ['قف'],
  ن: ['نن'],
};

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
  if (letter === 'ص' && SMALL_SEEN.test(marks)) return ['ص', 'س'];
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
  const spelling = SMALL_LETTER_SPELLINGS.reduce(
    (text, [pattern, letter]) => text.replace(pattern, letter),
    word,
  );
  const matches = [...spelling.matchAll(MARKED_LETTERS)];
  const letters = matches.map(([, letter]) => letter).join('');
  if (!VOWEL_OR_SUKUN.test(word)) return [...letters].map((letter) => LETTER_NAMES[letter] ?? [letter]);
  return matches.flatMap(([, letter = '', marks = ''], index) => {
    const isLast = index === letters.length - 1;
    const readings = listReadings({ letter, marks, precedingLetters: letters.slice(0, index), isLast });
    return TANWIN.test(marks) ? [readings, NUN_READINGS] : [readings];
  });
}

const readingsByWord = new Map<string, string[][]>();

function getWordReadings(word: string): string[][] {
  const readings = readingsByWord.get(word) ?? listWordReadings(word);
  readingsByWord.set(word, readings);
  return readings;
}

function toConsonants(transliteration: string): string {
  return (transliteration.normalize('NFC').toLowerCase().match(LATIN_CONSONANTS) ?? [])
    .map((consonant) => LETTER_BY_LATIN_CONSONANT[consonant] ?? consonant)
    .join('');
}

/** Finds a reading of `arabicText` that equals `consonants` once `toComparable` is applied to it. */
function matchReading(
  arabicText: string,
  consonants: string,
  toComparable: (reading: string) => string,
): { reading: string } | { mismatchedWord: string } {
  const words = arabicText.normalize('NFC').split(/\s+/);
  // The readings of the words so far with which `consonants` starts.
  let prefixes = [''];
  for (const word of words) {
    for (const readings of getWordReadings(word)) {
      const nextPrefixes: string[] = [];
      for (const prefix of prefixes) {
        for (const reading of readings) {
          const isKnown = nextPrefixes.some(({ length }) => length === prefix.length + reading.length);
          if (!isKnown && consonants.startsWith(toComparable(reading), prefix.length))
            nextPrefixes.push(prefix + reading);
        }
      }
      prefixes = nextPrefixes;
    }
    if (prefixes.length === 0) return { mismatchedWord: word };
  }
  const reading = prefixes.find(({ length }) => length === consonants.length);
  return reading === undefined ? { mismatchedWord: words.at(-1) ?? '' } : { reading };
}

/**
 * Compares the consonants of `transliteration` with those of the vowelled `arabicText`, in modern or
 * Uthmani spelling. Returns the first Arabic word at which they differ, or null if they agree.
 */
export function findConsonantMismatch(arabicText: string, transliteration: string): string | null {
  const match = matchReading(arabicText, toConsonants(transliteration), (reading) => reading);
  return 'mismatchedWord' in match ? match.mismatchedWord : null;
}

/** Replaces each ' in `transliteration` with ‘ for an ayn or ’ for a hamza. Throws if the consonants differ. */
export function resolveApostrophes(arabicText: string, transliteration: string): string {
  const match = matchReading(arabicText, toConsonants(transliteration), (reading) =>
    reading.replace(AYN_OR_HAMZA, "'"),
  );
  if ('mismatchedWord' in match)
    throw new Error(`The consonants of "${transliteration}" differ at the word ${match.mismatchedWord}`);
  const letters = [...(match.reading.match(AYN_OR_HAMZA) ?? [])];
  return transliteration.replaceAll("'", () => (letters.shift() === 'ع' ? '‘' : '’'));
}
