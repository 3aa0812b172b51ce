import { useState } from 'react';

import { LIST_DRAW_DISTANCE } from '../tokens/layout';

/** Not 0: a list jumps when the row above its first visible one comes into view before it is measured. */
const INITIAL_DRAW_DISTANCE = 1;

/**
 * Returns the props with which a FlashList mounts only the rows that touch its viewport, until the first drag.
 * `hasScrolled` reports a scroll without a drag, by a wheel or a screen reader.
 */
export function useDrawDistance(hasScrolled: boolean): {
  drawDistance: number;
  onScrollBeginDrag: () => void;
} {
  const [hasDragged, setHasDragged] = useState(false);
  return {
    drawDistance: hasDragged || hasScrolled ? LIST_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE,
    onScrollBeginDrag: () => setHasDragged(true),
  };
}
