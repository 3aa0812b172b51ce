import { useAtomValue, useSetAtom } from 'jotai/react';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useState, type ReactNode } from 'react';

import type { BackupSummary } from '../../domain/backup/backup-summary';
import { backUpNowAtom } from '../../state/backup/back-up';
import { isBackingUpAtom, type BackupConflict } from '../../state/backup/backup-state';
import { isFirstLaunchAtom } from '../../state/backup/first-launch';
import { mergeBackupAtom } from '../../state/backup/merge-backup';
import { loadCurrentBackupAtom } from '../../state/backup/restore-sources';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text/text';
import { BackupCard } from './backup-card';
import { ItemComparison } from './item-comparison';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

function RestoreOffer({ summary, runner }: { summary: BackupSummary; runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { formatBackupTime } = useBackupFormatters();
  const { runningAction, runAction, reviewBackup } = runner;
  const isFirstLaunch = useAtomValue(isFirstLaunchAtom);
  return (
    <>
      <BackupCard
        icon={CloudArrowDownIcon}
        label={t('backup.conflict.found')}
        title={formatBackupTime(summary.createdAt)}
        message={isFirstLaunch ? t('backup.conflict.firstLaunchMessage') : t('backup.conflict.message')}
      />
      {!isFirstLaunch && (
        <>
          <Button
            icon={ArrowsMergeIcon}
            label={t('backup.conflict.merge')}
            isBusy={runningAction === mergeBackupAtom}
            onPress={() => runAction(mergeBackupAtom)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('backup.conflict.mergeHint')}
          </Text>
        </>
      )}
      <ItemComparison backupCounts={summary.itemCounts} />
      <Button
        variant={isFirstLaunch ? 'primary' : 'secondary'}
        label={t('backup.conflict.restore')}
        isBusy={runningAction === loadCurrentBackupAtom}
        onPress={() => reviewBackup(loadCurrentBackupAtom)}
      />
    </>
  );
}

function ReplaceButton({ etag }: { etag: string }): ReactNode {
  const { t } = useLocale();
  const isBackingUp = useAtomValue(isBackingUpAtom);
  const backUpNow = useSetAtom(backUpNowAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('backup.conflict.replace')}
        isBusy={isBackingUp}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('backup.conflict.replaceTitle')}
        message={t('backup.conflict.replaceMessage')}
        confirmLabel={t('backup.conflict.replaceConfirm')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => backUpNow(etag)}
      />
    </>
  );
}

/** Offers to merge, restore or replace the remote backup. A first launch has no data to merge or to replace it with. */
export function ConflictSection({
  conflict,
  runner,
}: {
  conflict: BackupConflict;
  runner: ActionRunner;
}): ReactNode {
  const { t } = useLocale();
  const { formatError } = useBackupFormatters();
  const isFirstLaunch = useAtomValue(isFirstLaunchAtom);
  return (
    <>
      {conflict.error ? (
        <EmptyState
          isCompact
          icon={CloudWarningIcon}
          title={t('backup.status.paused')}
          message={formatError(conflict.error)}
        />
      ) : (
        <RestoreOffer summary={conflict.summary} runner={runner} />
      )}
      {!isFirstLaunch && conflict.error?.code !== 'newerVersion' && <ReplaceButton etag={conflict.etag} />}
    </>
  );
}
