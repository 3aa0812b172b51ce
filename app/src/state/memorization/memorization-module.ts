import type { StateModule } from '../core/state-module';
import { memorizationSettingsAtom } from './memorization-settings';
import { memorizedSpansAtom } from './memorized';
import { revisionReminderAtom, revisionSeriesAtom } from './revision-reminder';
import { weakVersesAtom } from './weak-verses';

export const memorizationModule: StateModule = {
  storedDefinitions: [
    memorizedSpansAtom.definition,
    weakVersesAtom.definition,
    memorizationSettingsAtom.definition,
    revisionReminderAtom.definition,
  ],
  alertSeriesAtom: revisionSeriesAtom,
};
