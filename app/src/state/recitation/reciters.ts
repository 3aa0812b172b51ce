import { MANIFEST_RECITERS } from '@remembrance/content/media/media-manifest';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { mergeReciters } from '../../domain/recitation/merge-reciters';
import type { Reciter } from '../../domain/recitation/reciter';
import { finiteNumberSchema } from '../../domain/storage/primitive-schemas';
import { reciterSchema } from '../../services/media-services';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { isDownloaded } from '../downloads/downloads';
import { createStoredAtom } from '../storage/stored-atoms';
import { recitationSettingsAtom } from './recitation-settings';

/** The server's reciters at the last successful fetch. */
export const catalogAtom = createStoredAtom<Reciter[]>({
  key: 'reciterCatalog',
  version: 1,
  schema: v.array(reciterSchema),
  defaultValue: [],
  isBackedUp: false,
});

export const catalogTimestampAtom = createStoredAtom({
  key: 'reciterCatalogTimestamp',
  version: 1,
  schema: finiteNumberSchema,
  defaultValue: 0,
  isBackedUp: false,
});

/** Never empty: before the first fetch, it has the bundled names without recordings. */
export const recitersAtom = atom((get): Reciter[] => {
  const catalog = get(catalogAtom);
  if (catalog.length > 0) return catalog;
  return MANIFEST_RECITERS.map(({ id, name, style }) => ({ id, name, style, recordings: [] }));
});

export const getReciterAtom = createAtomFamily((reciterId: string) =>
  atom((get) => get(recitersAtom).find(({ id }) => id === reciterId)),
);

export const selectedReciterAtom = atom((get): Reciter => {
  const reciters = get(recitersAtom);
  const { reciterId } = get(recitationSettingsAtom);
  const reciter = reciters.find(({ id }) => id === reciterId) ?? reciters[0];
  if (reciter === undefined) throw new Error('The media manifest must have at least one reciter');
  return reciter;
});

/** Every reciter, with only the recordings that are on the phone. */
export const downloadedRecitersAtom = atom((get) =>
  get(catalogAtom).map((reciter) => ({
    ...reciter,
    recordings: reciter.recordings.filter(({ surah }) => isDownloaded(get, { reciterId: reciter.id, surah })),
  })),
);

export const isCatalogLoadingAtom = atom(false);

export const refreshCatalogAtom = atom(null, async (get, set) => {
  const { mediaSource, clock, logger } = get(servicesAtom);
  set(isCatalogLoadingAtom, true);
  // After a failure the stored catalog stays in use, and a screen that needs more shows the error.
  const reciters = await mediaSource.listReciters().catch((error: unknown) => {
    logger.logWarning('listReciters failed', error);
    return null;
  });
  if (reciters !== null) {
    set(catalogAtom, mergeReciters(reciters, get(downloadedRecitersAtom)));
    set(catalogTimestampAtom, clock.getNow().getTime());
  }
  set(isCatalogLoadingAtom, false);
});
