import { setAudioModeAsync, type AudioMode } from 'expo-audio';

import type { Logger } from '../../services/device-services';
import type { AudioPlayer } from '../../services/media-services';
import { PlaylistSession } from './playlist-session';

/** Pauses for a call and allows lock-screen controls. With "doNotMix", each pause would resume another app's music. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMixPersistent',
};

/** Uses a new playlist for each queue, because an Android playlist cannot recover from an error. */
export function createAudioPlayer(logger: Logger): AudioPlayer {
  let session: PlaylistSession | undefined;

  const stopPlayback = (): void => {
    session?.releasePlaylist();
    session = undefined;
  };

  return {
    playQueue(queue, onStatus) {
      stopPlayback();
      session = new PlaylistSession(queue, onStatus, setAudioModeAsync(AUDIO_MODE), logger);
    },
    pausePlayback: () => session?.pausePlayback(),
    resumePlayback: () => session?.resumePlayback(),
    seekTo: (positionMs) => void session?.seekTo(positionMs),
    skipToTrack: (trackIndex, positionMs) => session?.skipToTrack(trackIndex, positionMs),
    setOptions: (options) => session?.setOptions(options),
    stopPlayback,
  };
}
