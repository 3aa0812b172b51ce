import type { Getter } from 'jotai/vanilla';

import type { AudioTrack } from '../../domain/player/audio-queue';
import { createRecitationTrack, type RecitationTrack } from '../../domain/recitation/recitation-track';
import type { Reciter } from '../../domain/recitation/reciter';
import { isOnlineAtom } from '../core/device';
import { getAudioUri, isDownloaded } from '../downloads/downloads';
import { localeAtom } from '../settings/locale';
import { formatSurahTitle } from './format-surah-title';

export function createAudioTrack(get: Getter, track: RecitationTrack): AudioTrack {
  const locale = get(localeAtom);
  return {
    uri: getAudioUri(get, track),
    title: formatSurahTitle(track.surah, locale),
    subtitle: locale.localize(track.reciterName),
  };
}

/** Returns the reciter's surahs in order or, without a connection, those that are downloaded. */
export function listPlayableSurahs(get: Getter, { id, recordings }: Reciter): number[] {
  return recordings
    .map(({ surah }) => surah)
    .filter((surah) => get(isOnlineAtom) || isDownloaded(get, { reciterId: id, surah }));
}

/**
 * Lists every playable surah, so that the player advances and skips without JavaScript. The surahs after the last
 * download are listed too: reaching one reports why playback has stopped.
 */
export function createQueue(reciter: Reciter, playableSurahs: number[]): RecitationTrack[] {
  const lastPlayableSurah = playableSurahs.at(-1) ?? 0;
  const laterSurahs = reciter.recordings
    .map(({ surah }) => surah)
    .filter((surah) => surah > lastPlayableSurah);
  return [...playableSurahs, ...laterSurahs].map((surah) => createRecitationTrack(reciter, surah));
}
