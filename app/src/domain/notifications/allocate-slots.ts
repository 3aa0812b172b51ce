import { millisecondsInDay } from 'date-fns/constants';

import {
  isUrgentSeries,
  listSeriesOccurrences,
  type AlertOccurrence,
  type AlertSeries,
} from './alert-series';
import { getAudibleStart, splitByTriggerType, type MuteContext } from './mute';
import type { RepeatingTrigger } from './notification-request';
import { listRepeatingTriggers, sortByTime } from './recurrence';

/** Two for the notices about the end of the schedule, and one for a test alert. */
const RESERVED_SLOT_COUNT = 3;
const URGENT_DAY_COUNT = 5;
const MIN_COVERAGE_DAY_COUNT = 2;
/** Fills the limit of iOS for most users, which saves calculating the times of MAX_DAY_COUNT days. */
const SHORT_DAY_COUNT = 14;
export const MAX_DAY_COUNT = 100;
/** The alerts of a mute that need a larger share of the slots are left out, instead of arriving without sound. */
const MAX_MUTED_SLOT_SHARE = 0.25;

interface RepeatingSeries {
  series: AlertSeries;
  triggers: RepeatingTrigger[];
}

interface AllocationContext extends MuteContext {
  slotCount: number;
}

export interface SlotAllocation {
  repeating: RepeatingSeries[];
  /** The occurrences that get a date trigger, in ascending order. */
  included: AlertOccurrence[];
  /** The earliest audible occurrence that gets no slot. */
  firstExcluded: AlertOccurrence | undefined;
  /** True if a recurring series has date triggers, which run out. */
  hasEnd: boolean;
  /** The series that do not fit: a clock series that cannot repeat, or another that ends within 2 days. */
  truncatedSeriesKeys: string[];
}

function countDaysBetween(start: Date, end: Date): number {
  return (end.getTime() - start.getTime()) / millisecondsInDay;
}

/** Returns the audible occurrences until `dayCount` days after the mute, or after now, in ascending order. */
function listAudibleOccurrences(
  seriesList: AlertSeries[],
  dayCount: number,
  context: AllocationContext,
): AlertOccurrence[] {
  const { now, muteEnd, deviceTimeZone, slotCount } = context;
  const occurrences = seriesList.flatMap((series) => {
    const start = getAudibleStart(series, context);
    const mutedDayCount = Math.min(countDaysBetween(start, muteEnd ?? now), MAX_DAY_COUNT);
    const range = { now: start, dayCount: mutedDayCount + dayCount, maxCount: slotCount + 1, deviceTimeZone };
    return listSeriesOccurrences(series, range);
  });
  return sortByTime(occurrences);
}

/** Returns the muted occurrences to deliver without sound: all if they are few, else only the adhans, else none. */
function listMutedOccurrences(seriesList: AlertSeries[], context: AllocationContext): AlertOccurrence[] {
  const { now, muteEnd, deviceTimeZone, slotCount } = context;
  if (muteEnd === null) return [];
  const maxCount = Math.floor(slotCount * MAX_MUTED_SLOT_SHARE);
  const occurrences = seriesList.flatMap((series) => {
    const dayCount = Math.min(countDaysBetween(now, getAudibleStart(series, context)), MAX_DAY_COUNT);
    return listSeriesOccurrences(series, { now, dayCount, maxCount: maxCount + 1, deviceTimeZone });
  });
  const urgentOccurrences = occurrences.filter(({ series }) => isUrgentSeries(series));
  return [occurrences, urgentOccurrences].find(({ length }) => length <= maxCount) ?? [];
}

/** Returns the `occurrences` that are within the first `dayCount` audible days of their series. */
function selectFirstDays(
  occurrences: AlertOccurrence[],
  dayCount: number,
  context: MuteContext,
): AlertOccurrence[] {
  return occurrences.filter(
    ({ series, time }) => countDaysBetween(getAudibleStart(series, context), time) <= dayCount,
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

/** Returns the ascending `audible` occurrences that take precedence, in their order of precedence. */
function listPriorityOccurrences(audible: AlertOccurrence[], context: MuteContext): AlertOccurrence[] {
  const firstDays = selectFirstDays(audible, URGENT_DAY_COUNT, context);
  const firstBySeries = new Map<AlertSeries, AlertOccurrence>();
  for (const occurrence of audible) {
    if (!firstBySeries.has(occurrence.series)) firstBySeries.set(occurrence.series, occurrence);
  }
  return [
    ...firstDays.filter(({ series }) => isUrgentSeries(series)),
    ...firstBySeries.values(),
    ...firstDays,
  ];
}

/**
 * Fills `pendingLimit` in this order: 5 audible days of adhans and alarms; clock series as repeating triggers; the
 * next audible occurrence of each other series; 5 audible days of those; everything else by soonest.
 */
export function allocateSlots(
  seriesList: AlertSeries[],
  pendingLimit: number,
  { now, deviceTimeZone, muteEnd }: MuteContext,
): SlotAllocation {
  const slotCount = pendingLimit - RESERVED_SLOT_COUNT;
  const context = { now, deviceTimeZone, muteEnd, slotCount };
  const urgent = listAudibleOccurrences(seriesList.filter(isUrgentSeries), URGENT_DAY_COUNT, context);
  const urgentCount = selectFirstDays(urgent, URGENT_DAY_COUNT, context).length;

  const { repeatable, dated } = splitByTriggerType(seriesList, context);
  const repeating = selectRepeatingSeries(repeatable, slotCount - urgentCount);
  const unrepeated = repeatable.filter((series) => !repeating.some((entry) => entry.series === series));

  const datedSeries = [...dated, ...unrepeated];
  const datedSlotCount = slotCount - repeating.flatMap(({ triggers }) => triggers).length;
  let audible = listAudibleOccurrences(datedSeries, SHORT_DAY_COUNT, context);
  if (audible.length <= datedSlotCount) audible = listAudibleOccurrences(datedSeries, MAX_DAY_COUNT, context);

  const candidates = sortByTime([...listMutedOccurrences(dated, context), ...audible]);
  const ranked = [...new Set([...listPriorityOccurrences(audible, context), ...candidates])];
  const selected = new Set(ranked.slice(0, datedSlotCount));
  const excluded = audible.filter((occurrence) => !selected.has(occurrence));
  const endingSeries = selectFirstDays(excluded, MIN_COVERAGE_DAY_COUNT, context).map(({ series }) => series);
  return {
    repeating,
    included: candidates.filter((occurrence) => selected.has(occurrence)),
    firstExcluded: excluded[0],
    hasEnd: datedSeries.some(({ recurrence }) => recurrence.type !== 'once'),
    truncatedSeriesKeys: [...new Set([...unrepeated, ...endingSeries].map(({ key }) => key))],
  };
}
