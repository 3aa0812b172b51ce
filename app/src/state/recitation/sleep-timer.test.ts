import { createTestPlayer } from '../../../test/create-test-player';
import { playbackStatusAtom } from './playback';
import { playSurahAtom } from './playback-actions';
import { closePlayerAtom, pauseRecitationAtom, resumeRecitationAtom } from './player-controls';
import { sleepTimerAtom } from './sleep-timer';

describe('sleep timer', () => {
  it('pauses after its duration', async () => {
    const { audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 2);

    await runAction(sleepTimerAtom, 1);
    await advanceSeconds(90);

    expect(audioPlayer.status).toMatchObject({ state: 'paused', positionMs: 60_000 });
  });

  it('pauses at the end of the surah', async () => {
    const { audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 112);

    await runAction(sleepTimerAtom, 'endOfSurah');
    await advanceSeconds(60);

    expect(audioPlayer.status).toEqual({ state: 'paused', trackIndex: 112, positionMs: 0 });
  });

  it('turns off when the player is closed', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(playSurahAtom, 112);
    await runAction(sleepTimerAtom, 'endOfSurah');

    await runAction(closePlayerAtom);

    expect(store.get(sleepTimerAtom)).toBe('off');
  });

  it('does not stop playback that resumes after it has expired', async () => {
    const { store, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(playSurahAtom, 2);
    await runAction(sleepTimerAtom, 1);
    await runAction(pauseRecitationAtom);
    await advanceSeconds(90);

    await runAction(resumeRecitationAtom);
    await advanceSeconds(1);

    expect(store.get(playbackStatusAtom)).toBe('playing');
  });
});
