import { PERSONAL_CATEGORY_ID } from '@remembrance/content/types/adhkar';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useRootNavigation } from '../../../routes/root-routes';
import { describeDhikr } from '../../../state/adhkar/dhikr-descriptions';
import { copyToMyAdhkarAtom, deleteDhikrAtom } from '../../../state/adhkar/edits';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { formatSharedText } from '../../../state/cards/describe-card';
import { copyTextAtom, shareTextAtom } from '../../../state/core/sharing';
import { usePassageTranslation } from '../../../state/editions/passage-editions';
import { useLocale } from '../../../state/settings/locale';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/action-sheet';
import type { SheetProps } from '../../../ui/sheets/sheet';
import { formatDhikrName } from '../format-dhikr';

interface DhikrMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  dhikr: ResolvedDhikr;
}

export function DhikrMenu({ dhikr, ...sheetProps }: DhikrMenuProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useRootNavigation();
  const { showsTranslation } = useAtomValue(readerSettingsAtom);
  const copyToMyAdhkar = useSetAtom(copyToMyAdhkarAtom);
  const deleteDhikr = useSetAtom(deleteDhikrAtom);
  const copyText = useSetAtom(copyTextAtom);
  const shareText = useSetAtom(shareTextAtom);
  const { id, categoryId } = dhikr;
  const translation = usePassageTranslation(showsTranslation);
  const sharedText = formatSharedText(describeDhikr(dhikr, locale, translation), showsTranslation);

  const copyAction = {
    icon: BookmarkSimpleIcon,
    title: t('adhkar.menu.copyToMine'),
    onPress: () => copyToMyAdhkar(dhikr),
  } satisfies SheetAction;
  const actions: SheetAction[] = [
    ...(categoryId === PERSONAL_CATEGORY_ID ? [] : [copyAction]),
    {
      icon: PencilSimpleIcon,
      title: t('common.edit'),
      onPress: () => navigate('DhikrForm', { dhikrId: id }),
    },
    {
      icon: ArrowsDownUpIcon,
      title: t('adhkar.menu.reorder'),
      onPress: () => navigate('AdhkarOrder', { categoryId, dhikrId: id }),
    },
    {
      icon: BellIcon,
      title: t('adhkar.menu.remind'),
      onPress: () => navigate('ReminderForm', { target: { kind: 'dhikr', id } }),
    },
    { icon: CopyIcon, title: t('adhkar.menu.copyText'), onPress: () => void copyText(sharedText) },
    { icon: ExportIcon, title: t('adhkar.menu.shareText'), onPress: () => void shareText(sharedText) },
    {
      icon: ImageIcon,
      title: t('common.shareImage'),
      onPress: () => navigate('ShareCard', { kind: 'dhikr', id }),
    },
    {
      icon: TrashIcon,
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteDhikr(dhikr),
    },
  ];
  return <ActionSheet title={formatDhikrName(dhikr, locale)} actions={actions} {...sheetProps} />;
}
