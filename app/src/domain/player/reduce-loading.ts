import { listSurahsNeedingTimings } from '../recitation/passage-sequence';
import type { RecitationTrack } from '../recitation/recitation-track';
import { isWithinRange } from '../recitation/verse-timings';
import {
  chainTransition,
  createTransition,
  getCurrentAyah,
  getSequenceRange,
  getTrackTimings,
  interruptSequence,
  type LoadEvent,
  type OpenEvent,
  type PlaybackState,
  type Transition,
} from './playback-state';

/** Discards the queue and loads the track again. A request to play also stops an adhan or a preview. */
export function startLoad(state: PlaybackState, shouldPlay: boolean): Transition {
  const status = shouldPlay ? 'buffering' : 'paused';
  const releasesPlayer = shouldPlay || state.queue !== null;
  return {
    state: { ...state, status, error: null, queue: null, loadNumber: state.loadNumber + 1 },
    effects: releasesPlayer ? [{ type: 'releasePlayer' }, { type: 'load' }] : [{ type: 'load' }],
  };
}

function replaceTrack(state: PlaybackState, track: RecitationTrack, ayah: number): PlaybackState {
  const timingsBySurah = track.reciterId === state.track?.reciterId ? state.timingsBySurah : {};
  // Verse 1 plays from the start of the file, which includes the basmala.
  return { ...state, track, timingsBySurah, positionMs: 0, pendingAyah: ayah > 1 ? ayah : null };
}

export function openTrack(state: PlaybackState, { track, ayah, sequence }: OpenEvent): Transition {
  return chainTransition(
    sequence === null ? interruptSequence(state) : createTransition({ ...state, sequence }),
    (nextState) => startLoad(replaceTrack(nextState, track, ayah), true),
  );
}

/** Another reciter's recording continues at the same verse, not at the same time. */
export function changeReciter(state: PlaybackState, track: RecitationTrack, hasTimings: boolean): Transition {
  const { sequence, status, error } = state;
  const canContinue = hasTimings || sequence === null || listSurahsNeedingTimings(sequence).length === 0;
  const ayah = getCurrentAyah(state) ?? 1;
  return chainTransition(canContinue ? createTransition(state) : interruptSequence(state), (nextState) =>
    startLoad(replaceTrack(nextState, track, ayah), status !== 'paused' || error !== null),
  );
}

/** Returns the surahs whose timings must load before playback can start. */
export function listMissingTimings({
  track,
  sequence,
  pendingAyah,
  timingsBySurah,
}: PlaybackState): number[] {
  const surahs = new Set(sequence && listSurahsNeedingTimings(sequence));
  if (track !== null && pendingAyah !== null) surahs.add(track.surah);
  return [...surahs].filter((surah) => timingsBySurah[surah] === undefined);
}

function resolvePosition(state: PlaybackState): number {
  const { pendingAyah } = state;
  const verse = pendingAyah === null ? undefined : getTrackTimings(state)?.[pendingAyah - 1];
  const positionMs = verse?.startMs ?? state.positionMs;
  const range = getSequenceRange(state);
  return range === null || isWithinRange(range, positionMs) ? positionMs : range.startMs;
}

export function completeLoad(state: PlaybackState, event: LoadEvent): Transition {
  const { queue, hasTimings } = event;
  const loadedState = {
    ...state,
    track: queue.find(({ surah }) => surah === state.track?.surah) ?? state.track,
    timingsBySurah: { ...state.timingsBySurah, ...event.timingsBySurah },
  };
  // A recording that has no timings plays from its start, unless a sequence depends on them.
  if (listMissingTimings(loadedState).length > 0) {
    if (hasTimings) return createTransition({ ...loadedState, status: 'paused', error: 'needsTimings' });
    if (listMissingTimings({ ...loadedState, pendingAyah: null }).length > 0)
      return createTransition({ ...loadedState, status: 'paused', error: 'noTimings' });
  }
  const readyState = { ...loadedState, positionMs: resolvePosition(loadedState), pendingAyah: null };
  if (state.status === 'paused') return createTransition(readyState, { type: 'loadTimings' });
  return createTransition({ ...readyState, queue }, { type: 'startQueue' }, { type: 'loadTimings' });
}
