import { getEdition } from '@remembrance/content/editions/editions';
import { atom, type Getter } from 'jotai/vanilla';
import { atomWithDefault } from 'jotai/vanilla/utils';
import * as v from 'valibot';

import { downloadSchema, type DownloadStatus } from '../../domain/downloads/download';
import { getEditionDirectory } from '../../domain/downloads/download-paths';
import { sumByteCounts } from '../../domain/recitation/reciter';
import { isRecord } from '../../domain/storage/stored-format';
import { getEditionFileId, publishedEditionSchema, type EditionFile } from '../../services/media-services';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { isOnWifiAtom } from '../downloads/wifi';
import { createStoredCollection } from '../storage/stored-atoms';
import { editionCatalogAtom } from './edition-catalog';

/**
 * The editions that can have files on the phone. A record lists the files, so that they stay usable if the server
 * drops the edition. Its `status` is null unless a download of all files is unfinished.
 */
export const editionDownloadCollection = createStoredCollection({
  key: 'editionDownloads',
  version: 2,
  schema: v.object({
    ...publishedEditionSchema.entries,
    status: v.nullable(downloadSchema.entries.status),
    requiresWifi: v.boolean(),
  }),
  // Version 1 has no requiresWifi.
  migrate: (record) => (isRecord(record) ? { ...record, requiresWifi: false } : record),
  isBackedUp: false,
});

/** A file has its ID as its path only once its checksum is verified. */
export const getStoredFileIdsAtom = createAtomFamily((editionId: string) =>
  atomWithDefault((get) => new Set(get(servicesAtom).mediaFiles.listPaths(getEditionDirectory(editionId)))),
);

export function listMissingFiles(get: Getter, editionId: string, files: EditionFile[]): EditionFile[] {
  const storedFileIds = get(getStoredFileIdsAtom(editionId));
  return files.filter((file) => !storedFileIds.has(getEditionFileId(editionId, file)));
}

/** The files of the complete copy on the phone, or else the server's. Undefined if neither has the edition. */
export const getEditionFilesAtom = createAtomFamily((editionId: string) =>
  atom((get) => {
    const recordedFiles = get(editionDownloadCollection.getRecordAtom(editionId))?.files;
    if (recordedFiles && listMissingFiles(get, editionId, recordedFiles).length === 0) return recordedFiles;
    return get(editionCatalogAtom).find(({ id }) => id === editionId)?.files ?? recordedFiles;
  }),
);

export interface EditionState {
  status: DownloadStatus | 'notOffered' | 'waitingForWifi';
  /** Both counts are 0 for a bundled edition. */
  byteCount: number;
  storedByteCount: number;
}

function getDownloadStatus(get: Getter, editionId: string): EditionState['status'] {
  const record = get(editionDownloadCollection.getRecordAtom(editionId));
  if (record?.status === 'active' && record.requiresWifi && !get(isOnWifiAtom)) return 'waitingForWifi';
  return record?.status ?? 'remote';
}

export const getEditionStateAtom = createAtomFamily((editionId: string) =>
  atom((get): EditionState => {
    if (getEdition(editionId).delivery === 'bundled')
      return { status: 'ready', byteCount: 0, storedByteCount: 0 };
    const files = get(getEditionFilesAtom(editionId));
    if (files === undefined) return { status: 'notOffered', byteCount: 0, storedByteCount: 0 };

    const byteCount = sumByteCounts(files);
    const missingByteCount = sumByteCounts(listMissingFiles(get, editionId, files));
    return {
      status: missingByteCount === 0 ? 'ready' : getDownloadStatus(get, editionId),
      byteCount,
      storedByteCount: byteCount - missingByteCount,
    };
  }),
);

/** Does not change with the progress of a download. */
export const getEditionStatusAtom = createAtomFamily((editionId: string) =>
  atom((get) => get(getEditionStateAtom(editionId)).status),
);
