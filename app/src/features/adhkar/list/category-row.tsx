import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import type { CategoryId } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressSummaryAtom } from '../../../state/adhkar/progress';
import { useLocale } from '../../../state/settings/locale';
import { CATEGORY_ICONS } from '../../../ui/icons/category-icons';
import { ListRow } from '../../../ui/lists/list-row';
import { useTheme } from '../../../ui/theme';
import { formatProgress } from '../format-progress';

export function CategoryRow({
  categoryId,
  subtitle,
}: {
  categoryId: CategoryId;
  subtitle?: string;
}): ReactNode {
  const { t, formatNumber, language } = useLocale();
  const { hasLargeText } = useTheme();
  const navigation = useRootNavigation();
  const progress = useAtomValue(getProgressSummaryAtom(categoryId));
  // With large text the status is below the title, where a bare number is unclear.
  const status =
    progress.doneCount === 0 && !hasLargeText
      ? formatNumber(progress.totalCount)
      : formatProgress(progress, t);
  return (
    <ListRow
      icon={CATEGORY_ICONS[categoryId]}
      title={getCategoryTitle(categoryId, language)}
      subtitle={subtitle}
      value={progress.totalCount === 0 ? undefined : status}
      onPress={() => navigation.navigate('AdhkarCategory', { categoryId })}
    />
  );
}
