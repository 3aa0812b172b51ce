import { atom, type Getter, type Setter } from 'jotai/vanilla';

import type { AudioStatus, AudioTrack } from '../../domain/player/audio-queue';
import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import type { Reciter } from '../../domain/recitation/reciter';
import {
  advancePass,
  hasFinishedPass,
  hasTrackLooped,
  type PositionChange,
} from '../../domain/recitation/verse-repeat';
import { isOnlineAtom } from '../core/device';
import { getAudioUri, invalidateFilePathsAtom, isDownloaded } from '../downloads/downloads';
import { acquirePlayerAtom } from '../player/player';
import { localeAtom } from '../settings/locale';
import { formatSurahTitle } from './format-surah-title';
import {
  advancePositionAtom,
  audioOptionsAtom,
  hasQueueAtom,
  loadErrorAtom,
  pauseRecitationAtom,
  playbackErrorAtom,
  playbackStateAtom,
  positionMsAtom,
  savePositionAtom,
  seekRecitationAtom,
  trackAtom,
  verseRepeatAtom,
} from './playback';
import { getReciterAtom } from './reciters';
import { applySleepTimerAtom } from './sleep-timer';
import { loadVerseTimingsAtom } from './verse-timings';

export function createAudioTrack(get: Getter, reciter: Reciter, surah: number): AudioTrack {
  const locale = get(localeAtom);
  return {
    uri: getAudioUri(get, { reciterId: reciter.id, surah }),
    title: formatSurahTitle(surah, locale),
    subtitle: locale.localize(reciter.name),
  };
}

const applyVerseRepeatAtom = atom(null, (get, set, change: PositionChange) => {
  const repeat = get(verseRepeatAtom);
  if (repeat === null || !hasFinishedPass(repeat, change)) return;
  const nextRepeat = advancePass(repeat);
  set(verseRepeatAtom, nextRepeat);
  set(seekRecitationAtom, repeat.startMs);
  if (nextRepeat === null) set(pauseRecitationAtom);
});

const applyStatusAtom = atom(null, (get, set, reciter: Reciter, status: AudioStatus) => {
  const { state, trackIndex, positionMs } = status;
  const track = get(trackAtom);
  const surah = reciter.recordings[trackIndex]?.surah;
  if (track === null || surah === undefined) return;
  const change = { previousMs: get(positionMsAtom), positionMs, durationMs: track.durationMs };
  const wasPaused = get(playbackStateAtom) === 'paused';
  const hasSurahChanged = surah !== track.surah;

  if (hasSurahChanged) {
    set(trackAtom, createRecitationTrack(reciter, surah));
    set(verseRepeatAtom, null);
    void set(loadVerseTimingsAtom);
  }
  if (state === 'playing' && !hasSurahChanged) set(advancePositionAtom, positionMs);
  else set(savePositionAtom, state === 'ended' ? 0 : positionMs);
  set(playbackStateAtom, state === 'ended' || state === 'failed' ? 'paused' : state);

  if (state === 'playing') set(applyVerseRepeatAtom, change);
  const hasSurahEnded = state === 'ended' || hasSurahChanged || hasTrackLooped(change);
  set(applySleepTimerAtom, { wasPaused, hasSurahEnded });
});

const reportErrorAtom = atom(null, (get, set) => {
  set(playbackStateAtom, 'paused');
  set(playbackErrorAtom, get(loadErrorAtom));
});

/**
 * Plays the track from its position. The queue has every surah of the reciter, so the player advances and skips
 * without JavaScript.
 */
function startQueue(get: Getter, set: Setter): void {
  const track = get(trackAtom);
  if (track === null) return;
  set(invalidateFilePathsAtom);
  const reciter = get(getReciterAtom(track.reciterId));
  const startIndex = reciter?.recordings.findIndex(({ surah }) => surah === track.surah) ?? -1;
  if (reciter === undefined || startIndex === -1 || !(get(isOnlineAtom) || isDownloaded(get, track))) {
    set(reportErrorAtom);
    return;
  }

  const tracks = reciter.recordings.map(({ surah }) => createAudioTrack(get, reciter, surah));
  const handleFailure = (failedUri: string | undefined): void => {
    set(invalidateFilePathsAtom);
    // The surah has another source if it was downloaded or deleted after the queue was built.
    const hasOtherSource = getAudioUri(get, get(trackAtom) ?? track) !== failedUri;
    if (hasOtherSource) startQueue(get, set);
    else set(reportErrorAtom);
  };
  set(
    acquirePlayerAtom,
    { tracks, startIndex, startPositionMs: get(positionMsAtom), ...get(audioOptionsAtom) },
    {
      onStatus(status) {
        set(applyStatusAtom, reciter, status);
        if (status.state === 'failed') handleFailure(tracks[status.trackIndex]?.uri);
      },
      onRelease() {
        set(hasQueueAtom, false);
        set(pauseRecitationAtom);
      },
    },
  );
  set(hasQueueAtom, true);
}

export const startQueueAtom = atom(null, startQueue);
