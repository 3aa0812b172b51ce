import { findPassage } from '@remembrance/content/editions/edition-text';
import type { Edition, EditionPassage } from '@remembrance/content/types/edition';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtom, useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { ScriptText, type ScriptTextProps } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { FONT_FAMILIES } from '../../ui/tokens/typography';

/** Offers to read `edition` again if reading it has failed. */
export function EditionErrorBanner({ edition }: { edition: Edition }): ReactNode {
  const { t, localize } = useLocale();
  const [{ status }, reloadText] = useAtom(getEditionTextAtom(edition.id));
  if (status !== 'failed') return null;
  return (
    <Banner
      tone="error"
      message={t('editions.unreadable', { name: localize(edition.name) })}
      action={{ label: t('common.retry'), onPress: reloadText }}
    />
  );
}

function formatVerseNumbers({ firstAyah, lastAyah }: EditionPassage): string {
  return firstAyah === lastAyah ? `${firstAyah}` : `${firstAyah}–${lastAyah}`;
}

interface VerseEditionTextProps extends Pick<ScriptTextProps, 'scale'> {
  edition: Edition;
  verse: VerseReference;
}

/** A verse in a translation or the transliteration, or a note that it is withheld. Nothing until it is loaded. */
export function VerseEditionText({ edition, verse, scale }: VerseEditionTextProps): ReactNode {
  const { t, localize } = useLocale();
  const styles = useStyles();
  const editionText = useAtomValue(getEditionTextAtom(edition.id)).value;
  if (editionText === undefined) return null;
  const passage = findPassage(editionText, verse);
  if (passage === null) {
    return (
      <Text variant="caption" color="accentText">
        {t('editions.withheld', { name: localize(edition.name) })}
      </Text>
    );
  }
  const { text } = passage;
  const isTranslation = edition.kind === 'translation';
  return (
    <ScriptText
      language={edition.language}
      color={isTranslation ? 'textSecondary' : 'accentText'}
      scale={scale}
      plainText={text}
    >
      {isTranslation && (
        <NativeText style={styles.verseNumbers}>{`${formatVerseNumbers(passage)}  `}</NativeText>
      )}
      {text}
    </ScriptText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  verseNumbers: { fontFamily: FONT_FAMILIES.medium, color: colors.accentText },
}));
