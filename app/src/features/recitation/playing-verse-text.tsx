import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import { getSurah, hasOpeningBasmala } from '@remembrance/content/quran/surahs';
import { getBasmala, getVerse } from '@remembrance/content/quran/verses';
import type { Edition } from '@remembrance/content/types/edition';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { shownTranslationsAtom } from '../../state/editions/edition-choices';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { currentAyahAtom } from '../../state/recitation/playing-verse';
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

function VerseText({ surah, ayah }: VerseReference): ReactNode {
  const [translation] = useAtomValue(shownTranslationsAtom);
  const verse = getVerse(surah, ayah);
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
  return (
    <ScrollView
      key={ayah}
      nestedScrollEnabled
      style={[styles.viewport, { height }]}
      contentContainerStyle={styles.content}
    >
      {ayah === null && hasOpeningBasmala(surah) ? (
        <ArabicText variant="quran" color="onArtwork" align="center">
          {getBasmala()}
        </ArabicText>
      ) : (
        <VerseText surah={surah} ayah={Math.min(ayah ?? 1, getSurah(surah).verseCount)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingHorizontal: 8 },
});
