import type { ItemKind, ReminderTarget } from '../domain/reminders/reminder';

export type AlertRoutes = {
  Reminders: undefined;
  /** Edits `reminderId`, or creates a reminder that opens `target`. */
  ReminderForm: { reminderId?: string; target?: ReminderTarget } | undefined;
  ReminderTarget: { kind: ItemKind; categoryId?: string } | undefined;
  AdhanSettings: undefined;
  Adhan: { prayer: string; timestamp: string };
  AlertStatus: undefined;
};
