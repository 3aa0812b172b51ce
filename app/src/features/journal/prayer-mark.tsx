import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { PrayerStatus } from '../../domain/journal/journal-day';
import { Icon, type IconProps } from '../../ui/icons/icon';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../../ui/tokens/layout';

/** Without a status: "current" is the latest prayer, "open" has begun before it, "upcoming" has not begun. */
type PrayerMarkKind = PrayerStatus | 'current' | 'open' | 'upcoming' | 'paused';

export const CHOICE_SIZE = 34;
const ICON_SIZE_FRACTION = 0.58;

export const MARK_TARGET_STYLE: ViewStyle = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
};

const ICONS: Record<PrayerStatus, IconProps> & Partial<Record<PrayerMarkKind, IconProps>> = {
  onTime: { icon: CheckIcon, color: 'onPrimary', weight: 'bold' },
  congregation: { icon: MosqueIcon, color: 'surface', weight: 'fill' },
  madeUp: { icon: ClockIcon, color: 'primary', weight: 'bold' },
  missed: { icon: MinusIcon, color: 'textSecondary', weight: 'bold' },
};

export function PrayerMark({ kind, size = 28 }: { kind: PrayerMarkKind; size?: number }): ReactNode {
  const styles = useStyles();
  const iconProps = ICONS[kind];
  return (
    <View
      aria-hidden
      style={[styles.mark, styles[kind], { width: size, height: size, borderRadius: size / 2 }]}
    >
      {iconProps && <Icon {...iconProps} size={size * ICON_SIZE_FRACTION} />}
    </View>
  );
}

/** The mark of `status` while it is selected, otherwise its icon in a neutral color. */
export function StatusChoiceMark({
  status,
  isSelected,
}: {
  status: PrayerStatus;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  if (isSelected) return <PrayerMark kind={status} size={CHOICE_SIZE} />;
  return (
    <View style={[styles.mark, styles.open, styles.choice]}>
      <Icon icon={ICONS[status].icon} size={CHOICE_SIZE * ICON_SIZE_FRACTION} color="textSecondary" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  choice: { width: CHOICE_SIZE, height: CHOICE_SIZE, borderRadius: CHOICE_SIZE / 2 },
  onTime: { backgroundColor: colors.primary },
  congregation: { backgroundColor: colors.accent },
  madeUp: { backgroundColor: colors.primaryContainer },
  missed: { backgroundColor: colors.border },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.surface },
  open: { borderWidth: BORDER_WIDTH, borderColor: colors.outline },
  upcoming: { borderWidth: BORDER_WIDTH, borderColor: colors.border },
  paused: { backgroundColor: colors.border, transform: [{ scale: 0.3 }] },
}));
