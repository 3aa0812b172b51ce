import { useAtomValue, useSetAtom } from 'jotai/react';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DownloadRequest } from '../../domain/downloads/download';
import { sumByteCounts } from '../../domain/recitation/reciter';
import { formatByteCount } from '../../i18n/format-byte-count';
import { isOnlineAtom } from '../../state/core/device';
import { allowMobileDataAtom } from '../../state/downloads/download-actions';
import {
  getDownloadRequestsAtom,
  getDownloadSummaryAtom,
  getRequestsWaitingForWifiAtom,
} from '../../state/downloads/download-summary';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { GAP } from '../../ui/tokens/layout';
import { DownloadAllSheet } from './download-all-sheet';
import { QueueActions } from './queue-actions';

function ProgressCard({ ready, requests }: Record<'ready' | 'requests', DownloadRequest[]>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const readyByteCount = sumByteCounts(ready);
  const totalByteCount = sumByteCounts(requests);
  const total = formatByteCount(totalByteCount, locale);
  const hasDownloads = ready.length > 0;
  const title = hasDownloads
    ? t('downloads.readyOfTotal', { ready: ready.length, total: requests.length })
    : t('downloads.surahCount', { count: requests.length });
  return (
    <HighlightCard>
      <Text variant="caption" color="onArtworkAccent">
        {t('downloads.listenOffline')}
      </Text>
      <Text variant="heading" color="onArtwork">
        {title}
      </Text>
      <Text variant="caption" color="onArtworkSecondary">
        {hasDownloads
          ? t('downloads.sizeOfTotal', { size: formatByteCount(readyByteCount, locale), total })
          : total}
      </Text>
      <View style={styles.progress}>
        <ProgressBar
          label={title}
          progress={readyByteCount / totalByteCount}
          color="onArtworkAccent"
          trackColor="artworkOverlay"
        />
      </View>
    </HighlightCard>
  );
}

function WifiBanner({ reciterId }: { reciterId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const requests = useAtomValue(getRequestsWaitingForWifiAtom(reciterId));
  const isOnline = useAtomValue(isOnlineAtom);
  const allowMobileData = useSetAtom(allowMobileDataAtom);
  if (requests.length === 0) return null;
  return (
    <Banner
      icon={WifiHighIcon}
      title={t('downloads.wifi.waiting')}
      message={t('downloads.wifi.remaining', { size: formatByteCount(sumByteCounts(requests), locale) })}
      action={
        isOnline
          ? { label: t('downloads.wifi.useMobileData'), onPress: () => allowMobileData(requests) }
          : undefined
      }
    />
  );
}

/** How much of a reciter is downloaded, and the actions that apply to all surahs. */
export function DownloadOverview({ reciterId }: { reciterId: string }): ReactNode {
  const { t } = useLocale();
  const requests = useAtomValue(getDownloadRequestsAtom(reciterId));
  const { remote, active, failed, ready } = useAtomValue(getDownloadSummaryAtom(reciterId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const missing = [...failed, ...remote];
  return (
    <View style={styles.overview}>
      <ProgressCard ready={ready} requests={requests} />
      {missing.length > 0 && (
        <Button
          variant={active.length > 1 ? 'secondary' : 'primary'}
          icon={DownloadSimpleIcon}
          label={t(missing.length === requests.length ? 'downloads.downloadAll' : 'downloads.downloadRest')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <QueueActions reciterId={reciterId} />
      <WifiBanner reciterId={reciterId} />
      <DownloadAllSheet
        requests={missing}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: GAP, paddingTop: 4, paddingBottom: 8 },
  progress: { marginTop: GAP },
});
