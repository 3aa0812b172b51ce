import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useLocale } from '../../../state/settings/locale';
import { Icon } from '../../../ui/icons/icon';
import { Gradient } from '../../../ui/ornaments/gradient';
import { Text } from '../../../ui/text/text';
import { useTheme } from '../../../ui/theme';
import { SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { RecitedText } from './recited-text';

const VERTICAL_PADDING = 12;
/** In points. The heights of a content that fits and of its viewport can be rounded differently. */
const ROUNDING_TOLERANCE = 1;

function MoreTextHint(): ReactNode {
  const { t } = useLocale();
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.hint}>
      <Gradient colors={[`${background}00`, background, background]} offsets={[0, 0.5, 1]} />
      <Icon icon={CaretDownIcon} size={16} weight="bold" color="accentText" />
      <Text variant="caption" weight="medium" color="accentText" scaling="limited">
        {t('adhkar.eyesFree.moreText')}
      </Text>
    </View>
  );
}

interface EyesFreeTextProps {
  dhikr: ResolvedDhikr;
  scale: number;
  onTap: () => void;
  /** Attached only while the whole text fits. A drag on a longer text scrolls it. */
  swipeHandlers: ViewProps;
}

export const EyesFreeText = memo(function EyesFreeText({
  dhikr,
  scale,
  onTap,
  swipeHandlers,
}: EyesFreeTextProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  // A scroll event does not render the text again.
  const text = useMemo(() => <RecitedText dhikr={dhikr} align="center" scale={scale} />, [dhikr, scale]);
  const isMeasured = viewportHeight > 0 && contentHeight > 0;
  const overflowHeight = contentHeight - viewportHeight;
  const isTextFitting = isMeasured && overflowHeight <= ROUNDING_TOLERANCE;
  const hasTextBelow = isMeasured && overflowHeight - Math.max(scrollOffset, 0) > VERTICAL_PADDING;
  return (
    <View style={styles.container} {...(isTextFitting && swipeHandlers)}>
      <ScrollView
        // Without the bounce, a text that fits leaves the swipe to its parent.
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.growing}
      >
        {/* iOS does not scroll a view whose ancestor is pressed. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onTap} style={styles.content}>
          {text}
        </Pressable>
      </ScrollView>
      {hasTextBelow && <MoreTextHint />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  growing: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: VERTICAL_PADDING,
  },
  hint: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 24,
    pointerEvents: 'none',
  },
});
