import { z } from 'zod';

import { localizedTextSchema } from '../text/localized-text-schema';
import { findRecording, type Reciter } from './reciter';

/** Has all that the mini-player shows, so that startup does not read the catalog. */
export const recitationTrackSchema = z.object({
  reciterId: z.string(),
  reciterName: localizedTextSchema,
  surah: z.int().min(1).max(114),
  /** 0 if the reciter has no recording of the surah. */
  durationMs: z.int().nonnegative(),
});

export type RecitationTrack = z.infer<typeof recitationTrackSchema>;

export function createRecitationTrack(reciter: Reciter, surah: number): RecitationTrack {
  const durationMs = findRecording(reciter, surah)?.durationMs ?? 0;
  return { reciterId: reciter.id, reciterName: reciter.name, surah, durationMs };
}
