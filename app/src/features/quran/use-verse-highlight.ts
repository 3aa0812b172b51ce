import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo } from 'react';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { playingVerseAtom } from '../../state/recitation/playing-verse';
import { useTheme } from '../../ui/theme';

/** In hexadecimal. An opaque highlight would cover the marks that reach into it from adjacent mushaf lines. */
const ACCENT_ALPHA = '1F';
const PRIMARY_ALPHA = '18';

/**
 * `backgroundColor` is defined for a playing, selected or highlighted verse. When the recitation advances, only
 * the two affected verses render again.
 */
export function useVerseHighlight(
  { surah, ayah }: VerseReference,
  isSelected: boolean,
  isHighlighted: boolean,
): { isPlaying: boolean; backgroundColor?: string } {
  const { colors } = useTheme();
  const isPlaying = useAtomValue(
    useMemo(() => atom((get) => isSameVerse(get(playingVerseAtom), { surah, ayah })), [surah, ayah]),
  );
  if (isPlaying) return { isPlaying, backgroundColor: colors.accent + ACCENT_ALPHA };
  if (isSelected) return { isPlaying, backgroundColor: colors.primary + PRIMARY_ALPHA };
  return { isPlaying, backgroundColor: isHighlighted ? colors.accent + ACCENT_ALPHA : undefined };
}
