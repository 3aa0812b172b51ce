import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { useRootNavigation } from '../../routes/root-routes';
import { getPassageSpan } from '../../state/memorization/verse-spans';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';

/** Opens `passage` to learn it or to recite it from memory. For use in a wrapping row. */
export function PracticeChips({ passage, onOpened }: { passage: Passage; onOpened?: () => void }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const openLearn = (): void => {
    navigate('Learn', { passage });
    onOpened?.();
  };
  const openRecall = (): void => {
    navigate('Recall', { span: getPassageSpan(passage) });
    onOpened?.();
  };
  return (
    <>
      <Chip
        icon={HeadphonesIcon}
        label={t('memorization.learn.title')}
        onPress={openLearn}
        style={styles.chip}
      />
      <Chip
        icon={EyeSlashIcon}
        label={t('memorization.recall.shortTitle')}
        onPress={openRecall}
        style={styles.chip}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
