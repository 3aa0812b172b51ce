import { sortBy } from '../collections/sort-by';
import { calculateMean, calculateMedian, calculateShare } from '../math/statistics';
import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer/prayer-times';
import type { HeaderHints, HeaderLabel } from './header-hints';
import { isInRange } from './reference-day';
import { listTimes, type SampleRow, type SampleTime } from './sample-rows';

/** Below a half, so that a year's table that ignores summer time still matches. */
const MIN_IN_RANGE_SHARE = 0.35;
/** A header is believed if the values are this near to its prayer's range. The row check then names them. */
const HEADER_TOLERANCE_MINUTES = 25;
/** Two prayers whose costs differ by less are both possible. */
const MIN_COST_DIFFERENCE = 3;

/** A column whose values belong to the prayer `name`, as its start or its iqamah. */
export interface MatchedColumn {
  index: number;
  name: PrayerTimeName;
  label?: HeaderLabel;
  /** True if the header names the prayer. */
  isNamed: boolean;
  isAdhan: boolean;
  times: SampleTime[];
  /** The median of the minutes after the calculated time. */
  offset: number;
  /** True if the times are set by a clock and not by the sun: nearly all are multiples of five minutes. */
  isRounded: boolean;
  isCertain: boolean;
}

function calculateOffsetCost(offsets: number[]): number {
  const offset = calculateMedian(offsets);
  const spread = calculateMean(offsets.map((value) => Math.min(Math.abs(value - offset), 20)));
  return 2 * spread + Math.abs(offset) / 4;
}

/** Low for values that are near the calculated times and change with them. */
function calculateCost(times: SampleTime[], name: PrayerTimeName): number {
  const cost = calculateOffsetCost(times.map(({ minute, reference }) => minute - reference.times[name]));
  if (name !== 'asr') return cost;
  return Math.min(
    cost,
    calculateOffsetCost(times.map(({ minute, reference }) => minute - reference.hanafiAsr)),
  );
}

/** Returns null if the values fit no prayer. */
export function matchColumn(samples: SampleRow[], index: number, hints: HeaderHints): MatchedColumn | null {
  const fits = PRAYER_TIME_NAMES.flatMap((name) => {
    const times = listTimes(samples, index, name);
    const tolerance = name === hints.name ? HEADER_TOLERANCE_MINUTES : 0;
    const share = calculateShare(times, ({ minute, reference }) =>
      isInRange(minute, reference.ranges[name], tolerance),
    );
    return share < MIN_IN_RANGE_SHARE
      ? []
      : [{ name, times, cost: calculateCost(times, name) + 60 * (1 - share) }];
  });
  const [bestFit, secondFit] = sortBy(fits, ({ name, cost }) => (name === hints.name ? -1 : cost));
  if (bestFit === undefined) return null;

  const { name, times, cost } = bestFit;
  const isRounded = times.length >= 5 && calculateShare(times, ({ minute }) => minute % 5 === 0) >= 0.75;
  // A rounded time deviates from the calculated time, so its cost is less reliable.
  const isAmbiguous =
    secondFit !== undefined && secondFit.cost - cost < MIN_COST_DIFFERENCE * (isRounded ? 10 : 1);
  return {
    index,
    name,
    label: hints.label,
    isNamed: hints.name === name,
    isAdhan: hints.isAdhan,
    times,
    offset: calculateMedian(times.map(({ minute, reference }) => minute - reference.times[name])),
    isRounded,
    isCertain: hints.name === undefined ? !isAmbiguous : hints.name === name,
  };
}
