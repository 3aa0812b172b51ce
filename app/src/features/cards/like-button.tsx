import type { Card } from '@remembrance/content/types/cards';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getCardId } from '../../domain/cards/card';
import { likedCards, toggleCardLikeAtom } from '../../state/cards/liked-cards';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';

const SURFACE_COLORS = { idle: 'text', liked: 'accent' } as const;
const ARTWORK_COLORS = { idle: 'onArtwork', liked: 'onArtworkAccent' } as const;

interface LikeButtonProps {
  card: Card;
  isOnArtwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LikeButton({ card, isOnArtwork = false, style }: LikeButtonProps): ReactNode {
  const { t } = useLocale();
  const isLiked = useAtomValue(likedCards.getRecordAtom(getCardId(card))) !== undefined;
  const toggleLike = useSetAtom(toggleCardLikeAtom);
  const colors = isOnArtwork ? ARTWORK_COLORS : SURFACE_COLORS;
  return (
    <IconButton
      icon={HeartIcon}
      size={22}
      weight={isLiked ? 'fill' : 'regular'}
      color={isLiked ? colors.liked : colors.idle}
      label={t(isLiked ? 'cards.unlike' : 'cards.like')}
      onPress={() => toggleLike(card)}
      style={style}
    />
  );
}
