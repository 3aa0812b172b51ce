import { useStore } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKUP_ITEM_KINDS, type BackupItemKind, type ItemCounts } from '../../domain/backup/backup-summary';
import { collectBackupRecords } from '../../state/backup/backup-records';
import { countItems } from '../../state/backup/item-counts';
import { useLocale } from '../../state/settings/locale';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { ListSection } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens/colors';

const ITEM_ICONS: Record<BackupItemKind, IconComponent> = {
  adhkar: NotebookIcon,
  reminders: BellIcon,
  tasbihCount: BeadsIcon,
  bookmarks: BookmarkSimpleIcon,
  khatmahPages: BookOpenIcon,
  likes: HeartIcon,
  cities: MapPinIcon,
};

function HeaderRow(): ReactNode {
  const { t } = useLocale();
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.name}>
        {t('backup.summary.contents')}
      </Text>
      <Text variant="caption" weight="medium" color="primary" align="center" style={styles.count}>
        {t('backup.summary.backup')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.count}>
        {t('backup.summary.phone')}
      </Text>
    </View>
  );
}

function CountLine({ label, count, color }: { label: string; count: number; color: ColorName }): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View style={styles.countLine}>
      <Text color={color} style={styles.name}>
        {label}
      </Text>
      <Text weight="semibold" color={color}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

interface ItemRowProps {
  kind: BackupItemKind;
  backupCount: number;
  phoneCount: number;
}

function ItemRow({ kind, backupCount, phoneCount }: ItemRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { hasLargeText } = useTheme();
  const name = t(`backup.summary.items.${kind}`);
  const description = t('backup.summary.row', { name, backupCount, phoneCount });
  if (hasLargeText) {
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
      <Icon icon={ITEM_ICONS[kind]} size={20} weight="duotone" color="primary" />
      <Text style={styles.name}>{name}</Text>
      <Text weight="semibold" color="primary" align="center" style={styles.count}>
        {formatNumber(backupCount)}
      </Text>
      <Text weight="semibold" color="textSecondary" align="center" style={styles.count}>
        {formatNumber(phoneCount)}
      </Text>
    </View>
  );
}

/** A table of what a backup holds beside what this phone held when the table appeared. */
export function ItemComparison({ backupCounts }: { backupCounts: ItemCounts }): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const store = useStore();
  const [phoneCounts] = useState(() => countItems(collectBackupRecords(store.get)));
  return (
    <ListSection footer={t('backup.summary.footer')}>
      {!hasLargeText && <HeaderRow />}
      {BACKUP_ITEM_KINDS.map((kind) => (
        <ItemRow key={kind} kind={kind} backupCount={backupCounts[kind]} phoneCount={phoneCounts[kind]} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  count: { minWidth: 72 },
  stackedRow: { paddingVertical: 10 },
  countLine: { flexDirection: 'row', gap: 8 },
});
