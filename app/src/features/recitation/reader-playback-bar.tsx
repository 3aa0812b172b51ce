import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { isPlayerInUseAtom } from '../../state/recitation/playback';
import { MiniPlayer } from './mini-player';

/** The mini-player of the reader. A position remembered from earlier does not take height from the page. */
export function ReaderPlaybackBar(): ReactNode {
  return useAtomValue(isPlayerInUseAtom) ? <MiniPlayer /> : null;
}
