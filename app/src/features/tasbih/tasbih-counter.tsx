import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { getRoundProgress } from '../../domain/tasbih/tally';
import { useLocale } from '../../state/settings/locale';
import { getTallyAtom, incrementTallyAtom } from '../../state/tasbih/tallies';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { BeadRing } from './bead-ring';
import { PhraseCaption } from './phrase-caption';
import { PhraseChips } from './phrase-chips';
import { PhraseHeading } from './phrase-heading';

/** At this ring width, the count has the size of the display variant. */
const BASE_RING_WIDTH = 250;

function CountButton({ phrase, onPress }: { phrase: TasbihPhrase; onPress: () => void }): ReactNode {
  const { t, formatNumber } = useLocale();
  const window = useWindowDimensions();
  const { sessionCount } = useAtomValue(getTallyAtom(phrase.id));
  const { count, countedBeadCount } = getRoundProgress(sessionCount, phrase.target);
  const ringWidth = Math.min(window.width * 0.82, window.height * 0.38);
  return (
    <Pressable
      role="button"
      aria-label={t('tasbih.countLabel')}
      aria-valuetext={t('adhkar.progress.partial', { done: count, total: phrase.target })}
      aria-live="polite"
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <BeadRing width={ringWidth} countedBeadCount={countedBeadCount}>
        <Text variant="display" scale={ringWidth / BASE_RING_WIDTH} scaling="none">
          {formatNumber(count)}
        </Text>
        <Text color="textSecondary">{t('tasbih.ofTarget', { target: phrase.target })}</Text>
      </BeadRing>
    </Pressable>
  );
}

function TallyStats({ phrase }: { phrase: TasbihPhrase }): ReactNode {
  const { t, formatNumber } = useLocale();
  const { sessionCount, lifetimeCount } = useAtomValue(getTallyAtom(phrase.id));
  const { roundCount } = getRoundProgress(sessionCount, phrase.target);
  return (
    <View style={styles.stats}>
      <StatRow
        stats={[
          { label: t('tasbih.rounds'), value: formatNumber(roundCount) },
          { label: t('tasbih.session'), value: formatNumber(sessionCount) },
          { label: t('tasbih.lifetime'), value: formatNumber(lifetimeCount) },
        ]}
      />
    </View>
  );
}

export function TasbihCounter({ phrase }: { phrase: TasbihPhrase }): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const incrementTally = useSetAtom(incrementTallyAtom);
  const countTap = (): void => incrementTally(phrase);
  return (
    // Without the bounce, a finger that slides during a tap still counts.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Pressable accessible={false} tabIndex={-1} onPress={countTap} style={styles.tapArea}>
        <View style={styles.heading}>
          <PhraseHeading text={phrase.text} />
          {!hasLargeText && <PhraseCaption phrase={phrase} />}
        </View>
        <CountButton phrase={phrase} onPress={countTap} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('tasbih.tapHint')}
        </Text>
        {/* Above the ring, a large caption would push the count off the screen. */}
        {hasLargeText && <PhraseCaption phrase={phrase} />}
      </Pressable>
      <PhraseChips selectedId={phrase.id} />
      <TallyStats phrase={phrase} />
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
