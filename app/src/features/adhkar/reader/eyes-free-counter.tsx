import { useAtomValue, useSetAtom } from 'jotai/react';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useCallback, useMemo, type ReactNode } from 'react';
import { PanResponder, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { markDoneAtom, tapDhikrAtom } from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { estimateRepetitionSeconds } from '../../../state/adhkar/remaining-time';
import { useCount } from '../../../state/adhkar/use-count';
import { useLocale } from '../../../state/settings/locale';
import { ProgressRing } from '../../../ui/feedback/progress-ring';
import { Icon } from '../../../ui/icons/icon';
import { ScreenScrollView } from '../../../ui/screen/screen';
import { Text } from '../../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { CompletionState } from './completion-state';
import { getCounterAccessibility } from './count-button';
import { EyesFreeText } from './eyes-free-text';
import { DRAG_START_DISTANCE, FINISH_DISTANCE } from './swipe-to-finish';

/** A dhikr that takes at most this long to say has a larger text and ring. */
const SHORT_DHIKR_SECONDS = 3;

/** At this ring size, the count has the size of the display variant. */
const BASE_RING_SIZE = 190;

const isShortDhikr = (dhikr: ResolvedDhikr): boolean =>
  estimateRepetitionSeconds(dhikr) <= SHORT_DHIKR_SECONDS;

function TapArea({ session, dhikr }: { session: ReaderSession; dhikr: ResolvedDhikr }): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const count = useCount(dhikr);
  const isReading = useAtomValue(session.pauseAtom)?.reason === 'reading';
  const tapDhikr = useSetAtom(tapDhikrAtom);
  const markDone = useSetAtom(markDoneAtom);
  const countTap = useCallback(() => tapDhikr(session, dhikr), [tapDhikr, session, dhikr]);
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
    <>
      <EyesFreeText
        key={dhikr.id}
        dhikr={dhikr}
        scale={isShortDhikr(dhikr) ? 1.4 : 1}
        onTap={countTap}
        swipeHandlers={panHandlers}
      />
      <View style={isShortDhikr(dhikr) && styles.growing} {...panHandlers}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={countTap}
          style={[styles.footer, styles.growing]}
        >
          <Pressable
            {...getCounterAccessibility(dhikr, count, locale)}
            aria-busy={isReading}
            onPress={countTap}
            style={[styles.ring, styles.growing]}
          >
            <ProgressRing
              progress={count / dhikr.repeatTarget}
              size={ringSize}
              strokeWidth={4}
              color="accent"
            >
              {isReading ? (
                <Icon icon={HourglassMediumIcon} size={ringSize / 3} weight="light" color="textSecondary" />
              ) : (
                <>
                  <Text variant="display" scale={ringSize / BASE_RING_SIZE} scaling="none">
                    {formatNumber(count)}
                  </Text>
                  <Text color="textSecondary" scaling="none">
                    {t('tasbih.ofTarget', { target: dhikr.repeatTarget })}
                  </Text>
                </>
              )}
            </ProgressRing>
          </Pressable>
          <Text variant="caption" color="textSecondary" align="center" scaling="limited">
            {`${t(isReading ? 'adhkar.reader.sayFirst' : 'adhkar.eyesFree.tapHint')}\n${t('adhkar.eyesFree.swipeHint')}`}
          </Text>
        </Pressable>
      </View>
    </>
  );
}

/** One dhikr at a time. The whole screen counts, and a swipe up that scrolls no text finishes the dhikr. */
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
  footer: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
  ring: { alignItems: 'center' },
  growing: { flexGrow: 1 },
});
