import type { RecordingReference } from '../recitation/reciter';

// Paths are relative to the document directory, which iOS moves when the app is updated.

export const RECITATIONS_DIRECTORY = 'recitations';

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
