import { millisecondsInMinute } from 'date-fns/constants';
import { atom, type Store } from 'jotai/vanilla';

import { isMutedAt } from '../../domain/notifications/mute';
import { nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { appliedPlanAtom } from '../notifications/notification-plan';
import { playerStatusAtom } from '../player/player';
import { playingSoundIdAtom } from '../player/sound';
import { muteEndAtom } from './adhan-mute';

const lastCheckTimestampAtom = atom(0);

/** Pauses a playing recitation if an audible adhan has started since the last check, and within the last minute. */
const pauseIfAdhanStartedAtom = atom(null, (get, set) => {
  const { clock, audioPlayer } = get(servicesAtom);
  const timestamp = clock.getNow().getTime();
  const startTimestamp = Math.max(get(lastCheckTimestampAtom), timestamp - millisecondsInMinute);
  set(lastCheckTimestampAtom, timestamp);

  const state = get(playerStatusAtom)?.state;
  const isReciting = (state === 'playing' || state === 'buffering') && get(playingSoundIdAtom) === null;
  if (!isReciting) return;
  const adhan = get(appliedPlanAtom)?.occurrences.find(
    ({ series, time }) => series.kind === 'adhan' && time.getTime() > startTimestamp,
  );
  if (adhan === undefined || adhan.time.getTime() > timestamp || isMutedAt(adhan.time, get(muteEndAtom)))
    return;
  if (adhan.series.createContent(adhan.time, adhan.date).channel.soundFileName !== null)
    audioPlayer.pausePlayback();
});

/** A notification's sound only lowers the recitation, so the app pauses it. */
export function startPausingForAdhans(store: Store): void {
  // Android suspends the timer of `nowAtom` in the background, but not the statuses of the player.
  for (const tickAtom of [nowAtom, playerStatusAtom])
    store.sub(tickAtom, () => store.set(pauseIfAdhanStartedAtom));
}
