import type { RecordingReference } from '../recitation/reciter';

// Paths are relative to the document directory, which iOS moves when the app is updated.

const RECITATIONS_DIRECTORY = 'recitations';
const EDITIONS_DIRECTORY = 'editions';

/** Their files can be downloaded again, so the phone's own backup excludes them. */
export const DOWNLOAD_DIRECTORIES = [RECITATIONS_DIRECTORY, EDITIONS_DIRECTORY];

/** A reciter id cannot start with an underscore. */
export const PARTIAL_DIRECTORY = `${RECITATIONS_DIRECTORY}/_partial`;

export function getReciterDirectory(reciterId: string): string {
  return `${RECITATIONS_DIRECTORY}/${reciterId}`;
}

export function getAudioPath({ reciterId, surah }: RecordingReference): string {
  return `${getReciterDirectory(reciterId)}/${surah}.mp3`;
}

export function getTimingsPath({ reciterId, surah }: RecordingReference): string {
  return `${getReciterDirectory(reciterId)}/${surah}.json`;
}

export function getPartialPath(taskId: string): string {
  return `${PARTIAL_DIRECTORY}/${taskId}.part`;
}

export function getEditionDirectory(editionId: string): string {
  return `${EDITIONS_DIRECTORY}/${editionId}`;
}
