import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';

import { PERSONAL_CATEGORY_ID, type CategoryId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { useLocale } from '../../../state/settings/locale';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/action-sheet';
import type { SheetProps } from '../../../ui/sheets/sheet';

interface CategoryMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  categoryId: CategoryId;
  onReset: () => void;
  onRestore: () => void;
}

export function CategoryMenu({
  categoryId,
  onReset,
  onRestore,
  ...sheetProps
}: CategoryMenuProps): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const restoreAction: SheetAction = {
    icon: ClockCounterClockwiseIcon,
    title: t('adhkar.menu.restoreDefaults'),
    isDestructive: true,
    onPress: onRestore,
  };
  const actions: SheetAction[] = [
    { icon: ArrowCounterClockwiseIcon, title: t('adhkar.menu.resetAll'), onPress: onReset },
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
    ...(categoryId === PERSONAL_CATEGORY_ID ? [] : [restoreAction]),
  ];
  return <ActionSheet title={t(`adhkar.titles.${categoryId}`)} actions={actions} {...sheetProps} />;
}
