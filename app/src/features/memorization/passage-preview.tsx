import { selectVerse } from '@remembrance/content/quran/verses';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { getSurahVersesAtom } from '../../state/quran/quran-text';
import { useQuranText } from '../../state/quran/use-quran-text';
import { Banner } from '../../ui/feedback/banner';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { Card } from '../../ui/surfaces/card';
import { QuranPassage } from '../../ui/text/quran-passage';

/** The first and last verse of `passage`, by which the user recognizes it. */
export function PassagePreview({ passage: { surah, firstAyah, lastAyah } }: { passage: Passage }): ReactNode {
  const { value: verses, errorBanner } = useQuranText(getSurahVersesAtom(surah));
  if (verses === undefined) return errorBanner && <Banner {...errorBanner} />;
  const renderVerse = (ayah: number): ReactNode => (
    <QuranPassage verses={[selectVerse(verses, { surah, ayah })]} align="center" scale={0.88} />
  );
  return (
    <Card style={styles.card}>
      {renderVerse(firstAyah)}
      {lastAyah > firstAyah && <StarDivider />}
      {lastAyah > firstAyah && renderVerse(lastAyah)}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 8 } });
