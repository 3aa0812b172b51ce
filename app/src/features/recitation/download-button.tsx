import { useAtomValue, useSetAtom } from 'jotai/react';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DownloadRequest } from '../../domain/downloads/download';
import {
  pauseDownloadsAtom,
  resumeDownloadsAtom,
  startDownloadsAtom,
} from '../../state/downloads/download-actions';
import { getDownloadStatusAtom, getReceivedByteCountAtom } from '../../state/downloads/downloads';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ProgressRing } from '../../ui/feedback/progress-ring';
import { Icon } from '../../ui/icons/icon';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

const RETRY_ACTION = { name: 'retry', icon: ArrowClockwiseIcon, actionAtom: startDownloadsAtom } as const;

const ACTIONS_BY_STATUS = {
  remote: { name: 'download', icon: DownloadSimpleIcon, actionAtom: startDownloadsAtom },
  active: { name: 'pause', icon: PauseIcon, actionAtom: pauseDownloadsAtom },
  paused: { name: 'resume', icon: ArrowDownIcon, actionAtom: resumeDownloadsAtom },
  unavailable: RETRY_ACTION,
  storageFull: RETRY_ACTION,
} as const;

interface DownloadButtonProps {
  request: DownloadRequest;
  isOnArtwork?: boolean;
}

function ActionButton({
  request,
  isOnArtwork,
  status,
}: DownloadButtonProps & { status: keyof typeof ACTIONS_BY_STATUS }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { name, icon, actionAtom } = ACTIONS_BY_STATUS[status];
  const runAction = useSetAtom(actionAtom);
  const receivedByteCount = useAtomValue(getReceivedByteCountAtom(request));
  const color = isOnArtwork ? 'onArtwork' : 'primary';
  const surahTitle = formatSurahTitle(request.surah, locale);
  return (
    <Touchable
      aria-label={t(`downloads.actions.${name}`, { name: surahTitle })}
      onPress={() => runAction([request])}
      style={styles.target}
    >
      {status === 'active' || status === 'paused' ? (
        <ProgressRing
          progress={receivedByteCount / request.byteCount}
          size={32}
          color={color}
          trackColor={isOnArtwork ? 'artworkOverlay' : 'border'}
        >
          <Icon icon={icon} size={14} weight={status === 'active' ? 'fill' : 'bold'} color={color} />
        </ProgressRing>
      ) : (
        <Icon icon={icon} size={24} color={color} />
      )}
    </Touchable>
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
