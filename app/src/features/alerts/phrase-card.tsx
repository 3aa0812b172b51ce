import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhraseKind } from '../../domain/reminders/reminder';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { Icon } from '../../ui/icons/icon';
import { Gradient } from '../../ui/ornaments/gradient';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT, SKY_GRADIENTS } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../ui/tokens/layout';
import { TARGET_KIND_ICONS } from './reminder-icons';

/** The last color of a sky is too light for white text. */
const PHRASE_GRADIENTS: Record<PhraseKind, readonly string[]> = {
  istighfar: SKY_GRADIENTS.fajr.slice(0, -1),
  salawat: HIGHLIGHT_GRADIENT,
  glorification: SKY_GRADIENTS.dhuhr.slice(0, -1),
};

/** The name and the words of a remembrance that has its own reminder type. */
export function PhraseCard({ kind }: { kind: PhraseKind }): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const description = useTargetDescription(useMemo(() => ({ kind }), [kind]));
  return (
    <View style={styles.card}>
      <Gradient colors={PHRASE_GRADIENTS[kind]} />
      <StarPattern color={colors.onArtwork} opacity={0.1} tileSize={48} />
      <View style={styles.titleRow}>
        {!hasLargeText && (
          <Icon icon={TARGET_KIND_ICONS[kind]} size={20} weight="duotone" color="onArtworkAccent" />
        )}
        <Text weight="medium" color="onArtwork" style={styles.title}>
          {description?.title}
        </Text>
      </View>
      <ArabicText color="onArtwork">{description?.body}</ArabicText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: CARD_PADDING, paddingBottom: GAP, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
