import { EDITIONS } from '@remembrance/content/editions/editions';
import { atom } from 'jotai/vanilla';

import { DEFAULT_MUSHAF_ID } from '../../domain/quran/mushaf-settings';
import { mushafSettingsAtom } from '../quran/mushaf-settings';
import { readerSettingsAtom } from '../quran/reader-settings';
import { refreshEditionCatalogAtom } from './edition-catalog';
import { startWifiDownloadAtom } from './edition-downloads';
import { getEditionStatusAtom } from './edition-files';

/** The chosen editions that have no download. A backup has the user's choices, but not their files. */
export const missingChoicesAtom = atom((get) => {
  const { translationIds, tafsirId } = get(readerSettingsAtom);
  const chosenIds = [...translationIds, tafsirId, get(mushafSettingsAtom).editionId];
  return EDITIONS.filter(({ id }) => id !== DEFAULT_MUSHAF_ID && chosenIds.includes(id))
    .map(({ id }) => ({ id, status: get(getEditionStatusAtom(id)) }))
    .filter(({ status }) => status === 'remote' || status === 'notOffered');
});

/** An edition that the stored catalog lacks starts at the next call, once the fetched catalog has it. */
export const downloadMissingChoicesAtom = atom(null, (get, set) => {
  for (const { id, status } of get(missingChoicesAtom)) {
    if (status === 'remote') void set(startWifiDownloadAtom, id);
    else void set(refreshEditionCatalogAtom);
  }
});
