import type { VerseReference } from '@remembrance/content/types/quran';
import { useCallback, useMemo, useState } from 'react';

import type { Passage } from '../../domain/recitation/passage-sequence';

interface VerseSelection {
  /** Null while nothing is selected. */
  selection: { passage: Passage; verses: VerseReference[] } | null;
  /** Selects from the first selected verse to `verse`. A verse of another surah starts a new selection. */
  selectVerse: (verse: VerseReference) => void;
  clearSelection: () => void;
}

export function useVerseSelection(): VerseSelection {
  const [range, setRange] = useState<{ anchor: VerseReference; focusAyah: number } | null>(null);

  const selection = useMemo(() => {
    if (range === null) return null;
    const { surah, ayah } = range.anchor;
    const firstAyah = Math.min(ayah, range.focusAyah);
    const lastAyah = Math.max(ayah, range.focusAyah);
    const verses = Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => ({
      surah,
      ayah: firstAyah + index,
    }));
    return { passage: { surah, firstAyah, lastAyah }, verses };
  }, [range]);

  const selectVerse = useCallback(
    (verse: VerseReference) =>
      setRange((current) => ({
        anchor: current?.anchor.surah === verse.surah ? current.anchor : verse,
        focusAyah: verse.ayah,
      })),
    [],
  );
  return { selection, selectVerse, clearSelection: () => setRange(null) };
}
