import type { ReactNode } from 'react';

import type { ImportedColumn } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { ROW_STYLE, RowContent } from '../../../ui/lists/row-content';
import { Text } from '../../../ui/text/text';
import { useTheme } from '../../../ui/theme';
import { formatColumnTitle } from './format-import';

interface ColumnsSummaryRowProps {
  columns: ImportedColumn[];
  isExpanded: boolean;
  onPress: () => void;
}

/** Counts the columns in use, and names the others, which the table of times does not show. */
export function ColumnsSummaryRow({ columns, isExpanded, onPress }: ColumnsSummaryRowProps): ReactNode {
  const { t, formatDetails } = useLocale();
  const { hasLargeText } = useTheme();
  const unusedTitles = columns
    .filter(({ role }) => role === null)
    .map((column) => formatColumnTitle(column, t));
  const action = (
    <Text weight="medium" color="primary">
      {t(isExpanded ? 'common.close' : 'common.edit')}
    </Text>
  );
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={ROW_STYLE}>
      <RowContent
        title={t('timetableImport.columnCount', { count: columns.length - unusedTitles.length })}
        subtitle={
          unusedTitles.length > 0
            ? t('timetableImport.unusedColumns', { columns: formatDetails(unusedTitles) })
            : undefined
        }
      >
        {hasLargeText && action}
      </RowContent>
      {!hasLargeText && action}
    </Touchable>
  );
}
