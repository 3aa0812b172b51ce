import { millisecondsInDay } from 'date-fns/constants';
import { atom } from 'jotai/vanilla';

import { isForegroundAtom, isOnlineAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import type { StateModule } from '../core/state-module';
import { retryUnavailableDownloadsAtom } from '../downloads/download-actions';
import { handleDownloadEventAtom } from '../downloads/download-tasks';
import { startDownloadWatchdog } from '../downloads/download-watchdog';
import { downloadCollection, invalidateFilePathsAtom } from '../downloads/downloads';
import { storeMissingTimingsAtom } from '../downloads/offline-timings';
import { reconcileDownloadsAtom } from '../downloads/reconcile-downloads';
import { localeAtom } from '../settings/locale';
import { loadTrackTimingsAtom } from './dispatch-playback';
import { audioOptionsAtom, hasQueueAtom, PLAYBACK_DEFINITIONS } from './playback';
import { recitationSettingsAtom } from './recitation-settings';
import { catalogAtom, catalogTimestampAtom, refreshCatalogAtom } from './reciters';

const CATALOG_MAX_AGE_MS = millisecondsInDay;

const applyAudioOptionsAtom = atom(null, (get) => {
  if (get(hasQueueAtom)) get(servicesAtom).audioPlayer.setOptions(get(audioOptionsAtom));
});

const handleConnectionChangeAtom = atom(null, (get, set) => {
  if (!get(isOnlineAtom)) return;
  if (get(isForegroundAtom)) set(retryUnavailableDownloadsAtom);
  void set(storeMissingTimingsAtom);
});

const applyNotificationTextsAtom = atom(null, (get) => {
  const { t } = get(localeAtom);
  get(servicesAtom).downloader.setNotificationTexts({
    title: t('downloads.notification.title'),
    body: t('downloads.notification.body'),
  });
});

export const recitationModule: StateModule = {
  storedDefinitions: [
    recitationSettingsAtom.definition,
    catalogAtom.definition,
    catalogTimestampAtom.definition,
    ...PLAYBACK_DEFINITIONS,
    downloadCollection.definition,
  ],
  startSubscriptions(store) {
    const { downloader } = store.get(servicesAtom);
    downloader.subscribe((event) => {
      store.set(handleDownloadEventAtom, event);
      if (event.type === 'done') void store.set(storeMissingTimingsAtom);
    });
    store.sub(audioOptionsAtom, () => store.set(applyAudioOptionsAtom));
    store.sub(isOnlineAtom, () => store.set(handleConnectionChangeAtom));
  },
  startDeferredSubscriptions(store) {
    startDownloadWatchdog(store);
    store.get(servicesAtom).network.subscribe(() => void store.set(reconcileDownloadsAtom));
    store.set(applyNotificationTextsAtom);
    store.sub(localeAtom, () => store.set(applyNotificationTextsAtom));
  },
  async refreshState(store) {
    store.set(invalidateFilePathsAtom);
    await store.set(reconcileDownloadsAtom);
    if (!store.get(isForegroundAtom)) return;

    void store.set(loadTrackTimingsAtom);
    if (!(await store.get(servicesAtom).network.isOnline())) return;

    store.set(retryUnavailableDownloadsAtom);
    const catalogAgeMs = Math.abs(store.get(nowAtom).getTime() - store.get(catalogTimestampAtom));
    if (catalogAgeMs >= CATALOG_MAX_AGE_MS) await store.set(refreshCatalogAtom);
    await store.set(storeMissingTimingsAtom);
  },
};
