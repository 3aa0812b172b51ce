import { MAX_TIMETABLE_BYTES, TimetableImportError, type Grid } from './import-types';
import { readTextGrid } from './read-text-grid';
import { readWorkbookGrid } from './read-workbook-grid';

/** PNG, JPEG, GIF, WebP and HEIC. */
const PICTURE_SIGNATURE = /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp)/;

/** Reads a CSV, TSV or XLSX file by its contents, whatever its name. */
export async function readFileGrid(bytes: Uint8Array): Promise<Grid> {
  if (bytes.length > MAX_TIMETABLE_BYTES) throw new TimetableImportError('tooLarge');
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  if (signature.startsWith('PK\x03\x04')) return readWorkbookGrid(bytes);
  if (signature.startsWith('%PDF')) throw new TimetableImportError('pdf');
  if (PICTURE_SIGNATURE.test(signature)) throw new TimetableImportError('picture');
  if (bytes.includes(0)) throw new TimetableImportError('unsupportedFormat');
  return readTextGrid(new TextDecoder().decode(bytes));
}
