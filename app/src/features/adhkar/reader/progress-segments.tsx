import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isDhikrDone } from '../../../state/adhkar/counts';
import { getDueAdhkarAtom } from '../../../state/adhkar/listed-adhkar';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { useTheme } from '../../../ui/theme';

export const BAR_HEIGHT = 4;
const VIEW_BOX_WIDTH = 350;
const SEGMENT_GAP = 3;

/** Returns a line for each true element of `flags`. Round caps extend each line by BAR_HEIGHT. */
function createSegmentsPath(flags: boolean[]): string {
  const pitch = (VIEW_BOX_WIDTH + SEGMENT_GAP) / flags.length;
  const radius = BAR_HEIGHT / 2;
  return flags
    .map((isDrawn, index) =>
      isDrawn ? `M${index * pitch + radius} ${radius}h${pitch - SEGMENT_GAP - BAR_HEIGHT}` : '',
    )
    .join('');
}

/** One segment for each dhikr of the progress: done, current or unfinished. */
export function ProgressSegments({ session }: { session: ReaderSession }): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  const adhkar = useAtomValue(getDueAdhkarAtom(session.categoryId));
  const currentDhikr = useAtomValue(session.currentDhikrAtom);
  const donePath = useAtomValue(
    useMemo(
      () => atom((get) => createSegmentsPath(adhkar.map((dhikr) => isDhikrDone(get, dhikr)))),
      [adhkar],
    ),
  );
  return (
    <View aria-hidden style={isRightToLeft && { transform: [{ scaleX: -1 }] }}>
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${BAR_HEIGHT}`}
        preserveAspectRatio="none"
        strokeWidth={BAR_HEIGHT}
        strokeLinecap="round"
      >
        <Path d={createSegmentsPath(adhkar.map(() => true))} stroke={colors.border} />
        <Path d={createSegmentsPath(adhkar.map((dhikr) => dhikr === currentDhikr))} stroke={colors.accent} />
        <Path d={donePath} stroke={colors.primary} />
      </Svg>
    </View>
  );
}
