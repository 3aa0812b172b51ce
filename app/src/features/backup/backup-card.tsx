import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, GAP } from '../../ui/tokens/layout';

const BADGE_SIZE = 56;

interface BackupCardProps {
  icon: IconComponent;
  label: string;
  title: string;
  message: string;
}

/** The highlighted card that names one backup and its date. */
export function BackupCard({ icon, label, title, message }: BackupCardProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <HighlightCard accessible style={styles.card}>
      <View style={styles.header}>
        {!hasLargeText && (
          <View style={styles.badge}>
            <Icon icon={icon} size={30} weight="duotone" color="onArtworkAccent" />
          </View>
        )}
        <View style={styles.titles}>
          <Text variant="caption" color="onArtworkAccent">
            {label}
          </Text>
          <Text aria-live="polite" variant="heading" scale={0.92} color="onArtwork">
            {title}
          </Text>
        </View>
      </View>
      <View style={styles.separator} />
      <Text variant="caption" color="onArtworkSecondary">
        {message}
      </Text>
    </HighlightCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: GAP, padding: 18 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.artworkOverlay,
  },
  titles: { flex: 1 },
  separator: { height: BORDER_WIDTH, backgroundColor: colors.artworkOverlay },
}));
