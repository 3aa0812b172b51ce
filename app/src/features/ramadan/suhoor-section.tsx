import { subMinutes } from 'date-fns/subMinutes';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { SUHOOR_LEAD_RANGE } from '../../domain/alerts/suhoor-alarm';
import { MAX_IMSAK_MARGIN_MINUTES } from '../../domain/prayer/prayer-settings';
import { suhoorAlarmAtom, updateSuhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { timeZoneAtom } from '../../state/prayer/today';
import { fastTimesAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';

/** Parts of the alerts feature, shown while the alarm is on. */
export interface SuhoorAlarmSlots {
  permissionBanner: ReactNode;
  soundRow: ReactNode;
}

export function SuhoorSection({ permissionBanner, soundRow }: SuhoorAlarmSlots): ReactNode {
  const { t, formatTime } = useLocale();
  const { isEnabled, leadMinutes } = useAtomValue(suhoorAlarmAtom);
  const { imsakMarginMinutes } = useAtomValue(prayerSettingsAtom);
  const fastTimes = useAtomValue(fastTimesAtom) ?? undefined;
  const timeZone = useAtomValue(timeZoneAtom);
  const updateSuhoorAlarm = useSetAtom(updateSuhoorAlarmAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  return (
    <>
      <ListSection title={t('ramadan.suhoor')} footer={t('ramadan.suhoorFooter')}>
        <SwitchRow
          title={t('ramadan.alarm')}
          subtitle={t('ramadan.alarmHint')}
          value={isEnabled}
          onChange={(value) => updateSuhoorAlarm({ isEnabled: value })}
        />
        {isEnabled && (
          <StepperRow
            title={t('ramadan.alarmLead')}
            subtitle={
              fastTimes &&
              t('ramadan.alarmTime', {
                time: formatTime(subMinutes(fastTimes.suhoorEnd, leadMinutes), timeZone),
              })
            }
            value={leadMinutes}
            valueText={t('calendar.minutesShort', { minutes: leadMinutes })}
            {...SUHOOR_LEAD_RANGE}
            onChange={(value) => updateSuhoorAlarm({ leadMinutes: value })}
          />
        )}
        {isEnabled && soundRow}
        <StepperRow
          title={t('ramadan.imsakMargin')}
          subtitle={fastTimes && t('ramadan.imsakAt', { time: formatTime(fastTimes.imsak, timeZone) })}
          value={imsakMarginMinutes}
          valueText={t('calendar.minutesShort', { minutes: imsakMarginMinutes })}
          min={0}
          max={MAX_IMSAK_MARGIN_MINUTES}
          onChange={(value) => updatePrayerSettings({ imsakMarginMinutes: value })}
        />
      </ListSection>
      {isEnabled && permissionBanner}
    </>
  );
}
