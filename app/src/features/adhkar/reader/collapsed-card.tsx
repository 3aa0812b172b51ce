import { useAtomValue } from 'jotai/react';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icons/icon';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../../ui/tokens/layout';
import { DhikrExcerpt } from '../dhikr-excerpt';
import { formatDhikrName } from '../format-dhikr';
import { useCardColors } from './use-card-colors';

export const COLLAPSED_CARD_HEIGHT = 60;
const CHECK_SIZE = 22;

interface CollapsedCardProps {
  dhikr: ResolvedDhikr;
  onExpand: () => void;
  onOpenMenu: () => void;
}

/** A finished dhikr. A Quran passage shows its name, which loads no surah. */
export function CollapsedCard({ dhikr, onExpand, onOpenMenu }: CollapsedCardProps): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const { strong } = useCardColors(dhikr.color);
  const { showsArabic } = useAtomValue(readerSettingsAtom);
  const name = formatDhikrName(dhikr, locale);
  return (
    <Touchable
      aria-label={locale.t('adhkar.reader.doneLabel', { name })}
      aria-valuetext={locale.t('adhkar.progress.partial', {
        done: dhikr.repeatTarget,
        total: dhikr.repeatTarget,
      })}
      aria-expanded={false}
      onPress={onExpand}
      onLongPress={onOpenMenu}
      style={styles.card}
    >
      <View style={[styles.check, { backgroundColor: strong }]}>
        <Icon icon={CheckIcon} size={13} weight="bold" color="onPrimary" />
      </View>
      {showsArabic && getPassage(dhikr) === null ? (
        <DhikrExcerpt
          dhikr={dhikr}
          reservedWidth={2 * CARD_PADDING + CHECK_SIZE + GAP}
          color="textSecondary"
          style={styles.excerpt}
        />
      ) : (
        <Text color="textSecondary" scaling="limited" numberOfLines={1} style={styles.excerpt}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    height: COLLAPSED_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    borderRadius: CHECK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  excerpt: { flex: 1 },
}));
