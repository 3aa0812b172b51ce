import type { AdhkarCategoryId } from '@remembrance/content/types/adhkar';
import { useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { restoreDefaultsAtom } from '../../../state/adhkar/edits';
import { useLocale } from '../../../state/settings/locale';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import type { SheetProps } from '../../../ui/sheets/sheet';

interface RestoreDefaultsSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  categoryId: AdhkarCategoryId;
  onRestored: () => void;
}

export function RestoreDefaultsSheet({
  categoryId,
  onRestored,
  ...sheetProps
}: RestoreDefaultsSheetProps): ReactNode {
  const { t } = useLocale();
  const restoreDefaults = useSetAtom(restoreDefaultsAtom);
  return (
    <ConfirmSheet
      title={t('adhkar.menu.restoreTitle')}
      message={t('adhkar.menu.restoreMessage')}
      confirmLabel={t('adhkar.menu.restoreConfirm')}
      isDestructive
      onConfirm={() => {
        restoreDefaults(categoryId);
        onRestored();
      }}
      {...sheetProps}
    />
  );
}
