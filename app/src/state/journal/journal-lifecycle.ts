import { atom } from 'jotai/vanilla';

import { interruptedFastDatesAtom } from './interrupted-fasts';
import { resumeJournalAtom } from './journal-pause';
import { journalMonths } from './journal-records';
import { updateJournalSettingsAtom } from './journal-settings';
import { prayerBalancesAtom, startingFastCountAtom } from './make-up';
import { owedFastOriginsAtom } from './owed-fast-origins';
import { storedPlannedFastsAtom } from './planned-fasts';
import { countedPagesAtom } from './record-activity';

/** Keeps the records. It ends a pause, whose mute could otherwise not be ended from the journal. */
export const setJournalEnabledAtom = atom(null, (_get, set, isEnabled: boolean) => {
  set(resumeJournalAtom);
  set(updateJournalSettingsAtom, { isEnabled });
});

/** Erases every record, balance and plan, and keeps the settings. */
export const eraseJournalAtom = atom(null, (get, set) => {
  set(resumeJournalAtom);
  for (const monthId of get(journalMonths.idsAtom)) set(journalMonths.getRecordAtom(monthId), undefined);
  set(interruptedFastDatesAtom, []);
  set(countedPagesAtom, null);
  set(prayerBalancesAtom, {});
  set(startingFastCountAtom, 0);
  set(owedFastOriginsAtom, []);
  set(storedPlannedFastsAtom, []);
  set(updateJournalSettingsAtom, { hasLogged: false });
});
