import { readBundledText, readEditionText } from '@remembrance/content/editions/edition-text';
import { getEdition } from '@remembrance/content/editions/editions';
import type { EditionText } from '@remembrance/content/types/edition';
import type { Getter } from 'jotai/vanilla';

import { getEditionFileId } from '../../services/media-services';
import { createAtomFamily } from '../core/atom-family';
import { createResourceAtom } from '../core/resource-atom';
import { servicesAtom } from '../core/services';
import { getEditionFilesAtom, getEditionStatusAtom } from './edition-files';

function readText(get: Getter, editionId: string): Promise<EditionText> {
  const { contentReader } = get(servicesAtom);
  if (getEdition(editionId).delivery === 'bundled') return readBundledText(editionId, contentReader);
  const fileIds = (get(getEditionFilesAtom(editionId)) ?? []).map((file) =>
    getEditionFileId(editionId, file),
  );
  return readEditionText(fileIds, contentReader);
}

/** The text of a translation, transliteration or tafsir. It fails unless the edition is on the phone. */
export const getEditionTextAtom = createAtomFamily((editionId: string) =>
  createResourceAtom(async (get) => {
    const status = get(getEditionStatusAtom(editionId));
    if (status !== 'ready') throw new Error(`editionId=${editionId} has status=${status}`);
    const { logger } = get(servicesAtom);
    try {
      return await readText(get, editionId);
    } catch (error) {
      logger.logError(`Reading editionId=${editionId} failed`, error);
      throw error;
    }
  }),
);
