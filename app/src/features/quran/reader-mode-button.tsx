import { useAtomValue, useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows';
import type { ReactNode } from 'react';

import { readerModeAtom } from '../../state/quran/mushaf-settings';
import { updateReaderSettingsAtom } from '../../state/quran/reader-settings';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';

/** Switches between the mushaf and the verse list. */
export function ReaderModeButton(): ReactNode {
  const { t } = useLocale();
  const isMushaf = useAtomValue(readerModeAtom) === 'mushaf';
  const otherMode = isMushaf ? 'verses' : 'mushaf';
  const updateSettings = useSetAtom(updateReaderSettingsAtom);
  return (
    <IconButton
      icon={isMushaf ? RowsIcon : BookOpenIcon}
      color="primary"
      label={t(`quran.reader.switchTo.${otherMode}`)}
      onPress={() => updateSettings({ mode: otherMode })}
    />
  );
}
