import type { ReactNode } from 'react';

import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { useLocale } from '../../state/settings/locale';
import { ProgressRing } from '../../ui/feedback/progress-ring';
import { Text } from '../../ui/text/text';

const VARIANTS = {
  row: { ring: { size: 44 }, text: { variant: 'label', weight: 'medium', color: 'primary' } },
  artwork: {
    ring: { size: 132, strokeWidth: 7, color: 'onArtworkAccent', trackColor: 'artworkOverlay' },
    text: { variant: 'title', weight: 'regular', color: 'onArtwork' },
  },
} as const;

/** The share of the Quran that is read. It shows 100% only after the last page. */
export function KhatmahRing({
  progress: { readPageCount, totalPageCount },
  variant,
}: {
  progress: KhatmahProgress;
  variant: keyof typeof VARIANTS;
}): ReactNode {
  const { t } = useLocale();
  const { ring, text } = VARIANTS[variant];
  return (
    <ProgressRing {...ring} progress={readPageCount / totalPageCount}>
      <Text {...text} scaling="none">
        {t('quran.reader.percent', { percent: Math.floor((100 * readPageCount) / totalPageCount) })}
      </Text>
    </ProgressRing>
  );
}
