import { useAtomValue, useSetAtom, useStore } from 'jotai/react';
import { useEffect, useId } from 'react';

import { useServices } from '../core/services';
import { playingSoundIdAtom, playSoundAtom, stopSoundAtom } from '../player/sound';

interface BundledSoundControls {
  isPlaying: boolean;
  playSound: () => void;
  stopSound: () => void;
}

/** Controls the bundled sound `fileName`. The sound stops when the calling component unmounts. */
export function useBundledSound(fileName: string, title: string): BundledSoundControls {
  const id = useId();
  const store = useStore();
  const { bundledSounds } = useServices();
  const playSound = useSetAtom(playSoundAtom);
  useEffect(
    () => () => {
      if (store.get(playingSoundIdAtom) === id) store.set(stopSoundAtom);
    },
    [store, id],
  );
  return {
    isPlaying: useAtomValue(playingSoundIdAtom) === id,
    playSound: () => playSound({ id, title, uri: bundledSounds.getUri(fileName) }),
    stopSound: useSetAtom(stopSoundAtom),
  };
}
