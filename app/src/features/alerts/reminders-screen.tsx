import { useAtomValue } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

import type { Reminder } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { builtInRemindersAtom, userRemindersAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ReminderRow } from './reminder-row';
import { StatusBanner } from './status-banner';
import { StatusLink } from './status-link';
import { SuhoorAlarmRow } from './suhoor-alarm-row';

function renderRow(reminder: Reminder): ReactNode {
  return <ReminderRow key={reminder.id} reminder={reminder} />;
}

export function RemindersScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const builtInReminders = useAtomValue(builtInRemindersAtom);
  const userReminders = useAtomValue(userRemindersAtom);
  const addAction = {
    icon: PlusIcon,
    label: t('reminders.add'),
    onPress: (): void => navigation.navigate('ReminderForm'),
  };
  return (
    <Screen>
      <ScreenHeader title={t('reminders.title')} actions={<IconButton {...addAction} />} />
      <ScreenScrollView>
        <StatusBanner />
        <ListSection title={t('reminders.sections.adhkar')}>
          {builtInReminders.filter(({ schedule }) => schedule.type !== 'night').map(renderRow)}
        </ListSection>
        <ListSection title={t('reminders.sections.night')}>
          {builtInReminders.filter(({ schedule }) => schedule.type === 'night').map(renderRow)}
          <SuhoorAlarmRow />
        </ListSection>
        <ListSection title={t('reminders.sections.user')}>
          {userReminders.map(renderRow)}
          {userReminders.length === 0 && (
            <EmptyState
              isCompact
              icon={BellIcon}
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
              action={{ ...addAction, label: t('common.add') }}
            />
          )}
        </ListSection>
        <StatusLink />
      </ScreenScrollView>
    </Screen>
  );
}
