import { isSajdaVerse } from '@remembrance/content/quran/positions';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { memo, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { verseEditionsAtom } from '../../state/editions/edition-choices';
import { useVerseTranslations } from '../../state/editions/verse-translations';
import { useIsBookmarked } from '../../state/quran/bookmarks';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { HiddenVerseText } from './hidden-verse-text';
import { getSpokenText } from './mushaf/verse-marks';
import { useVerseHighlight } from './use-verse-highlight';
import { useVerseScale } from './use-verse-scale';
import { VerseEditionText } from './verse-edition-text';

interface VerseRowProps {
  verse: ArabicVerse;
  isSelected: boolean;
  isHighlighted: boolean;
  /** Infinity if no word is hidden. A verse with a hidden word has no translation or transliteration. */
  firstHiddenIndex: number;
  onPress: (verse: VerseReference) => void;
  /** Called only for the playing verse, with the layout of its Arabic in the row. */
  onPassageLayout: (verse: VerseReference, layout: LayoutRectangle) => void;
}

function VerseTag({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <View style={useStyles().tag}>
      <Icon icon={icon} size={15} weight="fill" color="accent" />
      <Text variant="caption" color="accentText">
        {label}
      </Text>
    </View>
  );
}

export const VerseRow = memo(function VerseRow({
  verse,
  isSelected,
  isHighlighted,
  firstHiddenIndex,
  onPress,
  onPassageLayout,
}: VerseRowProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const editions = useAtomValue(verseEditionsAtom);
  const { isPlaying, backgroundColor } = useVerseHighlight(verse, isSelected, isHighlighted);
  const isHidden = firstHiddenIndex !== Infinity;
  const { surah, ayah } = verse;
  const translations = useVerseTranslations(verse);
  const bookmarkLabel = useIsBookmarked(verse) ? t('quran.bookmarks.label') : null;
  const sajdaLabel = isSajdaVerse(verse) ? t('quran.reader.sajda') : null;
  const scale = useVerseScale();
  // A translation follows the size setting at half its rate, so that it stays both legible and secondary.
  const editionScale = (1 + scale) / 2;
  const passage = isHidden ? (
    <HiddenVerseText verse={verse} firstHiddenIndex={firstHiddenIndex} scale={scale} />
  ) : (
    <QuranPassage verses={[verse]} scale={scale} />
  );
  return (
    <Touchable
      aria-label={[
        t('quran.verse', { ayah }),
        bookmarkLabel,
        getSpokenText(verse, firstHiddenIndex),
        sajdaLabel,
        ...(isHidden ? [] : translations),
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={backgroundColor !== undefined}
      accessibilityHint={t('quran.reader.verseHint')}
      onPress={() => onPress({ surah, ayah })}
      style={[styles.row, { backgroundColor }]}
    >
      {bookmarkLabel !== null && <VerseTag icon={BookmarkSimpleIcon} label={bookmarkLabel} />}
      {isPlaying ? (
        <View key={ayah} onLayout={(event) => onPassageLayout(verse, event.nativeEvent.layout)}>
          {passage}
        </View>
      ) : (
        passage
      )}
      {!isHidden &&
        editions.map((edition) => (
          <VerseEditionText key={edition.id} edition={edition} verse={verse} scale={editionScale} />
        ))}
      {sajdaLabel !== null && <VerseTag icon={MosqueIcon} label={sajdaLabel} />}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: GAP,
    paddingBottom: 16,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
