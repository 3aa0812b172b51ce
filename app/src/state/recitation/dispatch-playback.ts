import { atom, type Getter, type Setter } from 'jotai/vanilla';

import type { PlaybackEffect, PlaybackEvent } from '../../domain/player/playback-state';
import { listMissingTimings } from '../../domain/player/reduce-loading';
import { reducePlayback } from '../../domain/player/reduce-playback';
import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import { findRecording } from '../../domain/recitation/reciter';
import { isOnlineAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { getAudioUri, invalidateFilePathsAtom, isDownloaded } from '../downloads/downloads';
import { acquirePlayerAtom, releasePlayerAtom } from '../player/player';
import { playingSoundIdAtom } from '../player/sound';
import { localeAtom } from '../settings/locale';
import { loadTimings } from './load-timings';
import { audioOptionsAtom, loadErrorAtom, playbackAtom } from './playback';
import { createAudioTrack, createQueue, listPlayableSurahs } from './recitation-queue';
import { getReciterAtom, refreshCatalogAtom } from './reciters';

/** Reduces `event`, and runs the effects of the transition. */
export const dispatchPlaybackAtom = atom(null, (get, set, event: PlaybackEvent): void => {
  const timestamp = get(servicesAtom).clock.getNow().getTime();
  const { state, effects } = reducePlayback(get(playbackAtom), { ...event, timestamp });
  set(playbackAtom, state);
  for (const effect of effects) set(runEffectAtom, effect);
});

const runEffectAtom = atom(null, (get, set, effect: PlaybackEffect): void => {
  const { audioPlayer, toast } = get(servicesAtom);
  switch (effect.type) {
    case 'load':
      return void loadQueue(get, set);
    case 'loadTimings':
      return void set(loadTrackTimingsAtom);
    case 'startQueue':
      return startQueue(get, set);
    case 'releasePlayer':
      return set(releasePlayerAtom);
    case 'pause':
      return audioPlayer.pausePlayback();
    case 'resume':
      return audioPlayer.resumePlayback();
    case 'seek':
      return audioPlayer.seekTo(effect.positionMs);
    case 'skipToTrack':
      return audioPlayer.skipToTrack(effect.trackIndex, effect.positionMs);
    case 'reportRepeatEnded':
      return toast.showMessage(get(localeAtom).t('player.repeat.ended'), 'success');
  }
});

/** Loads the timings that show the playing verse. Playback does not wait for them. */
export const loadTrackTimingsAtom = atom(null, async (get, set): Promise<void> => {
  const { track, timingsBySurah } = get(playbackAtom);
  if (track === null || timingsBySurah[track.surah]) return;
  const { reciterId, surah } = track;
  const loadedTimings = await loadTimings(get, reciterId, [surah]);
  set(dispatchPlaybackAtom, { type: 'timingsLoaded', reciterId, timingsBySurah: loadedTimings });
});

/** Checks the audio and loads the timings of a whole sequence at once, so that it cannot stop halfway for either. */
async function loadQueue(get: Getter, set: Setter): Promise<void> {
  const state = get(playbackAtom);
  const { track, sequence, status, loadNumber } = state;
  if (track === null) return;
  const reciterAtom = getReciterAtom(track.reciterId);
  const surahs = sequence?.steps.map(({ surah }) => surah) ?? [track.surah];
  if (surahs.some((surah) => !findRecording(get(reciterAtom), surah))) await set(refreshCatalogAtom);
  const untimedSurahs = listMissingTimings(state);
  const timingsBySurah =
    untimedSurahs.length > 0 ? await loadTimings(get, track.reciterId, untimedSurahs) : {};

  set(invalidateFilePathsAtom);
  const reciter = get(reciterAtom);
  const playableSurahs = reciter ? listPlayableSurahs(get, reciter) : [];
  const isPlayable = surahs.every((surah) => playableSurahs.includes(surah));
  if (reciter === undefined || (!isPlayable && status !== 'paused')) {
    set(dispatchPlaybackAtom, { type: 'failed', loadNumber, error: get(loadErrorAtom) });
    return;
  }
  // An adhan can have started during the wait.
  if (get(playingSoundIdAtom) !== null) set(dispatchPlaybackAtom, { type: 'paused' });
  set(dispatchPlaybackAtom, {
    type: 'loaded',
    loadNumber,
    queue: createQueue(reciter, playableSurahs),
    timingsBySurah,
    hasTimings: untimedSurahs.every((surah) => findRecording(reciter, surah)?.hasTimings),
  });
}

function startQueue(get: Getter, set: Setter): void {
  const { queue, track, positionMs } = get(playbackAtom);
  if (queue === null) return;
  const tracks = queue.map((queuedTrack) => createAudioTrack(get, queuedTrack));
  const startIndex = queue.findIndex(({ surah }) => surah === track?.surah);
  set(
    acquirePlayerAtom,
    { tracks, startIndex, startPositionMs: positionMs, ...get(audioOptionsAtom) },
    {
      onStatus({ trackIndex, ...status }) {
        const reportedTrack = queue[trackIndex];
        if (reportedTrack === undefined) return;
        const { sleepTimer } = get(playbackAtom);
        set(dispatchPlaybackAtom, { type: 'statusReported', track: reportedTrack, ...status });
        const hasTimerExpired = get(playbackAtom).sleepTimer !== sleepTimer;
        if (status.state === 'failed' && !hasTimerExpired)
          recoverFromFailure(get, set, tracks[trackIndex]?.uri);
      },
      onRelease: () => set(dispatchPlaybackAtom, { type: 'queueReleased' }),
    },
  );
}

function recoverFromFailure(get: Getter, set: Setter, failedUri: string | undefined): void {
  const { track, sequence, positionMs, loadNumber } = get(playbackAtom);
  if (track === null) return;
  set(invalidateFilePathsAtom);
  // The surah has another source if it was downloaded or deleted after the queue was built.
  if (getAudioUri(get, track) !== failedUri) return set(dispatchPlaybackAtom, { type: 'resumed' });

  // A queue that was built with a connection has streams between the downloads.
  const isSkippable =
    positionMs === 0 && sequence === null && !get(isOnlineAtom) && !isDownloaded(get, track);
  const reciter = get(getReciterAtom(track.reciterId));
  const nextSurah = reciter && listPlayableSurahs(get, reciter).find((surah) => surah > track.surah);
  set(
    dispatchPlaybackAtom,
    isSkippable && reciter && nextSurah
      ? { type: 'opened', track: createRecitationTrack(reciter, nextSurah), ayah: 1, sequence: null }
      : { type: 'failed', loadNumber, error: get(loadErrorAtom) },
  );
}
