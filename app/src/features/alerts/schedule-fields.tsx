import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_SCHEDULES } from '../../domain/reminders/default-reminders';
import {
  INTERVAL_MINUTES_OPTIONS,
  MAX_REMINDER_OFFSET_MINUTES,
  REMINDER_OFFSET_STEP_MINUTES,
  type ReminderSchedule,
  type ScheduleOfType,
} from '../../domain/reminders/reminder';
import { listIntervalMinutes } from '../../domain/reminders/reminder-recurrence';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListSection, SectionTitle } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { TimeRow } from '../../ui/lists/time-row';
import { PrayerScheduleFields } from './prayer-schedule-fields';

const SCHEDULE_TYPES = ['time', 'interval', 'prayer'] as const;

interface ScheduleProps<Schedule> {
  schedule: Schedule;
  onChange: (schedule: ReminderSchedule) => void;
}

function TimeFields({ schedule, onChange }: ScheduleProps<ScheduleOfType<'time'>>): ReactNode {
  const { t, formatMinuteOfDay } = useLocale();
  return (
    <ListSection>
      <TimeRow
        title={t('reminders.form.time')}
        minuteOfDay={schedule.minuteOfDay}
        valueText={formatMinuteOfDay(schedule.minuteOfDay)}
        onChange={(minuteOfDay) => onChange({ ...schedule, minuteOfDay })}
      />
    </ListSection>
  );
}

function IntervalFields({ schedule, onChange }: ScheduleProps<ScheduleOfType<'interval'>>): ReactNode {
  const { t, formatMinuteOfDay, formatSpokenDuration } = useLocale();
  const { intervalMinutes } = schedule;
  const renderTimeRow = (title: string, field: 'startMinute' | 'endMinute'): ReactNode => (
    <TimeRow
      title={title}
      minuteOfDay={schedule[field]}
      valueText={formatMinuteOfDay(schedule[field])}
      onChange={(minuteOfDay) => onChange({ ...schedule, [field]: minuteOfDay })}
    />
  );
  return (
    <ListSection>
      <StepperRow
        title={t('reminders.form.interval')}
        subtitle={t('reminders.form.dailyCount', { count: listIntervalMinutes(schedule).length })}
        value={INTERVAL_MINUTES_OPTIONS.indexOf(intervalMinutes)}
        valueText={
          intervalMinutes % 60 === 0
            ? formatSpokenDuration(intervalMinutes)
            : t('calendar.minutesShort', { minutes: intervalMinutes })
        }
        min={0}
        max={INTERVAL_MINUTES_OPTIONS.length - 1}
        onChange={(index) =>
          onChange({ ...schedule, intervalMinutes: INTERVAL_MINUTES_OPTIONS[index] ?? intervalMinutes })
        }
      />
      {renderTimeRow(t('reminders.form.start'), 'startMinute')}
      {renderTimeRow(t('reminders.form.end'), 'endMinute')}
    </ListSection>
  );
}

function NightFields({ schedule, onChange }: ScheduleProps<ScheduleOfType<'night'>>): ReactNode {
  const { t } = useLocale();
  return (
    <ListSection title={t('reminders.form.when')}>
      <StepperRow
        title={t('reminders.form.nightLead')}
        value={schedule.leadMinutes}
        valueText={
          schedule.leadMinutes === 0
            ? t('reminders.form.noLead')
            : t('calendar.minutesShort', { minutes: schedule.leadMinutes })
        }
        min={0}
        max={MAX_REMINDER_OFFSET_MINUTES}
        step={REMINDER_OFFSET_STEP_MINUTES}
        onChange={(leadMinutes) => onChange({ ...schedule, leadMinutes })}
      />
    </ListSection>
  );
}

export function ScheduleFields({ schedule, onChange }: ScheduleProps<ReminderSchedule>): ReactNode {
  const { t } = useLocale();
  // Returning to a type restores what was entered for it.
  const [schedulesByType, setSchedulesByType] =
    useState<Record<(typeof SCHEDULE_TYPES)[number], ReminderSchedule>>(DEFAULT_SCHEDULES);
  if (schedule.type === 'night') return <NightFields schedule={schedule} onChange={onChange} />;
  return (
    <View style={styles.fields}>
      <SectionTitle title={t('reminders.form.when')} />
      <SegmentedControl
        label={t('reminders.form.when')}
        options={SCHEDULE_TYPES.map((type) => ({ value: type, label: t(`reminders.form.types.${type}`) }))}
        value={schedule.type}
        onChange={(type) => {
          if (type === schedule.type) return;
          setSchedulesByType({ ...schedulesByType, [schedule.type]: schedule });
          onChange(schedulesByType[type]);
        }}
      />
      {schedule.type === 'time' && <TimeFields schedule={schedule} onChange={onChange} />}
      {schedule.type === 'interval' && <IntervalFields schedule={schedule} onChange={onChange} />}
      {schedule.type === 'prayer' && <PrayerScheduleFields schedule={schedule} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 8 } });
