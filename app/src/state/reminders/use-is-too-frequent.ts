import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo } from 'react';

import { allocateSlots } from '../../domain/notifications/allocate-slots';
import { createReminder } from '../../domain/reminders/default-reminders';
import type { Reminder } from '../../domain/reminders/reminder';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { alertSeriesAtom } from '../notifications/alert-series';
import { pendingLimitAtom } from '../notifications/notification-plan';
import { createReminderSeries } from './reminder-series';

/** Returns true if the phone could not hold the schedule of an unsaved reminder beside the other alerts. */
export function useIsTooFrequent({ id, schedule, weekdays }: Reminder): boolean {
  const isTooFrequentAtom = useMemo(
    () =>
      atom((get) => {
        const draftSeries = createReminderSeries(get, {
          ...createReminder(id, { kind: 'custom' }, 0),
          schedule,
          weekdays,
        });
        if (draftSeries === null) return false;
        const seriesList = [...get(alertSeriesAtom).filter(({ key }) => key !== id), draftSeries];
        const allocation = allocateSlots(seriesList, get(pendingLimitAtom), {
          now: get(nowAtom),
          muteEnd: null,
          deviceTimeZone: get(deviceTimeZoneAtom),
        });
        return allocation.truncatedSeriesKeys.includes(id);
      }),
    [id, schedule, weekdays],
  );
  return useAtomValue(isTooFrequentAtom);
}
