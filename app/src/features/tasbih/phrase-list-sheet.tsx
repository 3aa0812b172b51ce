import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import {
  restorablePhrasesAtom,
  restorePhrasesAtom,
  selectedPhraseAtom,
  selectPhraseAtom,
  tasbihPhrasesAtom,
} from '../../state/tasbih/phrases';
import { selectedSequenceIdAtom } from '../../state/tasbih/sequences';
import { Button } from '../../ui/controls/button';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { PhraseOption } from './phrase-option';

/** Every phrase with its target and lifetime total. */
export function PhraseListSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  const phrases = useAtomValue(tasbihPhrasesAtom);
  const selectedPhrase = useAtomValue(selectedPhraseAtom);
  const isSequenceSelected = useAtomValue(selectedSequenceIdAtom) !== null;
  const selectPhrase = useSetAtom(selectPhraseAtom);
  const canRestore = useAtomValue(restorablePhrasesAtom).length > 0;
  const restorePhrases = useSetAtom(restorePhrasesAtom);
  return (
    <Sheet title={t('tasbih.allPhrases')} {...sheetProps}>
      <View role="radiogroup" aria-label={t('tasbih.allPhrases')} style={styles.options}>
        {phrases.map((phrase) => (
          <PhraseOption
            key={phrase.id}
            phrase={phrase}
            isSelected={!isSequenceSelected && phrase.id === selectedPhrase?.id}
            onSelect={() => {
              selectPhrase(phrase.id);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
      {canRestore && <Button variant="plain" label={t('tasbih.restorePhrases')} onPress={restorePhrases} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: 8 } });
