import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';
import { localizedTextSchema } from '../text/localized-text-schema';
import { findRecording, type Reciter } from './reciter';

/** Has all that the mini-player shows, so that startup does not read the catalog. */
export const recitationTrackSchema = v.object({
  reciterId: v.string(),
  reciterName: localizedTextSchema,
  surah: v.pipe(integerSchema, v.minValue(1), v.maxValue(114)),
  /** 0 if the reciter has no recording of the surah. */
  durationMs: v.pipe(integerSchema, v.minValue(0)),
});

export type RecitationTrack = v.InferOutput<typeof recitationTrackSchema>;

export function createRecitationTrack(reciter: Reciter, surah: number): RecitationTrack {
  const durationMs = findRecording(reciter, surah)?.durationMs ?? 0;
  return { reciterId: reciter.id, reciterName: reciter.name, surah, durationMs };
}
