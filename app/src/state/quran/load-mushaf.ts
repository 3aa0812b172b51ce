import { readJsonFile } from '@remembrance/content/files/content-reader';
import {
  getFontFileName,
  MUSHAF_DATA_FILE_NAME,
  TEXT_FONT_FILE_NAME,
} from '@remembrance/content/quran/mushaf-files';
import type { MushafData, MushafId } from '@remembrance/content/types/mushaf';
import { atom } from 'jotai/vanilla';

import { DEFAULT_MUSHAF_ID } from '../../domain/quran/mushaf-settings';
import { servicesAtom } from '../core/services';
import { startEditionDownloadAtom } from '../editions/edition-downloads';
import { getEditionStatusAtom } from '../editions/edition-files';
import { fetchEditionFileAtom } from '../editions/fetch-edition-file';
import { getMushafDataAtom, getRegisteredFamiliesAtom, mushafDataAtom, toFontFamily } from './loaded-mushaf';
import { mushafIdAtom, updateMushafSettingsAtom } from './mushaf-settings';

export const mushafStatusAtom = atom((get) => get(getEditionStatusAtom(get(mushafIdAtom))));

export const selectMushafAtom = atom(null, (_get, set, editionId: MushafId) => {
  set(updateMushafSettingsAtom, { editionId });
  if (editionId !== DEFAULT_MUSHAF_ID) void set(startEditionDownloadAtom, editionId);
});

const registerFontAtom = atom(null, async (get, set, editionId: MushafId, fileName: string) => {
  const fontFamily = toFontFamily(editionId, fileName);
  if (get(getRegisteredFamiliesAtom(editionId)).has(fontFamily)) return;
  const { contentReader, fontRegistry } = get(servicesAtom);
  const fileId = await set(fetchEditionFileAtom, editionId, fileName);
  await fontRegistry.registerFont(fontFamily, await contentReader.resolveFileUri(fileId));
  set(getRegisteredFamiliesAtom(editionId), (fontFamilies) => new Set(fontFamilies).add(fontFamily));
});

/** Reads the pages of the chosen mushaf, downloading them if need be. After a failure the bundled pages stay. */
export const loadMushafAtom = atom(null, async (get, set) => {
  if (get(mushafDataAtom) !== null || get(mushafStatusAtom) === 'notOffered') return;
  const { contentReader, logger } = get(servicesAtom);
  const editionId = get(mushafIdAtom);
  try {
    const fileId = await set(fetchEditionFileAtom, editionId, MUSHAF_DATA_FILE_NAME);
    const data = await readJsonFile<MushafData>(contentReader, fileId);
    if (!data.hasPageFonts) await set(registerFontAtom, editionId, TEXT_FONT_FILE_NAME);
    set(getMushafDataAtom(editionId), (loadedData) => loadedData ?? data);
  } catch (error) {
    logger.logWarning(`Loading editionId=${editionId} failed`, error);
  }
});

/** Call it only for a page that is about to show: a phone cannot unload a font. */
export const loadPageFontAtom = atom(null, async (get, set, page: number) => {
  const data = get(mushafDataAtom);
  if (data === null) return;
  try {
    await set(registerFontAtom, get(mushafIdAtom), getFontFileName(data, page));
  } catch (error) {
    get(servicesAtom).logger.logWarning(`Loading the font of page=${page} failed`, error);
  }
});
