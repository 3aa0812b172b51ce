import type { ReminderTarget } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';

/** Returns a function that passes a target back to the reminder form. */
export function useSelectTarget(): (target: ReminderTarget) => void {
  const navigation = useRootNavigation();
  return (target) => navigation.popTo('ReminderForm', { target }, { merge: true });
}
