import { useAtomValue } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactNode } from 'react';

import { createReminder } from '../../domain/reminders/default-reminders';
import { MAX_USER_REMINDER_COUNT } from '../../domain/reminders/reminder';
import type { RouteProps } from '../../routes/root-routes';
import { useServices } from '../../state/core/services';
import { canAddReminderAtom, remindersAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ReminderForm } from './reminder-form';

export function ReminderFormScreen({ route, navigation }: RouteProps<'ReminderForm'>): ReactNode {
  const { t } = useLocale();
  const { idGenerator, clock } = useServices();
  const reminders = useAtomValue(remindersAtom);
  const canAddReminder = useAtomValue(canAddReminderAtom);
  const { reminderId, target } = route.params ?? {};
  const isNew = reminderId === undefined;

  const [initialReminder] = useState(() => {
    if (!isNew) return reminders.find(({ id }) => id === reminderId);
    return canAddReminder
      ? createReminder(idGenerator.createId(), target ?? { kind: 'custom' }, clock.getNow().getTime())
      : undefined;
  });

  if (initialReminder !== undefined) {
    return (
      <ReminderForm
        initialReminder={initialReminder}
        target={target ?? initialReminder.target}
        isNew={isNew}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('reminders.title')} />
      <ScreenScrollView>
        <EmptyState
          icon={BellIcon}
          title={
            isNew
              ? t('reminders.form.limitTitle', { limit: MAX_USER_REMINDER_COUNT })
              : t('reminders.form.missingTitle')
          }
          message={isNew ? t('reminders.form.limitMessage') : undefined}
          action={{ label: t('reminders.form.showAll'), onPress: () => navigation.popTo('Reminders') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
