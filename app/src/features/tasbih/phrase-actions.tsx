import { useSetAtom } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { deletePhraseAtom } from '../../state/tasbih/phrases';
import { decrementTallyAtom, resetSessionAtom } from '../../state/tasbih/tallies';
import { IconButton } from '../../ui/controls/icon-button';
import { ActionSheet, type SheetAction } from '../../ui/sheets/action-sheet';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { formatPhraseLabel } from './format-phrase';
import { PhraseListSheet } from './phrase-list-sheet';

const MAX_TITLE_LENGTH = 36;

type SheetName = 'menu' | 'phrases' | 'reset' | 'delete';

/** The header's reset and menu buttons, with their sheets. */
export function PhraseActions({ phrase: { id, text } }: { phrase: TasbihPhrase }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const decrementTally = useSetAtom(decrementTallyAtom);
  const resetSession = useSetAtom(resetSessionAtom);
  const deletePhrase = useSetAtom(deletePhraseAtom);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  const actions: SheetAction[] = [
    { icon: ArrowUUpLeftIcon, title: t('tasbih.undoCount'), onPress: () => decrementTally(id) },
    { icon: ListBulletsIcon, title: t('tasbih.allPhrases'), onPress: () => setVisibleSheet('phrases') },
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
      onPress: () => setVisibleSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon={ArrowCounterClockwiseIcon}
        label={t('tasbih.reset')}
        onPress={() => setVisibleSheet('reset')}
      />
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        label={t('tasbih.menu')}
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={formatPhraseLabel(text, MAX_TITLE_LENGTH)}
        actions={actions}
        onClose={closeSheet}
      />
      <PhraseListSheet isVisible={visibleSheet === 'phrases'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={visibleSheet === 'reset'}
        title={t('tasbih.resetTitle')}
        message={t('tasbih.resetMessage')}
        confirmLabel={t('tasbih.resetConfirm')}
        onConfirm={() => resetSession(id)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        title={t('tasbih.deleteTitle')}
        message={t('tasbih.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deletePhrase(id)}
        onClose={closeSheet}
      />
    </>
  );
}
