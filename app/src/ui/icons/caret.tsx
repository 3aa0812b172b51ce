import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';

/** Points to the end of a row that opens something. It is one view, where an SVG icon is four. */
export function Caret(): ReactNode {
  return <View style={useStyles().caret} />;
}

const useStyles = createStylesHook(({ colors, isRightToLeft }) => ({
  caret: {
    width: 8,
    height: 8,
    marginStart: 2,
    marginEnd: 6,
    borderTopWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.textSecondary,
    transform: [{ rotate: isRightToLeft ? '-45deg' : '45deg' }],
  },
}));
