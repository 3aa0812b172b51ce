import { useAtomValue } from 'jotai/react';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { backupNoticeAtom } from '../../state/backup/backup-notice';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

export function BackupNoticeBanner(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const notice = useAtomValue(backupNoticeAtom);
  if (notice === null) return null;
  return (
    <Banner
      icon={CloudWarningIcon}
      title={t(`backup.status.${notice}`)}
      message={t('backup.notice.message')}
      action={{ label: t('backup.notice.review'), onPress: () => navigate('Backup') }}
    />
  );
}
