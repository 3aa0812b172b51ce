import { atom } from 'jotai/vanilla';

import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import { findRecording } from '../../domain/recitation/reciter';
import type { VerseRepeatRequest } from '../../domain/recitation/verse-repeat';
import { getVerseRange } from '../../domain/recitation/verse-timings';
import { releasePlayerAtom } from '../player/player';
import { playingSoundIdAtom } from '../player/sound';
import {
  hasQueueAtom,
  pauseRecitationAtom,
  playbackErrorAtom,
  playbackStateAtom,
  positionMsAtom,
  savePositionAtom,
  trackAtom,
  verseRepeatAtom,
} from './playback';
import { startQueueAtom } from './recitation-queue';
import { refreshCatalogAtom, selectedReciterAtom } from './reciters';
import { applySleepTimerAtom, sleepTimerAtom } from './sleep-timer';
import { loadVerseTimingsAtom, verseTimingsAtom } from './verse-timings';

interface OpenSurahRequest {
  surah: number;
  shouldPlay: boolean;
  /** The default is 0. With verse timings, `ayah` or `repeat` replaces it. */
  positionMs?: number;
  ayah?: number;
  repeat?: VerseRepeatRequest;
}

const latestRequestAtom = atom<OpenSurahRequest | null>(null);
const awaitsTimingsAtom = atom(false);

/** The latest request while its verse awaits timings, so that reopening the surah still starts at that verse. */
export const unresolvedRequestAtom = atom((get) => {
  const request = get(latestRequestAtom);
  const isUnresolved = get(awaitsTimingsAtom) && get(positionMsAtom) === 0;
  return isUnresolved && request?.surah === get(trackAtom)?.surah ? request : null;
});

const moveToVerseAtom = atom(null, (get, set, { ayah = 1, repeat }: OpenSurahRequest) => {
  const timings = get(verseTimingsAtom);
  const range = timings && getVerseRange(timings, repeat?.firstAyah ?? ayah, repeat?.lastAyah ?? ayah);
  if (range === null) return;
  set(awaitsTimingsAtom, false);
  set(savePositionAtom, range.startMs);
  if (repeat) set(verseRepeatAtom, { passNumber: 1, ...repeat, ...range });
});

/** Puts a surah by the selected reciter in the player. A later request supersedes one that is still loading. */
export const openSurahAtom = atom(null, async (get, set, request: OpenSurahRequest) => {
  const { surah, shouldPlay, positionMs = 0, ayah = 1, repeat } = request;
  // Verse 1 plays from the start of the file, which includes the basmala.
  const needsTimings = ayah > 1 || repeat !== undefined;
  const showTrack = (): void => set(trackAtom, createRecitationTrack(get(selectedReciterAtom), surah));
  const isSuperseded = (): boolean => get(latestRequestAtom) !== request;

  if (shouldPlay || get(hasQueueAtom)) set(releasePlayerAtom);
  set(applySleepTimerAtom, { wasPaused: true, hasSurahEnded: false });
  set(latestRequestAtom, request);
  set(awaitsTimingsAtom, needsTimings);
  set(playbackErrorAtom, null);
  set(verseRepeatAtom, null);
  set(savePositionAtom, positionMs);
  set(playbackStateAtom, shouldPlay ? 'buffering' : 'paused');
  showTrack();

  if (!findRecording(get(selectedReciterAtom), surah)) {
    await set(refreshCatalogAtom);
    if (isSuperseded()) return;
    showTrack();
  }
  const timingsPromise = set(loadVerseTimingsAtom);
  if (needsTimings) {
    await timingsPromise;
    if (isSuperseded()) return;
    set(moveToVerseAtom, request);
    if (findRecording(get(selectedReciterAtom), surah)?.hasTimings === false) set(awaitsTimingsAtom, false);
  }

  // During a wait, the user can have paused, or an adhan can have started.
  if (get(playingSoundIdAtom) !== null) set(pauseRecitationAtom);
  if (get(playbackStateAtom) === 'buffering') set(startQueueAtom);
});

/** Plays from `ayah` if the recording has verse timings, and from the start otherwise. */
export const playSurahAtom = atom(null, (_get, set, surah: number, ayah?: number) => {
  void set(openSurahAtom, { surah, ayah, shouldPlay: true });
});

export const repeatVersesAtom = atom(null, (_get, set, surah: number, repeat: VerseRepeatRequest) => {
  void set(openSurahAtom, { surah, repeat, shouldPlay: true });
});

export const closePlayerAtom = atom(null, (get, set) => {
  if (get(hasQueueAtom)) set(releasePlayerAtom);
  set(latestRequestAtom, null);
  set(playbackStateAtom, 'paused');
  set(playbackErrorAtom, null);
  set(verseRepeatAtom, null);
  set(sleepTimerAtom, 'off');
  set(trackAtom, null);
});
