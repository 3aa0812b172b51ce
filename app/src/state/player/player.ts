import { atom } from 'jotai/vanilla';

import type { AudioQueue, AudioStatus } from '../../domain/player/audio-queue';
import type { Unsubscribe } from '../../services/device-services';
import { servicesAtom } from '../core/services';

/** iOS reports no error for a stalled stream, so buffering for this long counts as a failure. */
export const BUFFERING_TIMEOUT_MS = 30_000;

/** What is using the one audio player: a recitation or a sound. */
interface PlayerOwner {
  onStatus: (status: AudioStatus) => void;
  /** Called when the queue is stopped or replaced, and before a final status. */
  onRelease: () => void;
}

const ownerAtom = atom<Pick<PlayerOwner, 'onRelease'> | null>(null);

/** The latest status of the player, or null while it has no queue. */
export const playerStatusAtom = atom<AudioStatus | null>(null);

export const releasePlayerAtom = atom(null, (get, set) => {
  const owner = get(ownerAtom);
  if (owner === null) return;
  set(ownerAtom, null);
  set(playerStatusAtom, null);
  get(servicesAtom).audioPlayer.stopPlayback();
  owner.onRelease();
});

/** Takes the player from its current owner and plays `queue`. */
export const acquirePlayerAtom = atom(null, (get, set, queue: AudioQueue, owner: PlayerOwner) => {
  const { audioPlayer, clock } = get(servicesAtom);
  let cancelTimeout: Unsubscribe | undefined;
  let latestStatus: AudioStatus;

  const clearBufferingTimeout = (): void => {
    cancelTimeout?.();
    cancelTimeout = undefined;
  };

  const ownership = {
    onRelease(): void {
      clearBufferingTimeout();
      owner.onRelease();
    },
  };

  const handleStatus = (status: AudioStatus): void => {
    latestStatus = status;
    if (status.state === 'buffering') {
      const reportFailure = (): void => handleStatus({ ...latestStatus, state: 'failed' });
      cancelTimeout ??= clock.scheduleTimeout(reportFailure, BUFFERING_TIMEOUT_MS);
    } else {
      clearBufferingTimeout();
    }
    if (status.state === 'ended' || status.state === 'failed') set(releasePlayerAtom);
    owner.onStatus(status);
    if (get(ownerAtom) === ownership) set(playerStatusAtom, latestStatus);
  };

  set(releasePlayerAtom);
  set(ownerAtom, ownership);
  handleStatus({ state: 'buffering', trackIndex: queue.startIndex, positionMs: queue.startPositionMs });
  audioPlayer.playQueue(queue, handleStatus);
});
