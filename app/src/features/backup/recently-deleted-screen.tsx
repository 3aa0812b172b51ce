import { useAtomValue, useSetAtom, useStore } from 'jotai/react';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrashSimpleIcon } from 'phosphor-react-native/src/icons/TrashSimple';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { truncateText } from '../../domain/adhkar/truncate-text';
import { RETENTION_DAY_COUNT } from '../../domain/backup/retention';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import {
  deletedRecordListAtom,
  eraseDeletedRecordsAtom,
  getDeletionId,
  recoverDeletedRecordAtom,
  type DeletedRecord,
} from '../../state/storage/deleted-records';
import { definitionFinderAtom } from '../../state/storage/stored-definitions';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ListCell } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { SUMMARY_ICONS } from './summary-icons';
import { useBackupFormatters } from './use-backup-formatters';

const MAX_TITLE_LENGTH = 48;

function DeletedRow({ record }: { record: DeletedRecord }): ReactNode {
  const { t, formatDetails } = useLocale();
  const { formatBackupTimeParts, formatDataNames } = useBackupFormatters();
  const { toast } = useServices();
  const store = useStore();
  const { collectionKey, deletedAt } = record;
  const iconName = store.get(definitionFinderAtom)(collectionKey)?.summary?.icon;
  const title = truncateText(record.title, MAX_TITLE_LENGTH);

  const recoverRecord = (): void => {
    if (store.set(recoverDeletedRecordAtom, record)) toast.showMessage(t('backup.restore.done'), 'success');
  };

  return (
    <ListRow
      icon={iconName && SUMMARY_ICONS[iconName]}
      title={title}
      subtitle={formatDetails([formatDataNames([collectionKey]), formatBackupTimeParts(deletedAt).date])}
      trailing={
        <IconButton
          icon={ArrowUUpLeftIcon}
          isDirectional
          color="primary"
          label={t('backup.deletions.recover', { title })}
          onPress={recoverRecord}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useLocale();
  const records = useAtomValue(deletedRecordListAtom);
  const eraseRecords = useSetAtom(eraseDeletedRecordsAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const hint = t('backup.deletions.hint', { days: RETENTION_DAY_COUNT });
  return (
    <Screen>
      <ScreenHeader
        title={t('backup.deletions.title')}
        actions={
          records.length > 0 && (
            <IconButton
              icon={TrashIcon}
              color="error"
              label={t('backup.deletions.erase')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {records.length === 0 ? (
        <ScreenScrollView>
          <EmptyState icon={TrashSimpleIcon} title={t('backup.deletions.emptyTitle')} message={hint} />
        </ScreenScrollView>
      ) : (
        <FlatList
          data={records}
          keyExtractor={getDeletionId}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              {hint}
            </Text>
          }
          renderItem={({ item, index }) => (
            <ListCell index={index} count={records.length}>
              <DeletedRow record={item} />
            </ListCell>
          )}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('backup.deletions.eraseTitle')}
        message={t('backup.deletions.eraseMessage')}
        confirmLabel={t('backup.deletions.eraseConfirm')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={eraseRecords}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  hint: { padding: 4, paddingBottom: GAP },
});
