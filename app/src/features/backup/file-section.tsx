import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import type { ReactNode } from 'react';

import { exportBackupFileAtom } from '../../state/backup/export-file';
import { loadBackupFileAtom } from '../../state/backup/restore-sources';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { ActionRow } from './action-row';
import type { ActionRunner } from './use-action-runner';

export function FileSection({ runner }: { runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { runningAction, runAction, reviewBackup } = runner;
  return (
    <ListSection title={t('backup.file.title')} footer={t('backup.file.hint')}>
      <ActionRow
        icon={ExportIcon}
        title={t('backup.file.export')}
        isBusy={runningAction === exportBackupFileAtom}
        onPress={() => runAction(exportBackupFileAtom)}
      />
      <ActionRow
        icon={FileArrowDownIcon}
        title={t('backup.file.import')}
        isBusy={runningAction === loadBackupFileAtom}
        onPress={() => reviewBackup(loadBackupFileAtom)}
      />
    </ListSection>
  );
}
