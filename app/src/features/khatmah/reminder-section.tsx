import { useAtom, useSetAtom } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { requestNotificationPermissionAtom } from '../../state/alerts/alert-permissions';
import { khatmahReminderAtom } from '../../state/khatmah/khatmah-reminder';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { TimeRow } from '../../ui/lists/time-row';

/** `permissionBanner` is shown while the reminder is enabled. */
export function ReminderSection({ permissionBanner }: { permissionBanner: ReactNode }): ReactNode {
  const { t, formatMinuteOfDay } = useLocale();
  const [reminder, setReminder] = useAtom(khatmahReminderAtom);
  const requestPermission = useSetAtom(requestNotificationPermissionAtom);
  const setEnabled = (isEnabled: boolean): void => {
    setReminder({ ...reminder, isEnabled });
    if (isEnabled) void requestPermission();
  };
  return (
    <>
      <ListSection>
        <SwitchRow
          icon={BellIcon}
          title={t('khatmah.reminder')}
          value={reminder.isEnabled}
          onChange={setEnabled}
        />
        {reminder.isEnabled && (
          <TimeRow
            icon={ClockIcon}
            title={t('khatmah.reminderTime')}
            minuteOfDay={reminder.minuteOfDay}
            valueText={formatMinuteOfDay(reminder.minuteOfDay)}
            onChange={(minuteOfDay) => setReminder({ ...reminder, minuteOfDay })}
          />
        )}
      </ListSection>
      {reminder.isEnabled && permissionBanner}
    </>
  );
}
