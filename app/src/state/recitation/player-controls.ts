import { atom } from 'jotai/vanilla';

import type { RecordingReference } from '../../domain/recitation/reciter';
import { servicesAtom } from '../core/services';
import {
  hasQueueAtom,
  playbackErrorAtom,
  playbackStateAtom,
  positionMsAtom,
  seekRecitationAtom,
  trackAtom,
  verseRepeatAtom,
} from './playback';
import { openSurahAtom, playSurahAtom, unresolvedRequestAtom } from './playback-actions';
import { currentAyahAtom } from './playing-verse';
import { updateRecitationSettingsAtom } from './recitation-settings';
import { selectedReciterAtom } from './reciters';

/** Further into a surah than this, "previous" returns to its start. */
const RESTART_THRESHOLD_MS = 3000;
export const SKIP_INTERVAL_MS = 10_000;

/** Opens the player's surah again. Another reciter's recording continues at the same verse, not the same time. */
const reopenSurahAtom = atom(null, (get, set, shouldPlay: boolean) => {
  const track = get(trackAtom);
  if (track === null) return;
  const isSameReciter = track.reciterId === get(selectedReciterAtom).id;
  const start = isSameReciter ? { positionMs: get(positionMsAtom) } : { ayah: get(currentAyahAtom) ?? 1 };
  const repeat = get(verseRepeatAtom) ?? undefined;
  void set(openSurahAtom, {
    surah: track.surah,
    repeat,
    ...start,
    ...get(unresolvedRequestAtom),
    shouldPlay,
  });
});

/** Continues after a pause, a restart of the app, an adhan or an error. */
export const resumeRecitationAtom = atom(null, (get, set) => {
  if (get(hasQueueAtom)) get(servicesAtom).audioPlayer.resumePlayback();
  else set(reopenSurahAtom, true);
});

export const selectReciterAtom = atom(null, (get, set, reciterId: string) => {
  set(updateRecitationSettingsAtom, { reciterId });
  if (get(trackAtom)?.reciterId === reciterId) return;
  set(reopenSurahAtom, get(playbackStateAtom) !== 'paused' || get(playbackErrorAtom) !== null);
});

export const playRecordingAtom = atom(null, (_get, set, { reciterId, surah }: RecordingReference) => {
  set(updateRecitationSettingsAtom, { reciterId });
  set(playSurahAtom, surah);
});

/** After the reciter's last surah comes the first. */
export const playNextSurahAtom = atom(null, (get, set) => {
  const currentSurah = get(trackAtom)?.surah ?? 0;
  const { recordings } = get(selectedReciterAtom);
  const recording = recordings.find(({ surah }) => surah > currentSurah) ?? recordings[0];
  if (recording) set(playSurahAtom, recording.surah);
});

export const playPreviousSurahAtom = atom(null, (get, set) => {
  const currentSurah = get(trackAtom)?.surah ?? 0;
  const recording = get(selectedReciterAtom).recordings.findLast(({ surah }) => surah < currentSurah);
  if (recording && get(positionMsAtom) <= RESTART_THRESHOLD_MS) set(playSurahAtom, recording.surah);
  else set(seekRecitationAtom, 0);
});

export const skipPositionAtom = atom(null, (get, set, direction: -1 | 1) =>
  set(seekRecitationAtom, get(positionMsAtom) + direction * SKIP_INTERVAL_MS),
);

/** Replaces any repetition of verses. */
export const setRepeatsSurahAtom = atom(null, (_get, set, repeatsSurah: boolean) => {
  set(verseRepeatAtom, null);
  set(updateRecitationSettingsAtom, { repeatsSurah });
});
