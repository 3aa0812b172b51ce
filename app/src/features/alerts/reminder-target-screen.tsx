import { useAtomValue } from 'jotai/react';
import type { Atom } from 'jotai/vanilla';
import { useMemo, type ReactNode } from 'react';

import type { ItemKind } from '../../domain/reminders/reminder';
import type { AlertRoutes } from '../../routes/alert-routes';
import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { categoriesAtom } from '../../state/adhkar/categories';
import { getCategoryDescriptionsAtom } from '../../state/adhkar/dhikr-descriptions';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { EmptyTargetList } from './empty-target-list';
import { getTargetIcon } from './reminder-icons';
import { TargetKindList } from './target-kind-list';
import { TargetPhraseList } from './target-phrase-list';
import { useSelectTarget } from './use-select-target';

function DhikrCategoryList(): ReactNode {
  const navigation = useRootNavigation();
  const categories = useAtomValue(categoriesAtom);
  return (
    <ListSection>
      {categories.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={getTargetIcon({ kind: 'category', id })}
          title={title}
          onPress={() => navigation.push('ReminderTarget', { kind: 'dhikr', categoryId: id })}
        />
      ))}
    </ListSection>
  );
}

function ItemRow({ kind, id }: { kind: ItemKind; id: string }): ReactNode {
  const selectTarget = useSelectTarget();
  const target = useMemo(() => ({ kind, id }), [kind, id]);
  const description = useTargetDescription(target);
  return (
    description && (
      <ListRow
        icon={getTargetIcon(target)}
        title={description.title}
        hasCaret={false}
        onPress={() => selectTarget(target)}
      />
    )
  );
}

function ItemList({ kind, itemsAtom }: { kind: ItemKind; itemsAtom: Atom<{ id: string }[]> }): ReactNode {
  const items = useAtomValue(itemsAtom);
  if (items.length === 0) return <EmptyTargetList kind={kind} />;
  return (
    <ListSection>
      {items.map(({ id }) => (
        <ItemRow key={id} kind={kind} id={id} />
      ))}
    </ListSection>
  );
}

function TargetOptions({ kind, categoryId }: NonNullable<AlertRoutes['ReminderTarget']>): ReactNode {
  if (kind === 'category') return <ItemList kind={kind} itemsAtom={categoriesAtom} />;
  if (kind === 'tasbih') return <TargetPhraseList />;
  if (categoryId === undefined) return <DhikrCategoryList />;
  return <ItemList kind={kind} itemsAtom={getCategoryDescriptionsAtom(categoryId)} />;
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
