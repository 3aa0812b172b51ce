import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { AlertRoutes } from '../../routes/alert-routes';
import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { categoriesAtom } from '../../state/adhkar/categories';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { getTargetIcon } from './reminder-icons';
import { TargetDhikrList } from './target-dhikr-list';
import { TargetKindList } from './target-kind-list';
import { TargetPhraseList } from './target-phrase-list';
import { useSelectTarget } from './use-select-target';

function CategoryList({
  hasCaret,
  onSelect,
}: {
  hasCaret: boolean;
  onSelect: (id: string) => void;
}): ReactNode {
  const categories = useAtomValue(categoriesAtom);
  return (
    <ListSection>
      {categories.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={getTargetIcon({ kind: 'category', id })}
          title={title}
          hasCaret={hasCaret}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListSection>
  );
}

function TargetOptions({ kind, categoryId }: NonNullable<AlertRoutes['ReminderTarget']>): ReactNode {
  const navigation = useRootNavigation();
  const selectTarget = useSelectTarget();
  if (kind === 'category')
    return <CategoryList hasCaret={false} onSelect={(id) => selectTarget({ kind, id })} />;
  if (kind === 'tasbih') return <TargetPhraseList />;
  if (categoryId !== undefined) return <TargetDhikrList categoryId={categoryId} />;
  return (
    <CategoryList hasCaret onSelect={(id) => navigation.push('ReminderTarget', { kind, categoryId: id })} />
  );
}

/** One level of the choice of a reminder's target: the kinds, the categories of a dhikr, or the items. */
export function ReminderTargetScreen({ route: { params } }: RouteProps<'ReminderTarget'>): ReactNode {
  const { t } = useLocale();
  const category = useAtomValue(categoriesAtom).find(({ id }) => id === params?.categoryId);
  return (
    <Screen>
      <ScreenHeader
        title={t('reminders.form.target')}
        subtitle={category?.title ?? (params && t(`reminders.kinds.${params.kind}`))}
      />
      <ScreenScrollView>{params ? <TargetOptions {...params} /> : <TargetKindList />}</ScreenScrollView>
    </Screen>
  );
}
