import { useAtomValue } from 'jotai/react';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { useState, type ReactNode } from 'react';

import { conflictAtom } from '../../state/backup/backup-state';
import {
  listPreviousBackupsAtom,
  loadCurrentBackupAtom,
  loadPreviousBackupAtom,
} from '../../state/backup/restore-sources';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { ActionSheet } from '../../ui/sheets/action-sheet';
import { ActionRow } from './action-row';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

export function RestoreSection({ runner }: { runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { formatBackupTimeParts } = useBackupFormatters();
  const { runningAction, runAction, reviewBackup } = runner;
  const conflict = useAtomValue(conflictAtom);
  const [writeTimes, setWriteTimes] = useState<string[]>([]);
  const [isListVisible, setIsListVisible] = useState(false);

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
        {!conflict && (
          <ActionRow
            icon={CloudArrowDownIcon}
            title={t('backup.restore.current')}
            isBusy={runningAction === loadCurrentBackupAtom}
            onPress={() => reviewBackup(loadCurrentBackupAtom)}
          />
        )}
        <ActionRow
          icon={ClockCounterClockwiseIcon}
          title={t('backup.restore.previous')}
          isBusy={runningAction === listPreviousBackupsAtom || runningAction === loadPreviousBackupAtom}
          onPress={choosePreviousBackup}
        />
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
