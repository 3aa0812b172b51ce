import type { StateModule } from '../core/state-module';
import { fastReminderSeriesAtom } from './fast-reminders';
import { interruptedFastDatesAtom } from './interrupted-fasts';
import { journalPauseAtom } from './journal-pause';
import { journalMonths } from './journal-records';
import { journalSettingsAtom } from './journal-settings';
import { prayerBalancesAtom, startingFastCountAtom } from './make-up';
import { owedFastOriginsAtom } from './owed-fast-origins';
import { storedPlannedFastsAtom } from './planned-fasts';
import { prayedAction } from './prayer-log';
import { countedPagesAtom } from './record-activity';

export const journalModule: StateModule = {
  storedDefinitions: [
    journalSettingsAtom.definition,
    journalMonths.definition,
    journalPauseAtom.definition,
    interruptedFastDatesAtom.definition,
    countedPagesAtom.definition,
    prayerBalancesAtom.definition,
    startingFastCountAtom.definition,
    owedFastOriginsAtom.definition,
    storedPlannedFastsAtom.definition,
  ],
  alertSeriesAtom: fastReminderSeriesAtom,
  notificationActions: [prayedAction],
};
