import { useAtomValue, useSetAtom } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useEffect } from 'react';
import * as v from 'valibot';

import { publishedEditionSchema } from '../../services/media-services';
import { isOnlineAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { createStoredAtom } from '../storage/stored-atoms';

/** The server's editions at the last successful fetch. */
export const editionCatalogAtom = createStoredAtom({
  key: 'editionCatalog',
  version: 1,
  schema: v.array(publishedEditionSchema),
  defaultValue: [],
  isBackedUp: false,
});

export const editionCatalogStatusAtom = atom<'idle' | 'loading' | 'failed'>('idle');

/** After a failure the stored catalog stays in use. */
export const refreshEditionCatalogAtom = atom(null, async (get, set) => {
  if (get(editionCatalogStatusAtom) === 'loading') return;
  const { mediaSource, logger } = get(servicesAtom);
  set(editionCatalogStatusAtom, 'loading');
  try {
    const editions = await mediaSource.listEditions();
    if (JSON.stringify(editions) !== JSON.stringify(get(editionCatalogAtom)))
      set(editionCatalogAtom, editions);
    set(editionCatalogStatusAtom, 'idle');
  } catch (error) {
    logger.logWarning('listEditions failed', error);
    set(editionCatalogStatusAtom, 'failed');
  }
});

/** Fetches the catalog when a component that offers editions mounts, and when the connection returns. */
export function useEditionCatalogRefresh(): void {
  const isOnline = useAtomValue(isOnlineAtom);
  const refreshCatalog = useSetAtom(refreshEditionCatalogAtom);
  useEffect(() => {
    if (isOnline) void refreshCatalog();
  }, [isOnline, refreshCatalog]);
}
