import { atom } from 'jotai/vanilla';

import { hasSpaceFor } from '../../domain/downloads/download';
import { getEditionDirectory } from '../../domain/downloads/download-paths';
import { getEditionFileId, type EditionFile } from '../../services/media-services';
import { servicesAtom } from '../core/services';
import { editionDownloadCollection, getEditionFilesAtom, getStoredFileIdsAtom } from './edition-files';

const storeFileAtom = atom(null, async (get, set, editionId: string, file: EditionFile) => {
  const { fileFetcher, mediaFiles, mediaSource } = get(servicesAtom);
  const fileId = getEditionFileId(editionId, file);
  const partialPath = `${fileId}.part`;
  if (!hasSpaceFor(file.byteCount, mediaFiles.getFreeByteCount()))
    throw new Error(`No free space for fileId=${fileId}`);

  try {
    mediaFiles.createDirectory(getEditionDirectory(editionId));
    const { sha256 } = await fileFetcher.fetchFile(mediaSource.getMediaUrl(fileId), partialPath);
    if (sha256 !== file.sha256)
      throw new Error(`Expected SHA-256 ${file.sha256} for fileId=${fileId}, received ${sha256}`);
    if (get(editionDownloadCollection.getRecordAtom(editionId)) === undefined)
      throw new Error(`The edition of fileId=${fileId} was removed during the request`);
    mediaFiles.moveFile(partialPath, fileId);
  } finally {
    mediaFiles.deleteFile(partialPath);
  }
  set(getStoredFileIdsAtom(editionId), (fileIds) => new Set(fileIds).add(fileId));
});

/** By file ID. */
const pendingRequestsAtom = atom(() => new Map<string, Promise<void>>());

/**
 * Resolves to the ID of a verified file for `contentReader`, and downloads the file first unless the phone has it.
 * Concurrent calls share one request.
 */
export const fetchEditionFileAtom = atom(null, async (get, set, editionId: string, fileName: string) => {
  const files = get(getEditionFilesAtom(editionId)) ?? [];
  const file = files.find(({ name }) => name === fileName);
  if (file === undefined)
    throw new Error(`The catalog has no fileName=${fileName} in editionId=${editionId}`);
  const fileId = getEditionFileId(editionId, file);
  if (get(getStoredFileIdsAtom(editionId)).has(fileId)) return fileId;

  set(
    editionDownloadCollection.getRecordAtom(editionId),
    (record) => record ?? { id: editionId, files, status: null, requiresWifi: false },
  );
  const pendingRequests = get(pendingRequestsAtom);
  const request =
    pendingRequests.get(fileId) ??
    set(storeFileAtom, editionId, file).finally(() => pendingRequests.delete(fileId));
  pendingRequests.set(fileId, request);
  await request;
  return fileId;
});
