import { useAtomValue, useSetAtom } from 'jotai/react';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { useState, type ReactNode } from 'react';

import { SUHOOR_LEAD_RANGE } from '../../domain/alerts/suhoor-alarm';
import { REMINDER_SOUND_IDS } from '../../domain/alerts/tones';
import { nextSuhoorAlarmTimeAtom } from '../../state/alerts/alert-status';
import { suhoorAlarmAtom, updateSuhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet } from '../../ui/sheets/sheet';
import { AlertRow } from './alert-row';
import { PermissionBanner } from './permission-banner';
import { ToneRow } from './sound-row';
import { useFormatOccurrence } from './use-format-occurrence';

export function SuhoorSoundRow(): ReactNode {
  const { t } = useLocale();
  const alarm = useAtomValue(suhoorAlarmAtom);
  const updateAlarm = useSetAtom(updateSuhoorAlarmAtom);
  return (
    <ToneRow
      title={t('alerts.sound')}
      soundIds={REMINDER_SOUND_IDS}
      value={alarm.soundId}
      onChange={(soundId) => updateAlarm({ soundId })}
    />
  );
}

function SuhoorAlarmFields(): ReactNode {
  const { t } = useLocale();
  const alarm = useAtomValue(suhoorAlarmAtom);
  const updateAlarm = useSetAtom(updateSuhoorAlarmAtom);
  return (
    <>
      <ListSection footer={t('alerts.suhoor.hint')}>
        <SwitchRow
          title={t('reminders.form.enabled')}
          value={alarm.isEnabled}
          onChange={(isEnabled) => updateAlarm({ isEnabled })}
        />
        <StepperRow
          {...SUHOOR_LEAD_RANGE}
          title={t('alerts.suhoor.lead')}
          value={alarm.leadMinutes}
          valueText={t('calendar.minutesShort', { minutes: alarm.leadMinutes })}
          onChange={(leadMinutes) => updateAlarm({ leadMinutes })}
        />
        <SuhoorSoundRow />
      </ListSection>
      {alarm.isEnabled && <PermissionBanner />}
    </>
  );
}

export function SuhoorAlarmRow(): ReactNode {
  const { t, formatSpokenDuration } = useLocale();
  const alarm = useAtomValue(suhoorAlarmAtom);
  const updateAlarm = useSetAtom(updateSuhoorAlarmAtom);
  const nextTime = useAtomValue(nextSuhoorAlarmTimeAtom);
  const formatOccurrence = useFormatOccurrence();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('alerts.suhoor.title');
  const leadText = t('alerts.suhoor.leadSummary', { duration: formatSpokenDuration(alarm.leadMinutes) });
  return (
    <>
      <AlertRow
        icon={AlarmIcon}
        title={title}
        scheduleText={leadText}
        nextOccurrenceText={
          nextTime
            ? t('alerts.next', { details: formatOccurrence(nextTime) })
            : t('alerts.suhoor.ramadanOnly')
        }
        isEnabled={alarm.isEnabled}
        onPress={() => setIsSheetVisible(true)}
        onToggle={(isEnabled) => updateAlarm({ isEnabled })}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <SuhoorAlarmFields />
      </Sheet>
    </>
  );
}
