import { getPageNumber, getPageStart } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { clampNumber } from '../../../domain/math/clamp-number';
import type { ReaderViewProps } from '../../../domain/quran/reader-view';
import { paginationAtom } from '../../../state/quran/loaded-mushaf';
import { useLocale } from '../../../state/settings/locale';
import { Slider } from '../../../ui/controls/slider';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { CONTROL_RADIUS } from '../../../ui/tokens/layout';
import { useJuzAndPage } from '../use-juz-and-page';

/** Runs from the first page on the right. It names the page under the thumb, and opens it on release. */
export function PageSlider({ position, onMove }: Pick<ReaderViewProps, 'position' | 'onMove'>): ReactNode {
  const { t, localize } = useLocale();
  const styles = useStyles();
  const pagination = useAtomValue(paginationAtom);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const pageCount = pagination.pageStartIndexes.length;
  const toPage = (fraction: number): number => 1 + Math.round(fraction * (pageCount - 1));
  const page = draggedFraction === null ? getPageNumber(position, pagination) : toPage(draggedFraction);
  const firstVerse = getPageStart(page, pagination);
  const juzAndPage = useJuzAndPage(firstVerse);
  const openPage = (targetPage: number): void =>
    onMove(getPageStart(clampNumber(targetPage, 1, pageCount), pagination), 'jump');
  return (
    <View style={styles.container}>
      <Slider
        isRightToLeft
        label={t('quran.reader.pageSlider')}
        valueText={juzAndPage}
        fraction={(page - 1) / (pageCount - 1)}
        onDrag={setDraggedFraction}
        onChange={(fraction) => openPage(toPage(fraction))}
        onStep={(offset) => openPage(page + offset)}
      />
      {draggedFraction !== null && (
        <View style={styles.preview}>
          <Text weight="medium" color="background" align="center" scaling="limited">
            {localize(getSurah(firstVerse.surah).name)}
          </Text>
          <Text variant="caption" color="background" align="center" scaling="limited">
            {juzAndPage}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, paddingHorizontal: 10 },
  preview: {
    position: 'absolute',
    bottom: '120%',
    alignSelf: 'center',
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.text,
  },
}));
