import type { ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';

export function MakeUpTotal({ count, note }: { count: number; note?: string }): ReactNode {
  const { t, formatNumber } = useLocale();
  return (
    <HighlightCard accessible>
      <Text variant="display" scale={0.8} color="onArtworkAccent" align="center">
        {formatNumber(count)}
      </Text>
      <Text variant="headline" color="onArtwork" align="center">
        {t('journal.makeUp.total')}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="onArtworkSecondary" align="center">
          {note}
        </Text>
      )}
    </HighlightCard>
  );
}
