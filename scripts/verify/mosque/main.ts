import { findPlace, loadGeography } from '@remembrance/content/cities/find-place';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';
import { minutesInDay } from 'date-fns/constants';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { addCivilDays } from '../../../app/src/domain/calendar/civil-date';
import type { MosqueDay } from '../../../app/src/domain/mosque/mosque-day';
import { getDefaultPrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import { PRAYER_NAMES, type PrayerName } from '../../../app/src/domain/prayer/prayer-times';
import {
  TimetableImportError,
  type TimetableReading,
} from '../../../app/src/domain/timetable-import/import-types';
import { readFileGrid } from '../../../app/src/domain/timetable-import/read-file-grid';
import { readTimetable } from '../../../app/src/domain/timetable-import/read-timetable';
import { readReferenceJson, resolveReferencePath } from '../read-reference';

/** As HH:mm. */
type ExpectedTimes = Partial<Record<PrayerName, string | null>> | null;

interface Sample {
  file: string;
  iqamahFile?: string;
  latitude: number;
  longitude: number;
  timeZone: string;
  date: string;
  start: ExpectedTimes;
  iqamah: ExpectedTimes;
}

interface Outcome {
  status: 'read' | 'misread' | 'asked' | 'refused';
  details: string[];
}

/** The argument is the directory of expected.json, or the one above it. */
const DIRECTORY = existsSync(path.join(process.argv[2] ?? '', 'expected.json')) ? '.' : 'mosque-files';

async function readFile(
  fileName: string,
  { latitude, longitude, timeZone, date }: Sample,
  earlierReading?: TimetableReading,
): Promise<TimetableReading> {
  const { countryCode, elevationMeters } = findPlace(await loadGeography(nodeContentReader), {
    latitude,
    longitude,
  });
  const context = {
    location: { latitude, longitude, timeZone, countryCode, elevationMeters },
    settings: getDefaultPrayerSettings(countryCode),
    today: date,
    fileName,
    findImportedStarts: (rowDate: string) =>
      earlierReading?.rows.find((row) => row.date === rowDate)?.times.start,
  };
  const grid = await readFileGrid(readFileSync(resolveReferencePath(path.join(DIRECTORY, fileName))));
  const reading = readTimetable(grid, context);
  const suggestions = reading.questions.flatMap((question) =>
    question.kind === 'firstDate' ? question.suggestions : [],
  );
  const firstDate = suggestions.find(
    (suggestion) => suggestion <= date && date < addCivilDays(suggestion, reading.rows.length),
  );
  return firstDate === undefined ? reading : readTimetable(grid, context, { firstDate });
}

function formatMinute(minute: number | undefined): string | null {
  return minute === undefined ? null : new Date((minute + minutesInDay) * 60_000).toISOString().slice(11, 16);
}

async function verifySample(sample: Sample): Promise<Outcome> {
  const readings = [await readFile(sample.file, sample)];
  if (sample.iqamahFile) readings.push(await readFile(sample.iqamahFile, sample, readings[0]));
  const questions = readings.flatMap((reading) => reading.questions);
  if (questions.length > 0)
    return { status: 'asked', details: questions.map((question) => JSON.stringify(question)) };

  const rows = readings.flatMap((reading) => reading.rows);
  const day: MosqueDay = { start: {}, iqamah: {} };
  for (const { times } of rows.filter(
    ({ date, fault }) => date === sample.date && fault !== 'repeatedDate',
  )) {
    Object.assign(day.start, times.start);
    Object.assign(day.iqamah, times.iqamah);
  }
  const differences = (['start', 'iqamah'] as const).flatMap((kind) =>
    PRAYER_NAMES.flatMap((name) => {
      const [expected, actual] = [sample[kind]?.[name] ?? null, formatMinute(day[kind][name])];
      return expected === actual ? [] : [`${name} ${kind}: expected ${expected}, received ${actual}`];
    }),
  );
  if (differences.length > 0) return { status: 'misread', details: differences };
  const faults = rows.flatMap(({ fault }) => fault ?? []);
  const faultCounts = [...new Set(faults)].map(
    (fault) => `${faults.filter((other) => other === fault).length} ${fault}`,
  );
  return { status: 'read', details: [`${rows.length} rows`, ...faultCounts] };
}

async function main(): Promise<void> {
  const statuses: Outcome['status'][] = [];
  for (const sample of readReferenceJson<Sample[]>(path.join(DIRECTORY, 'expected.json'))) {
    const { status, details } = await verifySample(sample).catch((error: unknown): Outcome => {
      if (error instanceof TimetableImportError) return { status: 'refused', details: [error.code] };
      throw error;
    });
    console.log(`${sample.file}: ${status} (${details.join('; ')})`);
    statuses.push(status);
  }
  for (const expectedStatus of ['read', 'misread'])
    console.log(`files-${expectedStatus}: ${statuses.filter((status) => status === expectedStatus).length}`);
  if (statuses.includes('misread')) process.exitCode = 1;
}

void main();
