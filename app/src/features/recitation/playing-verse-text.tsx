import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { getSurah, hasOpeningBasmala } from '@remembrance/content/quran/surahs';
import type { Edition } from '@remembrance/content/types/edition';
import type { Verse, VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { toVerseKey } from '../../domain/quran/verse-reference';
import { countVisibleLines } from '../../domain/recitation/visible-lines';
import { shownTranslationsAtom } from '../../state/editions/edition-choices';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { getSurahVersesAtom } from '../../state/quran/quran-text';
import { useVerse } from '../../state/quran/use-quran-text';
import { currentAyahAtom } from '../../state/recitation/playing-verse';
import { Banner } from '../../ui/feedback/banner';
import { ArabicText } from '../../ui/text/arabic-text';
import { QuranPassage } from '../../ui/text/quran-passage';
import { getScriptMetrics, ScriptText } from '../../ui/text/script-text';
import { useTextStyle, type TextMetrics } from '../../ui/text/text';
import { ARABIC_TEXT_VARIANTS } from '../../ui/tokens/typography';
import { calculateEdgeHeight, FollowingScrollView } from './following-scroll-view';

function useLineHeight(metrics: TextMetrics): number {
  return useTextStyle(metrics, {}).lineHeight ?? metrics.lineHeight;
}

/** Returns the height of a verse that shows one line of Arabic and no translation. */
export function useMinVerseHeight(): number {
  const lineHeight = useLineHeight(ARABIC_TEXT_VARIANTS.quran);
  return lineHeight + calculateEdgeHeight(lineHeight);
}

function Translation({ edition, verse }: { edition: Edition; verse: VerseReference }): ReactNode {
  const editionText = useAtomValue(getEditionTextAtom(edition.id)).value;
  if (editionText === undefined) return null;
  return (
    <ScriptText language={edition.language} color="onArtworkSecondary" align="center">
      {getVerseEntry(editionText, verse)}
    </ScriptText>
  );
}

/** The Arabic and the translation scroll separately, so that the recited part of both is visible. */
function VerseText({ verse, height }: { verse: Verse; height: number }): ReactNode {
  const [firstEdition] = useAtomValue(shownTranslationsAtom);
  const [arabicLineCount, setArabicLineCount] = useState(0);
  const [translationLineCount, setTranslationLineCount] = useState(0);
  const arabicLineHeight = useLineHeight(ARABIC_TEXT_VARIANTS.quran);
  const translationLineHeight = useLineHeight(getScriptMetrics(firstEdition?.language.script ?? 'latin'));
  const minHeightWithTranslation =
    useMinVerseHeight() + translationLineHeight + calculateEdgeHeight(translationLineHeight);
  // `height` is 0 before the first layout.
  const edition = height === 0 || height >= minHeightWithTranslation ? firstEdition : undefined;
  const edgeHeight =
    calculateEdgeHeight(arabicLineHeight) + (edition ? calculateEdgeHeight(translationLineHeight) : 0);
  const visibleLineCounts = countVisibleLines(
    height - edgeHeight,
    { lineCount: arabicLineCount, lineHeight: arabicLineHeight },
    { lineCount: edition ? translationLineCount : 0, lineHeight: translationLineHeight },
  );
  return (
    <>
      <FollowingScrollView
        testID="playing-arabic"
        lineHeight={arabicLineHeight}
        visibleLineCount={visibleLineCounts.arabic}
        onLineCountChange={setArabicLineCount}
      >
        <QuranPassage verses={[verse]} color="onArtwork" ornamentColor="onArtworkAccent" align="center" />
      </FollowingScrollView>
      {edition && (
        <FollowingScrollView
          testID="playing-translation"
          lineHeight={translationLineHeight}
          visibleLineCount={visibleLineCounts.translation}
          onLineCountChange={setTranslationLineCount}
        >
          <Translation edition={edition} verse={verse} />
        </FollowingScrollView>
      )}
    </>
  );
}

/** Reads the text of the surahs before and after `surah`, so that a change of track shows its verse at once. */
function usePreloadedAdjacentSurahs(surah: number): void {
  useAtomValue(getSurahVersesAtom(Math.max(surah - 1, 1)));
  useAtomValue(getSurahVersesAtom(Math.min(surah + 1, SURAH_COUNT)));
}

/** The verse at the player's position, with its translation, in at most `height`. */
export function PlayingVerseText({ surah, height }: { surah: number; height: number }): ReactNode {
  const ayah = useAtomValue(currentAyahAtom);
  const { value: verse, errorBanner } = useVerse({
    surah,
    ayah: Math.min(ayah ?? 1, getSurah(surah).verseCount),
  });
  usePreloadedAdjacentSurahs(surah);
  if (ayah === null && hasOpeningBasmala(surah))
    return (
      <ArabicText variant="quran" color="onArtwork" align="center">
        {getBasmala().text}
      </ArabicText>
    );
  if (errorBanner) return <Banner {...errorBanner} />;
  return verse && <VerseText key={toVerseKey(verse)} verse={verse} height={height} />;
}
