import { getMeaningLanguage } from '@remembrance/content/adhkar/meaning-language';
import { loadPassageTransliteration } from '@remembrance/content/adhkar/passage-transliteration';
import {
  hasWholeVerseMeaning,
  listSegmentMeanings,
  listSegments,
  listSegmentTransliterations,
} from '@remembrance/content/adhkar/segments';
import { TRANSLITERATION_EDITION } from '@remembrance/content/editions/editions';
import type { Dhikr, DhikrSegment } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { usePassageTranslation } from '../../../state/editions/passage-editions';
import { useLocale } from '../../../state/settings/locale';
import { ArabicText } from '../../../ui/text/arabic-text';
import { QuranPassage } from '../../../ui/text/quran-passage';
import { ScriptText } from '../../../ui/text/script-text';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { BORDER_WIDTH } from '../../../ui/tokens/layout';

export interface TextLayout {
  align: 'start' | 'center';
  scale: number;
}

/** Adds a zero-width space, because a line does not break before the marks for ayn and hamza. */
function allowHyphenBreaks(transliteration: string): string {
  return transliteration.replace(/-(?=[‘’])/g, '-\u200b');
}

export function SegmentArabic({ segment, ...layout }: { segment: DhikrSegment } & TextLayout): ReactNode {
  if (segment.kind === 'verse') return <QuranPassage verses={[segment]} {...layout} />;
  return (
    <ArabicText variant={segment.kind === 'basmala' ? 'quran' : 'dhikr'} {...layout}>
      {segment.text}
    </ArabicText>
  );
}

/** Renders nothing unless the worshipper names their need after `segment`. */
export function NeedMarker({ segment }: { segment: DhikrSegment }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  if (segment.kind !== 'phrase' || !segment.isFollowedByNeed) return null;
  return (
    <View style={styles.needMarker}>
      <Text weight="medium" color="accentText" align="center">
        {t('adhkar.reader.nameNeed')}
      </Text>
    </View>
  );
}

/** Each phrase or verse of a catalog entry, followed by its own transliteration and meaning. */
export function InterleavedText({ original, align, scale }: { original: Dhikr } & TextLayout): ReactNode {
  const { t, language } = useLocale();
  const styles = useStyles();
  const { showsArabic, showsTranslation, showsTransliteration } = useAtomValue(readerSettingsAtom);
  const isQuran = original.kind === 'quran';
  const translation = usePassageTranslation(showsTranslation && isQuran);
  const meanings = showsTranslation ? listSegmentMeanings(original, language, translation) : [];
  const transliterations = showsTransliteration
    ? listSegmentTransliterations(original, isQuran ? loadPassageTransliteration() : null).map(
        allowHyphenBreaks,
      )
    : [];
  return (
    <>
      {listSegments(original).map((segment, index) => (
        <View key={index} style={[styles.segment, index > 0 && styles.laterSegment]}>
          {showsArabic && <SegmentArabic segment={segment} align={align} scale={scale} />}
          {index < transliterations.length && (
            <ScriptText
              language={TRANSLITERATION_EDITION.language}
              color="accentText"
              align={align}
              scale={scale * (showsArabic ? 0.96 : 1.2)}
            >
              {transliterations[index]}
            </ScriptText>
          )}
          {index < meanings.length && (
            <ScriptText
              language={getMeaningLanguage(original, language, translation)}
              color="textSecondary"
              align={align}
              scale={scale}
            >
              {meanings[index]}
            </ScriptText>
          )}
          <NeedMarker segment={segment} />
        </View>
      ))}
      {translation && hasWholeVerseMeaning(original, translation.id) && (
        <Text variant="caption" color="textSecondary" align={align}>
          {t('adhkar.reader.wholeVerseMeaning')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { gap: 2 },
  laterSegment: { paddingTop: 8, borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  needMarker: { marginVertical: 4, padding: 10, borderRadius: 12, backgroundColor: colors.accentContainer },
}));
