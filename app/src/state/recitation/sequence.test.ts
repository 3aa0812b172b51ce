import { createTestPlayer } from '../../../test/create-test-player';
import { flushPromises } from '../../../test/create-test-store';
import { startDownloadsAtom } from '../downloads/download-actions';
import { getDownloadRequestsAtom } from '../downloads/download-summary';
import { playbackErrorAtom, sequenceAtom } from './playback';
import { playSequenceAtom, playSurahAtom, repeatVersesAtom } from './playback-actions';
import { resumeRecitationAtom, selectReciterAtom } from './player-controls';
import { playingVerseAtom } from './playing-verse';
import { sleepTimerAtom } from './sleep-timer';

const NISA_REPEAT = { surah: 4, firstAyah: 50, lastAyah: 51, passCount: null };

describe('a repeat', () => {
  it('plays offline from a download that was queued offline', async () => {
    const { store, network, downloader, runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    network.setOnline(false);
    await runAction(startDownloadsAtom, [store.get(getDownloadRequestsAtom('alafasy'))[3]]);
    network.setOnline(true);
    downloader.completeRunningTasks();
    await flushPromises();
    network.setOnline(false);
    const ayahs = recordAyahs();

    await runAction(repeatVersesAtom, NISA_REPEAT);
    await advanceSeconds(35);

    expect(ayahs).toEqual([50, 51, 50, 51]);
  });

  it('reports missing timings instead of playing from verse 1', async () => {
    const { store, network, mediaFiles, audioPlayer, runAction, downloadSurah } = await createTestPlayer();
    await downloadSurah(4);
    network.setOnline(false);
    mediaFiles.deleteFile('recitations/alafasy/4.json');

    await runAction(repeatVersesAtom, NISA_REPEAT);

    expect([store.get(playbackErrorAtom), audioPlayer.queue]).toEqual(['needsTimings', null]);
  });

  it('continues in its round after a restart', async () => {
    const { storage, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(repeatVersesAtom, NISA_REPEAT);
    await advanceSeconds(21);
    const relaunched = await createTestPlayer({ fakes: { storage: { entries: storage.entries } } });

    await relaunched.runAction(resumeRecitationAtom);
    await relaunched.advanceSeconds(21);

    expect(relaunched.store.get(sequenceAtom).passNumber).toBe(3);
  });

  it('continues at its verse with another reciter', async () => {
    const { runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    await runAction(repeatVersesAtom, NISA_REPEAT);
    await advanceSeconds(12);
    await runAction(selectReciterAtom, 'husary');
    const ayahs = recordAyahs();

    await advanceSeconds(25);

    expect(ayahs).toEqual([50, 51]);
  });

  it.each([
    ['a reciter without timings', [selectReciterAtom, 'muaiqly']],
    ['another surah', [playSurahAtom, 67]],
  ])('says that it has ended when the user chooses %s', async (_choice, action) => {
    const { toast, runAction } = await createTestPlayer();
    const showMessage = jest.spyOn(toast, 'showMessage');
    await runAction(repeatVersesAtom, NISA_REPEAT);

    await runAction(...action);

    expect(showMessage).toHaveBeenCalledWith('The repeat has ended', 'success');
  });

  it('stops after the current round of an unlimited repeat with the "End of surah" timer', async () => {
    const { audioPlayer, runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    const ayahs = recordAyahs();
    await runAction(repeatVersesAtom, NISA_REPEAT);

    await runAction(sleepTimerAtom, 'endOfSurah');
    await advanceSeconds(60);

    expect([ayahs, audioPlayer.status.state]).toEqual([[50, 51, 50], 'paused']);
  });
});

describe('passages from several surahs', () => {
  const steps = [
    { surah: 112, firstAyah: 3, lastAyah: 4 },
    { surah: 2, firstAyah: 255, lastAyah: 255 },
    { surah: 3, firstAyah: 18, lastAyah: 18 },
  ];

  it('play in order, then pause', async () => {
    const { audioPlayer, runAction, advanceSeconds, recordAyahs } = await createTestPlayer();
    const ayahs = recordAyahs();

    await runAction(playSequenceAtom, { id: 'list', steps });
    await advanceSeconds(60);

    expect([ayahs, audioPlayer.status.state]).toEqual([[3, 4, 255, 18], 'paused']);
  });

  it('do not start offline if a later surah is not downloaded', async () => {
    const { store, network, runAction, downloadSurah } = await createTestPlayer();
    await downloadSurah(112);
    network.setOnline(false);

    await runAction(playSequenceAtom, { id: 'list', steps });

    expect(store.get(playbackErrorAtom)).toBe('needsConnection');
  });

  it('report "noTimings" if the selected reciter has no timings', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(selectReciterAtom, 'muaiqly');
    await runAction(playSequenceAtom, { id: 'list', steps });

    expect(store.get(playbackErrorAtom)).toBe('noTimings');
  });

  it('start once a reciter with timings is selected', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(selectReciterAtom, 'muaiqly');
    await runAction(playSequenceAtom, { id: 'list', steps });

    await runAction(selectReciterAtom, 'husary');

    expect(store.get(playingVerseAtom)).toEqual({ surah: 112, ayah: 3 });
  });

  it('play without timings if they are whole surahs', async () => {
    const { audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(selectReciterAtom, 'muaiqly');
    const surahs = [
      { surah: 112, firstAyah: 1, lastAyah: 4, passCount: 2 },
      { surah: 1, firstAyah: 1, lastAyah: 7 },
    ];

    await runAction(playSequenceAtom, { id: 'list', steps: surahs });
    await advanceSeconds(85);

    expect(audioPlayer.status).toEqual({ state: 'playing', trackIndex: 0, positionMs: 5000 });
  });
});
