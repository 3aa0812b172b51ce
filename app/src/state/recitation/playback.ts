import { atom } from 'jotai/vanilla';
import { z } from 'zod';

import type { AudioOptions } from '../../domain/player/audio-queue';
import {
  recitationTrackSchema,
  type PlaybackError,
  type RecitationTrack,
} from '../../domain/recitation/recitation-track';
import type { VerseRepeat } from '../../domain/recitation/verse-repeat';
import { isOnlineAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { createStoredAtom } from '../storage/stored-atoms';
import { recitationSettingsAtom } from './recitation-settings';

/** The most playback that is repeated after the system ends the app without notice. */
const POSITION_SAVE_INTERVAL_MS = 5000;

/** The surah in the player, or null when the player is closed. */
export const trackAtom = createStoredAtom<RecitationTrack | null>({
  key: 'recitationTrack',
  version: 1,
  schema: recitationTrackSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});

export const savedPositionMsAtom = createStoredAtom({
  key: 'recitationPositionMs',
  version: 1,
  schema: z.number().nonnegative(),
  defaultValue: 0,
  isBackedUp: false,
});

const livePositionMsAtom = atom<number | null>(null);

export const positionMsAtom = atom((get) => get(livePositionMsAtom) ?? get(savedPositionMsAtom));

/** For display: changes once a second, not on each status. */
export const positionSecondsAtom = atom((get) => Math.floor(get(positionMsAtom) / 1000));

export const savePositionAtom = atom(null, (_get, set, positionMs: number) => {
  set(livePositionMsAtom, positionMs);
  set(savedPositionMsAtom, positionMs);
});

export const advancePositionAtom = atom(null, (get, set, positionMs: number) => {
  const isSaveDue = Math.abs(positionMs - get(savedPositionMsAtom)) >= POSITION_SAVE_INTERVAL_MS;
  if (isSaveDue) set(savePositionAtom, positionMs);
  else set(livePositionMsAtom, positionMs);
});

export const playbackStateAtom = atom<'paused' | 'buffering' | 'playing'>('paused');

export const playbackErrorAtom = atom<PlaybackError | null>(null);

/** The cause to report when audio cannot be loaded now. */
export const loadErrorAtom = atom((get): PlaybackError =>
  get(isOnlineAtom) ? 'unavailable' : 'needsConnection',
);

/** True while the audio player holds the recitation's queue, whether it is playing or paused. */
export const hasQueueAtom = atom(false);

/** False when the player is closed or only remembers a position from earlier. */
export const isPlayerInUseAtom = atom(
  (get) => get(hasQueueAtom) || get(playbackStateAtom) !== 'paused' || get(playbackErrorAtom) !== null,
);

export const verseRepeatAtom = atom<VerseRepeat | null>(null);

export const audioOptionsAtom = atom((get): AudioOptions => {
  const { rate, repeatsSurah } = get(recitationSettingsAtom);
  // Looping keeps the player in the surah when a repeated range ends with its last verse.
  return { rate, isLooping: repeatsSurah || get(verseRepeatAtom) !== null };
});

export const pauseRecitationAtom = atom(null, (get, set) => {
  set(playbackStateAtom, 'paused');
  set(savePositionAtom, get(positionMsAtom));
  if (get(hasQueueAtom)) get(servicesAtom).audioPlayer.pausePlayback();
});

/** Moves within the surah. A position outside the repeated verses ends the repetition. */
export const seekRecitationAtom = atom(null, (get, set, requestedMs: number) => {
  const positionMs = Math.max(0, Math.min(requestedMs, get(trackAtom)?.durationMs ?? 0));
  const repeat = get(verseRepeatAtom);
  if (repeat && (positionMs < repeat.startMs || positionMs >= repeat.endMs)) set(verseRepeatAtom, null);
  set(savePositionAtom, positionMs);
  if (get(hasQueueAtom)) get(servicesAtom).audioPlayer.seekTo(positionMs);
});
