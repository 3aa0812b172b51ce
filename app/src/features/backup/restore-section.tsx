import { useAtomValue } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { useState, type ReactNode } from 'react';

import { conflictAtom, sessionAtom } from '../../state/backup/backup-state';
import {
  listPreviousBackupsAtom,
  loadCurrentBackupAtom,
  loadPreviousBackupAtom,
  loadRollbackCopyAtom,
} from '../../state/backup/restore-sources';
import { rollbackCreatedAtAtom } from '../../state/backup/rollback-copy';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { ActionSheet } from '../../ui/sheets/action-sheet';
import { ActionRow } from './action-row';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

export function RestoreSection({ runner }: { runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { formatBackupTime, formatBackupTimeParts } = useBackupFormatters();
  const { runningAction, runAction, reviewBackup } = runner;
  const session = useAtomValue(sessionAtom);
  const conflict = useAtomValue(conflictAtom);
  const rollbackCreatedAt = useAtomValue(rollbackCreatedAtAtom);
  const [writeTimes, setWriteTimes] = useState<string[]>([]);
  const [isListVisible, setIsListVisible] = useState(false);
  if (!session && rollbackCreatedAt === null) return null;

  const choosePreviousBackup = async (): Promise<void> => {
    const result = await runAction(listPreviousBackupsAtom);
    if (result === null) return;
    if (result.value.length === 1) return reviewBackup(loadPreviousBackupAtom, 0);
    setWriteTimes(result.value);
    setIsListVisible(true);
  };

  const previousBackupActions = writeTimes
    .map(formatBackupTimeParts)
    .map(({ date, time }, index) => ({
      icon: ClockCounterClockwiseIcon,
      title: date,
      subtitle: time,
      onPress: () => reviewBackup(loadPreviousBackupAtom, index),
    }))
    .reverse();

  return (
    <>
      <ListSection title={t('backup.restore.title')}>
        {session && !conflict && (
          <ActionRow
            icon={CloudArrowDownIcon}
            title={t('backup.restore.current')}
            isBusy={runningAction === loadCurrentBackupAtom}
            onPress={() => reviewBackup(loadCurrentBackupAtom)}
          />
        )}
        {session && (
          <ActionRow
            icon={ClockCounterClockwiseIcon}
            title={t('backup.restore.previous')}
            isBusy={runningAction === listPreviousBackupsAtom || runningAction === loadPreviousBackupAtom}
            onPress={choosePreviousBackup}
          />
        )}
        {rollbackCreatedAt !== null && (
          <ActionRow
            icon={ArrowCounterClockwiseIcon}
            title={t('backup.restore.rollback')}
            subtitle={formatBackupTime(rollbackCreatedAt)}
            isBusy={runningAction === loadRollbackCopyAtom}
            onPress={() => reviewBackup(loadRollbackCopyAtom)}
          />
        )}
      </ListSection>
      <ActionSheet
        isVisible={isListVisible}
        title={t('backup.restore.choosePrevious')}
        actions={previousBackupActions}
        onClose={() => setIsListVisible(false)}
      />
    </>
  );
}
