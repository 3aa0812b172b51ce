import { getEdition } from '@remembrance/content/editions/editions';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import type { ReactNode } from 'react';

import { sumByteCounts } from '../../domain/recitation/reciter';
import { formatByteCount } from '../../i18n/format-byte-count';
import { isOnlineAtom } from '../../state/core/device';
import { startWaitingEditionsAtom, waitingEditionsAtom } from '../../state/editions/waiting-editions';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

/** Shown while a restored translation, tafsir or mushaf waits for Wi-Fi. */
export function EditionWifiBanner(): ReactNode {
  const locale = useLocale();
  const { t, localize, formatDetails } = locale;
  const editions = useAtomValue(waitingEditionsAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const startDownloads = useSetAtom(startWaitingEditionsAtom);
  if (editions.length === 0) return null;
  const names = editions.map(({ id }) => localize(getEdition(id).name));
  const remaining = t('downloads.wifi.remaining', { size: formatByteCount(sumByteCounts(editions), locale) });
  return (
    <Banner
      icon={WifiHighIcon}
      title={t('downloads.wifi.waiting')}
      message={formatDetails([...names, remaining])}
      action={
        isOnline ? { label: t('downloads.wifi.useMobileData'), onPress: () => startDownloads() } : undefined
      }
    />
  );
}
