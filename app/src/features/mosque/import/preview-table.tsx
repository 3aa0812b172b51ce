import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRAYER_TIME_NAMES } from '../../../domain/prayer/prayer-times';
import type { ImportedRow } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { BORDER_WIDTH } from '../../../ui/tokens/layout';

const CELL_PROPS = { variant: 'caption', align: 'center', scaling: 'none' } as const;

/** With large text, each row names its own times. */
export function PreviewTableHeader(): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  if (hasLargeText) return null;
  return (
    <View aria-hidden style={[styles.row, styles.cells, styles.header]}>
      <View style={styles.dateCell} />
      {PRAYER_TIME_NAMES.map((name) => (
        <Text key={name} {...CELL_PROPS} variant="label" color="textSecondary" style={styles.cell}>
          {name === 'sunrise' ? t('timetable.sunrise') : t(`prayer.names.${name}`)}
        </Text>
      ))}
    </View>
  );
}

export function PreviewTableRow({ row: { rowNumber, date, times, fault } }: { row: ImportedRow }): ReactNode {
  const { t, formatDayAndMonth, formatTimeParts, formatDetails } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();

  const formatClock = (minute: number | undefined): string | undefined =>
    minute === undefined
      ? undefined
      : formatTimeParts(new Date(Date.UTC(2025, 0, 1, 0, minute)), 'UTC').clock;
  const cells = PRAYER_TIME_NAMES.map((name) => ({
    name,
    start: formatClock(times.start[name]),
    iqamah: name === 'sunrise' ? undefined : formatClock(times.iqamah[name]),
  }));
  const lines = cells
    .filter(({ start, iqamah }) => start ?? iqamah)
    .map(({ name, start = '', iqamah }) =>
      formatDetails([
        `${t(`prayer.names.${name}`)} ${start}`.trim(),
        ...(iqamah ? [t('prayer.iqamahAt', { time: iqamah })] : []),
      ]),
    );
  const title = date ? formatDayAndMonth(date, 'short') : t('timetableImport.row', { number: rowNumber });
  const faultText = fault && t(`timetableImport.faults.${fault}`);

  return (
    <View
      accessible
      aria-label={[title, ...lines, faultText].filter(Boolean).join(', ')}
      style={[styles.row, fault && styles.faultyRow]}
    >
      {hasLargeText ? (
        <>
          <Text weight="medium">{title}</Text>
          <Text variant="caption">{lines.join('\n')}</Text>
        </>
      ) : (
        <View style={styles.cells}>
          <Text variant="label" weight="medium" scaling="none" style={styles.dateCell}>
            {title}
          </Text>
          {cells.map(({ name, start = '–', iqamah }) => (
            <View key={name} style={styles.cell}>
              <Text {...CELL_PROPS}>{start}</Text>
              {iqamah !== undefined && (
                <Text {...CELL_PROPS} weight="medium" color="primary">
                  {iqamah}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {faultText !== null && (
        <Text variant="label" color="error">
          {faultText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.background },
  faultyRow: { backgroundColor: colors.errorContainer },
  cells: { flexDirection: 'row' },
  dateCell: { width: 52, paddingTop: 2 },
  cell: { flex: 1 },
}));
