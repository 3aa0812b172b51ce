import { setAudioModeAsync, type AudioMode } from 'expo-audio';

import type { AudioPlayer } from '../../services/media-services';
import { PlaylistSession } from './playlist-session';

/** "doNotMix" pauses for a call, and the lock-screen controls require it. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** Uses a new playlist for each queue, because an Android playlist cannot recover from an error. */
export function createAudioPlayer(): AudioPlayer {
  let session: PlaylistSession | undefined;

  const stopPlayback = (): void => {
    session?.releasePlaylist();
    session = undefined;
  };

  return {
    playQueue(queue, onStatus) {
      stopPlayback();
      session = new PlaylistSession(queue, onStatus, setAudioModeAsync(AUDIO_MODE));
    },
    pausePlayback: () => session?.pausePlayback(),
    resumePlayback: () => session?.resumePlayback(),
    seekTo: (positionMs) => void session?.seekTo(positionMs),
    setOptions: (options) => session?.setOptions(options),
    stopPlayback,
  };
}
