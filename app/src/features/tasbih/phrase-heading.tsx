import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../../domain/adhkar/text-direction';
import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

/** A longer phrase is smaller, which leaves room for the beads. */
function getTextScale(text: string): number {
  if (text.length <= 32) return 1.6;
  return text.length <= 90 ? 1.15 : 0.85;
}

export function PhraseHeading({ phrase: { id, text, meaning } }: { phrase: TasbihPhrase }): ReactNode {
  const { t, language } = useLocale();
  const navigation = useRootNavigation();
  const scale = getTextScale(text);
  const editPhrase = (): void => navigation.navigate('TasbihPhraseForm', { phraseId: id });
  return (
    <View style={styles.heading}>
      {getTextDirection(text) === 'rtl' ? (
        <ArabicText align="center" scale={scale}>
          {text}
        </ArabicText>
      ) : (
        <Text variant="heading" weight="regular" direction="ltr" align="center" scale={scale * 0.9}>
          {text}
        </Text>
      )}
      {language === 'en' && meaning !== null ? (
        <View style={styles.meaningRow}>
          <Text color="textSecondary" align="center" style={styles.meaning}>
            {meaning}
          </Text>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
  meaningRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  meaning: { flexShrink: 1, marginStart: 14 },
  editButton: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
  },
});
