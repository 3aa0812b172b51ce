import { useAtomValue } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactNode } from 'react';

import { exportBackupFileAtom } from '../../state/backup/export-file';
import { restoreBackupAtom } from '../../state/backup/restore';
import { loadRollbackCopyAtom } from '../../state/backup/restore-sources';
import { rollbackCopiesAtom } from '../../state/backup/rollback-copies';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { FailureView } from '../../ui/screen/failure-view';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { ActionRow } from './action-row';
import { ErrorBanner } from './error-banner';
import { useActionState } from './use-action-state';
import { useBackupFormatters } from './use-backup-formatters';

/** Replaces a screen that has failed. It needs neither the navigator nor the state of another feature. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  const { formatBackupTime } = useBackupFormatters();
  const { runningAction, error, runAction } = useActionState();
  const [lastCopy] = useAtomValue(rollbackCopiesAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  const undoRestore = async (): Promise<void> => {
    const candidate = (await runAction(loadRollbackCopyAtom))?.value;
    if (candidate && (await runAction(restoreBackupAtom, candidate))) onRetry();
  };

  return (
    <FailureView
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      retryLabel={t('common.retry')}
      onRetry={onRetry}
    >
      <ListSection>
        <ActionRow
          icon={ExportIcon}
          title={t('backup.crash.export')}
          isBusy={runningAction === exportBackupFileAtom}
          onPress={() => runAction(exportBackupFileAtom)}
        />
        {lastCopy && (
          <ActionRow
            icon={ArrowCounterClockwiseIcon}
            title={t('backup.restore.rollback')}
            subtitle={formatBackupTime(lastCopy.createdAt)}
            isBusy={runningAction === restoreBackupAtom}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListSection>
      {error && <ErrorBanner error={error} />}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('backup.crash.undoTitle')}
        message={t('backup.crash.undoMessage')}
        confirmLabel={t('backup.crash.undoConfirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={undoRestore}
      />
    </FailureView>
  );
}
