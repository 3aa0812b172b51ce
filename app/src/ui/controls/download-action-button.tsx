import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '../feedback/progress-ring';
import { Icon } from '../icons/icon';
import { MIN_TARGET_SIZE } from '../tokens/layout';
import { Touchable } from './touchable';

const ICONS = {
  download: DownloadSimpleIcon,
  pause: PauseIcon,
  resume: ArrowDownIcon,
  retry: ArrowClockwiseIcon,
};

interface DownloadActionButtonProps {
  action: keyof typeof ICONS;
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnArtwork?: boolean;
  onPress: () => void;
}

export function DownloadActionButton({
  action,
  label,
  progress,
  isOnArtwork,
  onPress,
}: DownloadActionButtonProps): ReactNode {
  const color = isOnArtwork ? 'onArtwork' : 'primary';
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {action === 'pause' || action === 'resume' ? (
        <ProgressRing
          progress={progress}
          size={32}
          color={color}
          trackColor={isOnArtwork ? 'artworkOverlay' : 'border'}
        >
          <Icon icon={ICONS[action]} size={14} weight={action === 'pause' ? 'fill' : 'bold'} color={color} />
        </ProgressRing>
      ) : (
        <Icon icon={ICONS[action]} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
