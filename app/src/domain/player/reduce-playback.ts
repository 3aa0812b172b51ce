import { millisecondsInMinute } from 'date-fns/constants';

import { clampNumber } from '../math/clamp-number';
import { isWithinRange } from '../recitation/verse-timings';
import {
  chainTransition,
  CLOSED_PLAYBACK,
  createTransition,
  getSequenceRange,
  interruptSequence,
  NO_SLEEP_TIMER,
  pausePlayback,
  type PlaybackEvent,
  type PlaybackState,
  type Transition,
} from './playback-state';
import { changeReciter, completeLoad, openTrack, startLoad } from './reduce-loading';
import { applyStatus, movePosition } from './reduce-status';

type TimedEvent = PlaybackEvent & { timestamp: number };

/** A position outside the current step ends the sequence. */
function seekPlayback(state: PlaybackState, requestedMs: number): Transition {
  const positionMs = clampNumber(requestedMs, 0, state.track?.durationMs ?? 0);
  const range = getSequenceRange(state);
  const keepsSequence = range !== null && isWithinRange(range, positionMs);
  const transition = movePosition(state, positionMs);
  return keepsSequence ? transition : chainTransition(transition, interruptSequence);
}

/** An event is stale if it answers a request that a later one has replaced. */
function isStale({ track, loadNumber, queue }: PlaybackState, event: PlaybackEvent): boolean {
  if (track === null) return event.type !== 'opened';
  if ('loadNumber' in event) return event.loadNumber !== loadNumber;
  if (event.type === 'timingsLoaded') return event.reciterId !== track.reciterId;
  return event.type === 'queueReleased' && queue === null;
}

function applyEvent(state: PlaybackState, event: TimedEvent): Transition {
  switch (event.type) {
    case 'opened':
      return openTrack(state, event);
    case 'reciterChanged':
      return changeReciter(state, event.track, event.hasTimings);
    case 'loaded':
      return completeLoad(state, event);
    case 'timingsLoaded':
      return createTransition({
        ...state,
        timingsBySurah: { ...state.timingsBySurah, ...event.timingsBySurah },
      });
    case 'failed':
      return createTransition({ ...state, status: 'paused', error: event.error });
    case 'statusReported':
      return applyStatus(state, event);
    case 'paused':
      return pausePlayback(state);
    case 'resumed':
      return state.queue ? createTransition(state, { type: 'resume' }) : startLoad(state, true);
    case 'seeked':
      return seekPlayback(state, event.positionMs);
    case 'sequenceCancelled':
      return createTransition({ ...state, sequence: null });
    case 'sleepTimerSet': {
      const { setting, timestamp } = event;
      const durationMs = typeof setting === 'number' ? setting * millisecondsInMinute : Infinity;
      return createTransition({
        ...state,
        sleepTimer: { setting, deadlineTimestamp: timestamp + durationMs },
      });
    }
    case 'queueReleased':
      return createTransition({ ...state, status: 'paused', queue: null });
    case 'closed':
      return {
        state: { ...CLOSED_PLAYBACK, loadNumber: state.loadNumber + 1 },
        effects: state.queue ? [{ type: 'releasePlayer' }] : [],
      };
  }
}

/**
 * Returns the state after `event`, and the effects that make the audio player agree with it. Each event also checks
 * the sleep timer, because Android suspends timeouts in the background.
 */
export function reducePlayback(state: PlaybackState, event: TimedEvent): Transition {
  if (isStale(state, event)) return createTransition(state);
  const transition = applyEvent(state, event);
  if (event.timestamp < transition.state.sleepTimer.deadlineTimestamp) return transition;
  const expiry = { ...transition, state: { ...transition.state, sleepTimer: NO_SLEEP_TIMER } };
  // A timer that expired during a pause must not stop the playback that the user has just resumed.
  return state.status === 'paused' ? expiry : chainTransition(expiry, pausePlayback);
}
