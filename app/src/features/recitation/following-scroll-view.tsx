import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { calculateFollowOffset } from '../../domain/recitation/visible-lines';
import { verseProgressAtom } from '../../state/recitation/playing-verse';
import { Icon } from '../../ui/icons/icon';
import { useReducedMotion } from '../../ui/reduced-motion';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH } from '../../ui/tokens/layout';

const MARKER_HEIGHT = 14;

/** Holds the vowel marks that reach outside the first and the last line. */
function calculateContentPadding(lineHeight: number): number {
  return Math.round(lineHeight / 8);
}

/** Returns the height that a FollowingScrollView takes in addition to its lines. */
export function calculateEdgeHeight(lineHeight: number): number {
  return 2 * (MARKER_HEIGHT + calculateContentPadding(lineHeight));
}

/** A rule with a caret, on an edge beyond which the text continues. It lies outside the text's viewport. */
function OverflowMarker({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`overflow-${edge}`} aria-hidden style={[styles.marker, { [edge]: 0 }]}>
      <View style={styles.rule} />
      <Icon
        icon={edge === 'top' ? CaretUpIcon : CaretDownIcon}
        size={MARKER_HEIGHT}
        weight="bold"
        color="onArtworkAccent"
      />
      <View style={styles.rule} />
    </View>
  );
}

interface FollowingScrollViewProps {
  testID: string;
  lineHeight: number;
  /** 0 until the lines are counted. */
  visibleLineCount: number;
  onLineCountChange: (lineCount: number) => void;
  children: ReactNode;
}

/** A text of the playing verse. If it overflows, it scrolls with the recitation until the user drags it. */
export function FollowingScrollView({
  testID,
  lineHeight,
  visibleLineCount,
  onLineCountChange,
  children,
}: FollowingScrollViewProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isFollowingRef = useRef(true);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const followOffsetAtom = useMemo(
    () =>
      atom((get) =>
        calculateFollowOffset(get(verseProgressAtom), { viewportHeight, contentHeight, lineHeight }),
      ),
    [viewportHeight, contentHeight, lineHeight],
  );
  const followOffset = useAtomValue(followOffsetAtom);
  useEffect(() => {
    // The offset returns to 0 when the verse repeats.
    if (followOffset === 0) isFollowingRef.current = true;
    if (isFollowingRef.current)
      scrollViewRef.current?.scrollTo({ y: followOffset, animated: !isMotionReduced });
  }, [followOffset, isMotionReduced]);

  const padding = calculateContentPadding(lineHeight);
  const measureContent = (_width: number, height: number): void => {
    setContentHeight(height);
    onLineCountChange(Math.round((height - 2 * padding) / lineHeight));
  };
  const maxHeight = visibleLineCount === 0 ? undefined : visibleLineCount * lineHeight + 2 * padding;
  const heightBelow = viewportHeight === 0 ? 0 : contentHeight - viewportHeight - scrollOffset;
  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        testID={testID}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={measureContent}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => (isFollowingRef.current = false)}
        style={{ maxHeight }}
        contentContainerStyle={{ paddingHorizontal: 8, paddingVertical: padding }}
      >
        {children}
      </ScrollView>
      {scrollOffset > padding && <OverflowMarker edge="top" />}
      {heightBelow > padding && <OverflowMarker edge="bottom" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexShrink: 1, paddingVertical: MARKER_HEIGHT },
  marker: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { width: 44, height: BORDER_WIDTH, backgroundColor: colors.onArtworkAccent, opacity: 0.45 },
}));
