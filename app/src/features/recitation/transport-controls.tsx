import { useSetAtom } from 'jotai/react';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { SkipBackIcon } from 'phosphor-react-native/src/icons/SkipBack';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  playNextSurahAtom,
  playPreviousSurahAtom,
  SKIP_INTERVAL_MS,
  skipPositionAtom,
} from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { PlayButton } from './play-button';

function SkipButton({ direction }: { direction: -1 | 1 }): ReactNode {
  const { t, formatNumber } = useLocale();
  const styles = useStyles();
  const skipPosition = useSetAtom(skipPositionAtom);
  return (
    <Touchable
      aria-label={t(direction === 1 ? 'player.forward' : 'player.rewind')}
      isRepeatable
      onPress={() => skipPosition(direction)}
      style={styles.skipButton}
    >
      <Icon
        icon={direction === 1 ? ArrowClockwiseIcon : ArrowCounterClockwiseIcon}
        size={38}
        weight="light"
        color="onArtwork"
      />
      <Text variant="label" weight="medium" color="onArtwork" scaling="none" style={styles.skipSeconds}>
        {formatNumber(SKIP_INTERVAL_MS / 1000)}
      </Text>
    </Touchable>
  );
}

export function TransportControls(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const playPreviousSurah = useSetAtom(playPreviousSurahAtom);
  const playNextSurah = useSetAtom(playNextSurahAtom);
  return (
    <View style={styles.row}>
      <SkipButton direction={-1} />
      <IconButton
        icon={SkipBackIcon}
        size={30}
        weight="fill"
        color="onArtwork"
        label={t('player.previous')}
        isRepeatable
        onPress={playPreviousSurah}
      />
      <PlayButton isLarge />
      <IconButton
        icon={SkipForwardIcon}
        size={30}
        weight="fill"
        color="onArtwork"
        label={t('player.next')}
        isRepeatable
        onPress={playNextSurah}
      />
      <SkipButton direction={1} />
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  row: { direction: 'ltr', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skipButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipSeconds: { position: 'absolute' },
}));
