import type { VerseReference } from '@remembrance/content/types/quran';

export type QuranRoutes = {
  QuranReader: { surah: number; ayah?: number };
  QuranTranslations: undefined;
  Khatmah: undefined;
  /** The reader in which turned pages count toward the khatmah. */
  KhatmahReader: VerseReference;
};
