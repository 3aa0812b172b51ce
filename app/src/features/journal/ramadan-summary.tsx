import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarMonth } from '../../domain/calendar/calendar-month';
import { getRamadanTotalsAtom } from '../../state/journal/ramadan-totals';
import { useLocale } from '../../state/settings/locale';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { CONTROL_RADIUS, GAP } from '../../ui/tokens/layout';

export function RamadanSummary({ month: { year } }: { month: CalendarMonth }): ReactNode {
  const { t, formatDigits, formatNumber } = useLocale();
  const styles = useStyles();
  const totals = useAtomValue(getRamadanTotalsAtom(year));
  if (totals.length === 0) return null;
  return (
    <HighlightCard>
      <Text role="heading" variant="heading" color="onArtwork" align="center">
        {t('journal.ramadan.title', { year: formatDigits(year) })}
      </Text>
      <Text variant="caption" color="onArtworkSecondary" align="center">
        {t('journal.ramadan.message')}
      </Text>
      <View style={styles.totals}>
        {totals.map(({ name, count }) => (
          <View key={name} accessible style={styles.total}>
            <Text variant="title" weight="medium" color="onArtworkAccent" align="center">
              {formatNumber(count)}
            </Text>
            <Text variant="label" color="onArtwork" align="center">
              {t(`journal.ramadan.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </HighlightCard>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 10,
    marginTop: GAP,
    paddingVertical: GAP,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: HIGHLIGHT_GRADIENT[0],
  },
  total: { width: hasLargeText ? '100%' : '33%', paddingHorizontal: 4 },
}));
