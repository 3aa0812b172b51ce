import { useAtomValue, useSetAtom } from 'jotai/react';
import { memo, type ReactNode } from 'react';

import type { Reminder } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { appliedPlanAtom } from '../../state/notifications/notification-plan';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { saveReminderAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { AlertRow } from './alert-row';
import { formatSchedule } from './format-schedule';
import { getTargetIcon } from './reminder-icons';
import { useFormatNextOccurrence } from './use-format-next-occurrence';

export const ReminderRow = memo(function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useRootNavigation();
  const saveReminder = useSetAtom(saveReminderAtom);
  const description = useTargetDescription(reminder.target);
  const formatNextOccurrence = useFormatNextOccurrence();
  const isTruncated = useAtomValue(appliedPlanAtom)?.truncatedSeriesKeys.includes(reminder.id);

  const showsNextOccurrence =
    description !== null && (reminder.isEnabled || reminder.schedule.type === 'night');
  const getWarning = (): string | null => {
    if (description === null) return t('reminders.paused');
    return isTruncated ? t('reminders.truncated') : null;
  };
  return (
    <AlertRow
      icon={getTargetIcon(reminder.target)}
      title={reminder.name || (description?.title ?? t('reminders.deletedTarget'))}
      scheduleText={formatSchedule(reminder, locale)}
      nextOccurrenceText={showsNextOccurrence ? formatNextOccurrence(reminder) : null}
      warning={getWarning()}
      isEnabled={reminder.isEnabled}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
      onToggle={(isEnabled) => saveReminder({ ...reminder, isEnabled })}
    />
  );
});
