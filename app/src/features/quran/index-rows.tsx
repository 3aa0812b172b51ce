import {
  getJuzStart,
  getPageNumber,
  getQuarterStart,
  toHizbPosition,
} from '@remembrance/content/quran/positions';
import type { Surah } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QuranRoutes } from '../../routes/quran-routes';
import { useRootNavigation } from '../../routes/root-routes';
import { formatSurahDetails, formatVerseTitle } from '../../state/quran/format-titles';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatQuarter, QuarterMark } from './quarter-mark';

interface IndexRowProps {
  badge: ReactNode;
  title: string;
  details: string;
  /** Replaces the page number at the end of the row. */
  arabicTitle?: string;
  target: QuranRoutes['QuranReader'];
}

function IndexRow({ badge, title, details, arabicTitle, target }: IndexRowProps): ReactNode {
  const { t } = useLocale();
  const pagination = useAtomValue(paginationAtom);
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const trailingText =
    arabicTitle === undefined ? (
      <Text variant="caption" color="primary">
        {t('quran.page', { page: getPageNumber({ ayah: 1, ...target }, pagination) })}
      </Text>
    ) : (
      <ArabicText color="primary" scale={0.88}>
        {arabicTitle}
      </ArabicText>
    );
  return (
    <Touchable
      aria-label={`${title}, ${details}`}
      onPress={() => navigation.navigate('QuranReader', target)}
      style={styles.row}
    >
      {badge}
      <View style={styles.texts}>
        <Text weight="medium" scale={1.05}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      {!hasLargeText && trailingText}
    </Touchable>
  );
}

export function SurahRow({ surah }: { surah: Surah }): ReactNode {
  const locale = useLocale();
  return (
    <IndexRow
      badge={<StarBadge label={locale.formatDigits(surah.number)} />}
      title={locale.localize(surah.name)}
      details={formatSurahDetails(locale, surah)}
      arabicTitle={locale.readsArabic ? undefined : surah.name.ar}
      target={{ surah: surah.number }}
    />
  );
}

export function JuzRow({ juz }: { juz: number }): ReactNode {
  const locale = useLocale();
  const firstVerse = getJuzStart(juz);
  return (
    <IndexRow
      badge={<StarBadge label={locale.formatDigits(juz)} />}
      title={locale.t('quran.juz', { juz })}
      details={formatVerseTitle(locale, firstVerse)}
      target={firstVerse}
    />
  );
}

export function QuarterRow({ quarter }: { quarter: number }): ReactNode {
  const locale = useLocale();
  const firstVerse = getQuarterStart(quarter);
  const { hizb, quarterOffset } = toHizbPosition(quarter);
  return (
    <IndexRow
      badge={
        quarterOffset === 0 ? (
          <StarBadge label={locale.formatDigits(hizb)} />
        ) : (
          <QuarterMark quarter={quarter} size={40} />
        )
      }
      title={formatQuarter(locale, quarter)}
      details={formatVerseTitle(locale, firstVerse)}
      target={firstVerse}
    />
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  row: {
    ...ROW_STYLE,
    gap: hasLargeText ? 6 : GAP,
    minHeight: 65,
    marginHorizontal: SCREEN_MARGIN,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
