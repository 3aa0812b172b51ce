/** The time between two statuses of a playing queue. */
export const STATUS_INTERVAL_MS = 200;

export interface AudioTrack {
  /** An HTTP URL, a file URI, or the name of an Android raw resource. */
  uri: string;
  title: string;
  subtitle?: string;
}

export interface AudioOptions {
  rate: number;
  /** Repeats the current track instead of advancing. */
  isLooping: boolean;
  isMuted: boolean;
}

export interface AudioQueue extends AudioOptions {
  tracks: AudioTrack[];
  startIndex: number;
  startPositionMs: number;
}

export interface AudioStatus {
  /** "ended" and "failed" are final: the queue reports nothing after them. */
  state: 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';
  trackIndex: number;
  positionMs: number;
}
