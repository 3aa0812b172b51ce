import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import { getEdition } from '@remembrance/content/editions/editions';
import type { VerseMatch, VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { shownTranslationsAtom } from '../../state/editions/edition-choices';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { displayTextAtom } from '../../state/quran/quran-text';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { useCardStyle } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CARD_PADDING, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { BookmarkButton } from './bookmark-button';
import { useJuzAndPage } from './use-juz-and-page';
import { VerseEditionText } from './verse-edition-text';

function HighlightedText({ text, match }: { text: string; match?: VerseMatch }): ReactNode {
  const styles = useStyles();
  const ranges = match?.listRanges(text) ?? [];
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText style={styles.match}>{text.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

/** The translation or transliteration in which `match` was found. */
function MatchedEditionText({ match, editionId }: { match: VerseMatch; editionId: string }): ReactNode {
  const editionText = useAtomValue(getEditionTextAtom(editionId)).value;
  if (editionText === undefined) return null;
  const text = getVerseEntry(editionText, match);
  return (
    <ScriptText language={getEdition(editionId).language} color="textSecondary" scale={0.94} plainText={text}>
      <HighlightedText text={text} match={match} />
    </ScriptText>
  );
}

interface VersePreviewRowProps {
  verse: VerseReference;
  /** The display text of `verse`, or undefined if it could not be read. */
  text: string | undefined;
  match?: VerseMatch;
  footer?: ReactNode;
  onOpen?: () => void;
}

/** A bookmark or search result, which opens the reader at `verse`. */
export function VersePreviewRow({ verse, text, match, footer, onOpen }: VersePreviewRowProps): ReactNode {
  const locale = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const navigation = useRootNavigation();
  const [translation] = useAtomValue(shownTranslationsAtom);
  const { surah, ayah } = verse;
  const openReader = (): void => {
    navigation.navigate('QuranReader', { surah, ayah });
    onOpen?.();
  };
  return (
    <View style={[cardStyle, styles.row]}>
      <Touchable onPress={openReader} style={styles.verse}>
        <View>
          <Text weight="medium" color="primary" style={styles.title}>
            {formatVerseTitle(locale, verse)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {useJuzAndPage(verse)}
          </Text>
        </View>
        {text !== undefined && (
          <ArabicText variant="quran" scale={hasLargeText ? 1 : 0.8}>
            <HighlightedText text={text} match={match?.editionId === null ? match : undefined} />
          </ArabicText>
        )}
        {match?.editionId ? (
          <MatchedEditionText match={match} editionId={match.editionId} />
        ) : (
          translation && <VerseEditionText edition={translation} verse={verse} scale={0.94} />
        )}
      </Touchable>
      {footer}
      <View style={styles.bookmark}>
        <BookmarkButton verse={verse} />
      </View>
    </View>
  );
}

/** A search result. `quranIndexAtom` has loaded its text. */
export function VerseResultRow(props: Omit<VersePreviewRowProps, 'text'>): ReactNode {
  const displayText = useAtomValue(displayTextAtom).value;
  return <VersePreviewRow {...props} text={displayText && getVerseEntry(displayText, props.verse)} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginHorizontal: SCREEN_MARGIN, marginTop: 10, padding: 0, overflow: 'hidden' },
  verse: { gap: 4, padding: CARD_PADDING, paddingTop: 12 },
  title: { paddingEnd: 24 },
  bookmark: { position: 'absolute', top: 8, end: 2 },
  match: { color: colors.accentText, backgroundColor: colors.accentContainer },
}));
