import { useAtomValue, useSetAtom } from 'jotai/react';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useRef, useState, type ReactNode } from 'react';

import { getDefaultSchedule, isBuiltInReminder } from '../../domain/reminders/default-reminders';
import {
  findDuplicateReminder,
  validateReminder,
  type Reminder,
  type ReminderTarget,
} from '../../domain/reminders/reminder';
import { useServices } from '../../state/core/services';
import { deleteReminderAtom, remindersAtom, saveReminderAtom } from '../../state/reminders/reminders';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { DiscardGuard, type DiscardGuardHandle } from '../../ui/sheets/discard-guard';
import { DuplicateReminderSheet } from './duplicate-reminder-sheet';
import { PermissionBanner } from './permission-banner';
import { ReminderFields } from './reminder-fields';

interface ReminderFormProps {
  initialReminder: Reminder;
  /** The target in the route, which the target screen changes. */
  target: ReminderTarget;
  isNew: boolean;
}

export function ReminderForm({ initialReminder, target, isNew }: ReminderFormProps): ReactNode {
  const { t } = useLocale();
  const { toast } = useServices();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const saveReminder = useSetAtom(saveReminderAtom);
  const deleteReminder = useSetAtom(deleteReminderAtom);
  const [changes, setChanges] = useState<Partial<Reminder>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isOfferingDuplicate, setIsOfferingDuplicate] = useState(false);
  const reminders = useAtomValue(remindersAtom);
  const schedule = isNew ? getDefaultSchedule(target) : initialReminder.schedule;
  const reminder = { ...initialReminder, schedule, ...changes, target };
  const errors = validateReminder(reminder);
  const duplicate = isNew ? findDuplicateReminder(reminder, reminders) : undefined;

  const submitForm = (): void => {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) {
      toast.showMessage(t('reminders.errors.summary'), 'error');
      return;
    }
    if (duplicate) {
      setIsOfferingDuplicate(true);
      return;
    }
    saveReminder(reminder);
    toast.showMessage(t(reminder.isEnabled ? 'common.saved' : 'reminders.form.savedOff'), 'success');
    guardRef.current?.leaveForm();
  };

  const canDelete = !isNew && !isBuiltInReminder(reminder.id);
  return (
    <Screen>
      <ScreenHeader
        title={t(isNew ? 'reminders.form.newTitle' : 'reminders.form.editTitle')}
        actions={
          canDelete && (
            <IconButton
              icon={TrashIcon}
              color="error"
              label={t('reminders.form.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )
        }
      />
      <ScreenScrollView>
        <PermissionBanner />
        <ReminderFields
          reminder={reminder}
          errors={hasSubmitted ? errors : {}}
          onChange={(newChanges) => setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }))}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={submitForm} />
      </ScreenFooter>
      {duplicate && (
        <DuplicateReminderSheet
          reminder={duplicate}
          isVisible={isOfferingDuplicate}
          onClose={() => setIsOfferingDuplicate(false)}
          onEnabled={() => guardRef.current?.leaveForm()}
        />
      )}
      <DiscardGuard
        ref={guardRef}
        hasChanges={JSON.stringify(reminder) !== JSON.stringify(initialReminder)}
      />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('reminders.form.deleteTitle')}
        message={t('reminders.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={() => {
          deleteReminder(reminder.id);
          guardRef.current?.leaveForm();
        }}
      />
    </Screen>
  );
}
