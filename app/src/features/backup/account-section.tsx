import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import { deleteAccountAtom, signOutAtom } from '../../state/backup/account';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { ActionRow } from './action-row';
import type { ActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

export function AccountSection({ email, runner }: { email: string; runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const { formatEmail } = useBackupFormatters();
  const { runningAction, runAction } = runner;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  return (
    <>
      <ListSection title={t('backup.account.title')}>
        <ActionRow
          icon={SignOutIcon}
          title={t('backup.account.signOut')}
          subtitle={formatEmail(email)}
          isBusy={runningAction === signOutAtom}
          onPress={() => setOpenSheet('signOut')}
        />
        <ActionRow
          icon={TrashIcon}
          title={t('backup.account.delete')}
          isDestructive
          isBusy={runningAction === deleteAccountAtom}
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>
      <ConfirmSheet
        isVisible={openSheet === 'signOut'}
        title={t('backup.account.signOutTitle')}
        message={t('backup.account.signOutMessage')}
        confirmLabel={t('backup.account.signOutConfirm')}
        onClose={() => setOpenSheet(null)}
        onConfirm={() => runAction(signOutAtom)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('backup.account.deleteTitle')}
        message={t('backup.account.deleteMessage')}
        confirmLabel={t('backup.account.deleteConfirm')}
        isDestructive
        onClose={() => setOpenSheet(null)}
        onConfirm={() => runAction(deleteAccountAtom)}
      />
    </>
  );
}
