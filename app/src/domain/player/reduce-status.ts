import { advanceSequence, getCurrentStep, type PassageSequence } from '../recitation/passage-sequence';
import { BOUNDARY_TOLERANCE_MS, type TimeRange } from '../recitation/verse-timings';
import {
  chainTransition,
  createTransition,
  getSequenceRange,
  interruptSequence,
  NO_SLEEP_TIMER,
  pausePlayback,
  type PlaybackState,
  type StatusEvent,
  type Transition,
} from './playback-state';

/** A jump from within this distance of a track's end to within it of the start is a loop, not a seek. */
const LOOP_WINDOW_MS = 1500;

function hasTrackLooped(previousMs: number, { positionMs, track }: StatusEvent): boolean {
  return previousMs > track.durationMs - LOOP_WINDOW_MS && positionMs < Math.min(LOOP_WINDOW_MS, previousMs);
}

export function movePosition(state: PlaybackState, positionMs: number): Transition {
  return {
    state: { ...state, positionMs, pendingAyah: null },
    effects: state.queue ? [{ type: 'seek', positionMs }] : [],
  };
}

/** Pauses at `positionMs`, which also satisfies the "End of surah" timer. */
function finishPlayback(state: PlaybackState, positionMs: number): Transition {
  const sleepTimer = state.sleepTimer.setting === 'endOfSurah' ? NO_SLEEP_TIMER : state.sleepTimer;
  return chainTransition(movePosition({ ...state, sleepTimer }, positionMs), pausePlayback);
}

function startPass(state: PlaybackState, sequence: PassageSequence): Transition {
  const { surah } = getCurrentStep(sequence);
  const trackIndex = state.queue?.findIndex((track) => track.surah === surah) ?? -1;
  const passState = { ...state, sequence, track: state.queue?.[trackIndex] ?? null };
  const positionMs = getSequenceRange(passState)?.startMs;
  if (positionMs === undefined) throw new Error(`The queue lacks the track or timings of surah=${surah}`);
  if (surah === state.track?.surah) return movePosition(passState, positionMs);
  return createTransition(
    { ...passState, positionMs, status: 'buffering' },
    { type: 'skipToTrack', trackIndex, positionMs },
    { type: 'loadTimings' },
  );
}

function finishPass(state: PlaybackState, sequence: PassageSequence, { startMs }: TimeRange): Transition {
  const nextSequence = advanceSequence(sequence);
  // An unlimited repeat never reaches the end of the surah, so the end of its round counts as that.
  const isSleepDue = state.sleepTimer.setting === 'endOfSurah' && getCurrentStep(sequence).passCount === null;
  if (nextSequence === null || isSleepDue)
    return finishPlayback({ ...state, sequence: nextSequence }, startMs);
  return startPass(state, nextSequence);
}

function endSurah(state: PlaybackState): Transition {
  return state.sleepTimer.setting === 'endOfSurah' ? finishPlayback(state, 0) : createTransition(state);
}

/** Follows the audio player, which also advances, pauses and skips without a request from the app. */
export function applyStatus(previousState: PlaybackState, event: StatusEvent): Transition {
  const { track, positionMs } = event;
  const status = event.state === 'ended' || event.state === 'failed' ? 'paused' : event.state;
  const state = { ...previousState, positionMs, status };

  if (event.state === 'ended')
    return chainTransition(interruptSequence({ ...state, track }), (nextState) =>
      finishPlayback(nextState, 0),
    );
  if (track.surah !== state.track?.surah) {
    const trackChange = createTransition({ ...state, track }, { type: 'loadTimings' });
    return chainTransition(chainTransition(trackChange, interruptSequence), endSurah);
  }

  const hasLooped = hasTrackLooped(previousState.positionMs, event);
  const range = getSequenceRange(state);
  if (state.sequence === null || range === null) return hasLooped ? endSurah(state) : createTransition(state);
  // A range that ends with the file is finished by the player's own loop, before any status reaches `endMs`.
  const hasPassEnded = hasLooped || positionMs >= range.endMs - BOUNDARY_TOLERANCE_MS;
  return hasPassEnded && status !== 'paused'
    ? finishPass(state, state.sequence, range)
    : createTransition(state);
}
