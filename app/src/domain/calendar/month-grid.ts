import { daysInWeek } from 'date-fns/constants';

import { addCivilDays, getWeekday, type CivilDate } from './civil-date';

/** Returns the seven weekdays from `firstWeekday`. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: daysInWeek }, (_, columnIndex) => (firstWeekday + columnIndex) % daysInWeek);
}

/** Returns the weeks of a month as rows of seven cells. A cell outside the month is null. */
export function createMonthGrid(
  { startDate, dayCount }: { startDate: CivilDate; dayCount: number },
  firstWeekday: number,
): (CivilDate | null)[][] {
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(startDate));
  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / daysInWeek) }, (_row, rowIndex) =>
    Array.from({ length: daysInWeek }, (_cell, columnIndex) => {
      const dayIndex = rowIndex * daysInWeek + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCivilDays(startDate, dayIndex) : null;
    }),
  );
}
