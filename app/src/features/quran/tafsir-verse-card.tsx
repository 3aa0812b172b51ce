import { findPassage } from '@remembrance/content/editions/edition-text';
import type { Edition } from '@remembrance/content/types/edition';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '../../domain/adhkar/truncate-text';
import { readableTranslationsAtom, shownTranslationsAtom } from '../../state/editions/edition-choices';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { useVerse } from '../../state/quran/use-quran-text';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Banner } from '../../ui/feedback/banner';
import { Icon } from '../../ui/icons/icon';
import { Card, useCardStyle } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { VerseEditionText } from './verse-edition-text';

/** About two lines of the display text, counting its marks. */
const MAX_SHORT_VERSE_LENGTH = 110;
const MAX_OPENING_LENGTH = 26;
/** About four lines, or two in a compact sheet. */
const MAX_SHORT_TRANSLATION_LENGTHS = { regular: 160, compact: 68 };

/** The ellipsis is its own text, because the Quran font has no punctuation. */
function VerseOpening({ text }: { text: string }): ReactNode {
  const opening = truncateText(text, MAX_OPENING_LENGTH);
  return (
    <View style={[styles.opening, { direction: 'rtl' }]}>
      <ArabicText variant="quran" scale={0.88} scaling="none" style={styles.openingText}>
        {opening.replace('…', '')}
      </ArabicText>
      {opening.endsWith('…') && (
        <Text color="textSecondary" scaling="none">
          …
        </Text>
      )}
      <View style={styles.openingCaret}>
        <Icon icon={CaretDownIcon} size={16} color="textSecondary" />
      </View>
    </View>
  );
}

interface ShortTranslationProps {
  edition: Edition;
  verse: VerseReference;
  maxLength: number;
}

/** The whole translation, or a hint to expand the card. A cut can reverse its meaning: "there is no god…". */
function ShortTranslation({ edition, verse, maxLength }: ShortTranslationProps): ReactNode {
  const { t } = useLocale();
  const editionText = useAtomValue(getEditionTextAtom(edition.id)).value;
  const passage = editionText && findPassage(editionText, verse);
  return passage && passage.text.length > maxLength ? (
    <Text variant="caption" weight="medium" color="primary" scaling="limited">
      {t('editions.showTranslation')}
    </Text>
  ) : (
    <VerseEditionText edition={edition} verse={verse} />
  );
}

/** The verse above its tafsir. Unless it is short and the sheet is tall, it shows its opening until it is pressed. */
export function TafsirVerseCard({
  verse,
  isCompact,
}: {
  verse: VerseReference;
  isCompact: boolean;
}): ReactNode {
  const { t, readsArabic } = useLocale();
  const cardStyle = useCardStyle();
  const [isExpanded, setIsExpanded] = useState(false);
  // A user who hides the translation in the reader taps a verse to see it.
  const translations = useAtomValue(readsArabic ? shownTranslationsAtom : readableTranslationsAtom);
  const { value: displayVerse, errorBanner } = useVerse(verse);
  if (errorBanner) return <Banner {...errorBanner} />;
  if (displayVerse === undefined) return <Card style={styles.loadingCard} />;
  const isCollapsible = isCompact || displayVerse.text.length > MAX_SHORT_VERSE_LENGTH;
  const texts =
    isCollapsible && !isExpanded ? (
      <View style={styles.texts}>
        <VerseOpening text={displayVerse.text} />
        {translations[0] && (
          <ShortTranslation
            edition={translations[0]}
            verse={verse}
            maxLength={MAX_SHORT_TRANSLATION_LENGTHS[isCompact ? 'compact' : 'regular']}
          />
        )}
      </View>
    ) : (
      <View style={styles.texts}>
        <QuranPassage verses={[displayVerse]} scale={0.88} />
        {translations.map((edition) => (
          <VerseEditionText key={edition.id} edition={edition} verse={verse} />
        ))}
      </View>
    );
  if (!isCollapsible) return <Card style={styles.card}>{texts}</Card>;
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? 'editions.hideVerse' : 'editions.showVerse')}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[cardStyle, styles.card]}
    >
      {texts}
      {isExpanded && <Icon icon={CaretUpIcon} size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: 6, paddingBottom: 10 },
  // About the height of a short verse with its translation, so that the controls below barely move.
  loadingCard: { height: 110 },
  opening: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  openingText: { flexShrink: 1 },
  openingCaret: { flexGrow: 1, alignItems: 'flex-end' },
  texts: { alignSelf: 'stretch', gap: 4 },
});
