import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { getLongPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import type { Locale } from '../../../i18n/locale';
import { useCount } from '../../../state/adhkar/use-count';
import { useLocale } from '../../../state/settings/locale';
import { Icon } from '../../../ui/icons/icon';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { CARD_RADIUS } from '../../../ui/tokens/layout';
import { formatDhikrName } from '../format-dhikr';
import { useCardColors } from './use-card-colors';

export const COUNT_BUTTON_HEIGHT = 64;
const TINT_ALPHA_HEX = '2E';

export function getCounterAccessibility(dhikr: ResolvedDhikr, count: number, locale: Locale): PressableProps {
  const { t } = locale;
  const name = formatDhikrName(dhikr, locale);
  return {
    role: 'button',
    'aria-label': t(count === dhikr.repeatTarget ? 'adhkar.reader.doneLabel' : 'adhkar.reader.countLabel', {
      name,
    }),
    'aria-valuetext': t('adhkar.progress.partial', { done: count, total: dhikr.repeatTarget }),
    'aria-live': 'polite',
  };
}

interface CountButtonProps {
  dhikr: ResolvedDhikr;
  /** True while `dhikr` has not been in view for long enough to be said. */
  isReading: boolean;
  onPress: () => void;
}

export function CountButton({ dhikr, isReading, onPress }: CountButtonProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const styles = useStyles();
  const count = useCount(dhikr);
  const { strong } = useCardColors(dhikr.color);
  const { colorScheme, hasLargeText } = useTheme();
  // A solid light color would be too bright at night.
  const isTinted = colorScheme === 'dark';
  const color = isTinted ? 'text' : 'onPrimary';
  const backgroundColor = isTinted ? strong + TINT_ALPHA_HEX : strong;

  const getHint = (): string => {
    if (count === dhikr.repeatTarget) return t('common.done');
    if (getLongPassage(dhikr)) return t('adhkar.reader.openSurah');
    return t(isReading ? 'adhkar.reader.sayFirst' : 'adhkar.reader.tapToCount');
  };

  const pressableProps = {
    ...getCounterAccessibility(dhikr, count, locale),
    'aria-busy': isReading,
    onPress,
  };
  if (isReading) {
    return (
      <Pressable {...pressableProps} style={[styles.button, styles.waiting]}>
        {!hasLargeText && <Icon icon={HourglassMediumIcon} size={20} color="textSecondary" />}
        <Text
          variant={hasLargeText ? 'caption' : 'body'}
          align="center"
          scaling="limited"
          style={styles.waitingHint}
        >
          {getHint()}
        </Text>
      </Pressable>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            isTinted && { backgroundColor: strong, opacity: 0.26 },
            { width: `${(count / dhikr.repeatTarget) * 100}%` },
          ]}
        />
      </View>
      {!hasLargeText && (
        <Text color={color} numberOfLines={2} style={styles.hint}>
          {getHint()}
        </Text>
      )}
      <View style={styles.figures}>
        {count > 0 && (
          <Text variant="title" weight="medium" color={color} scaling="none">
            {formatNumber(count)}
          </Text>
        )}
        <Text weight="medium" color={color} scaling="limited">
          {count > 0
            ? t('adhkar.reader.ofTarget', { target: dhikr.repeatTarget })
            : t('adhkar.reader.repetitions', { count: dhikr.repeatTarget })}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: COUNT_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  waiting: { paddingHorizontal: 6, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
  waitingHint: { flexShrink: 1 },
  pressed: { opacity: 0.85 },
  track: { position: 'absolute', inset: 0, flexDirection: 'row' },
  fill: { backgroundColor: colors.onArtwork, opacity: 0.13 },
  hint: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'baseline', columnGap: 5 },
}));
