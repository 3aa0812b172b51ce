import { normalizeSearchText } from '../text/normalize';
import type { Language } from '../types/language';

/** The patterns apply to normalized words. */
interface LanguageRules {
  isLatin: boolean;
  /** Words that do not narrow a search, separated by spaces. */
  fillerWords: string;
  prefix?: RegExp;
  /** A prefix that is often a root letter too. It is removed from indexed words, never from a query. */
  ambiguousPrefix?: RegExp;
  removeSuffix: (word: string) => string;
}

/** No rule removes an affix from a shorter word. */
const MIN_INFLECTED_LENGTH = 3;

const BRITISH_ENDING = /(?<=...)our$/;

/** Indonesian and Malay share them. */
const MALAY_AFFIXES = {
  prefix: /^(?:ber|ter|per|me[mn]?|di|ke)(?=....)/,
  removeSuffix: (word: string) => word.replace(/(?<=....)(?:k?an|nya|lah|[km]u)$/, ''),
};

/** The words of a language without rules are searched as they are written. */
const LANGUAGE_RULES: Partial<Record<Language, LanguageRules>> = {
  en: {
    isLatin: true,
    fillerWords:
      'dua duas duaa doa dhikr zikr zikir adhkar azkar athkar supplication supplications invocation ' +
      'a an the of for to in into on at by with from about against and or when while during upon if what ' +
      'which how is are am be do does should can will would shall i im me my we our you your it its this that some someone ' +
      'something say said recite read get getting feel feeling having verse verses surah',
    removeSuffix: (word) =>
      word
        .replace(
          /(?<=...)(?:(?<=(.))\1)?(?:[ei]?ness|(?<!even)ings?|ie[sd]|ed|(?<=....)(?:es?|y|ly|ful)|(?<!s)s)$/,
          '',
        )
        .replace(BRITISH_ENDING, 'or'),
  },
  ar: {
    isLatin: false,
    fillerWords:
      'دعاء الدعاء دعا أدعية الأدعية ذكر الذكر أذكار الأذكار ما ماذا يقال يقول يقوله أقول نقول عند عندما ' +
      'حين أثناء وقت إذا في من إلى على عن مع أو و يا لمن سورة',
    prefix: /^(?:[وف]?[بك]?ال(?!له)|[وف]?لل)(?=..)/,
    ambiguousPrefix: /^(?:يا|[وف][بكلس]|[وفبكلس])(?=...)/,
    removeSuffix: (word) =>
      word.replace(/(?<=..)ت(?:ه|ها|هم|ك|كم|ي|نا)?$/, 'ه').replace(/(?<=...)(?:ون|ين|ها|هم|كم|ي|ا)$/, ''),
  },
  id: {
    isLatin: true,
    fillerWords:
      'dzikir surat bacaan untuk ketika saat waktu agar supaya yang dan atau di ke dari pada mau akan hendak saya tentang',
    ...MALAY_AFFIXES,
  },
  ur: {
    isLatin: false,
    fillerWords: 'دعائیں کی کا کے کو سے میں پر اور یا لیے لئے ہے ہیں کیا جب پڑھنے والی ہونے کرنے سورت',
    removeSuffix: (word) => word.replace(/(?<=..)(?:[نت][اي])$|(?<=...)(?:ون|ين|ي)$/, ''),
  },
  tr: {
    isLatin: true,
    fillerWords:
      'duası dualar duaları zikri zikirler zikirleri için ile ve veya bir bu ne nasıl okunacak okunan okunur karşı hakkında suresi',
    removeSuffix: (word) =>
      word.replace(/(?<=...)(?:l[ae]r[i]?|[dt][ae]n?|n?[iu]n|s?[iu]|y?[ae]|[aeiu]?rken|m[ae]k)$/, ''),
  },
  fr: {
    isLatin: true,
    fillerWords:
      'doua douaa douas invocations le la les un une de du des au aux à en pour contre quand lors lorsque dans sur et ou que qui se je mon ma mes dire sourate verset',
    removeSuffix: (word) => word.replace(/(?<=....)(?:ant|[ei]r|ee?s?|ies?|[sx])$/, ''),
  },
  bn: {
    isLatin: false,
    fillerWords: 'দোয়া দোআ দুআ দুয়া জিকির যিকির আমল জন্য সময় এবং ও বা এর কি থেকে পড়ার করার আমার সূরা',
    removeSuffix: (word) => word.replace(/(?<=..)(?:যের|দের|ের|কে|তে|র|ে)$/, ''),
  },
  ms: {
    isLatin: true,
    fillerWords:
      'bacaan untuk ketika semasa apabila bila waktu agar supaya yang dan atau di ke dari daripada pada hendak nak saya tentang',
    ...MALAY_AFFIXES,
  },
};

/** A French article or pronoun before an apostrophe, as in "l’eau". */
const ELISION = /(^|\s)(?:[cdjlmnst]|qu)['’]/gi;

/** Words of the Latin and Arabic letters that normalization only lowercases, as most queries are. */
const PLAIN_WORDS = /^[A-Za-zءابت-غف-وي]+(?: [A-Za-zءابت-غف-وي]+)*$/;
/** Arabic words without marks, in which normalization only replaces `VARIANT_LETTERS`. */
const ARABIC_WORDS = /^[ء-غف-ي]+(?: [ء-غف-ي]+)*$/;
const VARIANT_LETTERS = 'آأؤإئةى';
const VARIANT_LETTER = new RegExp(`[${VARIANT_LETTERS}]`, 'g');
const BASE_LETTERS = new Map([...VARIANT_LETTERS].map((letter) => [letter, normalizeSearchText(letter)]));

/** Returns the normalized words of `text`. */
export function splitWords(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ');
  const normalizedText = ARABIC_WORDS.test(text)
    ? text.replace(VARIANT_LETTER, (letter) => BASE_LETTERS.get(letter) ?? letter)
    : normalizeSearchText(text.replace(ELISION, '$1'));
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** English and Arabic are searched in every interface language. */
export function listSearchedLanguages(language: Language): Language[] {
  return [...new Set<Language>([language, 'en', 'ar'])];
}

export interface WordAnalyzer {
  fillerWords: Set<string>;
  /** Returns the forms of `word` without its affixes, other than `word` itself. */
  listStems: (word: string) => string[];
  /** Returns `word` and every stem under which it is indexed. */
  listIndexKeys: (word: string) => string[];
}

export function createWordAnalyzer(language: Language): WordAnalyzer {
  const ruleSets = listSearchedLanguages(language).flatMap((code) => LANGUAGE_RULES[code] ?? []);
  const latinRuleSets = ruleSets.filter(({ isLatin }) => isLatin);
  const otherRuleSets = ruleSets.filter(({ isLatin }) => !isLatin);
  const listStems = (word: string): string[] => {
    if (word.length < MIN_INFLECTED_LENGTH) return [];
    const endsInLatin = word.charAt(word.length - 1) <= 'z';
    const stems = new Set<string>();
    for (const { prefix, removeSuffix } of endsInLatin ? latinRuleSets : otherRuleSets) {
      stems.add(removeSuffix(word));
      if (prefix?.test(word)) stems.add(removeSuffix(word.replace(prefix, '')));
    }
    stems.delete(word);
    return [...stems];
  };
  return {
    fillerWords: new Set(ruleSets.flatMap(({ fillerWords }) => splitWords(fillerWords))),
    listStems,
    listIndexKeys: (word) => {
      // Of a prefix with two letters, the second can be the root letter.
      const shortForms = ruleSets.flatMap(({ ambiguousPrefix }) =>
        ambiguousPrefix?.test(word) ? [word.slice(1), word.replace(ambiguousPrefix, '')] : [],
      );
      return [...new Set([word, ...shortForms].flatMap((form) => [form, ...listStems(form)]))];
    },
  };
}
