import { useAtomValue, useSetAtom } from 'jotai/react';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { runBackupAtom } from '../../state/backup/back-up';
import { backupStatusAtom } from '../../state/backup/backup-state';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';

/** During the first launch, while no backup has been found in the account. */
export function EmptyAccountSection(): ReactNode {
  const { t } = useLocale();
  const { popTo } = useRootNavigation();
  const status = useAtomValue(backupStatusAtom);
  const checkAccount = useSetAtom(runBackupAtom);
  if (status === 'on') {
    return (
      <EmptyState
        isCompact
        icon={CloudIcon}
        title={t('backup.emptyAccount.title')}
        message={t('backup.emptyAccount.message')}
        action={{ label: t('backup.emptyAccount.continue'), onPress: () => popTo('Tabs') }}
      />
    );
  }
  const isRunning = status === 'running';
  return (
    <EmptyState
      isCompact
      icon={CloudArrowDownIcon}
      title={t('backup.emptyAccount.searchTitle')}
      action={{
        label: isRunning ? t('backup.emptyAccount.searching') : t('common.retry'),
        isBusy: isRunning,
        onPress: checkAccount,
      }}
    />
  );
}
