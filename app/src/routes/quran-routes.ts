import type { VerseReference } from '@remembrance/content/types/quran';

export type QuranRoutes = {
  /** A reading that begins at a shortcut leaves "continue reading" where it is. */
  QuranReader: { surah: number; ayah?: number; isShortcut?: boolean };
  QuranTranslations: undefined;
  Khatmah: undefined;
  /** The reader with the plan's bar on every page. */
  KhatmahReader: VerseReference;
};
