import type { Verse } from './quran';

/** The built-in categories. Stored data and deep links refer to these IDs. */
export const ADHKAR_CATEGORY_IDS = [
  'morning',
  'evening',
  'after-prayer',
  'sleep',
  'waking',
  'home',
  'food',
  'travel',
  'daily-life',
  'ablution',
  'adhan',
  'mosque',
  'in-prayer',
  'istikhara',
  'praise',
  'quranic-supplications',
  'supplications',
  'ruqyah-quran',
  'ruqyah-sunnah',
  'distress',
  'illness',
  'funeral',
  'weather',
  'fasting',
  'hajj-umrah',
] as const;

export type AdhkarCategoryId = (typeof ADHKAR_CATEGORY_IDS)[number];

export const PERSONAL_CATEGORY_ID = 'mine';
export const CATEGORY_IDS = [...ADHKAR_CATEGORY_IDS, PERSONAL_CATEGORY_ID] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const SIX_BOOK_IDS = ['bukhari', 'muslim', 'abudawud', 'tirmidhi', 'nasai', 'ibnmajah'] as const;

export type SixBookId = (typeof SIX_BOOK_IDS)[number];
export type CollectionId = SixBookId | 'hisn-al-muslim';
export type Grade =
  | 'sahih'
  | 'hasan-sahih'
  | 'hasan'
  | 'sahih-isnad'
  | 'hasan-isnad'
  | 'sahih-li-ghayrih'
  | 'hasan-li-ghayrih'
  | 'daif'
  | 'daif-isnad'
  | 'mawdu';
export type GraderId =
  | 'bukhari'
  | 'muslim'
  | 'albani'
  | 'arnaut'
  | 'abdul-hamid'
  | 'abdul-baqi'
  | 'abu-ghuddah'
  | 'bashar'
  | 'shakir'
  | 'zubair'
  | 'hakim'
  | 'ibn-hibban'
  | 'ibn-hajar'
  | 'qahtani';

export interface Grading {
  grade: Grade;
  grader: GraderId;
}

/** `grader` is the compiler for Bukhari and Muslim, and al-Albani for the four Sunan. */
export interface HadithSource extends Grading {
  collection: SixBookId;
  number: number;
  /** The words of this narration, if the entry shows another wording from Hisn al-Muslim. */
  wording?: string;
}

export interface HisnSource {
  collection: 'hisn-al-muslim';
  /** The grades that the booklet's footnote reports, for an entry that cites none of the six books. */
  gradings?: Grading[];
}

export type DhikrSource = HadithSource | HisnSource;

/** The graders on each side of a hadith that al-Albani rejects and Hisn al-Muslim accepts. */
export interface GradingDispute {
  acceptedBy: GraderId[];
  weakenedBy: GraderId[];
}

export interface QuranPassage {
  surah: number;
  firstAyah: number;
  lastAyah: number;
  /** Present if the passage starts inside `firstAyah`. */
  firstWord?: {
    /** The 1-based word number in the Arabic. */
    text: number;
    /** The 1-based word number in the transliteration. */
    transliteration: number;
    /** That word's transliteration when it is not joined to the word before it. */
    spelling: string;
  };
  /** The number of recited words, with the basmala. */
  wordCount: number;
}

export interface DhikrPhrase {
  text: string;
  transliteration: string;
  /** True if the worshipper names their need after this phrase, as in istikhara. */
  isFollowedByNeed?: boolean;
}

interface DhikrFields {
  /** Stable, and unique in the catalog. A text that is recited in two categories has two entries. */
  id: string;
  categoryId: AdhkarCategoryId;
  /** Equal in all entries that have the same words. It is the `id` of one of them. */
  wordingId: string;
  /** The keys of the entry's texts in each language's files. Entries share a key where they share the text. */
  titleId: string;
  instructionId?: string;
  virtueId?: string;
  repeatTarget: number;
  /** Replaces `repeatTarget` after the prayers that it names. */
  repeatTargetByPrayer?: Partial<Record<string, number>>;
  /** The prayers that an after-prayer entry is limited to. Without it, the entry follows every prayer. */
  prayers?: ('fajr' | 'maghrib')[];
  /** True for the entries of the short morning, evening, sleep and after-prayer routines. */
  isEssential?: boolean;
  /**
   * For a hadith entry, the first source contains the wording. Every other source narrates it or
   * supports its occasion, count or virtue. A Quran entry may have none.
   */
  sources: DhikrSource[];
  dispute?: GradingDispute;
}

export interface HadithDhikr extends DhikrFields {
  kind: 'hadith';
  /** Square brackets enclose the words that Hisn al-Muslim adds from another narration. */
  text: string;
  /** Their texts, joined by spaces, equal `text`. */
  phrases: DhikrPhrase[];
}

export interface QuranDhikr extends DhikrFields {
  kind: 'quran';
  passage: QuranPassage;
}

export type Dhikr = HadithDhikr | QuranDhikr;

/** A unit that the reader shows with its own transliteration and meaning. Only a phrase suits any font. */
export type DhikrSegment =
  | { kind: 'phrase'; text: string; isFollowedByNeed: boolean }
  | { kind: 'basmala'; text: string }
  | ({ kind: 'verse' } & Verse);

export interface DhikrText {
  /** If `quran` is not null, this needs the Quran font and includes the basmala and verse numbers. */
  text: string;
  /** Standard Unicode, for copying, sharing, editing, notifications and widgets. */
  plainText: string;
  /** The parts of `text` for a Quran passage. `basmala` is null unless the passage opens a surah. */
  quran: { basmala: string | null; verses: Verse[] } | null;
}
