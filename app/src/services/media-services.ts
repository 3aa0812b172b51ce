import type { DailyFeed } from '@remembrance/api/daily-feed';
import type { PublishedEdition } from '@remembrance/api/edition-catalog';
import type { ContentReader } from '@remembrance/content/files/content-reader';

import type { AudioOptions, AudioQueue, AudioStatus } from '../domain/player/audio-queue';
import type { Reciter, RecordingReference } from '../domain/recitation/reciter';
import type { VerseTimings } from '../domain/recitation/verse-timings';
import type { Unsubscribe } from './device-services';

// The app stores these responses for offline use, and validates the copies with the same schemas.
export {
  getEditionFileId,
  publishedEditionSchema,
  type EditionFile,
  type PublishedEdition,
} from '@remembrance/api/edition-catalog';
export { reciterSchema, verseTimingsSchema } from '@remembrance/api/media-catalog';

/** The server gave no response: a network failure or a timeout. */
export class MediaConnectionError extends Error {}

/** The backend's public files. A promise rejects with MediaConnectionError, or for an error status or an invalid body. */
export interface MediaSource {
  listReciters(): Promise<Reciter[]>;
  listEditions(): Promise<PublishedEdition[]>;
  fetchVerseTimings(reference: RecordingReference): Promise<VerseTimings>;
  fetchDailyFeed(): Promise<DailyFeed>;
  /** `mediaKey` is a path below /media/: "bg/12.jpg". */
  getMediaUrl(mediaKey: string): string;
  getRecitationUrl(reference: RecordingReference): string;
}

/** Plays one queue at a time, in the background too. Without a queue, only `playQueue` has an effect. */
export interface AudioPlayer {
  /** `onStatus` is not called after `stopPlayback` or the next `playQueue`. */
  playQueue(queue: AudioQueue, onStatus: (status: AudioStatus) => void): void;
  pausePlayback(): void;
  resumePlayback(): void;
  /** No later status has a position from before the seek. */
  seekTo(positionMs: number): void;
  /** Plays another track of the queue from `positionMs`. No later status is of the track before it. */
  skipToTrack(trackIndex: number, positionMs: number): void;
  setOptions(options: AudioOptions): void;
  /** Discards the queue and its lock-screen controls. */
  stopPlayback(): void;
}

/** "interrupted" is a connection or file error, which can leave a partial file to continue from. */
export type DownloadOutcome = 'done' | 'interrupted' | 'failed';

export type DownloadEvent =
  { type: 'progress'; taskId: string; receivedByteCount: number } | { type: DownloadOutcome; taskId: string };

export interface DownloaderTask {
  taskId: string;
  state: 'running' | 'paused' | 'done';
  receivedByteCount: number;
}

/** The operating system's download queue, which runs while JavaScript does not. */
export interface Downloader {
  /** True if the operating system holds a task with `requiresWifi` by itself. Otherwise it ignores that field. */
  waitsForWifi: boolean;
  /** Without `waitsForWifi`, whether the whole queue may use mobile data. It is true at each launch. */
  readonly allowsMobileData: boolean;
  /** Stops every task, paused ones too, and changes `allowsMobileData` at once. Resolves when tasks can start. */
  resetQueue(options: { allowsMobileData: boolean }): Promise<void>;
  /** Sets the texts of the notification that Android 14 shows during a download. */
  setNotificationTexts(texts: { title: string; body: string }): void;
  startTask(task: { taskId: string; url: string; destinationUri: string; requiresWifi?: boolean }): void;
  pauseTask(taskId: string): void;
  /** Resolves once the received bytes of every running task are stored. */
  pauseAllTasks(): Promise<void>;
  /** Pauses a task that receives nothing, unless the operating system reconnects it by itself. */
  pauseStalledTask(taskId: string): void;
  resumeTask(taskId: string): void;
  stopTask(taskId: string): void;
  /** Includes the tasks of earlier launches, whose events reach the listeners from then on. */
  listTasks(): Promise<DownloaderTask[]>;
  subscribe(listener: (event: DownloadEvent) => void): Unsubscribe;
}

/** For small files that a screen waits for. Unlike Downloader, it starts at once and shows no notification. */
export interface FileFetcher {
  /** Writes the response to `path` in MediaFiles, and resolves to the checksum of that file. */
  fetchFile(url: string, path: string): Promise<{ sha256: string }>;
}

export interface FontRegistry {
  /** Resolves once text can use `fontFamily`. A phone keeps the font in memory until the app ends. */
  registerFont(fontFamily: string, uri: string): Promise<void>;
}

/** Files by their path relative to the document directory. A write throws when the storage is full. */
export interface MediaFiles {
  getFileUri(path: string): string;
  /** Returns the paths of the files in `directory`, or none if it is absent. */
  listPaths(directory: string): string[];
  /** Returns null for an absent file, as `readText` does. */
  getByteCount(path: string): number | null;
  readText(path: string): string | null;
  writeText(path: string, text: string): void;
  createDirectory(directory: string): void;
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Has no effect on an absent file. */
  deleteFile(path: string): void;
  getFreeByteCount(): number;
}

export interface MediaServices {
  mediaSource: MediaSource;
  audioPlayer: AudioPlayer;
  downloader: Downloader;
  fileFetcher: FileFetcher;
  fontRegistry: FontRegistry;
  mediaFiles: MediaFiles;
  /** The path of a downloaded file in `mediaFiles` is its file ID. */
  contentReader: ContentReader;
}
