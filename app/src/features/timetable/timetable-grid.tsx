import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocale } from '../../state/settings/locale';
import { createStarPath } from '../../ui/ornaments/star-path';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens/colors';
import type { TimetableRow } from './format-timetable';

/** The screen width at which the grid's text has its nominal size. */
const REFERENCE_WIDTH = 390;
const STAR_PATH = createStarPath(5, 5, 5);

/** A row with an occasion is taller. */
export const GRID_ROW_HEIGHT = 42;

/** The grid's text size follows the screen width, because its columns cannot wrap. */
function useGridTextProps(): { scale: number; scaling: 'none'; numberOfLines: number } {
  return {
    scale: Math.min(1.1, useWindowDimensions().width / REFERENCE_WIDTH),
    scaling: 'none',
    numberOfLines: 1,
  };
}

export function GridHeader({ columnTitles }: { columnTitles: string[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const textProps = useGridTextProps();
  const scale = textProps.scale * (columnTitles.length > 6 ? 0.88 : 1);
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text variant="label" color="textSecondary" {...textProps} scale={scale} style={styles.dayCell}>
        {t('timetable.day')}
      </Text>
      {columnTitles.map((title) => (
        <Text
          key={title}
          variant="label"
          color="textSecondary"
          align="center"
          {...textProps}
          scale={scale}
          style={styles.timeCell}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

function OccasionMark({ label, color }: { label: string; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const textProps = useGridTextProps();
  return (
    <View style={useStyles().occasion}>
      <Svg width={10} height={10}>
        <Path d={STAR_PATH} fill={colors[color]} />
      </Svg>
      <Text variant="label" color={color} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

export function GridRow({
  row,
  isToday = false,
  isCompact = false,
}: {
  row: TimetableRow;
  isToday?: boolean;
  isCompact?: boolean;
}): ReactNode {
  const { t, uses24HourClock, formatWeekdayAndDate, formatHijriDayAndMonth } = useLocale();
  const styles = useStyles();
  const textProps = useGridTextProps();
  const isDense = (uses24HourClock && row.cells.length > 6) || row.cells.some(({ time }) => time.length > 5);
  const timeScale = textProps.scale * (isDense ? 0.88 : 0.98);
  const color = isToday ? 'onPrimary' : 'text';
  const labels = [
    isToday && t('calendar.today'),
    formatWeekdayAndDate(row.date),
    formatHijriDayAndMonth(row.hijriDate),
    ...row.cells.map((cell) => `${cell.label} ${cell.time}`),
    row.occasion,
  ];
  return (
    <View
      accessible
      aria-label={labels.filter(Boolean).join(', ')}
      style={[
        styles.row,
        !isCompact && styles.tallRow,
        row.isFriday && styles.friday,
        row.occasion !== null && styles.occasionRow,
        isToday && styles.today,
      ]}
    >
      <View style={[styles.dayCell, styles.dates]}>
        <Text
          variant="caption"
          weight="medium"
          color={color}
          {...textProps}
          style={{ width: 19 * textProps.scale }}
        >
          {row.dayNumber}
        </Text>
        <View>
          {[row.weekday, row.otherDate].map((text) => (
            <Text
              key={text}
              variant="label"
              color={isToday ? color : 'textSecondary'}
              {...textProps}
              scale={textProps.scale * 0.9}
            >
              {text}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.times}>
          {row.cells.map(({ label, time, isHighlighted }) => (
            <Text
              key={label}
              variant="caption"
              weight={isHighlighted ? 'semibold' : 'regular'}
              color={isHighlighted && !isToday ? 'accentText' : color}
              align="center"
              {...textProps}
              scale={timeScale}
              style={styles.timeCell}
            >
              {time}
            </Text>
          ))}
        </View>
        {row.occasion !== null && (
          <OccasionMark label={row.occasion} color={isToday ? 'onPrimary' : 'accentText'} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 8,
    paddingEnd: 2,
    paddingVertical: 2,
    borderRadius: 12,
  },
  tallRow: { minHeight: GRID_ROW_HEIGHT },
  header: { paddingVertical: 6 },
  friday: { backgroundColor: colorScheme === 'dark' ? colors.surface : colors.surfaceVariant },
  occasionRow: { marginVertical: 1.5, paddingVertical: 5, backgroundColor: colors.accentContainer },
  today: { backgroundColor: colors.primary },
  dayCell: { width: '19%' },
  dates: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  details: { flex: 1 },
  times: { flexDirection: 'row' },
  timeCell: { flex: 1 },
  occasion: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
}));
