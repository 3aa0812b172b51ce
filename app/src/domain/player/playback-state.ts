import { getCurrentStep, getStepRange, type PassageSequence } from '../recitation/passage-sequence';
import type { RecitationTrack } from '../recitation/recitation-track';
import { findAyahAtPosition, type TimeRange, type VerseTimings } from '../recitation/verse-timings';
import type { AudioStatus } from './audio-queue';

export type LoadError = 'needsConnection' | 'unavailable';

/** With "needsTimings" the timings failed to load. With "noTimings" the recording has none. */
export type PlaybackError = LoadError | 'needsTimings' | 'noTimings';

/** A number is a duration in minutes. */
export type SleepTimerSetting = number | 'endOfSurah' | 'off';

export type TimingsBySurah = Partial<Record<number, VerseTimings>>;

export interface PlaybackState {
  /** Null when the player is closed. */
  track: RecitationTrack | null;
  positionMs: number;
  sequence: PassageSequence | null;
  status: 'paused' | 'buffering' | 'playing';
  error: PlaybackError | null;
  /** The tracks that the audio player holds, playing or paused. Null while it holds none of the recitation. */
  queue: RecitationTrack[] | null;
  /** The loaded timings of the track's reciter. */
  timingsBySurah: TimingsBySurah;
  /** The verse that becomes the position once its timings have loaded. */
  pendingAyah: number | null;
  /** Identifies the latest load, so that the result of an earlier one is ignored. */
  loadNumber: number;
  sleepTimer: { setting: SleepTimerSetting; deadlineTimestamp: number };
}

export interface OpenEvent {
  type: 'opened';
  track: RecitationTrack;
  ayah: number;
  sequence: PassageSequence | null;
}

export interface LoadEvent {
  type: 'loaded';
  loadNumber: number;
  queue: RecitationTrack[];
  timingsBySurah: TimingsBySurah;
  /** False if the catalog has no timings for a surah that needed them. */
  hasTimings: boolean;
}

export interface StatusEvent extends Omit<AudioStatus, 'trackIndex'> {
  type: 'statusReported';
  track: RecitationTrack;
}

export type PlaybackEvent =
  | OpenEvent
  | LoadEvent
  | StatusEvent
  | { type: 'reciterChanged'; track: RecitationTrack; hasTimings: boolean }
  | { type: 'timingsLoaded'; reciterId: string; timingsBySurah: TimingsBySurah }
  | { type: 'failed'; loadNumber: number; error: LoadError }
  | { type: 'seeked'; positionMs: number }
  | { type: 'sleepTimerSet'; setting: SleepTimerSetting }
  | { type: 'paused' | 'resumed' | 'sequenceCancelled' | 'queueReleased' | 'closed' };

/** What the store must do after a transition, in order. */
export type PlaybackEffect =
  | { type: 'seek'; positionMs: number }
  | { type: 'skipToTrack'; trackIndex: number; positionMs: number }
  | {
      type:
        'load' | 'loadTimings' | 'startQueue' | 'releasePlayer' | 'pause' | 'resume' | 'reportRepeatEnded';
    };

export interface Transition {
  state: PlaybackState;
  effects: PlaybackEffect[];
}

export const NO_SLEEP_TIMER = { setting: 'off', deadlineTimestamp: Infinity } as const;

export const CLOSED_PLAYBACK: PlaybackState = {
  track: null,
  positionMs: 0,
  sequence: null,
  status: 'paused',
  error: null,
  queue: null,
  timingsBySurah: {},
  pendingAyah: null,
  loadNumber: 0,
  sleepTimer: NO_SLEEP_TIMER,
};

export function createTransition(state: PlaybackState, ...effects: PlaybackEffect[]): Transition {
  return { state, effects };
}

export function chainTransition(
  { state, effects }: Transition,
  reduceState: (state: PlaybackState) => Transition,
): Transition {
  const next = reduceState(state);
  return createTransition(next.state, ...effects, ...next.effects);
}

export function getTrackTimings({ track, timingsBySurah }: PlaybackState): VerseTimings | null {
  return (track && timingsBySurah[track.surah]) ?? null;
}

/** Returns null without timings, and during the opening basmala. */
export function getCurrentAyah(state: PlaybackState): number | null {
  const timings = getTrackTimings(state);
  return state.pendingAyah ?? (timings && findAyahAtPosition(timings, state.positionMs));
}

/** Returns the part of the track that the current step plays, or null without a sequence or its timings. */
export function getSequenceRange(state: PlaybackState): TimeRange | null {
  const { sequence, track } = state;
  return (
    sequence && track && getStepRange(getCurrentStep(sequence), getTrackTimings(state), track.durationMs)
  );
}

export function pausePlayback(state: PlaybackState): Transition {
  return { state: { ...state, status: 'paused' }, effects: state.queue ? [{ type: 'pause' }] : [] };
}

/** Ends the sequence as a side effect of another request, and tells the user if it was repeating. */
export function interruptSequence(state: PlaybackState): Transition {
  const wasRepeating = state.sequence?.steps.some(({ passCount }) => passCount !== 1);
  return {
    state: { ...state, sequence: null },
    effects: wasRepeating ? [{ type: 'reportRepeatEnded' }] : [],
  };
}
