import { useAtomValue, useSetAtom } from 'jotai/react';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isFailedStatus, type DownloadRequest, type DownloadStatus } from '../../domain/downloads/download';
import { formatByteCount } from '../../i18n/format-byte-count';
import { isOnlineAtom } from '../../state/core/device';
import { removeDownloadsAtom } from '../../state/downloads/download-actions';
import { getDownloadStatusAtom, getReceivedByteCountAtom } from '../../state/downloads/downloads';
import { getIsWaitingForWifiAtom } from '../../state/downloads/wifi';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { playRecordingAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { DownloadButton } from './download-button';

function useStatusText(request: DownloadRequest, status: DownloadStatus): string {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const isOnline = useAtomValue(isOnlineAtom);
  const isWaitingForWifi = useAtomValue(getIsWaitingForWifiAtom(request));
  const receivedByteCount = useAtomValue(getReceivedByteCountAtom(request));
  const total = formatByteCount(request.byteCount, locale);
  const progress = t('downloads.sizeOfTotal', { size: formatByteCount(receivedByteCount, locale), total });

  if (status === 'remote' || status === 'ready') return total;
  if (status === 'paused') return formatDetails([t('downloads.status.paused'), progress]);
  if (status === 'storageFull') return t('downloads.status.storageFull');
  if (isWaitingForWifi) return t('downloads.wifi.waiting');
  if (!isOnline) return t('downloads.status.offline');
  if (status === 'unavailable') return t('recitation.errors.unavailable');
  return receivedByteCount > 0 ? progress : formatDetails([t('downloads.status.queued'), total]);
}

interface DownloadRowProps {
  request: DownloadRequest;
  onDelete: (requests: DownloadRequest[]) => void;
}

/** One surah of a reciter. It subscribes to its own progress, so no other row renders with it. */
export const DownloadRow = memo(function DownloadRow({ request, onDelete }: DownloadRowProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const status = useAtomValue(getDownloadStatusAtom(request));
  const statusText = useStatusText(request, status);
  const playRecording = useSetAtom(playRecordingAtom);
  const removeDownloads = useSetAtom(removeDownloadsAtom);
  const name = formatSurahTitle(request.surah, locale);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={formatDetails([t('recitation.listen', { name }), statusText])}
        onPress={() => playRecording(request)}
        style={styles.content}
      >
        {!hasLargeText && <StarBadge label={formatNumber(request.surah)} />}
        <View style={styles.texts}>
          <Text weight="medium" scale={1.05}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={isFailedStatus(status) ? 'error' : 'textSecondary'}
            style={styles.status}
          >
            {statusText}
          </Text>
        </View>
      </Touchable>
      <View style={styles.buttons}>
        {status === 'ready' && (
          <IconButton
            icon={TrashIcon}
            size={20}
            color="textSecondary"
            label={t('downloads.actions.delete', { name })}
            onPress={() => onDelete([request])}
          />
        )}
        {status !== 'ready' && status !== 'remote' && (
          <IconButton
            icon={XIcon}
            size={18}
            color="textSecondary"
            label={t('downloads.actions.cancel', { name })}
            onPress={() => removeDownloads([request])}
          />
        )}
        <DownloadButton request={request} />
      </View>
    </View>
  );
});

// With large text the name needs the whole width, so the buttons are beside the status only.
const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { ...ROW_STYLE, flex: 1, minHeight: 64 },
  texts: { flex: 1 },
  status: { paddingEnd: hasLargeText ? 2 * MIN_TARGET_SIZE : 0 },
  buttons: { flexDirection: 'row', ...(hasLargeText && { position: 'absolute', end: 0, bottom: 4 }) },
}));
