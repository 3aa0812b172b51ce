import { readFileSync } from 'node:fs';

import { getAssetPath } from '../../files/node-content-reader';
import { getBundledFileId, getVerseEntry } from '../edition-text';

const textsByEditionId: Record<string, string[]> = {};

/** Reads synchronously, so that a test can use the text at module level. */
export function getBundledText(editionId: string): string[] {
  return (textsByEditionId[editionId] ??= JSON.parse(
    readFileSync(getAssetPath(getBundledFileId(editionId)), 'utf8'),
  ));
}

export function getBundledEntry(editionId: string, surah: number, ayah: number): string {
  return getVerseEntry(getBundledText(editionId), { surah, ayah });
}
