import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createGradient } from '../ornaments/gradient';
import { StarPattern } from '../ornaments/star-pattern';
import { useTheme } from '../theme';
import { HIGHLIGHT_GRADIENT } from '../tokens/colors';
import { CARD_PADDING, CARD_RADIUS } from '../tokens/layout';

/** The green patterned card of a screen's primary action. Its content uses the `onArtwork` colors. */
export function HighlightCard({ style, children, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, style]} {...props}>
      <StarPattern color={colors.onArtworkAccent} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: HIGHLIGHT_GRADIENT[0],
    backgroundImage: createGradient({ colors: HIGHLIGHT_GRADIENT, offsets: [0, 0.83], angleDegrees: 135 }),
  },
});
