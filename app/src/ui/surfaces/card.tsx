import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createStylesHook } from '../theme';
import { BORDER_WIDTH, CARD_PADDING, CARD_RADIUS } from '../tokens/layout';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...props} />;
}

/** The style of Card, for a Touchable that is a card. */
export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
