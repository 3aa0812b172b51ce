import { getMonthRange } from '../../../app/src/domain/calendar/calendar-month';
import { toHijriDate } from '../../../app/src/domain/calendar/hijri';
import { readReferenceJson } from '../read-reference';

interface ReferenceMonth {
  year: number;
  month: number;
  gregorian: string;
  dayCount: number;
}

export function verifyHijriMonths(): string[] {
  const { months } = readReferenceJson<{ months: ReferenceMonth[] }>('hijri-month-starts.json');
  console.log(`hijri-months: ${months.length}`);
  return months.flatMap(({ year, month, ...expected }) => {
    const { startDate, dayCount } = getMonthRange({ calendar: 'hijri', year, month }, 0);
    const firstDay = toHijriDate(expected.gregorian, 0);
    const isCorrect =
      startDate === expected.gregorian &&
      dayCount === expected.dayCount &&
      firstDay.month === month &&
      firstDay.day === 1;
    return isCorrect ? [] : [`${year}-${month} AH: startDate=${startDate} dayCount=${dayCount}`];
  });
}
