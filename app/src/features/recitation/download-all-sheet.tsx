import { useAtomValue, useSetAtom } from 'jotai/react';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useState, type ReactNode } from 'react';

import { hasSpaceFor, type DownloadRequest } from '../../domain/downloads/download';
import { sumByteCounts } from '../../domain/recitation/reciter';
import { formatByteCount } from '../../i18n/format-byte-count';
import { startDownloadsAtom } from '../../state/downloads/download-actions';
import { storageUsageAtom } from '../../state/downloads/download-summary';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';
import { Card } from '../../ui/surfaces/card';
import { StatRow } from '../../ui/surfaces/stat-row';

interface DownloadAllSheetProps {
  requests: DownloadRequest[];
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the size of `requests` beside the free space before it starts them. */
export function DownloadAllSheet({ requests, isVisible, onClose }: DownloadAllSheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { freeByteCount } = useAtomValue(storageUsageAtom);
  const startDownloads = useSetAtom(startDownloadsAtom);
  const { closeThenRun, runDeferredAction } = useDeferredAction(onClose);
  const [allowsMobileData, setAllowsMobileData] = useState(false);
  const startAll = (): void =>
    startDownloads(requests.map((request) => ({ ...request, requiresWifi: !allowsMobileData })));
  const byteCount = sumByteCounts(requests);
  const hasSpace = hasSpaceFor(byteCount, freeByteCount);
  const size = formatByteCount(byteCount, locale);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('downloads.confirmDownload.title', { size })}
      onClose={onClose}
      onDismissed={runDeferredAction}
      footer={
        <Button
          icon={DownloadSimpleIcon}
          label={t('downloads.confirmDownload.confirm')}
          isDisabled={!hasSpace}
          onPress={() => closeThenRun(startAll)}
        />
      }
    >
      <Banner
        tone={hasSpace ? 'notice' : 'error'}
        message={t(hasSpace ? 'downloads.confirmDownload.message' : 'downloads.confirmDownload.noSpace')}
      />
      <Card>
        <StatRow
          variant="headline"
          stats={[
            { label: t('downloads.confirmDownload.surahs'), value: formatNumber(requests.length) },
            { label: t('downloads.confirmDownload.size'), value: size },
            { label: t('downloads.confirmDownload.free'), value: formatByteCount(freeByteCount, locale) },
          ]}
        />
      </Card>
      {hasSpace && (
        <ListSection>
          <SwitchRow
            title={t('downloads.wifi.useMobileData')}
            subtitle={t('downloads.wifi.hint')}
            value={allowsMobileData}
            onChange={setAllowsMobileData}
          />
        </ListSection>
      )}
    </Sheet>
  );
}
