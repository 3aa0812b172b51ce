import { useAtomValue, useSetAtom, useStore } from 'jotai/react';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { cancelRequestsAtom, pendingRequestCountAtom } from '../../state/backup/backup-requests';
import { backupErrorAtom, conflictAtom, isBackingUpAtom, sessionAtom } from '../../state/backup/backup-state';
import { isFirstLaunchAtom } from '../../state/backup/first-launch';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { AccountSection } from './account-section';
import { ConflictSection } from './conflict-section';
import { EmptyAccountSection } from './empty-account-section';
import { ErrorBanner } from './error-banner';
import { FileSection } from './file-section';
import { IntroductionSection } from './introduction-section';
import { RecoverySection } from './recovery-section';
import { RestoreSection } from './restore-section';
import { StatusSection } from './status-section';
import { useActionRunner, type ActionRunner } from './use-action-runner';

function AccountStatus({ runner }: { runner: ActionRunner }): ReactNode {
  const conflict = useAtomValue(conflictAtom);
  const isFirstLaunch = useAtomValue(isFirstLaunchAtom);
  if (isFirstLaunch && !conflict) return <EmptyAccountSection />;
  return (
    <>
      {conflict ? <ConflictSection conflict={conflict} runner={runner} /> : <StatusSection />}
      <RestoreSection runner={runner} />
    </>
  );
}

/** In the footer, the state of a row's action is visible at any scroll position. */
function ActionFooter({ runner: { error, clearError } }: { runner: ActionRunner }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const backupError = useAtomValue(backupErrorAtom);
  const isRequestPending = useAtomValue(pendingRequestCountAtom) > 0;
  const cancelRequests = useSetAtom(cancelRequestsAtom);

  // A backup that starts after the error reports its own outcome.
  const handleBackupChange = useEffectEvent(() => store.get(isBackingUpAtom) && clearError());
  useEffect(() => store.sub(isBackingUpAtom, () => handleBackupChange()), [store]);

  const hasOwnError = error !== undefined && error !== backupError;
  if (!hasOwnError && !isRequestPending) return null;
  return (
    <ScreenFooter>
      {hasOwnError ? (
        <ErrorBanner error={error} onClose={clearError} />
      ) : (
        <Banner
          icon={CloudIcon}
          scaling="limited"
          message={t('backup.waiting')}
          action={{ label: t('common.cancel'), onPress: cancelRequests }}
        />
      )}
    </ScreenFooter>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const runner = useActionRunner();
  const session = useAtomValue(sessionAtom);
  const backupError = useAtomValue(backupErrorAtom);
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      {session !== undefined && (
        <ScreenScrollView>
          {backupError && <ErrorBanner error={backupError} />}
          {session === null ? <IntroductionSection /> : <AccountStatus runner={runner} />}
          <FileSection runner={runner} />
          <RecoverySection runner={runner} />
          {session && <AccountSection email={session.email} runner={runner} />}
        </ScreenScrollView>
      )}
      <ActionFooter runner={runner} />
    </Screen>
  );
}
