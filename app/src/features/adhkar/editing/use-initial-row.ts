import { useRef } from 'react';

import { sumBy } from '../../../domain/math/statistics';

export const ROW_GAP = 8;

interface InitialRowHandlers {
  recordRowHeight: (index: number, height: number) => void;
  /** Pass as the scroll view's `onContentSizeChange`. */
  recordContentSize: (width: number, height: number) => void;
}

/**
 * Calls `scrollToOffset` once with the offset of row `rowIndex`. Rows differ in height, and their layouts
 * arrive before or after that of the content.
 */
export function useInitialRow(rowIndex: number, scrollToOffset: (y: number) => void): InitialRowHandlers {
  const layoutRef = useRef({ rowHeights: new Map<number, number>(), contentHeight: 0, hasScrolled: false });

  const scrollIfMeasured = (): void => {
    const { rowHeights, contentHeight, hasScrolled } = layoutRef.current;
    const offset = sumBy([...rowHeights.values()], (height) => height + ROW_GAP);
    if (hasScrolled || rowHeights.size < rowIndex || contentHeight <= offset) return;
    layoutRef.current.hasScrolled = true;
    scrollToOffset(offset);
  };

  return {
    recordRowHeight(index, height) {
      if (index < rowIndex) layoutRef.current.rowHeights.set(index, height);
      scrollIfMeasured();
    },
    recordContentSize(_width, height) {
      layoutRef.current.contentHeight = height;
      scrollIfMeasured();
    },
  };
}
