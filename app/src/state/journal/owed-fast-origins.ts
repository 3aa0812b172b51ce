import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { FastStatus } from '../../domain/journal/journal-day';
import {
  isAnnouncedOutsideRamadan,
  owedFastOriginSchema,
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

/** Stores the origin of `date` if its new status `fast` is "owed", and removes it otherwise. */
export const updateOwedFastOriginAtom = atom(
  null,
  (get, set, date: CivilDate, fast: FastStatus | undefined) => {
    const { hijriCalendarId, hijriOffset } = get(prayerSettingsAtom);
    const origin = {
      date,
      hijriCalendarId,
      hijriOffset,
      countryCode: get(locationAtom)?.countryCode ?? null,
    };
    const otherOrigins = get(owedFastOriginsAtom).filter((otherOrigin) => otherOrigin.date !== date);
    set(owedFastOriginsAtom, fast === 'owed' ? [...otherOrigins, origin] : otherOrigins);
  },
);

/** The dates marked as not fasted that turned out not to be in Ramadan. A date without an origin is never one. */
export const exemptFastDatesAtom = atom((get) =>
  get(owedFastOriginsAtom)
    .filter((origin) => isAnnouncedOutsideRamadan(origin, get(prayerSettingsAtom)))
    .map(({ date }) => date),
);
