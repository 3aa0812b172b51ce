import { atom, type Getter } from 'jotai/vanilla';

import type { Download } from '../../domain/downloads/download';
import { servicesAtom } from '../core/services';
import { getDownloadAtom } from './downloads';
import { createRecordingAtomFamily } from './recording-atom-family';

/** Updated by each reconciliation of the downloads. */
export const isOnWifiAtom = atom(false);

export function isWaitingForWifi(get: Getter, download: Download | undefined): boolean {
  return download?.status === 'active' && download.requiresWifi === true && !get(isOnWifiAtom);
}

/** True while the app must keep `download` from running, because the operating system would use mobile data. */
export function isHeldForWifi(get: Getter, download: Download): boolean {
  return isWaitingForWifi(get, download) && !get(servicesAtom).downloader.waitsForWifi;
}

export const getIsWaitingForWifiAtom = createRecordingAtomFamily((reference) =>
  atom((get) => isWaitingForWifi(get, get(getDownloadAtom(reference)))),
);
