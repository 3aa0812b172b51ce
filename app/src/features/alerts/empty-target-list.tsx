import type { ReactNode } from 'react';

import type { ItemKind } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { TARGET_KIND_ICONS } from './reminder-icons';

export function EmptyTargetList({ kind }: { kind: ItemKind }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={TARGET_KIND_ICONS[kind]}
      title={t('reminders.form.noItems')}
      action={{ label: t('reminders.form.chooseAnother'), onPress: navigation.goBack }}
    />
  );
}
