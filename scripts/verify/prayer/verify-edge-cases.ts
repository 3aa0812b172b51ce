import { addCivilDays } from '../../../app/src/domain/calendar/civil-date';
import { getCivilDate } from '../../../app/src/domain/calendar/local-time';
import { createPrayerCalculator } from '../../../app/src/domain/prayer/calculate-prayer-times';
import { getNightTimes, type NightTimes } from '../../../app/src/domain/prayer/night-times';
import { getPrayerPeriod } from '../../../app/src/domain/prayer/prayer-period';
import {
  getDefaultPrayerSettings,
  type PrayerSettings,
} from '../../../app/src/domain/prayer/prayer-settings';
import {
  PRAYER_TIME_NAMES,
  type PrayerLocation,
  type PrayerTimeName,
} from '../../../app/src/domain/prayer/prayer-times';
import { readReferenceJson } from '../read-reference';
import { calculateErrorMinutes } from './reference-timetables';
import { compareQibla, type ExpectedQibla } from './verify-qibla';

type TimeName = PrayerTimeName | keyof NightTimes;

interface EdgeCase {
  id: string;
  input: PrayerLocation & Partial<PrayerSettings> & { date?: string; now?: string; deviceTimeZone?: string };
  expected: ExpectedQibla | { times?: Partial<Record<TimeName, string>>; nextPrayer?: string };
  toleranceMinutes: number;
}

function compareEdgeCase({ input, expected, toleranceMinutes }: EdgeCase): string[] {
  if ('distanceKm' in expected) return compareQibla(input, expected);

  process.env.TZ = input.deviceTimeZone ?? 'UTC';
  const defaults = getDefaultPrayerSettings('');
  const calculateTimes = createPrayerCalculator(input, {
    ...defaults,
    ...input,
    offsets: { ...defaults.offsets, ...input.offsets },
  });
  const now = new Date(input.now ?? `${input.date}T12:00:00Z`);
  const date = input.date ?? getCivilDate(now, input.timeZone);
  const period = getPrayerPeriod(now, input.timeZone, calculateTimes);
  const actualTimes = {
    ...calculateTimes(expected.nextPrayer ? period.next.date : date),
    ...getNightTimes(period.previous.date, calculateTimes),
  };

  const failures: string[] = [];
  for (const [name, dateAndTime] of Object.entries(expected.times ?? {})) {
    const errorMinutes = calculateErrorMinutes(
      actualTimes[name as TimeName],
      dateAndTime.slice(0, 10),
      dateAndTime.slice(11),
      input.timeZone,
    );
    if (!(Math.abs(errorMinutes) <= toleranceMinutes)) failures.push(`${name} errorMinutes=${errorMinutes}`);
  }
  if (expected.nextPrayer && expected.nextPrayer !== period.next.name)
    failures.push(`nextPrayer=${period.next.name}`);

  const sequence = [
    ...PRAYER_TIME_NAMES.map((name) => calculateTimes(date)[name]),
    calculateTimes(addCivilDays(date, 1)).fajr,
  ];
  if (!sequence.slice(1).every((time, index) => Number(time) > Number(sequence[index])))
    failures.push('times are not ordered');
  return failures;
}

export function verifyEdgeCases(): string[] {
  const edgeCases = readReferenceJson<EdgeCase[]>('prayer-edge-cases.json');
  console.log(`edge-cases: ${edgeCases.length}`);
  return edgeCases.flatMap((edgeCase) =>
    compareEdgeCase(edgeCase).map((failure) => `${edgeCase.id}: ${failure}`),
  );
}
