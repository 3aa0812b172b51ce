import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';

import { FakeLogger } from '../../../../dev/fakes/device/fake-outputs';
import { createAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlaylist: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.exists = !uri.includes('missing');
    }
  },
}));

const METHOD_NAMES = [
  'addListener',
  'skipTo',
  'play',
  'pause',
  'setActiveForLockScreen',
  'updateLockScreenMetadata',
  'destroy',
  'release',
];

function playQueue({ titles = ['first', 'second', 'third', 'fourth'], startPositionMs = 0 } = {}) {
  const playlist = {
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()])),
    seekTo: jest.fn(async () => undefined),
  };
  jest.mocked(createAudioPlaylist).mockReturnValue(playlist);
  const player = createAudioPlayer(new FakeLogger());
  const statuses = [];
  const tracks = titles.map((title) => ({ uri: `file:///${title}.mp3`, title, subtitle: 'Reciter' }));
  player.playQueue({ tracks, startIndex: 1, startPositionMs, rate: 1.5, isLooping: true }, (status) =>
    statuses.push(status),
  );

  const emitStatus = async (changes = {}) => {
    const [, listener] = playlist.addListener.mock.calls[0];
    listener({
      currentIndex: 1,
      currentTime: 0,
      isLoaded: true,
      playing: false,
      isBuffering: false,
      ...changes,
    });
    await new Promise((resolve) => setTimeout(resolve, 0));
  };
  return { player, playlist, statuses, emitStatus };
}

async function startPlaying(options?) {
  const session = playQueue(options);
  await session.emitStatus();
  await session.emitStatus({ playing: true });
  return session;
}

it('sets an audio mode that plays in the background and pauses for calls', () => {
  playQueue();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
});

it('gives the native playlist every track, so that it advances without JavaScript', () => {
  const { playlist } = playQueue({ titles: ['first', 'second'] });

  expect(createAudioPlaylist).toHaveBeenLastCalledWith({
    sources: [{ uri: 'file:///first.mp3' }, { uri: 'file:///second.mp3' }],
    updateInterval: 200,
  });
  expect(playlist.skipTo).toHaveBeenCalledWith(1);
});

it('applies the rate and the loop mode', () => {
  expect(playQueue().playlist).toMatchObject({ playbackRate: 1.5, loop: 'single' });
});

it('shows the track on the lock screen with next and previous buttons', async () => {
  const { playlist } = await startPlaying();

  expect(playlist.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'second', artist: 'Reciter' },
    { showNextTrack: true, showPreviousTrack: true, isLiveStream: false },
  );
});

it('shows the lock-screen controls while the track still loads', async () => {
  const { playlist, emitStatus } = playQueue();

  await emitStatus({ isLoaded: false });

  expect(playlist.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

it('shows no lock-screen controls for a queue that stopped at once', async () => {
  const { player, playlist, emitStatus } = playQueue();

  player.stopPlayback();
  await emitStatus();

  expect(playlist.setActiveForLockScreen).not.toHaveBeenCalled();
});

it('updates the lock screen on a skip', async () => {
  const { player, playlist } = await startPlaying();

  player.skipToTrack(0, 0);

  expect(playlist.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'first', artist: 'Reciter' });
});

it('updates the lock screen when the track changes', async () => {
  const { playlist, emitStatus } = await startPlaying();

  await emitStatus({ currentIndex: 2, playing: true });

  expect(playlist.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'third', artist: 'Reciter' });
});

it('does not play before the start track has loaded', async () => {
  const { playlist, emitStatus } = playQueue({ startPositionMs: 12_500 });
  await emitStatus({ currentIndex: 0 });
  await emitStatus({ isLoaded: false });

  expect(playlist.play).not.toHaveBeenCalled();
});

it('seeks in seconds and plays once the start track has loaded', async () => {
  const { playlist, emitStatus } = playQueue({ startPositionMs: 12_500 });
  await emitStatus({ currentIndex: 0 });
  await emitStatus({ isLoaded: false });

  await emitStatus();

  expect(playlist.seekTo).toHaveBeenCalledWith(12.5);
  expect(playlist.play).toHaveBeenCalledTimes(1);
});

it('does not play a track that was paused while it loaded', async () => {
  const { player, playlist, emitStatus } = playQueue();
  player.pausePlayback();

  await emitStatus();

  expect(playlist.play).not.toHaveBeenCalled();
});

it('reports no pause between loading and playing', async () => {
  const { statuses, emitStatus } = playQueue();

  await emitStatus();
  await emitStatus();

  expect(statuses.at(-1).state).toBe('buffering');
});

it.each([
  ['paused', 'a pause by the system', {}],
  ['buffering', 'a stall', { playing: true, isBuffering: true }],
  ['ended', 'the end of the queue', { didJustFinish: true }],
  ['failed', 'an Android error', { error: { message: 'Source error', code: 2004 } }],
])('reports "%s" for %s', async (expectedState, _description, nativeStatus) => {
  const { statuses, emitStatus } = await startPlaying();

  await emitStatus(nativeStatus);

  expect(statuses.at(-1).state).toBe(expectedState);
});

it('reports the target position during a seek', async () => {
  const { player, statuses, emitStatus } = await startPlaying();

  player.seekTo(3000);
  await emitStatus({ playing: true, currentTime: 50 });

  expect(statuses.at(-1).positionMs).toBe(3000);
});

it('reports a seek that precedes loading', () => {
  const { player, statuses } = playQueue();

  player.seekTo(3000);

  expect(statuses).toMatchObject([{ state: 'buffering', positionMs: 3000 }]);
});

it('fails when iOS skips the start track', async () => {
  const { statuses, emitStatus } = playQueue();

  await emitStatus({ currentIndex: 2 });

  expect(statuses).toMatchObject([{ state: 'failed', trackIndex: 1 }]);
});

it.each([
  ['fails at a skipped track that is missing', 'missing', { state: 'failed', trackIndex: 2 }],
  ['continues after a skipped track that exists', 'third', { state: 'playing', trackIndex: 3 }],
])('%s', async (_description, thirdTitle, expectedStatus) => {
  const { statuses, emitStatus } = await startPlaying({ titles: ['first', 'second', thirdTitle, 'fourth'] });

  await emitStatus({ currentIndex: 2, isLoaded: false, isBuffering: true });
  await emitStatus({ currentIndex: 3, playing: true });

  expect(statuses.at(-1)).toMatchObject(expectedStatus);
});

it('removes the lock-screen controls and frees the playlist when it stops', async () => {
  const { player, playlist } = await startPlaying();

  player.stopPlayback();

  expect(playlist.destroy).toHaveBeenCalled();
  expect(playlist.release).toHaveBeenCalled();
});

it('reports nothing after it has stopped', async () => {
  const { player, statuses, emitStatus } = await startPlaying();
  player.stopPlayback();

  await emitStatus({ didJustFinish: true });

  expect(statuses.at(-1).state).toBe('playing');
});

it('does not play after a skip while the status is of the previous track', async () => {
  const { player, playlist, emitStatus } = await startPlaying();
  playlist.play.mockClear();

  player.skipToTrack(0, 30_000);
  await emitStatus({ currentIndex: 1 });

  expect(playlist.play).not.toHaveBeenCalled();
});

it('plays another track after it has loaded and the seek has ended', async () => {
  const { player, playlist, emitStatus } = await startPlaying();
  playlist.play.mockClear();

  player.skipToTrack(0, 30_000);
  await emitStatus({ currentIndex: 1 });
  await emitStatus({ currentIndex: 0 });

  expect(playlist.seekTo).toHaveBeenLastCalledWith(30);
  expect(playlist.play).toHaveBeenCalledTimes(1);
});

it('mutes the playlist', async () => {
  const { player, playlist } = await startPlaying();

  player.setOptions({ rate: 1, isLooping: true, isMuted: true });

  expect(playlist.muted).toBe(true);
});
