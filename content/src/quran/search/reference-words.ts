import { splitWords } from '../../search/language-rules';

/** The words of the interface languages that surround a name or number in a reference. */
const LABEL_WORDS = {
  surah: 'sure suresi chapter سورة السورة سورت সূরা',
  verse:
    'verse verses verset versets v ayah ayahs aya ayat ayats ayatul aytul ayatal ayet ayeti ayetel ayetleri ' +
    'آية الآية آيات الآيات آيت আয়াত আয়াতুল',
  juz: 'juz juzz juzu juzuk jus djouz jouz cüz part para parah sipara جزء الجزء جز پارہ سپارہ পারা',
  hizb: 'hizb hizib hizip حزب الحزب হিযব',
  page: 'page pg p halaman hal muka sayfa صفحة الصفحة পৃষ্ঠা',
  first: 'first beginning premiers ilk pertama awal أول أوائل فواتح بداية پہلی প্রথম',
  last: 'last end ending derniers dernier son terakhir akhir آخر الأخير أواخر خواتيم خواتم نهاية آخری শেষ',
  other:
    'q qs quran no number of the from de du la e i th st nd rd sharif shareef şerif من رقم کی نمبر شریف ' +
    'read open listen play full pdf mp3 baca bacaan oku lire قراءة تلاوة مكتوبة كاملة',
};

/** The other Latin spellings: "surah", "soorat", "sourate", "suratun". */
const SURAH_LABEL = /^s(?:u|o[ou]?)ra(?:h|te?|t[au](?:sh|sy|[lnrstz])?)?$/;

/** A number or "suratul" can touch the next word: "juz30", "suratulmulk". */
const TOKEN = /\d+|suratul|[^\d ]+/g;

export type Label = keyof typeof LABEL_WORDS;

/** A compound number is the sum of its words: "الثاني عشر" is 12. */
const NUMBER_WORDS = {
  1: 'one الأول الحادي',
  2: 'two deux iki الثاني آيتين آيتان دو দুই',
  3: 'three trois tiga üç الثالث ثلاث তিন',
  4: 'four الرابع',
  5: 'five الخامس',
  6: 'السادس',
  7: 'السابع',
  8: 'الثامن',
  9: 'التاسع',
  10: 'ten dix sepuluh العاشر عشر دس দশ',
  20: 'العشرون العشرين والعشرون والعشرين',
  30: 'thirty الثلاثون الثلاثين',
};

function invertWordLists<Key extends string>(wordLists: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(wordLists) as [Key, string][];
  return new Map(entries.flatMap(([key, text]) => splitWords(text).map((word) => [word, key])));
}

const LABELS_BY_WORD = invertWordLists(LABEL_WORDS);
const NUMBERS_BY_WORD = invertWordLists(NUMBER_WORDS);

function findLabel(word: string): Label | undefined {
  return SURAH_LABEL.test(word) ? 'surah' : LABELS_BY_WORD.get(word);
}

export interface ReferenceWords {
  labels: Set<Label>;
  numbers: number[];
  /** The remaining words. */
  name: string;
}

/** Divides "surah al kahf verse 10" into its labels, the name "al kahf" and the number 10. */
export function classifyWords(normalizedWords: string[]): ReferenceWords {
  const words = normalizedWords.join(' ').match(TOKEN) ?? [];
  const wordLabels = words.map(findLabel);
  const labels = wordLabels.filter((label) => label !== undefined);
  const numbers: number[] = [];
  const nameWords: string[] = [];
  let spelledNumber = 0;
  // Alone or after "surah", a number word can be a name: তিন is "three" and At-Tin.
  const hasNumberWords = labels.some((label) => label !== 'surah' && label !== 'other');
  words.forEach((word, index) => {
    if (/^\d/.test(word)) numbers.push(Number(word));
    else if (hasNumberWords && NUMBERS_BY_WORD.has(word)) spelledNumber += Number(NUMBERS_BY_WORD.get(word));
    else if (wordLabels[index] === undefined) nameWords.push(word);
  });
  // "verse 255 of surah 2" has the surah's number last.
  if (nameWords.length === 0 && labels[0] === 'verse' && labels.includes('surah'))
    numbers.unshift(...numbers.splice(-1));
  if (spelledNumber > 0) numbers.push(spelledNumber);
  // The Turkish name "Şûrâ" is also a label.
  const name = labels.length === words.length ? (words[0] ?? '') : nameWords.join(' ');
  return { labels: new Set(labels), numbers, name };
}
