import type { Edition } from '@remembrance/content/types/edition';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NEXT_ACTION_BY_STATUS } from '../../domain/downloads/download';
import { formatByteCount } from '../../i18n/format-byte-count';
import {
  pauseEditionDownloadAtom,
  removeEditionAtom,
  startEditionDownloadAtom,
} from '../../state/editions/edition-downloads';
import { getEditionStateAtom } from '../../state/editions/edition-files';
import { useLocale } from '../../state/settings/locale';
import { DownloadActionButton } from '../../ui/controls/download-action-button';
import { IconButton } from '../../ui/controls/icon-button';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';

/** Starts, pauses, resumes or retries the download of `edition`. Renders nothing once it is on the phone. */
export function EditionDownloadButton({ edition }: { edition: Edition }): ReactNode {
  const { t, localize } = useLocale();
  const { status, byteCount, storedByteCount } = useAtomValue(getEditionStateAtom(edition.id));
  const startDownload = useSetAtom(startEditionDownloadAtom);
  const pauseDownload = useSetAtom(pauseEditionDownloadAtom);
  if (status === 'ready' || status === 'notOffered') return null;
  const action = status === 'waitingForWifi' ? 'download' : NEXT_ACTION_BY_STATUS[status];
  return (
    <DownloadActionButton
      action={action}
      label={t(`downloads.actions.${action}`, { name: localize(edition.name) })}
      progress={storedByteCount / byteCount}
      onPress={() => (action === 'pause' ? pauseDownload(edition.id) : void startDownload(edition.id))}
    />
  );
}

export function EditionActions({ edition }: { edition: Edition }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { status, storedByteCount } = useAtomValue(getEditionStateAtom(edition.id));
  const removeEdition = useSetAtom(removeEditionAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = locale.localize(edition.name);
  return (
    <View style={styles.actions}>
      {(status !== 'remote' || storedByteCount > 0) && (
        <IconButton
          icon={TrashIcon}
          size={22}
          color="textSecondary"
          label={t('downloads.actions.delete', { name })}
          onPress={() => (storedByteCount > 0 ? setIsConfirming(true) : removeEdition(edition.id))}
        />
      )}
      <EditionDownloadButton edition={edition} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('downloads.confirmDelete.title', { name })}
        message={t('editions.deleteMessage', { size: formatByteCount(storedByteCount, locale) })}
        confirmLabel={t('common.delete')}
        onConfirm={() => removeEdition(edition.id)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', justifyContent: 'flex-end' } });
