import { getSurah } from '@remembrance/content/quran/surahs';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';

interface SurahCardProps {
  surah: number;
  caption: string;
  details: string;
  onPress: () => void;
}

/** The highlighted card that opens a surah. */
export function SurahCard({ surah, caption, details, onPress }: SurahCardProps): ReactNode {
  const { t, localize, readsArabic } = useLocale();
  const { hasLargeText } = useTheme();
  const { name } = getSurah(surah);
  const ornament = !readsArabic ? (
    <ArabicText color="onArtwork" scale={1.25} scaling="none">
      {name.ar}
    </ArabicText>
  ) : (
    <Icon icon={ArrowRightIcon} color="onArtwork" isDirectional />
  );
  return (
    <Touchable aria-label={`${caption}, ${localize(name)}, ${details}`} onPress={() => onPress()}>
      <HighlightCard style={styles.card}>
        <View style={styles.texts}>
          <Text variant="caption" color="onArtworkAccent">
            {caption}
          </Text>
          <Text variant="heading" scale={0.95} color="onArtwork">
            {readsArabic ? t('quran.surahTitle', { name: name.ar }) : localize(name)}
          </Text>
          <Text variant="caption" color="onArtworkSecondary">
            {details}
          </Text>
        </View>
        {!hasLargeText && ornament}
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: GAP },
  texts: { flex: 1 },
});
