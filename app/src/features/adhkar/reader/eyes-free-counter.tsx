import { useAtomValue, useSetAtom } from 'jotai/react';
import { memo, useMemo, type ReactNode } from 'react';
import { PanResponder, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { markDoneAtom, tapDhikrAtom } from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { estimateRepetitionSeconds } from '../../../state/adhkar/remaining-time';
import { useCount } from '../../../state/adhkar/use-count';
import { useLocale } from '../../../state/settings/locale';
import { ProgressRing } from '../../../ui/feedback/progress-ring';
import { ScreenScrollView } from '../../../ui/screen/screen';
import { Text } from '../../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { CompletionState } from './completion-state';
import { getCounterAccessibility } from './count-button';
import { RecitedText } from './recited-text';
import { DRAG_START_DISTANCE, FINISH_DISTANCE } from './swipe-to-finish';

/** A dhikr that takes at most this long to say has a larger text and ring. */
const SHORT_DHIKR_SECONDS = 3;

/** At this ring size, the count has the size of the display variant. */
const BASE_RING_SIZE = 190;

const isShortDhikr = (dhikr: ResolvedDhikr): boolean =>
  estimateRepetitionSeconds(dhikr) <= SHORT_DHIKR_SECONDS;

const ScrollingText = memo(function ScrollingText({ dhikr }: { dhikr: ResolvedDhikr }): ReactNode {
  return (
    // Without the bounce, a text that fits leaves the swipe to its parent.
    <ScrollView key={dhikr.id} alwaysBounceVertical={false} contentContainerStyle={styles.text}>
      <RecitedText dhikr={dhikr} align="center" scale={isShortDhikr(dhikr) ? 1.4 : 1} />
    </ScrollView>
  );
});

function TapArea({ session, dhikr }: { session: ReaderSession; dhikr: ResolvedDhikr }): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const count = useCount(dhikr);
  const tapDhikr = useSetAtom(tapDhikrAtom);
  const markDone = useSetAtom(markDoneAtom);
  const countTap = (): void => tapDhikr(session, dhikr);
  const ringSize = useWindowDimensions().height * (isShortDhikr(dhikr) ? 0.25 : 0.18);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dy }) => -dy > DRAG_START_DISTANCE,
        onPanResponderRelease: (_event, { dy }) => {
          if (-dy > FINISH_DISTANCE) markDone(session, dhikr);
        },
      }),
    [markDone, session, dhikr],
  );
  return (
    <View style={styles.fill} {...panHandlers}>
      <Pressable accessible={false} tabIndex={-1} onPress={countTap} style={styles.fill}>
        <ScrollingText dhikr={dhikr} />
        <Pressable
          {...getCounterAccessibility(dhikr, count, locale)}
          onPress={countTap}
          style={[styles.ring, isShortDhikr(dhikr) && styles.raisedRing]}
        >
          <ProgressRing progress={count / dhikr.repeatTarget} size={ringSize} strokeWidth={4} color="accent">
            <Text variant="display" scale={ringSize / BASE_RING_SIZE} scaling="none">
              {formatNumber(count)}
            </Text>
            <Text color="textSecondary" scaling="none">
              {t('tasbih.ofTarget', { target: dhikr.repeatTarget })}
            </Text>
          </ProgressRing>
        </Pressable>
        <Text variant="caption" color="textSecondary" align="center" scaling="limited" style={styles.hints}>
          {`${t('adhkar.eyesFree.tapHint')}\n${t('adhkar.eyesFree.swipeHint')}`}
        </Text>
      </Pressable>
    </View>
  );
}

/** One dhikr at a time. The whole screen counts, and a swipe up finishes the dhikr. */
export function EyesFreeCounter({ session }: { session: ReaderSession }): ReactNode {
  const dhikr = useAtomValue(session.currentDhikrAtom);
  if (dhikr) return <TapArea session={session} dhikr={dhikr} />;
  return (
    <ScreenScrollView>
      <CompletionState session={session} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: SCREEN_MARGIN },
  ring: { alignItems: 'center', paddingTop: GAP },
  raisedRing: { flexGrow: 1 },
  hints: { margin: SCREEN_MARGIN },
});
