import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocale } from '../../state/settings/locale';
import { createStarPath } from '../../ui/ornaments/star-path';
import { useContentWidth } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { estimateTextWidthEm } from '../../ui/text/text-width';
import { createStylesHook, useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens/colors';
import { MIN_FONT_SIZE, TEXT_VARIANTS } from '../../ui/tokens/typography';
import type { TimetableRow } from './format-timetable';

/** The screen width at which the times have their nominal size. */
const REFERENCE_WIDTH = 390;
const STAR_PATH = createStarPath(5, 5, 5);

/** A row with an occasion is taller. */
export const GRID_ROW_HEIGHT = 42;

/** The grid's columns cannot wrap, so large text gets a card for each day instead. */
const GRID_TEXT_PROPS = { scaling: 'none', numberOfLines: 1 } as const;
const MIN_TIME_SCALE = MIN_FONT_SIZE / TEXT_VARIANTS.caption.fontSize;

const DAY_CELL_WIDTH = 62;
/** The margins of the grid and the padding of a row. */
const GRID_INSET = 26;
const MIN_TITLE_GAP = 2;

function hasAdjacentOverlap(titles: string[], contentWidth: number): boolean {
  const columnWidth = (contentWidth - GRID_INSET - DAY_CELL_WIDTH) / titles.length;
  const widths = titles.map((title) => estimateTextWidthEm(title) * TEXT_VARIANTS.label.fontSize);
  return widths.some((width, index) => (width + (widths[index + 1] ?? 0)) / 2 + MIN_TITLE_GAP > columnWidth);
}

/** Titles that do not fit side by side alternate between two lines. */
export function GridHeader({ columnTitles }: { columnTitles: string[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const isStaggered = hasAdjacentOverlap(columnTitles, useContentWidth());
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text variant="label" color="textSecondary" {...GRID_TEXT_PROPS} style={styles.dayCell}>
        {t('timetable.day')}
      </Text>
      {columnTitles.map((title, index) => (
        <View key={title} style={[styles.timeCell, isStaggered && index % 2 === 1 && styles.raisedCell]}>
          <Text
            variant="label"
            color="textSecondary"
            align="center"
            {...GRID_TEXT_PROPS}
            style={styles.columnTitle}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

function OccasionMark({ label, color }: { label: string; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={useStyles().occasion}>
      <Svg width={10} height={10}>
        <Path d={STAR_PATH} fill={colors[color]} />
      </Svg>
      <Text variant="label" color={color} {...GRID_TEXT_PROPS}>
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
  const isDense = (uses24HourClock && row.cells.length > 6) || row.cells.some(({ time }) => time.length > 5);
  const timeScale = Math.max(
    MIN_TIME_SCALE,
    Math.min(1.1, useContentWidth() / REFERENCE_WIDTH) * (isDense ? 0.88 : 0.98),
  );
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
      <View style={styles.dayCell}>
        <View style={styles.dates}>
          <Text variant="caption" weight="medium" color={color} {...GRID_TEXT_PROPS}>
            {row.dayNumber}
          </Text>
          <Text variant="label" color={color} {...GRID_TEXT_PROPS}>
            {row.weekday}
          </Text>
        </View>
        <Text variant="label" color={isToday ? color : 'textSecondary'} {...GRID_TEXT_PROPS}>
          {row.otherDate}
        </Text>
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
              {...GRID_TEXT_PROPS}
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
  header: { alignItems: 'flex-end', paddingVertical: 6 },
  friday: { backgroundColor: colorScheme === 'dark' ? colors.surface : colors.surfaceVariant },
  occasionRow: { marginVertical: 1.5, paddingVertical: 5, backgroundColor: colors.accentContainer },
  today: { backgroundColor: colors.primary },
  dayCell: { width: DAY_CELL_WIDTH },
  dates: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: { flex: 1 },
  times: { flexDirection: 'row' },
  timeCell: { flex: 1 },
  raisedCell: { paddingBottom: TEXT_VARIANTS.label.lineHeight },
  // A long title extends over the free space of the shorter ones beside it.
  columnTitle: { width: 64, maxWidth: 64, alignSelf: 'center' },
  occasion: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
}));
