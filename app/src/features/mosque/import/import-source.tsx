import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { TextField } from '../../../ui/controls/text-field';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ScreenFooter, ScreenScrollView } from '../../../ui/screen/screen';

interface ImportSourceProps {
  /** Null until the user chooses to paste. */
  pastedText: string | null;
  isReading: boolean;
  failureBanner: ReactNode;
  onChangeText: (text: string) => void;
  onReadText: (text: string) => void;
  onChooseFile: () => void;
}

/** The first step of an import: a file, or pasted text. */
export function ImportSource({
  pastedText,
  isReading,
  failureBanner,
  onChangeText,
  onReadText,
  onChooseFile,
}: ImportSourceProps): ReactNode {
  const { t } = useLocale();
  const fileAction = {
    label: t('timetableImport.chooseFile'),
    icon: FileArrowDownIcon,
    isBusy: isReading,
    onPress: onChooseFile,
  };
  if (pastedText === null) {
    return (
      <ScreenScrollView>
        {failureBanner}
        <EmptyState
          icon={MosqueIcon}
          title={t('timetableImport.sourceTitle')}
          message={t('timetableImport.sourceMessage')}
          action={fileAction}
          secondaryAction={{
            label: t('timetableImport.paste'),
            icon: ClipboardTextIcon,
            onPress: () => onChangeText(''),
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView>
        {failureBanner}
        <TextField
          label={t('timetableImport.pasteLabel')}
          hint={t('timetableImport.pasteHint')}
          value={pastedText}
          onChangeText={onChangeText}
          multiline
          autoFocus={pastedText === ''}
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.input}
        />
        <Button variant="plain" {...fileAction} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('timetableImport.read')}
          isDisabled={pastedText.trim() === ''}
          onPress={() => onReadText(pastedText)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
