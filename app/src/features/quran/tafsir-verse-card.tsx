import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '../../domain/adhkar/truncate-text';
import { readableTranslationsAtom, shownTranslationsAtom } from '../../state/editions/edition-choices';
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
const MAX_TRANSLATION_OPENING_LENGTH = 68;

/** The ellipsis is its own text, because the Quran font has no punctuation. */
function VerseOpening({ text }: { text: string }): ReactNode {
  const opening = truncateText(text, MAX_OPENING_LENGTH);
  return (
    <View style={styles.opening}>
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
  if (displayVerse === undefined) return errorBanner && <Banner {...errorBanner} />;
  const isCollapsible = isCompact || displayVerse.text.length > MAX_SHORT_VERSE_LENGTH;
  const isCollapsed = isCollapsible && !isExpanded;
  const shownTranslations = isCollapsed ? translations.slice(0, isCompact ? 0 : 1) : translations;
  const texts = (
    <View style={styles.texts}>
      {isCollapsed ? (
        <VerseOpening text={displayVerse.text} />
      ) : (
        <QuranPassage verses={[displayVerse]} scale={0.88} />
      )}
      {shownTranslations.map((edition) => (
        <VerseEditionText
          key={edition.id}
          edition={edition}
          verse={verse}
          maxLength={isCollapsed ? MAX_TRANSLATION_OPENING_LENGTH : undefined}
        />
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
  opening: { direction: 'rtl', flexDirection: 'row', alignItems: 'center', gap: 6 },
  openingText: { flexShrink: 1 },
  openingCaret: { flexGrow: 1, alignItems: 'flex-end' },
  texts: { alignSelf: 'stretch', gap: 4 },
});
