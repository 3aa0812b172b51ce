import { useAtomValue, useSetAtom } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NEXT_ACTION_BY_STATUS, type DownloadRequest } from '../../domain/downloads/download';
import {
  pauseDownloadsAtom,
  resumeDownloadsAtom,
  startDownloadsAtom,
} from '../../state/downloads/download-actions';
import { getDownloadStatusAtom, getReceivedByteCountAtom } from '../../state/downloads/downloads';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { useLocale } from '../../state/settings/locale';
import { DownloadActionButton } from '../../ui/controls/download-action-button';
import { Icon } from '../../ui/icons/icon';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

const ACTION_ATOMS = {
  download: startDownloadsAtom,
  pause: pauseDownloadsAtom,
  resume: resumeDownloadsAtom,
  retry: startDownloadsAtom,
};

interface DownloadButtonProps {
  request: DownloadRequest;
  isOnArtwork?: boolean;
}

function ActionButton({
  request,
  isOnArtwork,
  status,
}: DownloadButtonProps & { status: keyof typeof NEXT_ACTION_BY_STATUS }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const action = NEXT_ACTION_BY_STATUS[status];
  const runAction = useSetAtom(ACTION_ATOMS[action]);
  const receivedByteCount = useAtomValue(getReceivedByteCountAtom(request));
  return (
    <DownloadActionButton
      action={action}
      label={t(`downloads.actions.${action}`, { name: formatSurahTitle(request.surah, locale) })}
      progress={receivedByteCount / request.byteCount}
      isOnArtwork={isOnArtwork}
      onPress={() => runAction([request])}
    />
  );
}

/** The next step of one surah's download: start, pause, resume or retry. A finished one shows a check mark. */
export function DownloadButton(props: DownloadButtonProps): ReactNode {
  const { t } = useLocale();
  const status = useAtomValue(getDownloadStatusAtom(props.request));
  if (status !== 'ready') return <ActionButton {...props} status={status} />;
  return (
    <View accessible role="img" aria-label={t('downloads.status.ready')} style={styles.target}>
      <Icon
        icon={CheckCircleIcon}
        size={26}
        weight="fill"
        color={props.isOnArtwork ? 'onArtworkAccent' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
