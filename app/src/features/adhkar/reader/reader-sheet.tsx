import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import type { ReactNode } from 'react';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import type { SheetProps } from '../../../ui/sheets/sheet';
import { CategoryMenu } from './category-menu';
import { DhikrMenu } from './dhikr-menu';
import { ReaderOptionsSheet } from './reader-options-sheet';
import { RestoreDefaultsSheet } from './restore-defaults-sheet';
import { SourcesSheet } from './sources-sheet';

export interface SheetState {
  name: 'options' | 'categoryMenu' | 'restore' | 'dhikrMenu' | 'sources';
  /** The subject of 'dhikrMenu' and 'sources'. */
  dhikr?: ResolvedDhikr;
  isVisible: boolean;
}

export type OpenSheet = (name: SheetState['name'], dhikr?: ResolvedDhikr) => void;

interface ReaderSheetProps extends SheetState, Pick<SheetProps, 'onClose'> {
  categoryId: CategoryId;
  onOpenSheet: OpenSheet;
  onEyesFree: () => void;
  onRestart: () => void;
}

/** The sheet that was opened last. No other sheet is mounted. */
export function ReaderSheet({
  name,
  dhikr,
  categoryId,
  onOpenSheet,
  onEyesFree,
  onRestart,
  ...sheetProps
}: ReaderSheetProps): ReactNode {
  switch (name) {
    case 'options':
      return <ReaderOptionsSheet {...sheetProps} />;
    case 'categoryMenu':
      return (
        <CategoryMenu
          categoryId={categoryId}
          onEyesFree={onEyesFree}
          onReset={onRestart}
          onRestore={() => onOpenSheet('restore')}
          {...sheetProps}
        />
      );
    case 'restore':
      return (
        categoryId !== PERSONAL_CATEGORY_ID && (
          <RestoreDefaultsSheet categoryId={categoryId} onRestored={onRestart} {...sheetProps} />
        )
      );
    case 'dhikrMenu':
      return dhikr && <DhikrMenu dhikr={dhikr} {...sheetProps} />;
    case 'sources':
      return dhikr?.original && <SourcesSheet original={dhikr.original} {...sheetProps} />;
  }
}
