import { useAtomValue } from 'jotai/react';
import type { Atom } from 'jotai/vanilla';
import { useMemo, type ReactNode } from 'react';

import {
  ITEM_KINDS,
  PHRASE_KINDS,
  type ItemKind,
  type ReminderTarget,
} from '../../domain/reminders/reminder';
import type { AlertRoutes } from '../../routes/alert-routes';
import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { categoriesAtom } from '../../state/adhkar/categories';
import { getCategoryDescriptionsAtom } from '../../state/adhkar/dhikr-descriptions';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { useLocale } from '../../state/settings/locale';
import { tasbihPhrasesAtom } from '../../state/tasbih/phrases';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { getTargetIcon, TARGET_KIND_ICONS } from './reminder-icons';

interface TargetItem {
  id: string;
  meaning?: string | null;
}

/** Returns a function that passes a target back to the form. */
function useSelectTarget(): (target: ReminderTarget) => void {
  const navigation = useRootNavigation();
  return (target) => navigation.popTo('ReminderForm', { target }, { merge: true });
}

function KindList(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const selectTarget = useSelectTarget();
  return (
    <>
      <ListSection>
        {ITEM_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={TARGET_KIND_ICONS[kind]}
            title={t(`reminders.kinds.${kind}`)}
            onPress={() => navigation.push('ReminderTarget', { kind })}
          />
        ))}
      </ListSection>
      <ListSection>
        {[...PHRASE_KINDS, 'custom' as const].map((kind) => (
          <ListRow
            key={kind}
            icon={TARGET_KIND_ICONS[kind]}
            title={t(`reminders.kinds.${kind}`)}
            hasCaret={false}
            onPress={() => selectTarget({ kind })}
          />
        ))}
      </ListSection>
    </>
  );
}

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

function ItemRow({ kind, item: { id, meaning } }: { kind: ItemKind; item: TargetItem }): ReactNode {
  const { language } = useLocale();
  const selectTarget = useSelectTarget();
  const target = useMemo(() => ({ kind, id }), [kind, id]);
  const description = useTargetDescription(target);
  return (
    description && (
      <ListRow
        icon={getTargetIcon(target)}
        title={description.title}
        subtitle={kind === 'tasbih' && language === 'en' && meaning ? meaning : undefined}
        hasCaret={false}
        onPress={() => selectTarget(target)}
      />
    )
  );
}

function ItemList({ kind, itemsAtom }: { kind: ItemKind; itemsAtom: Atom<TargetItem[]> }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const items = useAtomValue(itemsAtom);
  if (items.length === 0) {
    return (
      <EmptyState
        icon={TARGET_KIND_ICONS[kind]}
        title={t('reminders.form.noItems')}
        action={{ label: t('reminders.form.chooseAnother'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <ListSection>
      {items.map((item) => (
        <ItemRow key={item.id} kind={kind} item={item} />
      ))}
    </ListSection>
  );
}

function TargetOptions({ kind, categoryId }: NonNullable<AlertRoutes['ReminderTarget']>): ReactNode {
  if (kind === 'category') return <ItemList kind={kind} itemsAtom={categoriesAtom} />;
  if (kind === 'tasbih') return <ItemList kind={kind} itemsAtom={tasbihPhrasesAtom} />;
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
      <ScreenScrollView>{params ? <TargetOptions {...params} /> : <KindList />}</ScreenScrollView>
    </Screen>
  );
}
