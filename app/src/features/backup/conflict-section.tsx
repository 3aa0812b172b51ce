import { useAtomValue, useSetAtom } from 'jotai/react';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useState, type ReactNode } from 'react';

import type { BackupSummary } from '../../domain/backup/backup-summary';
import { backUpNowAtom } from '../../state/backup/back-up';
import { isBackingUpAtom, type BackupConflict } from '../../state/backup/backup-state';
import { loadCurrentBackupAtom } from '../../state/backup/restore-sources';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { BackupCard } from './backup-card';
import { ItemComparison } from './item-comparison';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

function RestoreOffer({ summary, runner }: { summary: BackupSummary; runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { formatBackupTime } = useBackupFormatters();
  const { runningAction, reviewBackup } = runner;
  return (
    <>
      <BackupCard
        icon={CloudArrowDownIcon}
        label={t('backup.conflict.found')}
        title={formatBackupTime(summary.createdAt)}
        message={t('backup.conflict.message')}
      />
      <ItemComparison backupCounts={summary.itemCounts} />
      <Button
        label={t('backup.conflict.restore')}
        isBusy={runningAction !== null}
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

/** Offers to restore or replace the remote backup. One from a newer app can be neither restored nor replaced. */
export function ConflictSection({
  conflict,
  runner,
}: {
  conflict: BackupConflict;
  runner: ActionRunner;
}): ReactNode {
  const { t } = useLocale();
  const { formatError } = useBackupFormatters();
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
      {conflict.error?.code !== 'newerVersion' && <ReplaceButton etag={conflict.etag} />}
    </>
  );
}
