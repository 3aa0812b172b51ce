import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { EyeClosedIcon } from 'phosphor-react-native/src/icons/EyeClosed';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';

import { isRoutineId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { markAllDoneAtom, resetCountsAtom } from '../../../state/adhkar/counts';
import { getScopeAtom, selectScopeAtom } from '../../../state/adhkar/reader-settings';
import { getScopeMinutesAtoms } from '../../../state/adhkar/remaining-time';
import { useLocale } from '../../../state/settings/locale';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/action-sheet';
import type { SheetProps } from '../../../ui/sheets/sheet';
import { formatRemainingTime } from '../format-progress';

interface CategoryMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  categoryId: CategoryId;
  onEyesFree: () => void;
  /** Called after the counters have been reset. */
  onReset: () => void;
  onRestore: () => void;
}

export function CategoryMenu({
  categoryId,
  onEyesFree,
  onReset,
  onRestore,
  ...sheetProps
}: CategoryMenuProps): ReactNode {
  const { t, language } = useLocale();
  const { navigate } = useRootNavigation();
  const otherScope = useAtomValue(getScopeAtom(categoryId)) === 'all' ? 'essentials' : 'all';
  const otherScopeMinutes = useAtomValue(getScopeMinutesAtoms(categoryId)[otherScope]);
  const selectScope = useSetAtom(selectScopeAtom);
  const markAllDone = useSetAtom(markAllDoneAtom);
  const resetCounts = useSetAtom(resetCountsAtom);
  const actions: (SheetAction | false)[] = [
    { icon: ChecksIcon, title: t('adhkar.menu.markAllDone'), onPress: () => markAllDone(categoryId) },
    isRoutineId(categoryId) && {
      icon: TimerIcon,
      title: t(`adhkar.scopes.show.${otherScope}`),
      subtitle: formatRemainingTime(otherScopeMinutes, t),
      onPress: () => selectScope(categoryId, otherScope),
    },
    {
      icon: EyeClosedIcon,
      title: t('adhkar.eyesFree.title'),
      subtitle: t('adhkar.eyesFree.description'),
      onPress: onEyesFree,
    },
    {
      icon: ArrowsDownUpIcon,
      title: t('adhkar.menu.reorder'),
      onPress: () => navigate('AdhkarOrder', { categoryId }),
    },
    {
      icon: BellIcon,
      title: t('adhkar.menu.remind'),
      onPress: () => navigate('ReminderForm', { target: { kind: 'category', id: categoryId } }),
    },
    {
      icon: ArrowCounterClockwiseIcon,
      title: t('adhkar.menu.resetAll'),
      onPress() {
        resetCounts(categoryId);
        onReset();
      },
    },
    categoryId !== PERSONAL_CATEGORY_ID && {
      icon: ClockCounterClockwiseIcon,
      title: t('adhkar.menu.restoreDefaults'),
      isDestructive: true,
      onPress: onRestore,
    },
  ];
  return (
    <ActionSheet
      title={getCategoryTitle(categoryId, language)}
      actions={actions.filter((action) => action !== false)}
      {...sheetProps}
    />
  );
}
