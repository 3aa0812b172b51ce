import { atom, type Getter } from 'jotai/vanilla';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { FastStatus, JournalDay } from '../../domain/journal/journal-day';
import {
  decodeDay,
  findRow,
  getMonthId,
  getRecordMonthId,
  mergeMonthRecords,
  monthRecordSchema,
  updateMonthRecord,
} from '../../domain/journal/month-record';
import { createStoredCollection } from '../storage/stored-atoms';
import { hasLoggedAtom, isJournalEnabledAtom, updateJournalSettingsAtom } from './journal-settings';
import { updateOwedFastOriginAtom } from './owed-fast-origins';

export const journalMonths = createStoredCollection({
  key: 'journalMonths',
  version: 1,
  schema: monthRecordSchema,
  isBackedUp: true,
  getRecordId: getRecordMonthId,
  merge: mergeMonthRecords,
  emptyRecord: [],
  summary: { icon: 'calendar', getLabel: (t) => t('journal.backupLabel'), countItems: (rows) => rows.length },
});

function getFastStatus(get: Getter, date: CivilDate): FastStatus | undefined {
  const row = findRow(get(journalMonths.getRecordAtom(getMonthId(date))) ?? [], date);
  return row === undefined ? undefined : decodeDay(row).fast;
}

/** Records nothing while the journal is turned off. */
export const updateJournalDayAtom = atom(
  null,
  (get, set, date: CivilDate, changeDay: (day: JournalDay) => JournalDay) => {
    if (!get(isJournalEnabledAtom)) return;
    const oldFast = getFastStatus(get, date);
    set(journalMonths.getRecordAtom(getMonthId(date)), (record) => {
      const newRecord = updateMonthRecord(record ?? [], date, changeDay);
      return newRecord.length > 0 ? newRecord : undefined;
    });
    const newFast = getFastStatus(get, date);
    if ((oldFast === 'owed') !== (newFast === 'owed')) set(updateOwedFastOriginAtom, date, newFast);
  },
);

/** For a change that the user makes, as opposed to one that records itself. */
export const logJournalDayAtom = atom(
  null,
  (get, set, date: CivilDate, changeDay: (day: JournalDay) => JournalDay) => {
    set(updateJournalDayAtom, date, changeDay);
    if (!get(hasLoggedAtom)) set(updateJournalSettingsAtom, { hasLogged: true });
  },
);
