import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { FAST_REMINDERS } from '../../domain/journal/journal-settings';
import { fastRemindersAtom, setFastReminderAtom } from '../../state/journal/fast-reminders';
import { plannedFastsAtom } from '../../state/journal/planned-fasts';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { FastPlanner } from './fast-planner';
import { JournalGate } from './journal-gate';

/** `permissionBanner` is shown while a plan or a reminder needs notifications. */
export function FastPlanScreen({ permissionBanner }: { permissionBanner: ReactNode }): ReactNode {
  const { t } = useLocale();
  const plans = useAtomValue(plannedFastsAtom);
  const reminders = useAtomValue(fastRemindersAtom);
  const setReminder = useSetAtom(setFastReminderAtom);
  return (
    <Screen>
      <ScreenHeader title={t('journal.fasts.plan')} />
      <JournalGate>
        <FastPlanner />
        {plans.length > 0 && permissionBanner}
        <ListSection title={t('journal.fasts.reminders')}>
          {FAST_REMINDERS.map((reminder) => (
            <SwitchRow
              key={reminder}
              title={t(`journal.fasts.reminderDays.${reminder}`)}
              value={reminders.includes(reminder)}
              onChange={(isEnabled) => setReminder(reminder, isEnabled)}
            />
          ))}
        </ListSection>
        {plans.length === 0 && reminders.length > 0 && permissionBanner}
      </JournalGate>
    </Screen>
  );
}
