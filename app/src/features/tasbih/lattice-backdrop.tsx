import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinearGradient, Stop } from 'react-native-svg';

import { StarPattern } from '../../ui/ornaments/star-pattern';
import { SvgFill } from '../../ui/ornaments/svg-fill';
import { useTheme } from '../../ui/theme';

/** The star lattice at the top of the screen, which fades into the background. A wallpaper replaces it. */
export function LatticeBackdrop(): ReactNode {
  const { colors, wallpaper } = useTheme();
  if (wallpaper) return null;
  return (
    <View style={styles.backdrop}>
      <StarPattern color={colors.accent} opacity={0.18} tileSize={64} />
      <SvgFill
        renderPaint={(paintId) => (
          <LinearGradient id={paintId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: 300, pointerEvents: 'none' },
});
