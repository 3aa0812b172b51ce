import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { REMINDER_SOUND_IDS } from '../../domain/alerts/tones';
import { isBuiltInReminder } from '../../domain/reminders/default-reminders';
import {
  MAX_REMINDER_NAME_LENGTH,
  type Reminder,
  type ReminderErrors,
} from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { pendingLimitAtom } from '../../state/notifications/notification-plan';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { useIsTooFrequent } from '../../state/reminders/use-is-too-frequent';
import { useLocale } from '../../state/settings/locale';
import { TextField } from '../../ui/controls/text-field';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Text } from '../../ui/text/text';
import { BuiltInReminderHeader } from './built-in-reminder-header';
import { getTargetIcon } from './reminder-icons';
import { ScheduleFields } from './schedule-fields';
import { ToneRow } from './sound-row';
import { useFormatNextOccurrence } from './use-format-next-occurrence';
import { WeekdayPicker } from './weekday-picker';

interface ReminderFieldsProps {
  reminder: Reminder;
  errors: ReminderErrors;
  onChange: (changes: Partial<Reminder>) => void;
}

function FieldNote({ text, isError }: { text: string; isError?: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      role={isError ? 'alert' : undefined}
      color={isError ? 'error' : 'textSecondary'}
      style={styles.note}
    >
      {text}
    </Text>
  );
}

export function ReminderFields({ reminder, errors, onChange }: ReminderFieldsProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const targetTitle = useTargetDescription(reminder.target)?.title ?? t('reminders.deletedTarget');
  const formatNextOccurrence = useFormatNextOccurrence();
  const nextOccurrenceText = formatNextOccurrence(reminder);
  const isTooFrequent = useIsTooFrequent(reminder);
  const pendingLimit = useAtomValue(pendingLimitAtom);
  const isBuiltIn = isBuiltInReminder(reminder.id);
  const isCustom = reminder.target.kind === 'custom';
  const enabledRow = (
    <SwitchRow
      title={t('reminders.form.enabled')}
      value={reminder.isEnabled}
      onChange={(isEnabled) => onChange({ isEnabled })}
    />
  );
  return (
    <>
      {isBuiltIn && <BuiltInReminderHeader reminder={reminder} title={targetTitle} />}
      {/* A built-in reminder starts off, so its switch must be visible without scrolling. */}
      {isBuiltIn && <ListSection>{enabledRow}</ListSection>}
      <TextField
        label={t('reminders.form.name')}
        placeholder={t(isCustom ? 'reminders.form.nameExample' : 'reminders.form.nameOptional')}
        value={reminder.name}
        error={errors.name && t(`reminders.errors.${errors.name}`, { max: MAX_REMINDER_NAME_LENGTH })}
        enterKeyHint="done"
        onChangeText={(name) => onChange({ name })}
      />
      {!isBuiltIn && (
        <ListSection title={t('reminders.form.target')}>
          <ListRow
            icon={getTargetIcon(reminder.target)}
            title={targetTitle}
            onPress={() => navigation.navigate('ReminderTarget')}
          />
        </ListSection>
      )}

      <ScheduleFields schedule={reminder.schedule} onChange={(schedule) => onChange({ schedule })} />
      {errors.schedule && <FieldNote isError text={t(`reminders.errors.${errors.schedule}`)} />}
      {nextOccurrenceText !== null && <FieldNote text={nextOccurrenceText} />}
      {isTooFrequent && (
        <Banner
          title={t('reminders.form.tooFrequentTitle')}
          message={t('reminders.form.tooFrequentMessage', { limit: pendingLimit })}
        />
      )}

      <WeekdayPicker weekdays={reminder.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
      {errors.weekdays && <FieldNote isError text={t(`reminders.errors.${errors.weekdays}`)} />}
      {reminder.schedule.type === 'night' && <FieldNote text={t('reminders.form.nightDaysHint')} />}

      <ListSection>
        <ToneRow
          title={t('alerts.sound')}
          soundIds={REMINDER_SOUND_IDS}
          value={reminder.soundId}
          onChange={(soundId) => onChange({ soundId })}
        />
        {!isBuiltIn && enabledRow}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4, marginTop: -5 } });
