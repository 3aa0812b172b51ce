import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTextDirection } from '../../domain/adhkar/text-direction';
import { useLocale } from '../../state/settings/locale';
import { tasbihPhrasesAtom } from '../../state/tasbih/phrases';
import { Touchable } from '../../ui/controls/touchable';
import { useCardStyle } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { EmptyTargetList } from './empty-target-list';
import { useSelectTarget } from './use-select-target';

/** The tasbih phrases as reminder targets. */
export function TargetPhraseList(): ReactNode {
  const { readsArabic } = useLocale();
  const cardStyle = useCardStyle();
  const selectTarget = useSelectTarget();
  const phrases = useAtomValue(tasbihPhrasesAtom);
  if (phrases.length === 0) return <EmptyTargetList kind="tasbih" />;
  return phrases.map(({ id, text, meaning }) => (
    <Touchable key={id} onPress={() => selectTarget({ kind: 'tasbih', id })} style={[cardStyle, styles.card]}>
      {getTextDirection(text) === 'rtl' ? (
        <ArabicText color="primary" align="center">
          {text}
        </ArabicText>
      ) : (
        <Text variant="headline" color="primary" align="center" direction="ltr">
          {text}
        </Text>
      )}
      {!readsArabic && meaning !== null && (
        <ScriptText language={meaning.language} variant="caption" color="textSecondary" align="center">
          {meaning.text}
        </ScriptText>
      )}
    </Touchable>
  ));
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
