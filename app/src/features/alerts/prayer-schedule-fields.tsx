import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRAYER_TIME_NAMES } from '../../domain/prayer/prayer-times';
import {
  MAX_REMINDER_OFFSET_MINUTES,
  REMINDER_OFFSET_STEP_MINUTES,
  type ScheduleOfType,
} from '../../domain/reminders/reminder';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { createStylesHook } from '../../ui/theme';

interface PrayerScheduleFieldsProps {
  schedule: ScheduleOfType<'prayer'>;
  onChange: (schedule: ScheduleOfType<'prayer'>) => void;
}

export function PrayerScheduleFields({ schedule, onChange }: PrayerScheduleFieldsProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const sign = schedule.offsetMinutes < 0 ? -1 : 1;
  const minutes = Math.abs(schedule.offsetMinutes);
  return (
    <ListSection>
      <View style={styles.reference}>
        <SegmentedControl
          label={t('reminders.form.direction')}
          options={[
            { value: -1, label: t('reminders.form.before') },
            { value: 1, label: t('reminders.form.after') },
          ]}
          value={sign}
          onChange={(newSign) => onChange({ ...schedule, offsetMinutes: newSign * minutes })}
        />
        <View role="radiogroup" aria-label={t('reminders.form.prayer')} style={styles.prayers}>
          {PRAYER_TIME_NAMES.map((prayer) => (
            <Chip
              key={prayer}
              role="radio"
              label={t(`prayer.names.${prayer}`)}
              isSelected={prayer === schedule.prayer}
              onPress={() => onChange({ ...schedule, prayer })}
              style={styles.prayer}
            />
          ))}
        </View>
      </View>
      <StepperRow
        title={t('reminders.form.offset')}
        value={minutes}
        valueText={t('calendar.minutesShort', { minutes })}
        // A notification at the prayer's own minute would interrupt the adhan.
        min={REMINDER_OFFSET_STEP_MINUTES}
        max={MAX_REMINDER_OFFSET_MINUTES}
        step={REMINDER_OFFSET_STEP_MINUTES}
        onChange={(newMinutes) => onChange({ ...schedule, offsetMinutes: sign * newMinutes })}
      />
    </ListSection>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  reference: { gap: 10, paddingVertical: 14 },
  prayers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  prayer: { flexGrow: 1, width: hasLargeText ? 'auto' : '30%', paddingHorizontal: 8 },
}));
