import { createTestPlayer } from '../../../test/create-test-player';
import { BUFFERING_TIMEOUT_MS } from '../player/player';
import { playingSoundIdAtom, playSoundAtom, stopSoundAtom } from '../player/sound';
import { playbackErrorAtom, playbackStatusAtom, trackAtom } from './playback';
import { playSurahAtom } from './playback-actions';
import { playNextSurahAtom, resumeRecitationAtom } from './player-controls';
import { playingVerseAtom } from './playing-verse';
import { sleepTimerAtom } from './sleep-timer';

const ADHAN = { id: 'adhan', uri: 'adhan_makkah_full', title: 'Maghrib' };

describe('source', () => {
  it('streams a surah that is not downloaded', async () => {
    const { audioPlayer, runAction } = await createTestPlayer();

    await runAction(playSurahAtom, 67);

    expect(audioPlayer.currentTrack.uri).toBe('https://backend.invalid/media/recitations/alafasy/067.mp3');
  });

  it('plays the downloaded file even with a connection', async () => {
    const { audioPlayer, runAction, downloadSurah } = await createTestPlayer();
    await downloadSurah(67);

    await runAction(playSurahAtom, 67);

    expect(audioPlayer.currentTrack.uri).toBe('file:///documents/recitations/alafasy/67.mp3');
  });

  it('continues from a file that was downloaded during the stream when the connection drops', async () => {
    const { audioPlayer, network, runAction, advanceSeconds, downloadSurah } = await createTestPlayer();
    await runAction(playSurahAtom, 67, 3);
    await downloadSurah(67);

    network.setOnline(false);
    await advanceSeconds(1);

    expect(audioPlayer.status).toMatchObject({ state: 'playing', positionMs: 21_000 });
  });

  it('follows the verses of a download without a connection', async () => {
    const { store, network, runAction, downloadSurah } = await createTestPlayer();
    await downloadSurah(67);
    network.setOnline(false);

    await runAction(playSurahAtom, 67, 12);

    expect(store.get(playingVerseAtom)).toEqual({ surah: 67, ayah: 12 });
  });
});

describe('without a connection', () => {
  async function downloadTwoSurahs() {
    const player = await createTestPlayer();
    await player.downloadSurah(108);
    await player.downloadSurah(112);
    return player;
  }

  it('advances to the next downloaded surah', async () => {
    const { store, network, runAction, advanceSeconds } = await downloadTwoSurahs();
    network.setOnline(false);
    await runAction(playSurahAtom, 108);

    await advanceSeconds(31);

    expect([store.get(trackAtom).surah, store.get(playbackStatusAtom)]).toEqual([112, 'playing']);
  });

  it('advances to the next downloaded surah when the connection drops during playback', async () => {
    const { store, network, runAction, advanceSeconds } = await downloadTwoSurahs();
    await runAction(playSurahAtom, 108);
    network.setOnline(false);

    await advanceSeconds(31);

    expect([store.get(trackAtom).surah, store.get(playbackStatusAtom)]).toEqual([112, 'playing']);
  });

  it('obeys the "End of surah" timer instead of advancing', async () => {
    const { store, network, runAction, advanceSeconds } = await downloadTwoSurahs();
    await runAction(playSurahAtom, 108);
    await runAction(sleepTimerAtom, 'endOfSurah');
    network.setOnline(false);

    await advanceSeconds(31);

    expect(store.get(playbackStatusAtom)).toBe('paused');
  });

  it('skips to the next downloaded surah', async () => {
    const { store, network, runAction } = await downloadTwoSurahs();
    network.setOnline(false);
    await runAction(playSurahAtom, 108);

    await runAction(playNextSurahAtom);

    expect(store.get(trackAtom).surah).toBe(112);
  });
});

describe('errors', () => {
  it('stops at the first surah that needs a connection', async () => {
    const { store, network, runAction, advanceSeconds, downloadSurah } = await createTestPlayer();
    await downloadSurah(112);
    network.setOnline(false);
    await runAction(playSurahAtom, 112);

    await advanceSeconds(41);

    expect([store.get(trackAtom).surah, store.get(playbackErrorAtom)]).toEqual([113, 'needsConnection']);
  });

  it('reports a stream that stays buffering as unavailable', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer({
      fakes: { audioPlayer: { isStalled: true } },
    });
    await runAction(playSurahAtom, 67);

    await advanceSeconds(BUFFERING_TIMEOUT_MS / 1000);

    expect(store.get(playbackErrorAtom)).toBe('unavailable');
  });

  it('stays at the surah that was chosen during the buffering', async () => {
    const { store, audioPlayer, runAction, advanceSeconds } = await createTestPlayer({
      fakes: { audioPlayer: { isStalled: true } },
    });
    await runAction(playSurahAtom, 67);
    audioPlayer.skipTrack();

    await advanceSeconds(BUFFERING_TIMEOUT_MS / 1000);

    expect(store.get(trackAtom).surah).toBe(68);
  });

  it('fetches the catalog on a retry when the first launch could not', async () => {
    const { store, mediaSource, runAction } = await createTestPlayer({
      fakes: { mediaSource: { isReachable: false } },
    });
    await runAction(playSurahAtom, 67);
    mediaSource.isReachable = true;

    await runAction(resumeRecitationAtom);

    expect(store.get(playbackStatusAtom)).toBe('playing');
  });

  it('retries from the verse that was requested', async () => {
    const { store, network, runAction } = await createTestPlayer();
    network.setOnline(false);
    await runAction(playSurahAtom, 2, 255);
    network.setOnline(true);

    await runAction(resumeRecitationAtom);

    expect(store.get(playingVerseAtom)).toEqual({ surah: 2, ayah: 255 });
  });
});

describe('sounds', () => {
  it('resumes a recitation where an adhan interrupted it', async () => {
    const { audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 67);
    await advanceSeconds(12);
    await runAction(playSoundAtom, ADHAN);
    await advanceSeconds(5);

    await runAction(resumeRecitationAtom);

    expect(audioPlayer.status).toEqual({ state: 'playing', trackIndex: 66, positionMs: 12_000 });
  });

  it('does not interrupt an adhan with a recitation that was still loading', async () => {
    const { store, runAction } = await createTestPlayer();
    store.set(playSurahAtom, 2, 255);

    await runAction(playSoundAtom, ADHAN);

    expect(store.get(playingSoundIdAtom)).toBe('adhan');
  });

  it('reports no sound after it has ended', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSoundAtom, ADHAN);

    await advanceSeconds(181);

    expect(store.get(playingSoundIdAtom)).toBeNull();
  });

  it('keeps a recitation playing when asked to stop a sound', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 67);

    await runAction(stopSoundAtom);

    expect(store.get(playbackStatusAtom)).toBe('playing');
  });
});
