import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import { getSurah, hasOpeningBasmala } from '@remembrance/content/quran/surahs';
import type { Edition } from '@remembrance/content/types/edition';
import type { Verse, VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { shownTranslationsAtom } from '../../state/editions/edition-choices';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { useVerse } from '../../state/quran/use-quran-text';
import { currentAyahAtom } from '../../state/recitation/playing-verse';
import { Banner } from '../../ui/feedback/banner';
import { ArabicText } from '../../ui/text/arabic-text';
import { QuranPassage } from '../../ui/text/quran-passage';
import { ScriptText } from '../../ui/text/script-text';

function Translation({ edition, verse }: { edition: Edition; verse: VerseReference }): ReactNode {
  const editionText = useAtomValue(getEditionTextAtom(edition.id)).value;
  if (editionText === undefined) return null;
  return (
    <ScriptText language={edition.language} color="onArtworkSecondary" align="center">
      {getVerseEntry(editionText, verse)}
    </ScriptText>
  );
}

function VerseText({ verse }: { verse: Verse }): ReactNode {
  const [translation] = useAtomValue(shownTranslationsAtom);
  return (
    <>
      <QuranPassage verses={[verse]} color="onArtwork" ornamentColor="onArtworkAccent" align="center" />
      {translation && <Translation edition={translation} verse={verse} />}
    </>
  );
}

/** The verse at the player's position, with its translation. A long one scrolls, so the controls stay in place. */
export function PlayingVerseText({ surah, height }: { surah: number; height: number }): ReactNode {
  const ayah = useAtomValue(currentAyahAtom);
  const { value: verse, errorBanner } = useVerse({
    surah,
    ayah: Math.min(ayah ?? 1, getSurah(surah).verseCount),
  });
  return (
    <ScrollView
      key={ayah}
      nestedScrollEnabled
      style={[styles.viewport, { height }]}
      contentContainerStyle={styles.content}
    >
      {ayah === null && hasOpeningBasmala(surah) ? (
        <ArabicText variant="quran" color="onArtwork" align="center">
          {getBasmala().text}
        </ArabicText>
      ) : (
        verse && <VerseText verse={verse} />
      )}
      {errorBanner && <Banner {...errorBanner} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingHorizontal: 8 },
});
