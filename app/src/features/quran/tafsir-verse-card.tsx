import { getVerse } from '@remembrance/content/quran/verses';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readableTranslationsAtom, shownTranslationsAtom } from '../../state/editions/edition-choices';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Card, useCardStyle } from '../../ui/surfaces/card';
import { QuranPassage } from '../../ui/text/quran-passage';
import { VerseEditionText } from './verse-edition-text';

/** About two lines of the display text, counting its marks. */
const MAX_SHORT_VERSE_LENGTH = 110;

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
  const displayVerse = getVerse(verse.surah, verse.ayah);
  const isCollapsible = isCompact || displayVerse.text.length > MAX_SHORT_VERSE_LENGTH;
  const isCollapsed = isCollapsible && !isExpanded;
  const shownTranslations = isCollapsed ? translations.slice(0, isCompact ? 0 : 1) : translations;
  const texts = (
    <View style={styles.texts}>
      <QuranPassage
        verses={[displayVerse]}
        scale={0.88}
        scaling={isCollapsed ? 'none' : 'full'}
        numberOfLines={isCollapsed ? 1 : undefined}
      />
      {shownTranslations.map((edition) => (
        <VerseEditionText
          key={edition.id}
          edition={edition}
          verse={verse}
          numberOfLines={isCollapsed ? 2 : undefined}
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
      style={[cardStyle, styles.card, styles.collapsibleCard]}
    >
      {texts}
      <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 12 },
  collapsibleCard: { alignItems: 'center', paddingBottom: 4 },
  texts: { alignSelf: 'stretch', gap: 4 },
});
