import type { Card } from '@remembrance/content/types/cards';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, BUTTON_HEIGHT, GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { useArtworkWidth } from './assorted-backdrop';
import { LikeButton } from './like-button';

/** The width that holds the share button's label at a text scale of 1. */
const MIN_LABELLED_WIDTH = 320;

/** Like and share, between the buttons that are the alternative to swiping. */
export function AssortedToolbar({ card, onStep }: { card: Card; onStep: (step: number) => void }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const { textScale } = useTheme();
  const showsLabel = useArtworkWidth() >= MIN_LABELLED_WIDTH * textScale;
  const styles = useStyles();
  const stepButtonProps = {
    size: 20,
    color: 'onArtwork',
    isDirectional: true,
    isRepeatable: true,
    style: styles.roundButton,
  } as const;
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={CaretLeftIcon}
        label={t('cards.previous')}
        onPress={() => onStep(-1)}
        {...stepButtonProps}
      />
      <LikeButton card={card} isOnArtwork style={styles.roundButton} />
      <Touchable
        aria-label={t('common.share')}
        onPress={() => navigate('ShareCard', card)}
        style={styles.shareButton}
      >
        <Icon icon={ExportIcon} color="artworkPanel" />
        {showsLabel && (
          <Text variant="headline" scale={0.95} color="artworkPanel">
            {t('common.share')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={CaretRightIcon}
        label={t('cards.next')}
        onPress={() => onStep(1)}
        {...stepButtonProps}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: GAP,
    paddingBottom: 16,
  },
  roundButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.artworkOverlay,
    backgroundColor: colors.artworkPanel,
  },
  shareButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colors.onArtworkAccent,
  },
}));
