import { millisecondsInDay } from 'date-fns/constants';

import { isUrgentSeries, sortByTime, type AlertOccurrence, type AlertSeries } from './alert-series';
import type { RepeatingTrigger } from './notification-request';
import { listOccurrences, listRepeatingTriggers, type OccurrenceRange } from './recurrence';

/** One for the final notice and one for a test alert. */
const RESERVED_SLOT_COUNT = 2;
const URGENT_DAY_COUNT = 5;
const MIN_COVERAGE_DAY_COUNT = 2;
/** Fills the limit of iOS for most users, which saves calculating the times of MAX_DAY_COUNT days. */
const SHORT_DAY_COUNT = 14;
export const MAX_DAY_COUNT = 100;

interface RepeatingSeries {
  series: AlertSeries;
  triggers: RepeatingTrigger[];
}

export interface SlotAllocation {
  repeating: RepeatingSeries[];
  /** The occurrences that get a date trigger, in ascending order. */
  included: AlertOccurrence[];
  /** The earliest occurrences that get no slot, in ascending order. */
  excluded: AlertOccurrence[];
}

function listAllOccurrences(seriesList: AlertSeries[], range: OccurrenceRange): AlertOccurrence[] {
  return sortByTime(
    seriesList.flatMap((series) =>
      listOccurrences(series.recurrence, range).map((time) => ({ series, time })),
    ),
  );
}

/** Returns the clock series whose triggers all fit in `slotCount`, those needing the fewest first. */
function selectRepeatingSeries(seriesList: AlertSeries[], slotCount: number): RepeatingSeries[] {
  const candidates = seriesList
    .flatMap((series) =>
      series.recurrence.type === 'clock'
        ? [{ series, triggers: listRepeatingTriggers(series.recurrence) }]
        : [],
    )
    .sort((first, second) => first.triggers.length - second.triggers.length);
  let triggerCount = 0;
  return candidates.filter(({ triggers }) => {
    triggerCount += triggers.length;
    return triggerCount <= slotCount;
  });
}

/** Orders ascending `occurrences`: urgent ones of the first days, the first of each series, then the rest. */
function sortByPriority(occurrences: AlertOccurrence[], now: Date): AlertOccurrence[] {
  const urgentEndTimestamp = now.getTime() + URGENT_DAY_COUNT * millisecondsInDay;
  const urgent = occurrences.filter(
    ({ series, time }) => isUrgentSeries(series) && time.getTime() <= urgentEndTimestamp,
  );
  const firstBySeries = new Map<AlertSeries, AlertOccurrence>();
  for (const occurrence of occurrences) {
    if (!firstBySeries.has(occurrence.series)) firstBySeries.set(occurrence.series, occurrence);
  }
  return [...new Set([...urgent, ...firstBySeries.values(), ...occurrences])];
}

/**
 * Fills `pendingLimit` in this order: 5 days of adhans and alarms; clock series as repeating triggers; the next
 * occurrence of each other series; everything else by soonest.
 */
export function allocateSlots(
  seriesList: AlertSeries[],
  pendingLimit: number,
  { now, deviceTimeZone }: Pick<OccurrenceRange, 'now' | 'deviceTimeZone'>,
): SlotAllocation {
  const slotCount = pendingLimit - RESERVED_SLOT_COUNT;
  const range = { now, deviceTimeZone, maxCount: slotCount + 1 };
  const urgentCount = listAllOccurrences(seriesList.filter(isUrgentSeries), {
    ...range,
    dayCount: URGENT_DAY_COUNT,
  }).length;
  const repeating = selectRepeatingSeries(seriesList, slotCount - urgentCount);

  const datedSeries = seriesList.filter((series) => !repeating.some((entry) => entry.series === series));
  const datedSlotCount = slotCount - repeating.flatMap(({ triggers }) => triggers).length;
  let occurrences = listAllOccurrences(datedSeries, { ...range, dayCount: SHORT_DAY_COUNT });
  if (occurrences.length <= datedSlotCount) {
    occurrences = listAllOccurrences(datedSeries, { ...range, dayCount: MAX_DAY_COUNT });
  }

  const selected = new Set(sortByPriority(occurrences, now).slice(0, datedSlotCount));
  return {
    repeating,
    included: occurrences.filter((occurrence) => selected.has(occurrence)),
    excluded: occurrences.filter((occurrence) => !selected.has(occurrence)),
  };
}

/** Returns the series that do not fit: a clock series that cannot repeat, or another that ends within 2 days. */
export function listTruncatedSeriesKeys({ excluded }: SlotAllocation, now: Date): string[] {
  const minEndTimestamp = now.getTime() + MIN_COVERAGE_DAY_COUNT * millisecondsInDay;
  const truncated = excluded.filter(
    ({ series, time }) => series.recurrence.type === 'clock' || time.getTime() < minEndTimestamp,
  );
  return [...new Set(truncated.map(({ series }) => series.key))];
}
