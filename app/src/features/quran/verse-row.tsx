import { isSajdaVerse } from '@remembrance/content/quran/positions';
import {
  getStandardText,
  getTranslation,
  getTransliteration,
  getVerse,
} from '@remembrance/content/quran/verses';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useIsBookmarked } from '../../state/quran/bookmarks';
import { readerSettingsAtom, showsTranslationAtom } from '../../state/quran/reader-settings';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { FONT_FAMILIES } from '../../ui/tokens/typography';
import { useVerseHighlight } from './use-verse-highlight';
import { useVerseScale } from './use-verse-scale';

interface VerseRowProps {
  verse: VerseReference;
  isSelected: boolean;
  onPress: (verse: VerseReference) => void;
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

export const VerseRow = memo(function VerseRow({ verse, isSelected, onPress }: VerseRowProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { showsTransliteration } = useAtomValue(readerSettingsAtom);
  const backgroundColor = useVerseHighlight(verse, isSelected);
  const { surah, ayah } = verse;
  const translation = useAtomValue(showsTranslationAtom) ? getTranslation(surah, ayah) : null;
  const bookmarkLabel = useIsBookmarked(verse) ? t('quran.bookmarks.label') : null;
  const sajdaLabel = isSajdaVerse(verse) ? t('quran.reader.sajda') : null;
  const scale = useVerseScale();
  // Latin text follows the size setting at half its rate, so that it stays both legible and secondary.
  const latinProps = { direction: 'ltr', scale: (1 + scale) / 2 } as const;
  return (
    <Touchable
      aria-label={[
        t('quran.verse', { ayah }),
        bookmarkLabel,
        getStandardText(surah, ayah),
        sajdaLabel,
        translation,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={backgroundColor !== undefined}
      accessibilityHint={t('quran.reader.verseHint')}
      onPress={() => onPress(verse)}
      style={[styles.row, { backgroundColor }]}
    >
      {bookmarkLabel !== null && <VerseTag icon={BookmarkSimpleIcon} label={bookmarkLabel} />}
      <QuranPassage verses={[getVerse(surah, ayah)]} scale={scale} />
      {showsTransliteration && (
        <Text {...latinProps} color="accentText">
          {getTransliteration(surah, ayah)}
        </Text>
      )}
      {translation !== null && (
        <Text {...latinProps} color="textSecondary">
          <NativeText style={styles.verseNumber}>{`${ayah}  `}</NativeText>
          {translation}
        </Text>
      )}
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
  verseNumber: { fontFamily: FONT_FAMILIES.medium, color: colors.accentText },
}));
