import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { CategoryId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressAtom } from '../../../state/adhkar/progress';
import { useLocale } from '../../../state/settings/locale';
import { CATEGORY_ICONS } from '../../../ui/icons/category-icons';
import { ListRow } from '../../../ui/lists/list-row';
import { formatProgress } from '../format-progress';

export function CategoryRow({
  categoryId,
  subtitle,
}: {
  categoryId: CategoryId;
  subtitle?: string;
}): ReactNode {
  const { t, formatNumber } = useLocale();
  const navigation = useRootNavigation();
  const progress = useAtomValue(getProgressAtom(categoryId));
  const status = progress.doneCount === 0 ? formatNumber(progress.totalCount) : formatProgress(progress, t);
  return (
    <ListRow
      icon={CATEGORY_ICONS[categoryId]}
      title={t(`adhkar.titles.${categoryId}`)}
      subtitle={subtitle}
      value={progress.totalCount === 0 ? undefined : status}
      onPress={() => navigation.navigate('AdhkarCategory', { categoryId })}
    />
  );
}
