import { findRecording, type Reciter } from './reciter';

/** Returns `fetchedReciters` plus the recordings of `downloadedReciters` that the server no longer lists. */
export function mergeReciters(fetchedReciters: Reciter[], downloadedReciters: Reciter[]): Reciter[] {
  const listedReciters = fetchedReciters.map((reciter) => {
    const downloadedRecordings = downloadedReciters.find(({ id }) => id === reciter.id)?.recordings ?? [];
    const unlistedRecordings = downloadedRecordings.filter(({ surah }) => !findRecording(reciter, surah));
    const recordings = [...reciter.recordings, ...unlistedRecordings];
    return { ...reciter, recordings: recordings.sort((first, second) => first.surah - second.surah) };
  });
  const unlistedReciters = downloadedReciters.filter(
    (reciter) => reciter.recordings.length > 0 && !fetchedReciters.some(({ id }) => id === reciter.id),
  );
  return [...listedReciters, ...unlistedReciters];
}
