import { useState } from 'react';

import { LIST_DRAW_DISTANCE } from '../tokens/layout';

/** Not 0: a list jumps when the row above its first visible one comes into view before it is measured. */
const INITIAL_DRAW_DISTANCE = 1;

/** Returns the props with which a FlashList mounts only the rows that touch its viewport, until the first drag. */
export function useDrawDistance(): { drawDistance: number; onScrollBeginDrag: () => void } {
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE);
  return { drawDistance, onScrollBeginDrag: () => setDrawDistance(LIST_DRAW_DISTANCE) };
}
