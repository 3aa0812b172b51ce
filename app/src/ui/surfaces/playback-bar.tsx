import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { CONTENT_COLUMN_STYLE } from '../screen/content-width';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { HIGHLIGHT_GRADIENT } from '../tokens/colors';
import { CONTROL_RADIUS, ROW_HEIGHT } from '../tokens/layout';

interface PlaybackBarProps {
  label: string;
  title: string;
  subtitle: string;
  hasError?: boolean;
  onPress: () => void;
  controls: ReactNode;
  /** Drawn along the bottom edge. */
  progress?: ReactNode;
}

/** The green bar of the audio that is playing. It takes its own space, so it covers no content. */
export function PlaybackBar({
  label,
  title,
  subtitle,
  hasError,
  onPress,
  controls,
  progress,
}: PlaybackBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={CONTENT_COLUMN_STYLE}>
      <View style={styles.bar}>
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.texts}>
          <Text weight="medium" color="onArtwork" scaling="limited" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={hasError ? 'onArtworkAccent' : 'onArtworkSecondary'}
            scaling="limited"
            numberOfLines={hasError ? undefined : 1}
            aria-live={hasError ? 'polite' : 'off'}
          >
            {subtitle}
          </Text>
        </Touchable>
        <View style={styles.controls}>{controls}</View>
        <View aria-hidden style={styles.progress}>
          {progress}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginTop: 4,
    marginBottom: 8,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
    backgroundColor: HIGHLIGHT_GRADIENT[0],
  },
  texts: { flex: 1, minHeight: ROW_HEIGHT, justifyContent: 'center', paddingStart: 16, paddingVertical: 7 },
  controls: { direction: 'ltr', flexDirection: 'row', paddingHorizontal: 6 },
  progress: { direction: 'ltr', position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
}));
