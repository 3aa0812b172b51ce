import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { AudioOptions } from '../../domain/player/audio-queue';
import { CLOSED_PLAYBACK, type LoadError, type PlaybackState } from '../../domain/player/playback-state';
import { passageSequenceSchema, type PassageSequence } from '../../domain/recitation/passage-sequence';
import { recitationTrackSchema, type RecitationTrack } from '../../domain/recitation/recitation-track';
import { finiteNumberSchema } from '../../domain/storage/primitive-schemas';
import { isOnlineAtom } from '../core/device';
import { createStoredAtom } from '../storage/stored-atoms';
import { recitationSettingsAtom } from './recitation-settings';

/** The most playback that is repeated after the system ends the app without notice. */
const POSITION_SAVE_INTERVAL_MS = 5000;

const savedTrackAtom = createStoredAtom<RecitationTrack | null>({
  key: 'recitationTrack',
  version: 1,
  schema: v.nullable(recitationTrackSchema),
  defaultValue: null,
  isBackedUp: false,
});

const savedPositionMsAtom = createStoredAtom({
  key: 'recitationPositionMs',
  version: 1,
  schema: v.pipe(finiteNumberSchema, v.minValue(0)),
  defaultValue: 0,
  isBackedUp: false,
});

const savedSequenceAtom = createStoredAtom<PassageSequence | null>({
  key: 'recitationSequence',
  version: 1,
  schema: v.nullable(passageSequenceSchema),
  defaultValue: null,
  isBackedUp: false,
});

export const PLAYBACK_DEFINITIONS = [savedTrackAtom, savedPositionMsAtom, savedSequenceAtom].map(
  ({ definition }) => definition,
);

const livePlaybackAtom = atom<PlaybackState | null>(null);

/** The whole state of the recitation, which starts as the stored one. Only `dispatchPlaybackAtom` writes it. */
export const playbackAtom = atom(
  (get): PlaybackState =>
    get(livePlaybackAtom) ?? {
      ...CLOSED_PLAYBACK,
      track: get(savedTrackAtom),
      positionMs: get(savedPositionMsAtom),
      sequence: get(savedSequenceAtom),
    },
  (get, set, state: PlaybackState) => {
    const unsavedMs = state.positionMs - get(savedPositionMsAtom);
    if (state.status !== 'playing' || unsavedMs < 0 || unsavedMs >= POSITION_SAVE_INTERVAL_MS)
      set(savedPositionMsAtom, state.positionMs);
    set(savedTrackAtom, state.track);
    set(savedSequenceAtom, state.sequence);
    set(livePlaybackAtom, state);
  },
);

export const trackAtom = atom((get) => get(playbackAtom).track);
export const sequenceAtom = atom((get) => get(playbackAtom).sequence);
export const playbackStatusAtom = atom((get) => get(playbackAtom).status);
export const playbackErrorAtom = atom((get) => get(playbackAtom).error);
export const hasQueueAtom = atom((get) => get(playbackAtom).queue !== null);
export const positionMsAtom = atom((get) => get(playbackAtom).positionMs);

/** For display: changes once a second, not on each status. */
export const positionSecondsAtom = atom((get) => Math.floor(get(positionMsAtom) / 1000));

/** False when the player is closed or has only a stored position. */
export const isPlayerInUseAtom = atom((get) => {
  const { queue, status, error, sequence } = get(playbackAtom);
  return queue !== null || status !== 'paused' || error !== null || sequence !== null;
});

/** The cause to report when audio cannot be loaded now. */
export const loadErrorAtom = atom((get): LoadError =>
  get(isOnlineAtom) ? 'unavailable' : 'needsConnection',
);

export const audioOptionsAtom = atom((get): AudioOptions => {
  const { rate, repeatsSurah } = get(recitationSettingsAtom);
  const sequence = get(sequenceAtom);
  // Looping keeps the player in the surah when a step ends with its last verse.
  return { rate, isLooping: repeatsSurah || sequence !== null, isMuted: sequence?.isMuted ?? false };
});
