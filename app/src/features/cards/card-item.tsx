import type { Card } from '@remembrance/content/types/cards';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useCardDescription } from '../../state/cards/use-card-description';
import { usePassageTranslation } from '../../state/editions/passage-editions';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { useCardStyle } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { CARD_PADDING } from '../../ui/tokens/layout';
import { SurfaceCardText } from './card-text';
import { LikeButton } from './like-button';

interface CardItemProps {
  card: Card;
  title: string;
  banner?: ReactNode;
  footer?: ReactNode;
}

/** A card on Home or in a list, with like and share. */
export function CardItem({ card, title, banner, footer }: CardItemProps): ReactNode {
  const locale = useLocale();
  const { navigate } = useRootNavigation();
  const { hasLargeText } = useTheme();
  const cardStyle = useCardStyle();
  const translation = usePassageTranslation(!locale.readsArabic);
  const { value: description, errorBanner } = useCardDescription(card, translation);
  if (description === undefined)
    return errorBanner ? <Banner {...errorBanner} /> : <View style={styles.placeholder} />;
  const { citation } = description;
  const hasCitationInTitle = card.kind === 'verse' && citation !== null && !hasLargeText;
  return (
    <View style={[cardStyle, styles.card]}>
      {banner}
      <View style={styles.header}>
        <Text role="heading" variant="caption" weight="medium" color="accentText" style={styles.title}>
          {hasCitationInTitle ? locale.formatDetails([title, citation]) : title}
        </Text>
        <LikeButton card={card} />
        <IconButton
          icon={ExportIcon}
          size={22}
          label={locale.t('common.share')}
          onPress={() => navigate('ShareCard', card)}
        />
      </View>
      <View style={styles.body}>
        <SurfaceCardText description={description} showsMeaning={!locale.readsArabic} />
        {citation !== null && !hasCitationInTitle && (
          <Text variant="caption" color="accentText" align="center" scale={0.94}>
            {citation}
          </Text>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  // About a card's height, so that a list mounts only one screen of loading cards.
  placeholder: { height: 240 },
  card: { padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: CARD_PADDING,
    paddingEnd: 4,
    paddingTop: 2,
  },
  title: { flex: 1, paddingVertical: 8 },
  body: { gap: 6, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
