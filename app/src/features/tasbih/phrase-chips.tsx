import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { selectPhraseAtom, tasbihPhrasesAtom } from '../../state/tasbih/phrases';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatPhraseLabel } from './format-phrase';

export function PhraseChips({ selectedId }: { selectedId: string }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const phrases = useAtomValue(tasbihPhrasesAtom);
  const selectPhrase = useSetAtom(selectPhraseAtom);
  return (
    <View style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {phrases.map(({ id, text }) => (
          <Chip
            key={id}
            role="radio"
            label={formatPhraseLabel(text)}
            isSelected={id === selectedId}
            onPress={() => selectPhrase(id)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon={PlusIcon}
        size={20}
        label={t('tasbih.addPhrase')}
        onPress={() => navigation.navigate('TasbihPhraseForm')}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingEnd: SCREEN_MARGIN },
  chips: { flexGrow: 1, gap: 8, paddingStart: SCREEN_MARGIN },
  addButton: { borderWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surface },
}));
