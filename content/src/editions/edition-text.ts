import { readJsonFile, type ContentReader } from '../files/content-reader';
import { getNumberedItem } from '../quran/get-numbered-item';
import { toVerseIndex } from '../quran/positions';
import { VERSE_COUNT } from '../quran/quran-format';
import { getSurah } from '../quran/surahs';
import type { EditionPassage, EditionText } from '../types/edition';
import type { VerseReference } from '../types/quran';

export function getBundledFileId(editionId: string): string {
  return `editions/${editionId}.json`;
}

/** Each of `fileIds` is a JSON array with the entries that follow those of the file before it. */
export async function readEditionText(fileIds: string[], reader: ContentReader): Promise<EditionText> {
  const parts = await Promise.all(fileIds.map((fileId) => readJsonFile<string[]>(reader, fileId)));
  const entries = parts.flat();
  if (entries.length !== VERSE_COUNT)
    throw new Error(`Expected ${VERSE_COUNT} entries in fileIds [${fileIds}], received ${entries.length}`);
  return entries;
}

export function readBundledText(editionId: string, reader: ContentReader): Promise<EditionText> {
  return readEditionText([getBundledFileId(editionId)], reader);
}

/** Returns the entry of `verse`, which is empty if it is withheld. */
export function getVerseEntry(editionText: EditionText, verse: VerseReference): string {
  return getNumberedItem(editionText, toVerseIndex(verse) + 1, 'verse');
}

/** Returns null for a withheld entry. A source repeats a text that covers several verses for each of them. */
export function findPassage(
  editionText: EditionText,
  { surah, ayah }: VerseReference,
): EditionPassage | null {
  const text = getVerseEntry(editionText, { surah, ayah });
  if (text === '') return null;
  const hasSameText = (otherAyah: number): boolean =>
    getVerseEntry(editionText, { surah, ayah: otherAyah }) === text;
  let firstAyah = ayah;
  let lastAyah = ayah;
  while (firstAyah > 1 && hasSameText(firstAyah - 1)) firstAyah--;
  while (lastAyah < getSurah(surah).verseCount && hasSameText(lastAyah + 1)) lastAyah++;
  return { firstAyah, lastAyah, text };
}
