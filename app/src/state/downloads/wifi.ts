import { atom, type Getter } from 'jotai/vanilla';

import type { Download } from '../../domain/downloads/download';
import { servicesAtom } from '../core/services';
import { activeDownloadsAtom, getDownloadAtom } from './downloads';
import { createRecordingAtomFamily } from './recording-atom-family';

/** Updated by each reconciliation of the downloads, and before editions resume. */
export const isOnWifiAtom = atom(false);

export function isWaitingForWifi(get: Getter, download: Download | undefined): boolean {
  return download?.status === 'active' && download.requiresWifi === true && !get(isOnWifiAtom);
}

/** True while the app must keep `download` from running, because the operating system would use mobile data. */
export function isHeldForWifi(get: Getter, download: Download): boolean {
  const { waitsForWifi, allowsMobileData } = get(servicesAtom).downloader;
  if (waitsForWifi || download.status !== 'active' || download.requiresWifi !== true) return false;
  // A suspended app cannot pause a task when the phone leaves Wi-Fi, so the queue itself must refuse mobile data.
  return !get(isOnWifiAtom) || allowsMobileData;
}

/** True if the downloads that can run now need the opposite of the downloader's `allowsMobileData`. */
export function needsQueueReset(get: Getter): boolean {
  const { waitsForWifi, allowsMobileData } = get(servicesAtom).downloader;
  const downloads = get(activeDownloadsAtom).filter((download) => !isWaitingForWifi(get, download));
  if (waitsForWifi || downloads.length === 0) return false;
  return allowsMobileData === downloads.some(({ requiresWifi }) => requiresWifi);
}

export const getIsWaitingForWifiAtom = createRecordingAtomFamily((reference) =>
  atom((get) => isWaitingForWifi(get, get(getDownloadAtom(reference)))),
);
