import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { FastStatus } from '../../domain/journal/journal-day';
import {
  applyAnswer,
  owedFastOriginSchema,
  type MonthStartAnswer,
  type OwedFastOrigin,
} from '../../domain/journal/owed-fast-origin';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { locationAtom } from '../location/location';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const owedFastOriginsAtom = createStoredAtom<OwedFastOrigin[]>({
  key: 'journalOwedFastOrigins',
  version: 1,
  schema: v.array(owedFastOriginSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: (local, remote, base) => mergeListsById(local, remote, ({ date }) => date, base),
});

const currentOriginAtom = atom((get) => ({
  hijriCalendarId: get(prayerSettingsAtom).hijriCalendarId,
  countryCode: get(locationAtom)?.countryCode ?? null,
}));

/** Stores the origin of `date` if its new status `fast` is "owed", and removes it otherwise. */
export const updateOwedFastOriginAtom = atom(
  null,
  (get, set, date: CivilDate, fast: FastStatus | undefined) => {
    const origin = { date, ...get(currentOriginAtom), isExempt: false };
    const otherOrigins = get(owedFastOriginsAtom).filter((otherOrigin) => otherOrigin.date !== date);
    set(owedFastOriginsAtom, fast === 'owed' ? [...otherOrigins, origin] : otherOrigins);
  },
);

/** Applies `answer` only to the marks of the current calendar and country: an Eid here can be Ramadan elsewhere. */
export const updateFastExemptionsAtom = atom(null, (get, set, answer: MonthStartAnswer) => {
  const { hijriCalendarId, countryCode } = get(currentOriginAtom);
  const isLocal = (origin: OwedFastOrigin): boolean =>
    origin.hijriCalendarId === hijriCalendarId && origin.countryCode === countryCode;
  const origins = get(owedFastOriginsAtom);
  if (!origins.some(isLocal)) return;
  set(
    owedFastOriginsAtom,
    origins.map((origin) => (isLocal(origin) ? applyAnswer(origin, answer) : origin)),
  );
});

/** The dates marked as not fasted that turned out not to be in Ramadan. A date without an origin is never one. */
export const exemptFastDatesAtom = atom((get) =>
  get(owedFastOriginsAtom)
    .filter(({ isExempt }) => isExempt)
    .map(({ date }) => date),
);
