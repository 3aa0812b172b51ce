import type { Card } from '@remembrance/content/types/cards';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useCardDescription } from '../../state/cards/use-card-description';
import { usePassageTranslation } from '../../state/editions/passage-editions';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, CARD_PADDING, CARD_RADIUS, GAP } from '../../ui/tokens/layout';
import { useArtworkWidth } from './assorted-backdrop';
import { ArtworkCardText } from './card-text';
import { FittedBox } from './fitted-box';
import { PORTRAIT_SIZE, TEXT_AREAS } from './text-areas';

/** In a short window, the artwork's text area reaches under the header and the toolbar. */
const MAX_TEXT_HEIGHT_FRACTION = 0.55;

/** The words of a full-screen card, fitted to the artwork's text area. Large text scrolls in a panel instead. */
export function AssortedCard({ card, panelColor }: { card: Card; panelColor: string }): ReactNode {
  const locale = useLocale();
  const { hasLargeText, textScale } = useTheme();
  const styles = useStyles();
  const width = useArtworkWidth();
  const { height } = useWindowDimensions();
  const showsMeaning = !locale.readsArabic;
  const translation = usePassageTranslation(showsMeaning);
  const { value: description, errorBanner } = useCardDescription(card, translation);
  if (description === undefined) return errorBanner && <Banner {...errorBanner} />;
  const textProps = { description, showsMeaning };

  if (hasLargeText) {
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={[styles.panel, { backgroundColor: panelColor }]}>
          <ArtworkCardText {...textProps} scale={0.85} scaling="full" />
        </View>
      </ScrollView>
    );
  }

  const artworkScale = Math.max(width / PORTRAIT_SIZE.width, height / PORTRAIT_SIZE.height);
  return (
    <View style={styles.centered}>
      <FittedBox
        key={`${width}x${height}`}
        width={TEXT_AREAS.portrait.width * artworkScale}
        height={Math.min(TEXT_AREAS.portrait.height * artworkScale, height * MAX_TEXT_HEIGHT_FRACTION)}
        maxScale={textScale * 1.1}
      >
        {(scale) => <ArtworkCardText {...textProps} scale={scale} />}
      </FittedBox>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GAP },
  panel: {
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onArtworkAccent,
  },
}));
