import { useAtom, useSetAtom } from 'jotai/react';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { requestNotificationPermissionAtom } from '../../state/alerts/alert-permissions';
import type { DailyReminder } from '../../state/alerts/daily-reminder';
import { useLocale } from '../../state/settings/locale';
import type { StoredAtom } from '../../state/storage/stored-atoms';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { TimeRow } from '../../ui/lists/time-row';
import { PermissionBanner } from './permission-banner';

export function DailyReminderSection({
  reminderAtom,
}: {
  reminderAtom: StoredAtom<DailyReminder>;
}): ReactNode {
  const { t, formatMinuteOfDay } = useLocale();
  const [reminder, setReminder] = useAtom(reminderAtom);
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
      {reminder.isEnabled && <PermissionBanner />}
    </>
  );
}
