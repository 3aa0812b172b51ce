import type { ReactNode } from 'react';

import { PRAYER_NAMES, type PrayerTimeName } from '../../../domain/prayer/prayer-times';
import { isSameRole } from '../../../domain/timetable-import/import-draft';
import type { ColumnRole, ImportedColumn } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { ChoiceGrid, ChoiceTile } from '../../../ui/controls/choice-tile';
import { Sheet } from '../../../ui/sheets/sheet';
import { Text } from '../../../ui/text/text';
import { formatColumnTitle, formatRole } from './format-import';

export function listRoles(name: PrayerTimeName): ColumnRole[] {
  return name === 'sunrise'
    ? [{ kind: 'start', name }]
    : [
        { kind: 'start', name },
        { kind: 'iqamah', name },
      ];
}

/** In two columns, this order puts each prayer's start beside its iqamah. */
const ROLE_OPTIONS = [...PRAYER_NAMES.flatMap(listRoles), ...listRoles('sunrise'), null];

interface RoleSheetProps {
  isVisible: boolean;
  column: ImportedColumn;
  onSelect: (role: ColumnRole | null) => void;
  onClose: () => void;
}

export function RoleSheet({ isVisible, column, onSelect, onClose }: RoleSheetProps): ReactNode {
  const { t, formatDigits } = useLocale();
  const title = formatColumnTitle(column, t);
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={t('timetableImport.sample', { time: formatDigits(column.sampleText) })}
      onClose={onClose}
    >
      <ChoiceGrid label={title}>
        {ROLE_OPTIONS.map((role, index) => (
          <ChoiceTile
            key={index}
            isSelected={isSameRole(role, column.role)}
            onSelect={() => {
              onSelect(role);
              onClose();
            }}
          >
            <Text>{formatRole(role, t)}</Text>
          </ChoiceTile>
        ))}
      </ChoiceGrid>
    </Sheet>
  );
}
