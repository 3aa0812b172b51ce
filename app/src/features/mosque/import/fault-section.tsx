import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import type { ImportedRow } from '../../../domain/timetable-import/import-types';
import type { Locale } from '../../../i18n/locale';
import { useLocale } from '../../../state/settings/locale';
import { ListRow } from '../../../ui/lists/list-row';
import { ListSection } from '../../../ui/lists/list-section';

/** The table of times marks the others. */
const MAX_NAMED_ROW_COUNT = 8;

function formatRowNames(rows: ImportedRow[], { t, formatDayAndMonth, formatDetails }: Locale): string {
  const names = rows
    .slice(0, MAX_NAMED_ROW_COUNT)
    .map(({ rowNumber, date }): string =>
      date === null
        ? t('timetableImport.row', { number: rowNumber })
        : t('timetableImport.datedRow', { number: rowNumber, date: formatDayAndMonth(date, 'short') }),
    );
  if (rows.length > names.length)
    names.push(t('timetableImport.moreRows', { number: rows.length - names.length }));
  return formatDetails(names.map((name) => name.replaceAll(' ', '\u00a0')));
}

/** Names the rows that cannot be right, by cause. */
export function FaultSection({ rows }: { rows: ImportedRow[] }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const faults = rows.flatMap(({ fault }) => fault ?? []);
  if (faults.length === 0) return null;
  return (
    <ListSection
      title={t('timetableImport.faultCount', { count: faults.length })}
      footer={t('timetableImport.faultsHint')}
    >
      {[...new Set(faults)].map((fault) => (
        <ListRow
          key={fault}
          icon={WarningCircleIcon}
          isDestructive
          title={t(`timetableImport.faults.${fault}`)}
          subtitle={formatRowNames(
            rows.filter((row) => row.fault === fault),
            locale,
          )}
        />
      ))}
    </ListSection>
  );
}
