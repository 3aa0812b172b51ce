import { findPrimarySource, getOverallGrade } from '@remembrance/content/adhkar/gradings';
import { formatSource, GRADE_NAMES } from '@remembrance/content/adhkar/source-names';
import type { Dhikr } from '@remembrance/content/types/adhkar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Locale } from '../../../i18n/locale';
import { formatPassage } from '../../../state/adhkar/format-citation';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { Caret } from '../../../ui/icons/caret';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { BORDER_WIDTH, CARD_PADDING } from '../../../ui/tokens/layout';

function formatGrade(original: Dhikr, { t, localize }: Locale): string | null {
  const grade = getOverallGrade(original);
  if (grade === 'quran' || grade === 'disputed') return t(`adhkar.sources.${grade}`);
  return grade && localize(GRADE_NAMES[grade]);
}

function formatReference(original: Dhikr, locale: Locale): string | null {
  if (original.kind === 'quran') return formatPassage(original.passage, locale);
  const source = findPrimarySource(original);
  return source && locale.formatDigits(formatSource(source, locale.language));
}

/** The last row of a card: the grade badge and one source. */
export function SourceButton({ original, onPress }: { original: Dhikr; onPress: () => void }): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const grade = formatGrade(original, locale);
  const details = [
    formatReference(original, locale),
    locale.t(original.virtueId === undefined ? 'adhkar.sources.title' : 'adhkar.sources.titleWithVirtue'),
  ].filter((detail) => detail !== null);
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {grade !== null && (
        <View style={[styles.badge, original.dispute && styles.disputedBadge]}>
          <Text
            variant="caption"
            weight="medium"
            scale={0.92}
            color={original.dispute ? 'accentText' : 'primary'}
          >
            {grade}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary" scale={0.92} style={!hasLargeText && styles.details}>
        {locale.formatDetails(details)}
      </Text>
      {!hasLargeText && <Caret />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  button: {
    minHeight: 48,
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: hasLargeText ? 'flex-start' : 'center',
    gap: 8,
    paddingVertical: 8,
    marginBottom: 4 - CARD_PADDING,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.primaryContainer,
  },
  disputedBadge: { backgroundColor: colors.accentContainer },
  details: { flex: 1 },
}));
