import { createTestPlayer } from '../../../test/create-test-player';
import { flushPromises } from '../../../test/create-test-store';
import { playbackStatusAtom, positionMsAtom, sequenceAtom, trackAtom } from './playback';
import { playSurahAtom, repeatVersesAtom } from './playback-actions';
import {
  closePlayerAtom,
  pauseRecitationAtom,
  playNextSurahAtom,
  playPreviousSurahAtom,
  resumeRecitationAtom,
  seekRecitationAtom,
  selectReciterAtom,
  setRepeatsSurahAtom,
} from './player-controls';
import { currentAyahAtom, playingVerseAtom } from './playing-verse';
import { updateRecitationSettingsAtom } from './recitation-settings';

describe('controls', () => {
  it('follows a skip on the lock screen', async () => {
    const { store, audioPlayer, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 67);

    audioPlayer.skipTrack();
    await flushPromises();

    expect(store.get(playingVerseAtom)).toEqual({ surah: 68, ayah: 1 });
  });

  it('shows a pause by the system, as for a call or unplugged headphones', async () => {
    const { store, audioPlayer, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 67);

    audioPlayer.pausePlayback();

    expect(store.get(playbackStatusAtom)).toBe('paused');
  });

  it.each([
    ['the previous surah near the start', 1, 66],
    ['the start of the surah later', 20, 67],
  ])('goes back to %s', async (_description, playedSeconds, expectedSurah) => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 67);
    await advanceSeconds(playedSeconds);

    await runAction(playPreviousSurahAtom);

    expect([store.get(trackAtom).surah, store.get(positionMsAtom)]).toEqual([expectedSurah, 0]);
  });

  it('skips from the last surah to the first', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 114);

    await runAction(playNextSurahAtom);

    expect(store.get(trackAtom).surah).toBe(1);
  });

  it('rewinds and pauses after the last surah', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 114);

    await advanceSeconds(70);

    expect([store.get(playbackStatusAtom), store.get(positionMsAtom)]).toEqual(['paused', 0]);
  });

  it('applies a new speed to the playing surah', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 67);

    await runAction(updateRecitationSettingsAtom, { rate: 1.5 });
    await advanceSeconds(10);

    expect(store.get(positionMsAtom)).toBe(15_000);
  });

  it.each([
    ['the same verse with timings', 'husary', 40_000],
    ['the start without timings', 'muaiqly', 0],
  ])('switches the reciter at %s', async (_description, reciterId, expectedPositionMs) => {
    const { audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 67);
    await advanceSeconds(44);

    await runAction(selectReciterAtom, reciterId);

    expect(audioPlayer.currentTrack.uri).toContain(`${reciterId}/067.mp3`);
    expect(audioPlayer.status).toMatchObject({ state: 'playing', positionMs: expectedPositionMs });
  });

  it('keeps the verse when the reciter changes again before the timings load', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 2, 255);

    store.set(selectReciterAtom, 'husary');
    await runAction(selectReciterAtom, 'minshawi');

    expect(store.get(playingVerseAtom)).toEqual({ surah: 2, ayah: 255 });
  });

  it('keeps the verse when the reciter changes after a relaunch', async () => {
    const { storage, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 2, 255);
    const relaunched = await createTestPlayer({ fakes: { storage: { entries: storage.entries } } });

    await relaunched.runAction(selectReciterAtom, 'husary');

    expect(relaunched.store.get(currentAyahAtom)).toBe(255);
  });

  it('keeps the verse through a pause and a resume while the timings load', async () => {
    const { store, runAction } = await createTestPlayer();
    store.set(playSurahAtom, 2, 255);

    store.set(pauseRecitationAtom);
    await runAction(resumeRecitationAtom);

    expect(store.get(playingVerseAtom)).toEqual({ surah: 2, ayah: 255 });
  });

  it('discards the requested verse once a reciter without timings has played from the start', async () => {
    const { store, runAction } = await createTestPlayer({
      fakes: { mediaSource: { reciterIdsWithoutTimings: ['alafasy'] } },
    });
    await runAction(playSurahAtom, 2, 255);

    await runAction(selectReciterAtom, 'husary');

    expect(store.get(playingVerseAtom)).toEqual({ surah: 2, ayah: 1 });
  });

  it('stays paused when the reciter changes during a pause', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 67);
    await runAction(pauseRecitationAtom);

    await runAction(selectReciterAtom, 'husary');

    expect([store.get(trackAtom).reciterId, store.get(playbackStatusAtom)]).toEqual(['husary', 'paused']);
  });

  it.each([
    ['paused', pauseRecitationAtom],
    ['closed', closePlayerAtom],
  ])('does not start when it is %s while the timings load', async (_description, actionAtom) => {
    const { store, audioPlayer, runAction } = await createTestPlayer();
    store.set(playSurahAtom, 2, 255);

    await runAction(actionAtom);

    expect(audioPlayer.queue).toBeNull();
  });

  it('resumes within 5 seconds of the position at which the app ended', async () => {
    const { storage, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 67);
    await advanceSeconds(47);
    const relaunched = await createTestPlayer({ fakes: { storage: { entries: storage.entries } } });

    await relaunched.runAction(resumeRecitationAtom);

    expect(relaunched.audioPlayer.status).toEqual({ state: 'playing', trackIndex: 66, positionMs: 45_000 });
  });
});

describe('repetition', () => {
  it('plays a range the chosen number of times, then pauses at its start', async () => {
    const { store, runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    const ayahs = recordAyahs();

    await runAction(repeatVersesAtom, { surah: 67, firstAyah: 3, lastAyah: 4, passCount: 2 });
    await advanceSeconds(60);

    expect(ayahs).toEqual([3, 4, 3, 4, 3]);
    expect(store.get(playbackStatusAtom)).toBe('paused');
  });

  it('repeats the last verses without leaving the surah', async () => {
    const { runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    const ayahs = recordAyahs();

    await runAction(repeatVersesAtom, { surah: 112, firstAyah: 3, lastAyah: 4, passCount: null });
    await advanceSeconds(55);

    expect(ayahs).toEqual([3, 4, 3, 4, 3, 4]);
  });

  it('ends with a seek outside the range', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(repeatVersesAtom, { surah: 67, firstAyah: 3, lastAyah: 4, passCount: 2 });

    await runAction(seekRecitationAtom, 100_000);

    expect(store.get(sequenceAtom)).toBeNull();
  });

  it('repeats the whole surah', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 112);

    await runAction(setRepeatsSurahAtom, true);
    await advanceSeconds(45);

    expect(store.get(playingVerseAtom)).toEqual({ surah: 112, ayah: 1 });
  });
});
