import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useLocale } from '../../../state/settings/locale';
import { Icon } from '../../../ui/icons/icon';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { CARD_RADIUS } from '../../../ui/tokens/layout';
import { formatDhikrName } from '../format-dhikr';
import { useCardColors } from './use-card-colors';

const TINT_ALPHA_HEX = '2E';

interface CounterBarProps {
  dhikr: ResolvedDhikr;
  count: number;
  onPress: () => void;
  onLongPress: () => void;
}

/** Shows the count, and is the button through which a screen reader counts. */
export function CounterBar({ dhikr, count, onPress, onLongPress }: CounterBarProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const styles = useStyles();
  const { strong } = useCardColors(dhikr.color);
  const { colorScheme, hasLargeText } = useTheme();
  // The dark theme tints the bar, because a solid light color is too bright at night.
  const isTinted = colorScheme === 'dark';
  const foreground = isTinted ? 'text' : 'onPrimary';
  const backgroundColor = isTinted ? strong + TINT_ALPHA_HEX : strong;
  const isDone = count === dhikr.repeatTarget;
  return (
    <Pressable
      role="button"
      aria-label={t(isDone ? 'adhkar.reader.doneLabel' : 'adhkar.reader.countLabel', {
        name: formatDhikrName(dhikr, locale),
      })}
      aria-valuetext={t('adhkar.progress.partial', { done: count, total: dhikr.repeatTarget })}
      aria-live="polite"
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.bar, { backgroundColor }, pressed && styles.pressed]}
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
      {isDone && <Icon icon={CheckCircleIcon} weight="fill" color={foreground} />}
      {!isDone && hasLargeText && <Icon icon={PlusIcon} weight="bold" color={foreground} />}
      {!hasLargeText && (
        <Text color={foreground} style={styles.label}>
          {t(isDone ? 'common.done' : 'adhkar.reader.tapToCount')}
        </Text>
      )}
      <View style={styles.figures}>
        {count > 0 && (
          <Text variant="title" weight="medium" color={foreground}>
            {formatNumber(count)}
          </Text>
        )}
        <Text weight="medium" color={foreground}>
          {count > 0
            ? t('adhkar.reader.ofTarget', { target: dhikr.repeatTarget })
            : t('adhkar.reader.repetitions', { count: dhikr.repeatTarget })}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 20,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.85 },
  track: { position: 'absolute', inset: 0, flexDirection: 'row' },
  fill: { backgroundColor: colors.onArtwork, opacity: 0.13 },
  label: { flex: 1 },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    columnGap: 5,
  },
}));
