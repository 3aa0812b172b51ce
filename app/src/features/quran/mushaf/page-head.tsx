import {
  findPageQuarter,
  getJuzNumber,
  getPageStart,
  getQuarterNumber,
  getQuarterStart,
  toHizbPosition,
} from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { paginationAtom } from '../../../state/quran/loaded-mushaf';
import { useLocale } from '../../../state/settings/locale';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { formatQuarter, QuarterMark } from '../quarter-mark';

export const PAGE_HEAD_HEIGHT = 26;

/** The running head: the surah, the juz and the hizb, with a mark on a page where a hizb quarter starts. */
export function PageHead({ page }: { page: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const pagination = useAtomValue(paginationAtom);
  const firstVerse = getPageStart(page, pagination);
  const startingQuarter = findPageQuarter(page, pagination);
  const quarter = startingQuarter ?? getQuarterNumber(firstVerse);
  const hasMark = startingQuarter !== null;
  return (
    <View style={styles.head}>
      <Text variant="caption" color="textSecondary" scale={0.94} scaling="none" style={styles.surah}>
        {locale.localize(getSurah(firstVerse.surah).name)}
      </Text>
      <Text variant="caption" color={hasMark ? 'accentText' : 'textSecondary'} scale={0.94} scaling="none">
        {locale.formatDetails([
          t('quran.juz', { juz: getJuzNumber(getQuarterStart(quarter)) }),
          hasMark ? formatQuarter(locale, quarter) : t('quran.hizb.start', toHizbPosition(quarter)),
        ])}
      </Text>
      {hasMark && <QuarterMark quarter={quarter} size={16} />}
    </View>
  );
}

const useStyles = createStylesHook(({ isRightToLeft }) => ({
  head: {
    direction: isRightToLeft ? 'rtl' : 'ltr',
    height: PAGE_HEAD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  surah: { flex: 1 },
}));
