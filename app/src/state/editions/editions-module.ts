import type { Store } from 'jotai/vanilla';

import { isForegroundAtom, isOnlineAtom } from '../core/device';
import type { StateModule } from '../core/state-module';
import { editionCatalogAtom } from './edition-catalog';
import { resumeEditionDownloadsAtom } from './edition-downloads';
import { editionDownloadCollection } from './edition-files';

function resumeDownloads(store: Store): void {
  if (store.get(isOnlineAtom) && store.get(isForegroundAtom)) store.set(resumeEditionDownloadsAtom);
}

export const editionsModule: StateModule = {
  storedDefinitions: [editionCatalogAtom.definition, editionDownloadCollection.definition],
  startDeferredSubscriptions(store) {
    store.sub(isOnlineAtom, () => resumeDownloads(store));
  },
  refreshState: async (store) => resumeDownloads(store),
};
