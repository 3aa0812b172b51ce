import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { MAX_TIMETABLE_BYTES, TimetableImportError, type Grid } from './import-types';

const MAX_XML_BYTES = 2 * MAX_TIMETABLE_BYTES;

function formatTimeOfDay(milliseconds: number): string {
  const roundedTime = new Date(Math.round(milliseconds / millisecondsInSecond) * millisecondsInSecond);
  return roundedTime.toISOString().slice(11, 19).replace(/:00$/, '');
}

function formatCell(value: unknown): string {
  if (typeof value === 'number' && value > 0 && value < 1) return formatTimeOfDay(value * millisecondsInDay);
  if (!(value instanceof Date)) return String(value ?? '');
  const time = formatTimeOfDay(value.getTime());
  // A time without a date falls on the workbook's epoch, in 1899 or 1904.
  if (value.getUTCFullYear() <= 1904) return time;
  const date = value.toISOString().slice(0, 10);
  return time === '00:00' ? date : `${date} ${time}`;
}

/** read-excel-file inflates a large part in a Worker, which Hermes lacks, and without a size limit. */
function removeCompression(archive: Uint8Array): Uint8Array {
  let xmlByteCount = 0;
  const parts = unzipSync(archive, {
    filter({ name, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      if (isXml) xmlByteCount += originalSize;
      if (xmlByteCount > MAX_XML_BYTES) throw new TimetableImportError('tooLarge');
      return isXml;
    },
  });
  return zipSync(parts, { level: 0 });
}

/** Returns the rows of every sheet of an XLSX file, in order. */
export async function readWorkbookGrid(archive: Uint8Array): Promise<Grid> {
  try {
    const sheets = await readWorkbook(removeCompression(archive).slice().buffer);
    return sheets.flatMap(({ data }) => data.map((row) => row.map(formatCell)));
  } catch (cause) {
    throw cause instanceof TimetableImportError
      ? cause
      : new TimetableImportError('unsupportedFormat', { cause });
  }
}
