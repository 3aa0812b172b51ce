import { useAtomValue } from 'jotai/react';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactNode } from 'react';

import { sumByteCounts } from '../../domain/recitation/reciter';
import { formatByteCount } from '../../i18n/format-byte-count';
import { useRootNavigation } from '../../routes/root-routes';
import { storageUsageAtom } from '../../state/downloads/download-summary';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { preventNameBreaks } from './prevent-name-breaks';

/** The reciters that have downloads, and the storage that they use. */
export function StorageSection(): ReactNode {
  const locale = useLocale();
  const { t, localize, formatDetails } = locale;
  const { navigate } = useRootNavigation();
  const { reciters, usedByteCount, freeByteCount } = useAtomValue(storageUsageAtom);
  if (reciters.length === 0) return null;
  return (
    <ListSection
      title={t('downloads.onThisPhone')}
      footer={t('downloads.storage', {
        used: formatByteCount(usedByteCount, locale),
        free: formatByteCount(freeByteCount, locale),
      })}
    >
      {reciters.map(({ id, name, recordings }) => (
        <ListRow
          key={id}
          icon={DownloadSimpleIcon}
          title={preventNameBreaks(localize(name))}
          subtitle={formatDetails([
            t('downloads.surahCount', { count: recordings.length }),
            formatByteCount(sumByteCounts(recordings), locale),
          ])}
          onPress={() => navigate('ReciterDownloads', { reciterId: id })}
        />
      ))}
    </ListSection>
  );
}
