import type { ReactNode } from 'react';

import { isBackupUnavailable, type BackupError } from '../../domain/backup/backup-error';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { useBackupFormatters } from './use-backup-formatters';

export function ErrorBanner({ error, onClose }: { error: BackupError; onClose?: () => void }): ReactNode {
  const { t } = useLocale();
  const { formatError } = useBackupFormatters();
  return (
    <Banner
      tone="error"
      title={isBackupUnavailable(error) ? t('backup.unavailable') : undefined}
      message={formatError(error)}
      action={onClose && { label: t('common.close'), onPress: onClose }}
    />
  );
}
