import type { Store } from 'jotai/vanilla';

import { isForegroundAtom, isOnlineAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { isOnWifiAtom } from '../downloads/wifi';
import { editionCatalogAtom } from './edition-catalog';
import { resumeEditionDownloadsAtom } from './edition-downloads';
import { editionDownloadCollection } from './edition-files';
import { downloadMissingChoicesAtom, missingChoicesAtom } from './missing-choices';

function canDownload(store: Store): boolean {
  return store.get(isOnlineAtom) && store.get(isForegroundAtom);
}

function resumeDownloads(store: Store): void {
  if (!canDownload(store)) return;
  store.set(resumeEditionDownloadsAtom);
  store.set(downloadMissingChoicesAtom);
}

export const editionsModule: StateModule = {
  storedDefinitions: [editionCatalogAtom.definition, editionDownloadCollection.definition],
  startDeferredSubscriptions(store) {
    store.sub(isOnlineAtom, () => resumeDownloads(store));
    store.sub(isOnWifiAtom, () => resumeDownloads(store));
    store.sub(missingChoicesAtom, () => {
      if (canDownload(store)) store.set(downloadMissingChoicesAtom);
    });
  },
  async refreshState(store) {
    // The phone can have left Wi-Fi while the app was suspended.
    store.set(isOnWifiAtom, await store.get(servicesAtom).network.isOnWifi());
    resumeDownloads(store);
  },
};
