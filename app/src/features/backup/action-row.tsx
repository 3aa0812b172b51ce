import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../ui/lists/list-row';
import type { RowContentProps } from '../../ui/lists/row-content';
import { useTheme } from '../../ui/theme';

interface ActionRowProps extends RowContentProps {
  isBusy: boolean;
  onPress: () => void;
}

/** A row that shows a spinner in place of its caret while its action runs. */
export function ActionRow({ isBusy, ...rowProps }: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={isBusy ? <ActivityIndicator aria-label={rowProps.title} color={colors.primary} /> : undefined}
    />
  );
}
