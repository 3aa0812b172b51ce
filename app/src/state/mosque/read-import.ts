import { atom, type Getter } from 'jotai/vanilla';

import type { UserLocation } from '../../domain/location/user-location';
import { findTimetableDay } from '../../domain/mosque/stored-timetable';
import { applyAnswers, createDraft, type ImportDraft } from '../../domain/timetable-import/import-draft';
import {
  MAX_TIMETABLE_BYTES,
  TimetableImportError,
  type ImportAnswers,
  type ImportContext,
  type ImportErrorCode,
} from '../../domain/timetable-import/import-types';
import { readFileGrid } from '../../domain/timetable-import/read-file-grid';
import { readTextGrid } from '../../domain/timetable-import/read-text-grid';
import { servicesAtom } from '../core/services';
import { todayAtom } from '../prayer/today';
import { prayerSettingsAtom } from '../settings/settings';
import { mosqueAtom } from './mosque';

export type ImportFailure = ImportErrorCode | 'unreadable';

/** Has neither field when the user cancels the file picker. */
export interface ImportResult {
  draft?: ImportDraft;
  failure?: ImportFailure;
}

function createContext(get: Getter, location: UserLocation, fileName: string): ImportContext {
  const { timetable } = get(mosqueAtom);
  return {
    location,
    fileName,
    settings: get(prayerSettingsAtom),
    today: get(todayAtom),
    findImportedStarts: (date) => findTimetableDay(timetable, date)?.start,
  };
}

async function catchFailure(
  get: Getter,
  readDraft: () => ImportDraft | Promise<ImportDraft | undefined>,
): Promise<ImportResult> {
  try {
    return { draft: await readDraft() };
  } catch (error) {
    const { logger } = get(servicesAtom);
    if (error instanceof TimetableImportError) {
      logger.logWarning('The timetable was refused', error);
      return { failure: error.code };
    }
    logger.logError('Reading the timetable failed', error);
    return { failure: 'unreadable' };
  }
}

export const readTimetableFileAtom = atom(null, (get, _set, location: UserLocation) =>
  catchFailure(get, async () => {
    const file = await get(servicesAtom).backupFiles.pickFile();
    if (file === null) return undefined;
    if (file.byteCount > MAX_TIMETABLE_BYTES) throw new TimetableImportError('tooLarge');
    return createDraft(await readFileGrid(await file.readBytes()), createContext(get, location, file.name));
  }),
);

export const readTimetableTextAtom = atom(null, (get, _set, location: UserLocation, text: string) =>
  catchFailure(get, () => createDraft(readTextGrid(text), createContext(get, location, ''))),
);

export const answerImportAtom = atom(null, (get, _set, draft: ImportDraft, answers: ImportAnswers) =>
  catchFailure(get, () => applyAnswers(draft, answers)),
);
