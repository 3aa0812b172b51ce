import {
  createAudioPlaylist,
  type AudioMetadata,
  type AudioPlaylist,
  type AudioPlaylistStatus,
} from 'expo-audio';

import {
  STATUS_INTERVAL_MS,
  type AudioOptions,
  type AudioQueue,
  type AudioStatus,
} from '../../domain/player/audio-queue';
import type { Logger } from '../../services/device-services';
import { isAudioAvailable } from './is-audio-available';

/** One queue on a native playlist, from its creation to its release. */
export class PlaylistSession {
  private readonly playlist: AudioPlaylist;
  private status: AudioStatus;
  /** iOS ignores a seek until the track has loaded, so the first seek and play wait for that. */
  private hasStarted = false;
  /** True from a request to play until there is sound. Both platforms report that interval as a pause. */
  private isPlayPending = true;
  private previousTrackIndex = 0;
  private hasTrackLoaded = false;
  private pendingSeekCount = 0;
  private isCheckingSkippedTrack = false;
  private isReleased = false;

  constructor(
    private readonly queue: AudioQueue,
    private readonly onStatus: (status: AudioStatus) => void,
    private readonly audioModePromise: Promise<void>,
    private readonly logger: Logger,
  ) {
    this.status = { state: 'buffering', trackIndex: queue.startIndex, positionMs: queue.startPositionMs };
    this.playlist = createAudioPlaylist({
      sources: queue.tracks.map(({ uri }) => ({ uri })),
      updateInterval: STATUS_INTERVAL_MS,
    });
    this.playlist.addListener('playlistStatusUpdate', (status) => this.handleNativeStatus(status));
    if (queue.startIndex > 0) this.playlist.skipTo(queue.startIndex);
    this.setOptions(queue);
    this.showLockScreenControls().catch((error: unknown) =>
      this.reportFailure('showLockScreenControls failed', error),
    );
  }

  pausePlayback(): void {
    this.playlist.pause();
    this.reportStatus({ state: 'paused' });
  }

  resumePlayback(): void {
    this.isPlayPending = true;
    this.reportStatus({ state: 'buffering' });
    if (this.hasStarted) this.playlist.play();
  }

  async seekTo(positionMs: number): Promise<void> {
    if (!this.hasStarted) {
      this.reportStatus({ positionMs });
      return;
    }
    this.status = { ...this.status, positionMs };
    this.pendingSeekCount++;
    await this.playlist
      .seekTo(positionMs / 1000)
      .catch((error: unknown) => this.reportFailure(`seekTo failed for positionMs=${positionMs}`, error));
    this.pendingSeekCount--;
  }

  /** Pauses until the track has loaded and the seek has ended, so that its opening is not heard. */
  skipToTrack(trackIndex: number, positionMs: number): void {
    this.previousTrackIndex = this.status.trackIndex;
    this.hasStarted = false;
    this.isPlayPending = true;
    this.playlist.pause();
    this.playlist.skipTo(trackIndex);
    this.playlist.updateLockScreenMetadata(this.getMetadata(trackIndex));
    this.reportStatus({ state: 'buffering', trackIndex, positionMs });
  }

  setOptions({ rate, isLooping, isMuted }: AudioOptions): void {
    this.playlist.muted = isMuted;
    this.playlist.playbackRate = rate;
    this.playlist.loop = isLooping ? 'single' : 'none';
  }

  releasePlaylist(): void {
    this.isReleased = true;
    // destroy() removes the lock-screen controls, but neither stops nor frees the native player.
    this.playlist.pause();
    this.playlist.destroy();
    this.playlist.release();
  }

  private reportStatus(changes: Partial<AudioStatus>): void {
    this.status = { ...this.status, ...changes };
    if (this.status.state === 'playing') this.isPlayPending = false;
    if (!this.isReleased) this.onStatus(this.status);
  }

  private reportFailure(message: string, cause: unknown): void {
    this.logger.logWarning(message, cause);
    this.reportStatus({ state: 'failed' });
  }

  private getMetadata(trackIndex: number): AudioMetadata {
    const track = this.queue.tracks[trackIndex];
    return { title: track?.title, artist: track?.subtitle };
  }

  private handleNativeStatus(nativeStatus: AudioPlaylistStatus): void {
    const { currentIndex, isLoaded } = nativeStatus;
    const isOtherTrack = !this.hasStarted && currentIndex !== this.status.trackIndex;
    // After skipTo(), statuses of the previous track can arrive, and iOS reports track 0 while it rebuilds its queue.
    const isStale = currentIndex === this.previousTrackIndex || currentIndex < this.status.trackIndex;
    if (this.isReleased || (isOtherTrack && isStale)) return;

    // Android adds `error`, which the library's types omit. iOS skips a track that fails to load.
    if ('error' in nativeStatus || isOtherTrack) this.reportStatus({ state: 'failed' });
    else if (this.hasStarted) this.forwardStatus(nativeStatus);
    else if (isLoaded)
      this.startPlayback().catch((error: unknown) => this.reportFailure('startPlayback failed', error));
  }

  private async startPlayback(): Promise<void> {
    this.hasStarted = true;
    this.hasTrackLoaded = true;
    if (this.status.positionMs > 0) await this.seekTo(this.status.positionMs);
    await this.audioModePromise;
    if (!this.isReleased && this.status.state !== 'paused') this.playlist.play();
  }

  /** Does not wait for the track: Android cannot start this foreground service once the phone is locked. */
  private async showLockScreenControls(): Promise<void> {
    await this.audioModePromise;
    if (this.isReleased) return;
    const canSkip = this.queue.tracks.length > 1;
    this.playlist.setActiveForLockScreen(true, this.getMetadata(this.status.trackIndex), {
      showNextTrack: canSkip,
      showPreviousTrack: canSkip,
      // A track that has not loaded has no duration, as a live stream has none.
      isLiveStream: false,
    });
  }

  private forwardStatus(nativeStatus: AudioPlaylistStatus): void {
    const { currentIndex, currentTime, isLoaded } = nativeStatus;
    if (currentIndex !== this.status.trackIndex) {
      if (!this.hasTrackLoaded) void this.checkSkippedTrack(this.status.trackIndex);
      this.hasTrackLoaded = false;
      this.playlist.updateLockScreenMetadata(this.getMetadata(currentIndex));
    }
    this.hasTrackLoaded ||= isLoaded;
    // iOS reports NaN or a slightly negative time at the start of a track.
    const nativePositionMs = currentTime > 0 ? Math.round(currentTime * 1000) : 0;
    this.reportStatus({
      state: this.resolveState(nativeStatus),
      trackIndex: currentIndex,
      positionMs: this.pendingSeekCount > 0 ? this.status.positionMs : nativePositionMs,
    });
  }

  private resolveState({ didJustFinish, playing, isBuffering }: AudioPlaylistStatus): AudioStatus['state'] {
    if (didJustFinish) return 'ended';
    if (playing && !isBuffering) return 'playing';
    if (this.isPlayPending || this.status.state === 'paused') return this.status.state;
    return isBuffering ? 'buffering' : 'paused';
  }

  /** A track is left before it loads when it fails on iOS, and also when the user presses "next" quickly. */
  private async checkSkippedTrack(trackIndex: number): Promise<void> {
    const track = this.queue.tracks[trackIndex];
    if (track === undefined || this.isCheckingSkippedTrack) return;
    this.isCheckingSkippedTrack = true;
    if (!(await isAudioAvailable(track.uri, this.logger)))
      this.reportStatus({ state: 'failed', trackIndex, positionMs: 0 });
    this.isCheckingSkippedTrack = false;
  }
}
