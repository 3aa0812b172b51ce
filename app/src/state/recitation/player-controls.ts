import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';

import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import { findRecording, type RecordingReference } from '../../domain/recitation/reciter';
import { dispatchPlaybackAtom } from './dispatch-playback';
import { playbackAtom, positionMsAtom, trackAtom } from './playback';
import { playSurahAtom } from './playback-actions';
import { currentAyahAtom } from './playing-verse';
import { listPlayableSurahs } from './recitation-queue';
import { updateRecitationSettingsAtom } from './recitation-settings';
import { selectedReciterAtom } from './reciters';

/** Further into a surah than this, "previous" returns to its start. */
const RESTART_THRESHOLD_MS = 3000;
export const SKIP_INTERVAL_MS = 10_000;

const applySelectedReciterAtom = atom(null, (get, set) => {
  const track = get(trackAtom);
  const reciter = get(selectedReciterAtom);
  if (track === null || track.reciterId === reciter.id) return;
  set(dispatchPlaybackAtom, {
    type: 'reciterChanged',
    track: createRecitationTrack(reciter, track.surah),
    hasTimings: findRecording(reciter, track.surah)?.hasTimings !== false,
  });
});

export const pauseRecitationAtom = atom(null, (_get, set) => set(dispatchPlaybackAtom, { type: 'paused' }));

/** Continues after a pause, a restart of the app, an adhan or an error. */
export const resumeRecitationAtom = atom(null, (_get, set) => {
  // A restored backup or a new catalog can have changed the selected reciter.
  set(applySelectedReciterAtom);
  set(dispatchPlaybackAtom, { type: 'resumed' });
});

/** Resumes a sequence in the surah, or a recitation that is paused at the verse. Otherwise plays from the verse. */
export const playFromReaderAtom = atom(null, (get, set, { surah, ayah }: VerseReference) => {
  const { track, sequence, queue } = get(playbackAtom);
  const isAtVerse = queue !== null && (get(currentAyahAtom) ?? ayah) === ayah;
  if (track?.surah === surah && (sequence !== null || isAtVerse)) set(resumeRecitationAtom);
  else set(playSurahAtom, surah, ayah);
});

export const seekRecitationAtom = atom(null, (_get, set, positionMs: number) =>
  set(dispatchPlaybackAtom, { type: 'seeked', positionMs }),
);

export const closePlayerAtom = atom(null, (_get, set) => set(dispatchPlaybackAtom, { type: 'closed' }));

export const selectReciterAtom = atom(null, (_get, set, reciterId: string) => {
  set(updateRecitationSettingsAtom, { reciterId });
  set(applySelectedReciterAtom);
});

export const playRecordingAtom = atom(null, (_get, set, { reciterId, surah }: RecordingReference) => {
  set(updateRecitationSettingsAtom, { reciterId });
  set(playSurahAtom, surah);
});

/** After the last playable surah comes the first. */
export const playNextSurahAtom = atom(null, (get, set) => {
  const currentSurah = get(trackAtom)?.surah ?? 0;
  const surahs = listPlayableSurahs(get, get(selectedReciterAtom));
  const nextSurah = surahs.find((surah) => surah > currentSurah) ?? surahs[0];
  if (nextSurah) set(playSurahAtom, nextSurah);
});

export const playPreviousSurahAtom = atom(null, (get, set) => {
  const currentSurah = get(trackAtom)?.surah ?? 0;
  const surahs = listPlayableSurahs(get, get(selectedReciterAtom));
  const previousSurah = surahs.findLast((surah) => surah < currentSurah);
  if (previousSurah && get(positionMsAtom) <= RESTART_THRESHOLD_MS) set(playSurahAtom, previousSurah);
  else set(seekRecitationAtom, 0);
});

export const skipPositionAtom = atom(null, (get, set, direction: -1 | 1) =>
  set(seekRecitationAtom, get(positionMsAtom) + direction * SKIP_INTERVAL_MS),
);

/** Replaces any sequence. */
export const setRepeatsSurahAtom = atom(null, (_get, set, repeatsSurah: boolean) => {
  set(dispatchPlaybackAtom, { type: 'sequenceCancelled' });
  set(updateRecitationSettingsAtom, { repeatsSurah });
});
