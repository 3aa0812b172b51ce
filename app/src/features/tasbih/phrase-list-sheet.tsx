import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useLocale } from '../../state/settings/locale';
import {
  restorablePhrasesAtom,
  restorePhrasesAtom,
  selectedPhraseAtom,
  selectPhraseAtom,
  tasbihPhrasesAtom,
} from '../../state/tasbih/phrases';
import { getTallyAtom } from '../../state/tasbih/tallies';
import { Button } from '../../ui/controls/button';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { formatPhraseLabel } from './format-phrase';

function PhraseRow({ phrase, onSelected }: { phrase: TasbihPhrase; onSelected: () => void }): ReactNode {
  const { t, formatDetails } = useLocale();
  const { lifetimeCount } = useAtomValue(getTallyAtom(phrase.id));
  const selectedPhrase = useAtomValue(selectedPhraseAtom);
  const selectPhrase = useSetAtom(selectPhraseAtom);
  return (
    <ChoiceRow
      title={formatPhraseLabel(phrase.text)}
      subtitle={formatDetails([
        t('tasbih.targetValue', { target: phrase.target }),
        t('tasbih.lifetimeTotal', { total: lifetimeCount }),
      ])}
      isSelected={phrase.id === selectedPhrase?.id}
      onSelect={() => {
        selectPhrase(phrase.id);
        onSelected();
      }}
    />
  );
}

/** Every phrase with its target and lifetime total. */
export function PhraseListSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  const phrases = useAtomValue(tasbihPhrasesAtom);
  const canRestore = useAtomValue(restorablePhrasesAtom).length > 0;
  const restorePhrases = useSetAtom(restorePhrasesAtom);
  return (
    <Sheet title={t('tasbih.allPhrases')} {...sheetProps}>
      <ListSection>
        {phrases.map((phrase) => (
          <PhraseRow key={phrase.id} phrase={phrase} onSelected={sheetProps.onClose} />
        ))}
      </ListSection>
      {canRestore && <Button variant="plain" label={t('tasbih.restorePhrases')} onPress={restorePhrases} />}
    </Sheet>
  );
}
