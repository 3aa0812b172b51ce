import { useAtomValue, useSetAtom } from 'jotai/react';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { playbackErrorAtom, playbackStatusAtom } from '../../state/recitation/playback';
import { pauseRecitationAtom, resumeRecitationAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { createStylesHook, useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

const MODES = {
  play: { Glyph: PlayIcon, weight: 'fill', labelKey: 'player.play' },
  pause: { Glyph: PauseIcon, weight: 'fill', labelKey: 'player.pause' },
  retry: { Glyph: ArrowClockwiseIcon, weight: 'bold', labelKey: 'common.retry' },
} as const;

/** Plays, pauses or retries the recitation, and shows a spinner while it is buffering. For use on artwork. */
export function PlayButton({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const state = useAtomValue(playbackStatusAtom);
  const error = useAtomValue(playbackErrorAtom);
  const pauseRecitation = useSetAtom(pauseRecitationAtom);
  const resumeRecitation = useSetAtom(resumeRecitationAtom);

  const pausedMode = error === null ? 'play' : 'retry';
  const { Glyph, weight, labelKey } = MODES[state === 'paused' ? pausedMode : 'pause'];
  const color = isLarge ? HIGHLIGHT_GRADIENT[0] : colors.onArtwork;
  return (
    <Touchable
      aria-label={t(labelKey)}
      aria-busy={state === 'buffering'}
      onPress={() => (state === 'paused' ? resumeRecitation() : pauseRecitation())}
      style={[styles.button, isLarge && styles.large]}
    >
      {state === 'buffering' ? (
        <ActivityIndicator aria-hidden color={color} size={isLarge ? 'large' : 'small'} />
      ) : (
        <Glyph size={isLarge ? 32 : 24} weight={weight} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  large: { width: 76, height: 76, borderRadius: 38, backgroundColor: colors.onArtworkAccent },
}));
