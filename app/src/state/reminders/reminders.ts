import { atom } from 'jotai/vanilla';

import { BUILT_IN_REMINDERS, isBuiltInReminder } from '../../domain/reminders/default-reminders';
import { MAX_USER_REMINDER_COUNT, reminderSchema, type Reminder } from '../../domain/reminders/reminder';
import { requestNotificationPermissionAtom } from '../alerts/alert-permissions';
import { localeAtom } from '../settings/locale';
import { createDeleteAction } from '../storage/deleted-records';
import { createStoredCollection } from '../storage/stored-atoms';
import { describeTarget } from './reminder-targets';

export const reminderCollection = createStoredCollection({
  key: 'reminders',
  version: 1,
  schema: reminderSchema,
  isBackedUp: true,
  getRecordId: ({ id }) => id,
  maxRecordCount: MAX_USER_REMINDER_COUNT,
  isBuiltInRecord: isBuiltInReminder,
  summary: {
    icon: 'bell',
    getLabel: (t) => t('backup.summary.items.reminders'),
    countItems: ({ id, isEnabled }) => (isEnabled || !isBuiltInReminder(id) ? 1 : 0),
  },
});

export const builtInRemindersAtom = atom((get) =>
  BUILT_IN_REMINDERS.map((reminder) => get(reminderCollection.getRecordAtom(reminder.id)) ?? reminder),
);

export const userRemindersAtom = atom((get) =>
  get(reminderCollection.recordsAtom)
    .filter(({ id }) => !isBuiltInReminder(id))
    .sort((first, second) => first.createdAt - second.createdAt),
);

export const remindersAtom = atom((get) => [...get(builtInRemindersAtom), ...get(userRemindersAtom)]);

export const canAddReminderAtom = atom((get) => get(userRemindersAtom).length < MAX_USER_REMINDER_COUNT);

export const saveReminderAtom = atom(null, (_get, set, reminder: Reminder) => {
  set(reminderCollection.getRecordAtom(reminder.id), { ...reminder, name: reminder.name.trim() });
  if (reminder.isEnabled) void set(requestNotificationPermissionAtom);
});

export const deleteReminderAtom = createDeleteAction(reminderCollection, (get, { name, target }) => {
  const { t } = get(localeAtom);
  return {
    message: t('backup.deletions.reminderDeleted'),
    title: name || (describeTarget(get, target)?.title ?? t('reminders.deletedTarget')),
  };
});

const dailyAdhkarRemindersAtom = atom((get) =>
  get(builtInRemindersAtom).filter(({ id }) => id === 'morning' || id === 'evening'),
);

/** The morning and evening reminders as one switch. It requests no permission. */
export const areDailyAdhkarRemindersEnabledAtom = atom(
  (get) => get(dailyAdhkarRemindersAtom).every(({ isEnabled }) => isEnabled),
  (get, set, isEnabled: boolean) => {
    for (const reminder of get(dailyAdhkarRemindersAtom))
      set(reminderCollection.getRecordAtom(reminder.id), { ...reminder, isEnabled });
  },
);
