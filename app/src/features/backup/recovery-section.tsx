import { useAtomValue } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { TrashSimpleIcon } from 'phosphor-react-native/src/icons/TrashSimple';
import type { ReactNode } from 'react';

import { RETENTION_DAY_COUNT } from '../../domain/backup/retention';
import { useRootNavigation } from '../../routes/root-routes';
import { loadRollbackCopyAtom } from '../../state/backup/restore-sources';
import { rollbackCopiesAtom } from '../../state/backup/rollback-copies';
import { useLocale } from '../../state/settings/locale';
import { deletedRecordListAtom } from '../../state/storage/deleted-records';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

/** Lists what this device keeps without an account: deleted records, and the data from before each restore. */
export function RecoverySection({ runner }: { runner: ActionRunner }): ReactNode {
  const { t, formatNumber } = useLocale();
  const { navigate } = useRootNavigation();
  const { formatBackupTime } = useBackupFormatters();
  const copies = useAtomValue(rollbackCopiesAtom);
  const deletedCount = useAtomValue(deletedRecordListAtom).length;
  if (copies.length + deletedCount === 0) return null;
  return (
    <ListSection
      title={t('backup.recovery.title')}
      footer={t('backup.recovery.hint', { days: RETENTION_DAY_COUNT })}
    >
      {deletedCount > 0 && (
        <ListRow
          icon={TrashSimpleIcon}
          title={t('backup.deletions.title')}
          value={formatNumber(deletedCount)}
          onPress={() => navigate('RecentlyDeleted')}
        />
      )}
      {copies.map(({ keyPrefix, createdAt }, index) => (
        <ListRow
          key={keyPrefix}
          icon={index === 0 ? ArrowCounterClockwiseIcon : ClockCounterClockwiseIcon}
          title={index === 0 ? t('backup.restore.rollback') : t('backup.recovery.earlierCopy')}
          subtitle={formatBackupTime(createdAt)}
          onPress={() => runner.reviewBackup(loadRollbackCopyAtom, index)}
        />
      ))}
    </ListSection>
  );
}
