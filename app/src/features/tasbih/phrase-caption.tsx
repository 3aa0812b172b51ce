import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { PhraseMeaning } from './phrase-meaning';

/** The button that edits a phrase, beside its meaning. */
export function PhraseCaption({ phrase: { id, meaning } }: { phrase: TasbihPhrase }): ReactNode {
  const { t, readsArabic } = useLocale();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const editPhrase = (): void => navigation.navigate('TasbihPhraseForm', { phraseId: id });
  return !readsArabic && meaning !== null ? (
    <View style={styles.meaningRow}>
      <PhraseMeaning meaning={meaning} style={styles.meaning} />
      <IconButton
        icon={PencilSimpleIcon}
        size={18}
        color="textSecondary"
        label={t('tasbih.editPhrase')}
        onPress={editPhrase}
      />
    </View>
  ) : (
    <Touchable onPress={editPhrase} style={styles.editButton}>
      <Text variant="caption" color="textSecondary">
        {t('tasbih.editPhrase')}
      </Text>
      <Icon icon={PencilSimpleIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  meaningRow: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  meaning: hasLargeText ? {} : { flexShrink: 1, marginStart: 14 },
  editButton: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
  },
}));
