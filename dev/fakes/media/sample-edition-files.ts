import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';

import type { FakeMediaSource } from './fake-media-source';

const PART_COUNT = 4;
const PART_BYTE_COUNT = 350_000;

export function getSampleEntry(editionId: string, verseIndex: number): string {
  return `${editionId} sample ${verseIndex}`;
}

/** Returns `editionFiles` for a fake server on which each of `editionIds` has a numbered sample as its text. */
export function createSampleEditionFiles(editionIds: string[]): FakeMediaSource['editionFiles'] {
  const entryCount = VERSE_COUNT / PART_COUNT;
  const createFiles = (editionId: string): FakeMediaSource['editionFiles'][string] =>
    Object.fromEntries(
      Array.from({ length: PART_COUNT }, (_, partIndex) => {
        const entries = Array.from({ length: entryCount }, (_, index) =>
          getSampleEntry(editionId, partIndex * entryCount + index),
        );
        return [`${partIndex}.json`, { byteCount: PART_BYTE_COUNT, text: JSON.stringify(entries) }];
      }),
    );
  return Object.fromEntries(editionIds.map((editionId) => [editionId, createFiles(editionId)]));
}
