import type { ComponentProps, ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';

import { getRoundProgress } from '../../domain/tasbih/tally';
import { useLocale } from '../../state/settings/locale';
import { useDoubleTapFilter } from '../../ui/controls/use-double-tap-filter';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { BeadRing } from './bead-ring';
import { PhraseChips } from './phrase-chips';
import { PhraseHeading } from './phrase-heading';

/** At this ring width, the count has the size of the display variant. */
const BASE_RING_WIDTH = 250;

interface CountButtonProps {
  count: number;
  target: number;
  onTap: PressableProps['onPress'];
}

function CountButton({ count, target, onTap }: CountButtonProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const window = useWindowDimensions();
  const { countedBeadCount } = getRoundProgress(count, target);
  const ringWidth = Math.min(window.width * 0.82, window.height * 0.38);
  return (
    <Pressable
      role="button"
      aria-label={t('tasbih.countLabel')}
      aria-valuetext={t('adhkar.progress.partial', { done: count, total: target })}
      aria-live="polite"
      onPress={onTap}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <BeadRing width={ringWidth} countedBeadCount={countedBeadCount}>
        <Text variant="display" scale={ringWidth / BASE_RING_WIDTH} scaling="none">
          {formatNumber(count)}
        </Text>
        <Text color="textSecondary">{t('tasbih.ofTarget', { target })}</Text>
      </BeadRing>
    </Pressable>
  );
}

interface CounterLayoutProps extends CountButtonProps, Pick<ComponentProps<typeof StatRow>, 'stats'> {
  /** The ID of a phrase or a sequence. */
  selectedId: string;
  text: string;
  caption: ReactNode;
}

export function CounterLayout({
  selectedId,
  text,
  caption,
  count,
  target,
  stats,
  onTap,
}: CounterLayoutProps): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const handleTap = useDoubleTapFilter(onTap, { isRepeatable: true });
  return (
    // Without the bounce, a finger that slides during a tap still counts.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Pressable accessible={false} tabIndex={-1} onPress={handleTap} style={styles.tapArea}>
        <View style={styles.heading}>
          <PhraseHeading text={text} />
          {!hasLargeText && caption}
        </View>
        <CountButton count={count} target={target} onTap={handleTap} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('tasbih.tapHint')}
        </Text>
        {/* Above the ring, a large caption would push the count off the screen. */}
        {hasLargeText && caption}
      </Pressable>
      <PhraseChips selectedId={selectedId} />
      <View style={styles.stats}>
        <StatRow stats={stats} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  tapArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: GAP,
  },
  heading: { alignSelf: 'stretch' },
  pressed: { opacity: 0.88 },
  stats: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 16 },
});
