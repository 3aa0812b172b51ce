import { AngleFromSun, Body, Equator, Horizon, Observer, SearchRiseSet } from 'astronomy-engine';

import {
  MAX_MONTH_DAY_COUNT,
  MILLISECONDS_IN_DAY,
  MIN_MONTH_DAY_COUNT,
  expandMonthRun,
  toMonthIndex,
  type MonthRun,
} from '../../src/hijri/month-run';
import type { VisibilityCriterion } from './criteria';

const FIRST_MONTH = { year: 1443, month: 1 };
/** The UTC date of the new moon before FIRST_MONTH. */
const FIRST_CONJUNCTION_DATE = '2021-08-08';
/** Its start is the end of 1470 AH. */
const LAST_MONTH = { year: 1471, month: 1 };

function isCrescentVisible(
  epochDay: number,
  { minAltitude, minElongation, sites }: VisibilityCriterion,
): boolean {
  return Object.values(sites).some(([latitude, longitude]) => {
    const observer = new Observer(latitude, longitude, 0);
    const meanNoon = new Date((epochDay + 0.5 - longitude / 360) * MILLISECONDS_IN_DAY);
    const sunset = SearchRiseSet(Body.Sun, observer, -1, meanNoon, 0.5);
    if (sunset === null) throw new RangeError(`No sunset at latitude ${latitude} on epochDay ${epochDay}`);
    const { ra, dec } = Equator(Body.Moon, sunset, observer, true, true);
    return (
      Horizon(sunset, observer, ra, dec, 'normal').altitude >= minAltitude &&
      AngleFromSun(Body.Moon, sunset) >= minElongation
    );
  });
}

function findFirstMonthStart(criterion: VisibilityCriterion): number {
  let epochDay = Date.parse(FIRST_CONJUNCTION_DATE) / MILLISECONDS_IN_DAY;
  while (!isCrescentVisible(epochDay, criterion)) epochDay++;
  return epochDay + 1;
}

/** A month ends after 29 days if the crescent is visible at the sunset of its 29th, and otherwise after 30. */
function predictNextStart(monthStart: number, criterion: VisibilityCriterion): number {
  const isVisible = isCrescentVisible(monthStart + MIN_MONTH_DAY_COUNT - 1, criterion);
  return monthStart + (isVisible ? MIN_MONTH_DAY_COUNT : MAX_MONTH_DAY_COUNT);
}

/** Returns the months from 1443 to 1470 AH. A start in `publishedRuns` overrides `criterion`. */
export function calculateMonths(criterion: VisibilityCriterion, publishedRuns: MonthRun[]): MonthRun {
  const publishedStarts = new Map(publishedRuns.flatMap((run) => [...expandMonthRun(run)]));
  const firstStart = findFirstMonthStart(criterion);
  const dayCounts: number[] = [];
  let previousStart = firstStart;
  for (let monthIndex = toMonthIndex(FIRST_MONTH) + 1; monthIndex <= toMonthIndex(LAST_MONTH); monthIndex++) {
    const start = publishedStarts.get(monthIndex) ?? predictNextStart(previousStart, criterion);
    const dayCount = start - previousStart;
    if (dayCount < MIN_MONTH_DAY_COUNT || dayCount > MAX_MONTH_DAY_COUNT) {
      throw new RangeError(
        `The month before monthIndex ${monthIndex} has ${dayCount} days; add its published start`,
      );
    }
    dayCounts.push(dayCount);
    previousStart = start;
  }
  const startDate = new Date(firstStart * MILLISECONDS_IN_DAY).toISOString().slice(0, 10);
  return { ...FIRST_MONTH, startDate, dayCounts };
}
