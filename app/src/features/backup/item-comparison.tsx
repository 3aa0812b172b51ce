import { useStore } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ItemCounts } from '../../domain/backup/backup-summary';
import { collectBackupRecords } from '../../state/backup/backup-records';
import { countItems } from '../../state/backup/item-counts';
import { useLocale } from '../../state/settings/locale';
import type { SummaryRow } from '../../state/storage/stored-atoms';
import { storedDefinitionsAtom } from '../../state/storage/stored-definitions';
import { Icon } from '../../ui/icons/icon';
import { ListSection } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens/colors';
import { SUMMARY_ICONS } from './summary-icons';

/** At 100% text, these fit the longest word of a name and a count of seven digits. */
const NAME_WIDTH = 84;
const COUNT_WIDTH = 74;
const COLUMN_GAP = 6;
const ICON_SIZE = 20;
/** The margin of the screen and the border and padding of the card, on both sides. */
const TABLE_INSET = 74;

function useTableLayout(): { countWidth: number; hasIcons: boolean; isStacked: boolean } {
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const countWidth = COUNT_WIDTH * textScale;
  const freeWidth = width - TABLE_INSET - NAME_WIDTH * textScale - 2 * (countWidth + COLUMN_GAP);
  return { countWidth, hasIcons: freeWidth >= ICON_SIZE + COLUMN_GAP, isStacked: freeWidth < 0 };
}

function HeaderRow(): ReactNode {
  const { t } = useLocale();
  const { countWidth } = useTableLayout();
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {t('backup.summary.contents')}
      </Text>
      <Text variant="caption" weight="medium" color="primary" align="center" style={{ minWidth: countWidth }}>
        {t('backup.summary.backup')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={{ minWidth: countWidth }}>
        {t('backup.summary.phone')}
      </Text>
    </View>
  );
}

function CountLine({ label, count, color }: { label: string; count: number; color: ColorName }): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View style={styles.countLine}>
      <Text color={color}>{label}</Text>
      <Text weight="semibold" color={color}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

interface ItemRowProps {
  row: SummaryRow<unknown>;
  backupCount: number;
  phoneCount: number;
}

function ItemRow({ row, backupCount, phoneCount }: ItemRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { countWidth, hasIcons, isStacked } = useTableLayout();
  const name = row.getLabel(t);
  const description = t('backup.summary.row', { name, backupCount, phoneCount });
  if (isStacked) {
    return (
      <View accessible aria-label={description} style={styles.stackedRow}>
        <Text weight="medium">{name}</Text>
        <CountLine label={t('backup.summary.backup')} count={backupCount} color="primary" />
        <CountLine label={t('backup.summary.phone')} count={phoneCount} color="textSecondary" />
      </View>
    );
  }
  return (
    <View accessible aria-label={description} style={styles.row}>
      {hasIcons && <Icon icon={SUMMARY_ICONS[row.icon]} size={ICON_SIZE} weight="duotone" color="primary" />}
      <Text style={styles.name}>{name}</Text>
      <Text weight="semibold" color="primary" align="center" style={{ minWidth: countWidth }}>
        {formatNumber(backupCount)}
      </Text>
      <Text weight="semibold" color="textSecondary" align="center" style={{ minWidth: countWidth }}>
        {formatNumber(phoneCount)}
      </Text>
    </View>
  );
}

/** A table of what a backup holds beside what this phone held when the table appeared. */
export function ItemComparison({ backupCounts }: { backupCounts: ItemCounts }): ReactNode {
  const { t } = useLocale();
  const { isStacked } = useTableLayout();
  const store = useStore();
  const [phoneCounts] = useState(() => countItems(store.get, collectBackupRecords(store.get)));
  const itemRows = store.get(storedDefinitionsAtom).flatMap(({ key, summary }) => {
    const backupCount = backupCounts[key] ?? 0;
    const phoneCount = phoneCounts[key] ?? 0;
    if (summary === undefined || backupCount + phoneCount === 0) return [];
    return <ItemRow key={key} row={summary} backupCount={backupCount} phoneCount={phoneCount} />;
  });
  if (itemRows.length === 0) return null;
  return (
    <ListSection footer={t('backup.summary.footer')}>
      {!isStacked && <HeaderRow />}
      {itemRows}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  name: { flex: 1 },
  stackedRow: { paddingVertical: 10 },
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: COLUMN_GAP,
  },
});
