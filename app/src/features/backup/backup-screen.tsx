import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { backupErrorAtom, conflictAtom, sessionAtom } from '../../state/backup/backup-state';
import { useLocale } from '../../state/settings/locale';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { AccountSection } from './account-section';
import { ConflictSection } from './conflict-section';
import { ErrorBanner } from './error-banner';
import { FileSection } from './file-section';
import { IntroductionSection } from './introduction-section';
import { RestoreSection } from './restore-section';
import { StatusSection } from './status-section';
import { useActionRunner } from './use-action-runner';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const runner = useActionRunner();
  const session = useAtomValue(sessionAtom);
  const conflict = useAtomValue(conflictAtom);
  const backupError = useAtomValue(backupErrorAtom);
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      {session !== undefined && (
        <ScreenScrollView>
          {backupError && <ErrorBanner error={backupError} />}
          {session === null && <IntroductionSection />}
          {session &&
            (conflict ? <ConflictSection conflict={conflict} runner={runner} /> : <StatusSection />)}
          <RestoreSection runner={runner} />
          <FileSection runner={runner} />
          {session && <AccountSection email={session.email} runner={runner} />}
        </ScreenScrollView>
      )}
      {/* In the footer, the error of a row is visible at any scroll position. */}
      {runner.error && runner.error !== backupError && (
        <ScreenFooter>
          <ErrorBanner error={runner.error} onClose={runner.clearError} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
