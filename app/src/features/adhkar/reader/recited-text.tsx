import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { getDhikrMeaning, getDhikrTransliteration } from '@remembrance/content/adhkar/segments';
import type { Dhikr } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { splitByDirection } from '../../../domain/adhkar/text-direction';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { usePassageTranslation, useTransliteration } from '../../../state/editions/passage-editions';
import { useLocale } from '../../../state/settings/locale';
import { StarDivider } from '../../../ui/ornaments/star-divider';
import { ArabicText } from '../../../ui/text/arabic-text';
import { QuranPassage } from '../../../ui/text/quran-passage';
import { Text } from '../../../ui/text/text';

const ENGLISH_TEXT_PROPS = {
  direction: 'ltr',
  align: 'center',
  accessibilityLanguage: 'en',
} as const;

/** Adds a zero-width space, because a line does not break before the marks for ayn and hamza. */
function allowHyphenBreaks(transliteration: string): string {
  return transliteration.replace(/-(?=[‘’])/g, '-\u200b');
}

/** The wording of a catalog entry, with the transliteration and meaning that the reader's options select. */
export function CatalogText({ original }: { original: Dhikr }): ReactNode {
  const { textSizePercent, showsTranslation, showsTransliteration } = useAtomValue(readerSettingsAtom);
  const { language } = useLocale();
  const { text, quran } = resolveDhikrText(original);
  const translation = usePassageTranslation(showsTranslation && quran !== null);
  const transliteration = useTransliteration(showsTransliteration && quran !== null);
  const scale = textSizePercent / 100;
  return (
    <>
      {quran?.basmala && (
        <ArabicText variant="quran" align="center" scale={scale * 0.85}>
          {quran.basmala}
        </ArabicText>
      )}
      {quran ? (
        <QuranPassage verses={quran.verses} align="center" scale={scale} />
      ) : (
        <ArabicText align="center" scale={scale}>
          {text}
        </ArabicText>
      )}
      {(showsTransliteration || showsTranslation) && <StarDivider />}
      {showsTransliteration && (
        <Text {...ENGLISH_TEXT_PROPS} color="accentText" scale={scale * 0.94}>
          {allowHyphenBreaks(getDhikrTransliteration(original, transliteration))}
        </Text>
      )}
      {showsTranslation && (
        <Text {...ENGLISH_TEXT_PROPS} color="textSecondary" scale={scale}>
          {getDhikrMeaning(original, language, translation)}
        </Text>
      )}
    </>
  );
}

/** A text that the user wrote. Each paragraph takes the direction and font of its own language. */
export function UserText({ text }: { text: string }): ReactNode {
  const scale = useAtomValue(readerSettingsAtom).textSizePercent / 100;
  return splitByDirection(text).map((block, index) =>
    block.direction === 'rtl' ? (
      <ArabicText key={index} align="center" scale={scale}>
        {block.text}
      </ArabicText>
    ) : (
      <Text key={index} variant="heading" weight="regular" direction="ltr" align="center" scale={scale * 0.9}>
        {block.text}
      </Text>
    ),
  );
}
