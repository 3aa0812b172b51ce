import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { getNameOnDate } from '../../domain/prayer/jumuah';
import type { PrayerTimeName, PrayerTimes } from '../../domain/prayer/prayer-times';
import { formatIqamah, formatPrayerName } from '../../state/prayer/format-prayer-name';
import { formatOffset } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CONTROL_RADIUS, GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import type { PrayerRowStatus } from './list-prayer-rows';

const STATUS_COLORS = {
  past: 'textSecondary',
  current: 'primary',
  next: 'accentText',
  upcoming: 'text',
} as const;

interface PrayerRowProps {
  name: PrayerTimeName;
  times: PrayerTimes;
  /** The date in the list's heading. A row of another date names its own. */
  listDate: CivilDate;
  timeZone: string;
  status: PrayerRowStatus;
  /** True if the iqamah that the user set is outside the prayer's time. */
  isIqamahOutdated: boolean;
  trailing: ReactNode;
  /** Describes `trailing` to a screen reader. */
  trailingLabel?: string;
  /** A control after the row, with its own press target. Null keeps its space empty. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function PrayerRow({
  name,
  times,
  listDate,
  timeZone,
  status,
  isIqamahOutdated,
  trailing,
  trailingLabel,
  accessory,
  onPress,
}: PrayerRowProps): ReactNode {
  const locale = useLocale();
  const { t, formatTime, formatTimeParts, formatDayAndMonth, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const title = formatPrayerName(name, times.date, t);
  const { clock, dayPeriod } = formatTimeParts(times[name], timeZone);
  const notes = [
    status === 'current' && t('prayer.current'),
    times.date < listDate && formatDayAndMonth(times.date),
    times.date > listDate && t('calendar.tomorrow'),
    times.estimatedTimeNames.includes(name) && t('prayer.estimated'),
    times.appliedOffsets[name] !== 0 && formatOffset(times.appliedOffsets[name], locale),
    formatIqamah(name, times, timeZone, locale),
  ].filter((note) => typeof note === 'string');
  const warning =
    isIqamahOutdated &&
    t(getNameOnDate(name, times.date) === 'jumuah' ? 'iqamah.jumuahOutdated' : 'iqamah.outdated');
  const label = [
    title,
    formatTime(times[name], timeZone),
    ...notes,
    warning,
    status === 'next' && t('prayer.next'),
    trailingLabel,
  ].filter(Boolean);
  const textProps = {
    color: STATUS_COLORS[status],
    weight: status === 'past' ? 'regular' : 'medium',
  } as const;
  const notesText = (
    <>
      {notes.length > 0 && (
        <Text variant="label" color={textProps.color}>
          {formatDetails(notes)}
        </Text>
      )}
      {warning !== false && (
        <View style={styles.warning}>
          <Icon icon={WarningCircleIcon} size={14} weight="fill" color="accentText" />
          <Text variant="label" weight="medium" color="accentText" style={styles.warningText}>
            {warning}
          </Text>
        </View>
      )}
    </>
  );
  return (
    <View style={[styles.container, status === 'next' && styles.nextRow]}>
      <Touchable aria-label={label.join(', ')} onPress={onPress} style={styles.row}>
        <View style={styles.mainLine}>
          {!hasLargeText && <Icon icon={PRAYER_ICONS[name]} weight="duotone" color={textProps.color} />}
          <View style={styles.texts}>
            <View style={!hasLargeText && styles.titles}>
              <Text variant="headline" {...textProps}>
                {title}
              </Text>
              {!hasLargeText && notesText}
            </View>
            <View style={styles.time}>
              <Text variant="headline" {...textProps}>
                {clock}
              </Text>
              <Text variant="label" {...textProps}>
                {dayPeriod}
              </Text>
            </View>
          </View>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {hasLargeText && notesText}
      </Touchable>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  container: { flexDirection: 'row', alignItems: 'center', borderRadius: CONTROL_RADIUS },
  accessory: { width: MIN_TARGET_SIZE, marginStart: -8, marginEnd: 4 },
  row: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: hasLargeText ? 10 : 14,
    paddingVertical: hasLargeText ? 10 : 4,
  },
  nextRow: { backgroundColor: colors.accentContainer },
  mainLine: { flexDirection: 'row', alignItems: 'center', gap: hasLargeText ? 8 : GAP },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  titles: { flexGrow: 1, width: 0 },
  time: {
    flexGrow: hasLargeText ? 1 : 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    gap: 4,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  warningText: { flexShrink: 1 },
  trailing: { minWidth: 22, alignItems: 'flex-end' },
}));
