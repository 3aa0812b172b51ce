import type { ManifestReciter } from '@remembrance/content/types/media';

import { sumBy } from '../math/statistics';

/** One surah by one reciter. */
export interface RecordingReference {
  reciterId: string;
  surah: number;
}

export interface Recording {
  surah: number;
  byteCount: number;
  durationMs: number;
  hasTimings: boolean;
}

export interface Reciter extends Pick<ManifestReciter, 'id' | 'name' | 'style'> {
  /** In surah order. Empty until the catalog has been fetched once. */
  recordings: Recording[];
}

export function findRecording(reciter: Reciter | undefined, surah: number): Recording | undefined {
  return reciter?.recordings.find((recording) => recording.surah === surah);
}

export function sumByteCounts(items: { byteCount: number }[]): number {
  return sumBy(items, ({ byteCount }) => byteCount);
}
