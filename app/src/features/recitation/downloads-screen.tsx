import { useAtomValue, useSetAtom } from 'jotai/react';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { DownloadRequest } from '../../domain/downloads/download';
import { sumByteCounts } from '../../domain/recitation/reciter';
import { formatByteCount } from '../../i18n/format-byte-count';
import type { RouteProps } from '../../routes/root-routes';
import { removeDownloadsAtom } from '../../state/downloads/download-actions';
import { getDownloadRequestsAtom, getDownloadSummaryAtom } from '../../state/downloads/download-summary';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { getReciterAtom, selectedReciterAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Separator } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { CatalogNotice } from './catalog-notice';
import { DownloadOverview } from './download-overview';
import { DownloadRow } from './download-row';
import { MiniPlayer } from './mini-player';
import { preventNameBreaks } from './prevent-name-breaks';

/** A reciter's surahs, to play or download. A link with an unknown id shows the selected reciter. */
export function DownloadsScreen({ route }: RouteProps<'ReciterDownloads'>): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const selectedReciter = useAtomValue(selectedReciterAtom);
  const reciter = useAtomValue(getReciterAtom(route.params.reciterId)) ?? selectedReciter;
  const requests = useAtomValue(getDownloadRequestsAtom(reciter.id));
  const { ready } = useAtomValue(getDownloadSummaryAtom(reciter.id));
  const removeDownloads = useSetAtom(removeDownloadsAtom);
  const [deletion, setDeletion] = useState({ isVisible: false, targets: [] as DownloadRequest[] });
  const confirmDeletion = useCallback(
    (targets: DownloadRequest[]) => setDeletion({ isVisible: true, targets }),
    [],
  );

  const [firstTarget, ...otherTargets] = deletion.targets;
  const deletionTitle =
    firstTarget && otherTargets.length === 0
      ? t('downloads.confirmDelete.title', { name: formatSurahTitle(firstTarget.surah, locale) })
      : t('downloads.confirmDelete.allTitle');
  return (
    <Screen>
      <ScreenHeader
        title={preventNameBreaks(localize(reciter.name))}
        subtitle={t(`recitation.styles.${reciter.style}`)}
        actions={
          ready.length > 0 && (
            <IconButton
              icon={TrashIcon}
              label={t('downloads.deleteAll')}
              onPress={() => confirmDeletion(ready)}
            />
          )
        }
      />
      {requests.length === 0 ? (
        <ScreenScrollView>
          <CatalogNotice fillsScreen />
        </ScreenScrollView>
      ) : (
        <FlatList
          data={requests}
          keyExtractor={({ surah }) => String(surah)}
          renderItem={({ item }) => <DownloadRow request={item} onDelete={confirmDeletion} />}
          ListHeaderComponent={<DownloadOverview reciterId={reciter.id} />}
          ItemSeparatorComponent={Separator}
          windowSize={7}
          contentContainerStyle={styles.list}
        />
      )}
      <MiniPlayer />
      <ConfirmSheet
        isVisible={deletion.isVisible}
        title={preventNameBreaks(deletionTitle)}
        message={t('downloads.confirmDelete.message', {
          size: formatByteCount(sumByteCounts(deletion.targets), locale),
        })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => removeDownloads(deletion.targets)}
        onClose={() => setDeletion({ ...deletion, isVisible: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
