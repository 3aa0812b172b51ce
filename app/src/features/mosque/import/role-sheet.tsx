import type { ReactNode } from 'react';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../../domain/prayer/prayer-times';
import { isSameRole } from '../../../domain/timetable-import/import-draft';
import type { ColumnRole, ImportedColumn } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { ChoiceRow } from '../../../ui/lists/choice-row';
import { ListSection } from '../../../ui/lists/list-section';
import { Sheet } from '../../../ui/sheets/sheet';
import { formatColumnTitle, formatRole } from './format-import';

export function listRoles(name: PrayerTimeName): ColumnRole[] {
  return name === 'sunrise'
    ? [{ kind: 'start', name }]
    : [
        { kind: 'start', name },
        { kind: 'iqamah', name },
      ];
}

interface RoleSheetProps {
  isVisible: boolean;
  column: ImportedColumn;
  onSelect: (role: ColumnRole | null) => void;
  onClose: () => void;
}

export function RoleSheet({ isVisible, column, onSelect, onClose }: RoleSheetProps): ReactNode {
  const { t, formatDigits } = useLocale();
  return (
    <Sheet
      isVisible={isVisible}
      title={formatColumnTitle(column, t)}
      subtitle={t('timetableImport.sample', { time: formatDigits(column.sampleText) })}
      onClose={onClose}
    >
      <ListSection>
        {[null, ...PRAYER_TIME_NAMES.flatMap(listRoles)].map((role, index) => (
          <ChoiceRow
            key={index}
            title={formatRole(role, t)}
            isSelected={isSameRole(role, column.role)}
            onSelect={() => {
              onSelect(role);
              onClose();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
