import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { Reminder } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { appliedPlanAtom } from '../../state/notifications/notification-plan';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { saveReminderAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { Switch } from '../../ui/controls/switch';
import { ListRow } from '../../ui/lists/list-row';
import { formatSchedule } from './format-schedule';
import { getTargetIcon } from './reminder-icons';
import { useNextOccurrenceText } from './use-next-occurrence-text';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useRootNavigation();
  const saveReminder = useSetAtom(saveReminderAtom);
  const description = useTargetDescription(reminder.target);
  const nextOccurrenceText = useNextOccurrenceText(reminder);
  const isTruncated = useAtomValue(appliedPlanAtom)?.truncatedSeriesKeys.includes(reminder.id);

  const title = reminder.name || (description?.title ?? t('reminders.deletedTarget'));
  const lines = [
    formatSchedule(reminder, locale),
    (reminder.isEnabled || reminder.schedule.type === 'night') && nextOccurrenceText,
    isTruncated && t('reminders.truncated'),
  ];
  return (
    <ListRow
      icon={getTargetIcon(reminder.target)}
      title={title}
      subtitle={description === null ? t('reminders.paused') : lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
      trailing={
        <Switch
          label={title}
          value={reminder.isEnabled}
          onChange={(isEnabled) => saveReminder({ ...reminder, isEnabled })}
        />
      }
    />
  );
}
