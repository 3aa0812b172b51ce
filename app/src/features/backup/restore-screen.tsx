import { useAtomValue, useStore } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { isFirstLaunchAtom } from '../../state/backup/first-launch';
import { countItems } from '../../state/backup/item-counts';
import { restoreBackupAtom, restoreCandidateAtom, type RestoreCandidate } from '../../state/backup/restore';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { BackupCard } from './backup-card';
import { ErrorBanner } from './error-banner';
import { ItemComparison } from './item-comparison';
import { useActionRunner } from './use-action-runner';
import { useBackupFormatters } from './use-backup-formatters';

const SOURCE_ICONS = {
  current: CloudArrowDownIcon,
  previous: ClockCounterClockwiseIcon,
  file: FileArrowDownIcon,
  rollback: ArrowCounterClockwiseIcon,
};

function RestoreConfirmation({ candidate }: { candidate: RestoreCandidate }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const { popTo } = useRootNavigation();
  const { formatBackupTime, formatDataNames } = useBackupFormatters();
  const { runningAction, error, runAction } = useActionRunner();
  const { createdAt, records, invalidKeys } = candidate.backup;

  const restoreBackup = async (): Promise<void> => {
    if (await runAction(restoreBackupAtom, candidate))
      popTo(store.get(isFirstLaunchAtom) ? 'Tabs' : 'Backup');
  };

  return (
    <>
      <ScreenScrollView>
        {invalidKeys.length > 0 && (
          <Banner
            title={formatDataNames(invalidKeys)}
            message={t('backup.restore.invalidEntries', { count: invalidKeys.length })}
          />
        )}
        <BackupCard
          icon={SOURCE_ICONS[candidate.source]}
          label={t(`backup.restore.sources.${candidate.source}`)}
          title={formatBackupTime(createdAt)}
          message={t('backup.restore.message')}
        />
        <ItemComparison backupCounts={countItems(store.get, records)} />
      </ScreenScrollView>
      <ScreenFooter>
        {error && (
          <View style={styles.error}>
            <ErrorBanner error={error} />
          </View>
        )}
        <Button label={t('backup.restore.confirm')} isBusy={runningAction !== null} onPress={restoreBackup} />
      </ScreenFooter>
    </>
  );
}

export function RestoreScreen(): ReactNode {
  const { t } = useLocale();
  const candidate = useAtomValue(restoreCandidateAtom);
  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} />
      {candidate && <RestoreConfirmation candidate={candidate} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { marginBottom: 8 } });
