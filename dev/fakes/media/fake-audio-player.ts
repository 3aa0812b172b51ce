import {
  STATUS_INTERVAL_MS,
  type AudioOptions,
  type AudioQueue,
  type AudioStatus,
  type AudioTrack,
} from '../../../app/src/domain/player/audio-queue';
import type { Clock, Unsubscribe } from '../../../app/src/services/device-services';
import type { AudioPlayer } from '../../../app/src/services/media-services';

/** A silent player that advances with the clock and, like the native one, changes tracks by itself. */
export class FakeAudioPlayer implements AudioPlayer {
  queue: AudioQueue | null = null;
  status: AudioStatus = { state: 'ended', trackIndex: 0, positionMs: 0 };
  /** Keeps the player buffering. */
  isStalled = false;
  private onStatus: ((status: AudioStatus) => void) | undefined;
  private cancelTick: Unsubscribe | undefined;

  /** `getDurationMs` returns null for audio that cannot be loaded. */
  constructor(
    private readonly clock: Clock,
    private readonly getDurationMs: (uri: string) => number | null,
  ) {}

  /** What the lock screen shows. */
  get currentTrack(): AudioTrack | undefined {
    return this.queue?.tracks[this.status.trackIndex];
  }

  playQueue(queue: AudioQueue, onStatus: (status: AudioStatus) => void): void {
    this.queue = queue;
    this.onStatus = onStatus;
    this.status = { state: 'buffering', trackIndex: queue.startIndex, positionMs: queue.startPositionMs };
    this.scheduleTick(0);
  }

  pausePlayback(): void {
    this.cancelTick?.();
    this.reportStatus({ state: 'paused' });
  }

  resumePlayback(): void {
    this.scheduleTick(0);
  }

  seekTo(positionMs: number): void {
    this.status = { ...this.status, positionMs };
  }

  skipToTrack(trackIndex: number, positionMs: number): void {
    this.reportStatus({ state: 'buffering', trackIndex, positionMs });
  }

  setOptions(options: AudioOptions): void {
    this.queue &&= { ...this.queue, ...options };
  }

  stopPlayback(): void {
    this.cancelTick?.();
    this.queue = null;
    this.onStatus = undefined;
    this.status = { ...this.status, state: 'ended' };
  }

  /** Presses "next" on the lock screen. */
  skipTrack(): void {
    this.reportStatus({ trackIndex: this.status.trackIndex + 1, positionMs: 0 });
  }

  private reportStatus(changes: Partial<AudioStatus>): void {
    this.status = { ...this.status, ...changes };
    this.onStatus?.(this.status);
  }

  private scheduleTick(elapsedMs: number): void {
    this.cancelTick?.();
    this.cancelTick = this.clock.scheduleTimeout(() => {
      if (this.queue === null) return;
      this.scheduleTick(STATUS_INTERVAL_MS);
      const positionMs = this.status.positionMs + elapsedMs * this.queue.rate;
      this.reportStatus(
        this.isStalled ? { state: 'buffering' } : this.resolveStatus(this.status.trackIndex, positionMs),
      );
    }, elapsedMs);
  }

  private resolveStatus(trackIndex: number, positionMs: number): Partial<AudioStatus> {
    const track = this.queue?.tracks[trackIndex];
    if (track === undefined) return { state: 'ended' };
    const durationMs = this.getDurationMs(track.uri);
    if (durationMs === null) return { state: 'failed', trackIndex, positionMs };
    if (positionMs < durationMs) return { state: 'playing', trackIndex, positionMs };
    return this.resolveStatus(this.queue?.isLooping ? trackIndex : trackIndex + 1, 0);
  }
}
