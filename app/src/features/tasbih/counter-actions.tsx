import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useState, type ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ActionSheet, type SheetAction } from '../../ui/sheets/action-sheet';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { PhraseListSheet } from './phrase-list-sheet';

interface CounterActionsProps {
  menuTitle: string;
  otherActions?: SheetAction[];
  onUndo: () => void;
  onReset: () => void;
}

/** The header's reset and menu buttons, with their sheets. */
export function CounterActions({
  menuTitle,
  otherActions = [],
  onUndo,
  onReset,
}: CounterActionsProps): ReactNode {
  const { t } = useLocale();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'phrases' | 'reset' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  const actions: SheetAction[] = [
    { icon: ArrowUUpLeftIcon, title: t('tasbih.undoCount'), onPress: onUndo },
    { icon: ListBulletsIcon, title: t('tasbih.allPhrases'), onPress: () => setVisibleSheet('phrases') },
    ...otherActions,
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
        title={menuTitle}
        actions={actions}
        onClose={closeSheet}
      />
      <PhraseListSheet isVisible={visibleSheet === 'phrases'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={visibleSheet === 'reset'}
        title={t('tasbih.resetTitle')}
        message={t('tasbih.resetMessage')}
        confirmLabel={t('tasbih.resetConfirm')}
        onConfirm={onReset}
        onClose={closeSheet}
      />
    </>
  );
}
