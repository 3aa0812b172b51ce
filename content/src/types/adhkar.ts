import type { LocalizedText } from './language';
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

export const SIX_BOOK_IDS = ['bukhari', 'muslim', 'abudawud', 'tirmidhi', 'nasai', 'ibnmajah'] as const;

export type SixBookId = (typeof SIX_BOOK_IDS)[number];
export type CollectionId = SixBookId | 'hisn-al-muslim';
export type Grade =
  'sahih' | 'hasan-sahih' | 'hasan' | 'sahih-isnad' | 'hasan-isnad' | 'daif' | 'daif-isnad' | 'mawdu';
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
  | 'qahtani';

export interface HadithSource {
  collection: SixBookId;
  number: number;
  grade: Grade;
  /** The compiler for Bukhari and Muslim, al-Albani for the four Sunan. */
  grader: GraderId;
}

/** The source of a wording that the six books do not contain. It has no verified number or grade. */
export interface HisnSource {
  collection: 'hisn-al-muslim';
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
  /** If an edition starts inside `firstAyah`, the 1-based number of the first word in each edition. */
  firstWord?: { text: number; meaning: number; transliteration: number };
}

interface DhikrFields {
  /** Stable, and unique in the catalog. A text that is recited in two categories has two entries. */
  id: string;
  categoryId: AdhkarCategoryId;
  /** A short name or the occasion. */
  title: LocalizedText;
  repeatTarget: number;
  /** The prayers that an after-prayer entry is limited to. Without it, the entry follows every prayer. */
  prayers?: ('fajr' | 'maghrib')[];
  instruction?: LocalizedText;
  virtue?: LocalizedText;
  /**
   * For a hadith entry, the first source contains the wording. Every other source supports the
   * occasion, `repeatTarget` or `virtue`. A Quran entry may have none.
   */
  sources: DhikrSource[];
  dispute?: GradingDispute;
}

export interface HadithDhikr extends DhikrFields {
  kind: 'hadith';
  text: string;
  transliteration: string;
  meaning: string;
}

export interface QuranDhikr extends DhikrFields {
  kind: 'quran';
  passage: QuranPassage;
}

export type Dhikr = HadithDhikr | QuranDhikr;

export interface DhikrText {
  /** If `quran` is not null, this needs the Quran font and includes the basmala and verse numbers. */
  text: string;
  /** Standard Unicode, for copying, sharing, editing, notifications and widgets. */
  plainText: string;
  meaning: string;
  transliteration: string;
  /** The parts of `text` for a Quran passage. `basmala` is null unless the passage opens a surah. */
  quran: { basmala: string | null; verses: Verse[] } | null;
}
