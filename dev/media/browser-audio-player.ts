import {
  STATUS_INTERVAL_MS,
  type AudioOptions,
  type AudioQueue,
  type AudioStatus,
} from '../../app/src/domain/player/audio-queue';
import { consoleLogger } from '../../app/src/services/console-logger';
import type { AudioPlayer } from '../../app/src/services/media-services';

/** Plays aloud in the preview, on an audio element that browser tests can inspect. */
export class BrowserAudioPlayer implements AudioPlayer {
  private readonly element = document.body.appendChild(new Audio());
  private playTrack: AudioPlayer['skipToTrack'] | undefined;
  private stopReporting: (() => void) | undefined;

  /** `resolveUrl` converts a track's URI to one that the browser can load. */
  constructor(private readonly resolveUrl: (uri: string) => string) {}

  playQueue(queue: AudioQueue, onStatus: (status: AudioStatus) => void): void {
    this.stopPlayback();
    const { element } = this;
    let trackIndex = queue.startIndex;

    const reportStatus = (state = this.getState()): void =>
      onStatus({ state, trackIndex, positionMs: Math.round(element.currentTime * 1000) });

    const playTrack = (index: number, positionMs: number): void => {
      const track = queue.tracks[index];
      if (track === undefined) return reportStatus('ended');
      trackIndex = index;
      element.src = this.resolveUrl(track.uri);
      this.seekTo(positionMs);
      this.resumePlayback();
    };

    const interval = setInterval(() => reportStatus(), STATUS_INTERVAL_MS);
    this.stopReporting = () => clearInterval(interval);
    this.playTrack = playTrack;
    element.onended = () => playTrack(trackIndex + 1, 0);
    this.setOptions(queue);
    playTrack(queue.startIndex, queue.startPositionMs);
  }

  pausePlayback(): void {
    this.element.pause();
  }

  resumePlayback(): void {
    // The next status reports the failure.
    this.element
      .play()
      .catch((error: unknown) =>
        consoleLogger.logWarning(`play() failed for src=${this.element.src}`, error),
      );
  }

  seekTo(positionMs: number): void {
    this.element.currentTime = positionMs / 1000;
  }

  skipToTrack(trackIndex: number, positionMs: number): void {
    this.playTrack?.(trackIndex, positionMs);
  }

  setOptions({ rate, isLooping, isMuted }: AudioOptions): void {
    Object.assign(this.element, {
      defaultPlaybackRate: rate,
      playbackRate: rate,
      loop: isLooping,
      muted: isMuted,
    });
  }

  stopPlayback(): void {
    this.stopReporting?.();
    this.element.removeAttribute('src');
    this.element.load();
  }

  private getState(): AudioStatus['state'] {
    const { error, paused, ended, readyState } = this.element;
    if (error !== null) return 'failed';
    if (paused && !ended) return 'paused';
    return readyState < HTMLMediaElement.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
  }
}
