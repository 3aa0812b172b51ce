import { atom } from 'jotai/vanilla';

import { isFailedStatus, type DownloadRequest } from '../../domain/downloads/download';
import { sumByteCounts } from '../../domain/recitation/reciter';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { downloadedRecitersAtom, getReciterAtom } from '../recitation/reciters';
import { downloadCollection, getDownloadStatusAtom } from './downloads';
import { getIsWaitingForWifiAtom } from './wifi';

/** One request for each recording of the reciter, in surah order. */
export const getDownloadRequestsAtom = createAtomFamily((reciterId: string) =>
  atom((get): DownloadRequest[] => {
    const recordings = get(getReciterAtom(reciterId))?.recordings ?? [];
    return recordings.map(({ surah, byteCount }) => ({ reciterId, surah, byteCount }));
  }),
);

export type DownloadSummary = Record<'remote' | 'active' | 'paused' | 'failed' | 'ready', DownloadRequest[]>;

/** A reciter's recordings, grouped by download status. It does not depend on progress. */
export const getDownloadSummaryAtom = createAtomFamily((reciterId: string) =>
  atom((get) => {
    const summary: DownloadSummary = { remote: [], active: [], paused: [], failed: [], ready: [] };
    for (const request of get(getDownloadRequestsAtom(reciterId))) {
      const status = get(getDownloadStatusAtom(request));
      summary[isFailedStatus(status) ? 'failed' : status].push(request);
    }
    return summary;
  }),
);

export const getRequestsWaitingForWifiAtom = createAtomFamily((reciterId: string) =>
  atom((get) =>
    get(getDownloadSummaryAtom(reciterId)).active.filter((request) => get(getIsWaitingForWifiAtom(request))),
  ),
);

/** `reciters` are those with a finished or unfinished download, each with only its finished recordings. */
export const storageUsageAtom = atom((get) => {
  const queuedReciterIds = new Set(get(downloadCollection.recordsAtom).map(({ reciterId }) => reciterId));
  const reciters = get(downloadedRecitersAtom).filter(
    ({ id, recordings }) => recordings.length > 0 || queuedReciterIds.has(id),
  );
  return {
    reciters,
    usedByteCount: sumByteCounts(reciters.flatMap(({ recordings }) => recordings)),
    freeByteCount: get(servicesAtom).mediaFiles.getFreeByteCount(),
  };
});
