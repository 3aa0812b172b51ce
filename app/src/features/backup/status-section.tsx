import { useAtomValue, useSetAtom } from 'jotai/react';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';

import { backUpNowAtom } from '../../state/backup/back-up';
import { backupStatusAtom, syncStateAtom } from '../../state/backup/backup-state';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { BackupCard } from './backup-card';
import { useBackupFormatters } from './use-backup-formatters';

export function StatusSection(): ReactNode {
  const { t } = useLocale();
  const { formatBackupTime } = useBackupFormatters();
  const status = useAtomValue(backupStatusAtom);
  const { lastBackupAt } = useAtomValue(syncStateAtom);
  const backUpNow = useSetAtom(backUpNowAtom);
  const isRunning = status === 'running';
  const idleIcon = status === 'failed' ? CloudWarningIcon : CloudCheckIcon;
  return (
    <>
      <BackupCard
        icon={isRunning ? CloudArrowUpIcon : idleIcon}
        label={t('backup.lastBackup')}
        title={lastBackupAt === null ? t('backup.neverBackedUp') : formatBackupTime(lastBackupAt)}
        message={t('backup.automaticHint')}
      />
      <Button
        icon={CloudArrowUpIcon}
        label={isRunning ? t('backup.status.running') : t('backup.backUpNow')}
        isBusy={isRunning}
        onPress={backUpNow}
      />
    </>
  );
}
