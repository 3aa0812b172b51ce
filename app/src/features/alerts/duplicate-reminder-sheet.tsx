import { useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import type { Reminder } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { useServices } from '../../state/core/services';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { saveReminderAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { formatSchedule } from './format-schedule';

interface DuplicateReminderSheetProps {
  /** The existing reminder that equals the one in the form. */
  reminder: Reminder;
  isVisible: boolean;
  onClose: () => void;
  /** Called after `reminder` has been turned on. */
  onEnabled: () => void;
}

/** Offers to open an existing reminder, or to turn it on, in place of adding it again. */
export function DuplicateReminderSheet({
  reminder,
  onEnabled,
  ...sheetProps
}: DuplicateReminderSheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const { toast } = useServices();
  const navigation = useRootNavigation();
  const saveReminder = useSetAtom(saveReminderAtom);
  const targetTitle = useTargetDescription(reminder.target)?.title ?? t('reminders.deletedTarget');

  const openReminder = (): void => navigation.navigate('ReminderForm', { reminderId: reminder.id });
  const enableReminder = (): void => {
    saveReminder({ ...reminder, isEnabled: true });
    toast.showMessage(t('common.saved'), 'success');
    onEnabled();
  };
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('reminders.form.duplicateTitle')}
      message={formatDetails([reminder.name || targetTitle, formatSchedule(reminder, locale)])}
      confirmLabel={t(reminder.isEnabled ? 'reminders.form.openDuplicate' : 'reminders.form.enableDuplicate')}
      onConfirm={reminder.isEnabled ? openReminder : enableReminder}
    />
  );
}
