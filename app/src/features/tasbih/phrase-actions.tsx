import { useSetAtom } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import type { SequenceId } from '../../domain/tasbih/sequence';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { deletePhraseAtom } from '../../state/tasbih/phrases';
import { decrementSequenceAtom, resetSequenceAtom } from '../../state/tasbih/sequences';
import { decrementTallyAtom, resetSessionAtom } from '../../state/tasbih/tallies';
import type { SheetAction } from '../../ui/sheets/action-sheet';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { CounterActions } from './counter-actions';
import { formatPhraseLabel, formatSequenceLabel } from './format-phrase';

const MAX_TITLE_LENGTH = 36;

export function PhraseActions({ phrase }: { phrase: TasbihPhrase }): ReactNode {
  const { id } = phrase;
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const decrementTally = useSetAtom(decrementTallyAtom);
  const resetSession = useSetAtom(resetSessionAtom);
  const deletePhrase = useSetAtom(deletePhraseAtom);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const actions: SheetAction[] = [
    {
      icon: PencilSimpleIcon,
      title: t('tasbih.editPhrase'),
      onPress: () => navigate('TasbihPhraseForm', { phraseId: id }),
    },
    {
      icon: BellIcon,
      title: t('adhkar.menu.remind'),
      onPress: () => navigate('ReminderForm', { target: { kind: 'tasbih', id } }),
    },
    {
      icon: TrashIcon,
      title: t('tasbih.deletePhrase'),
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
  ];

  return (
    <>
      <CounterActions
        menuTitle={formatPhraseLabel(phrase, MAX_TITLE_LENGTH, t)}
        otherActions={actions}
        onUndo={() => decrementTally(phrase)}
        onReset={() => resetSession(id)}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={t('tasbih.deleteTitle')}
        message={t('tasbih.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deletePhrase(id)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

export function SequenceActions({ sequenceId }: { sequenceId: SequenceId }): ReactNode {
  const locale = useLocale();
  const decrementSequence = useSetAtom(decrementSequenceAtom);
  const resetSequence = useSetAtom(resetSequenceAtom);
  return (
    <CounterActions
      menuTitle={formatSequenceLabel(sequenceId, locale)}
      onUndo={() => decrementSequence(sequenceId)}
      onReset={() => resetSequence(sequenceId)}
    />
  );
}
