import { createTestPlayer } from '../../../test/create-test-player';
import { playSurahAtom } from '../recitation/playback-actions';
import { resumeRecitationAtom } from '../recitation/player-controls';
import { muteForHourAtom } from './adhan-mute';
import { setAllAdhanModesAtom } from './adhan-settings';

/** Maghrib is at 17:12. */
async function playBeforeMaghrib() {
  const player = await createTestPlayer({ now: '2027-01-09T17:11:50+02:00' });
  await player.runAction(playSurahAtom, 2);
  return player;
}

it('pauses a recitation when the adhan starts', async () => {
  const { advanceSeconds, audioPlayer } = await playBeforeMaghrib();

  await advanceSeconds(11);

  expect(audioPlayer.status.state).toBe('paused');
});

it('pauses on the next status of the player while timeouts are suspended', async () => {
  const { clock, audioPlayer } = await playBeforeMaghrib();

  clock.setNow('2027-01-09T17:12:01+02:00');
  audioPlayer.skipTrack();

  expect(audioPlayer.status.state).toBe('paused');
});

it('keeps playing a recitation that is resumed during the adhan', async () => {
  const { advanceSeconds, runAction, audioPlayer } = await playBeforeMaghrib();
  await advanceSeconds(11);

  await runAction(resumeRecitationAtom);
  await advanceSeconds(70);

  expect(audioPlayer.status.state).toBe('playing');
});

it.each([
  ['muted', [muteForHourAtom]],
  ['silent', [setAllAdhanModesAtom, 'silent']],
])('keeps playing through a %s adhan', async (_kind, action) => {
  const { advanceSeconds, runAction, audioPlayer } = await playBeforeMaghrib();
  await runAction(...action);

  await advanceSeconds(11);

  expect(audioPlayer.status.state).toBe('playing');
});
