/** The duration of one level. */
export const WINDOW_SECONDS = 0.05;

/** iOS plays its default sound in place of one that lasts 30 seconds or more. */
export const MAX_CLIP_SECONDS = 29.5;
const MIN_CLIP_SECONDS = 5;

/** The voice level is the level that this share of the windows stays below. */
const VOICE_LEVEL_QUANTILE = 0.8;
/** Room noise and echo rule out an absolute threshold, so a pause is relative to the voice level. */
const PAUSE_DEPTHS_DB = [18, 12, 8, 5];
/** A shorter sound is a click or a cough, and a shorter silence is a consonant. */
const MIN_WORD_SECONDS = 0.4;
const MIN_PAUSE_SECONDS = 0.4;
/** Includes the soft onset of the first word. */
const LEAD_IN_SECONDS = 0.3;
const MAX_FADE_SECONDS = 1.5;

export interface ClipBounds {
  startSeconds: number;
  fadeStartSeconds: number;
  endSeconds: number;
}

interface Segment {
  isVoiced: boolean;
  startSeconds: number;
  endSeconds: number;
}

function splitIntoSegments(levelsDb: number[], depthDb: number): Segment[] {
  const sortedLevelsDb = [...levelsDb].sort((first, second) => first - second);
  const voiceLevelDb = sortedLevelsDb[Math.floor(levelsDb.length * VOICE_LEVEL_QUANTILE)] ?? 0;
  const segments: Segment[] = [];
  for (const [index, levelDb] of levelsDb.entries()) {
    const isVoiced = levelDb > voiceLevelDb - depthDb;
    const endSeconds = (index + 1) * WINDOW_SECONDS;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isVoiced === isVoiced) lastSegment.endSeconds = endSeconds;
    else segments.push({ isVoiced, startSeconds: index * WINDOW_SECONDS, endSeconds });
  }
  return segments.filter(
    ({ isVoiced, startSeconds, endSeconds }) =>
      endSeconds - startSeconds >= (isVoiced ? MIN_WORD_SECONDS : MIN_PAUSE_SECONDS),
  );
}

/** Returns the clip that runs from the first word to the last pause that fits. Throws if there is no such pause. */
export function findClipBounds(levelsDb: number[]): ClipBounds {
  // The shallower depths are for a recording made in a crowd.
  for (const depthDb of PAUSE_DEPTHS_DB) {
    const segments = splitIntoSegments(levelsDb, depthDb);
    const firstWord = segments.find(({ isVoiced }) => isVoiced);
    if (firstWord === undefined) continue;
    const startSeconds = Math.max(0, firstWord.startSeconds - LEAD_IN_SECONDS);
    const limitSeconds = startSeconds + MAX_CLIP_SECONDS;
    const pause = segments.findLast(
      (segment) =>
        !segment.isVoiced &&
        segment.startSeconds >= startSeconds + MIN_CLIP_SECONDS &&
        segment.startSeconds + MIN_PAUSE_SECONDS <= limitSeconds,
    );
    if (pause === undefined) continue;
    const endSeconds = Math.min(pause.endSeconds, pause.startSeconds + MAX_FADE_SECONDS, limitSeconds);
    return { startSeconds, fadeStartSeconds: pause.startSeconds, endSeconds };
  }
  throw new RangeError(
    `No pause from ${MIN_CLIP_SECONDS} to ${MAX_CLIP_SECONDS} seconds after the first word; check startSeconds`,
  );
}
