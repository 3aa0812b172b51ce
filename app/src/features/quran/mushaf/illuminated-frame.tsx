import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StarDivider } from '../../../ui/ornaments/star-divider';
import { StarPattern } from '../../../ui/ornaments/star-pattern';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { BORDER_WIDTH } from '../../../ui/tokens/layout';

const FRAME_MARGIN = 4;
const BORDER_PADDING = 10;
const PANEL_PADDING = 9;
const PANEL_GAP = 8;
const DIVIDER_HEIGHT = 14;
const EDGE_WIDTH = BORDER_PADDING + PANEL_PADDING + 2 * BORDER_WIDTH;

/** The space that the frame takes on each side of its content. */
export const FRAME_INSETS = {
  horizontal: EDGE_WIDTH,
  vertical: FRAME_MARGIN + EDGE_WIDTH + DIVIDER_HEIGHT + PANEL_GAP,
};

/** The arched panel on the star lattice that surrounds the text of the two opening pages. */
export function IlluminatedFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <StarPattern color={colors.accent} opacity={0.45} tileSize={45.5} />
      <View style={styles.panel}>
        <StarDivider />
        <View>{children}</View>
        <StarDivider />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    marginVertical: FRAME_MARGIN,
    padding: BORDER_PADDING,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  panel: {
    flexGrow: 0.7,
    justifyContent: 'space-evenly',
    gap: PANEL_GAP,
    padding: PANEL_PADDING,
    borderRadius: 110,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
}));
