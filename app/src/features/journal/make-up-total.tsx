import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';

interface MakeUpTotalProps {
  count: number;
  /** Replaced by a check mark when `count` is 0. */
  icon: IconComponent;
  note?: string;
}

export function MakeUpTotal({ count, icon, note }: MakeUpTotalProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { hasLargeText } = useTheme();
  return (
    <HighlightCard accessible style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" color="onArtworkAccent">
          {t('journal.makeUp.total')}
        </Text>
        <Text variant="display" scale={0.8} color="onArtwork">
          {formatNumber(count)}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="onArtworkSecondary">
            {note}
          </Text>
        )}
      </View>
      {!hasLargeText && (
        <Icon icon={count > 0 ? icon : SealCheckIcon} size={56} weight="duotone" color="onArtworkAccent" />
      )}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingHorizontal: SCREEN_MARGIN },
  texts: { flex: 1 },
});
