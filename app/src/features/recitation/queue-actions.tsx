import { useAtomValue, useSetAtom, useStore } from 'jotai/react';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  cancelDownloadsAtom,
  pauseDownloadsAtom,
  resumeDownloadsAtom,
} from '../../state/downloads/download-actions';
import { getDownloadSummaryAtom } from '../../state/downloads/download-summary';
import { hasPartialData } from '../../state/downloads/downloads';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';

/** Pauses, resumes or cancels all unfinished downloads of a reciter. */
export function QueueActions({ reciterId }: { reciterId: string }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const { active, paused, failed } = useAtomValue(getDownloadSummaryAtom(reciterId));
  const pauseDownloads = useSetAtom(pauseDownloadsAtom);
  const resumeDownloads = useSetAtom(resumeDownloadsAtom);
  const cancelDownloads = useSetAtom(cancelDownloadsAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  const unfinished = [...active, ...paused, ...failed];
  const requestCancellation = (): void => {
    // Read on the press, so that a progress event does not render this component.
    if (unfinished.some((request) => hasPartialData(store.get, request))) setIsConfirming(true);
    else cancelDownloads(unfinished);
  };
  const actions = [
    { targets: active, icon: PauseIcon, label: t('downloads.pauseAll'), runAction: pauseDownloads },
    { targets: paused, icon: ArrowDownIcon, label: t('downloads.resumeAll'), runAction: resumeDownloads },
    { targets: unfinished, icon: XIcon, label: t('downloads.cancelAll'), runAction: requestCancellation },
  ].filter(({ targets }) => targets.length > 1);
  return (
    <>
      {actions.length > 0 && (
        <View style={styles.chips}>
          {actions.map(({ targets, runAction, ...chipProps }) => (
            <Chip
              key={chipProps.label}
              {...chipProps}
              onPress={() => runAction(targets)}
              style={styles.chip}
            />
          ))}
        </View>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('downloads.confirmCancel.title')}
        message={t('downloads.confirmCancel.message')}
        confirmLabel={t('downloads.confirmCancel.confirm')}
        cancelLabel={t('downloads.confirmCancel.keep')}
        onConfirm={() => cancelDownloads(unfinished)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1 },
});
