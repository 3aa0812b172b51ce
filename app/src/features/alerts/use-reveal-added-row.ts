import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type RevealProps<Row> = Pick<FlatListProps<Row>, 'onContentSizeChange' | 'onTouchStart'> & {
  ref: RefObject<FlatList<Row> | null>;
};

/** Returns the props that keep a list at its end from the addition of a row until the next touch. */
export function useRevealAddedRow<Row>(rowCount: number): RevealProps<Row> {
  const listRef = useRef<FlatList<Row>>(null);
  const previousRowCountRef = useRef(rowCount);
  const isRevealingRef = useRef(false);
  useEffect(() => {
    isRevealingRef.current = rowCount > previousRowCountRef.current;
    previousRowCountRef.current = rowCount;
    if (isRevealingRef.current) listRef.current?.scrollToEnd({ animated: false });
  }, [rowCount]);
  return {
    ref: listRef,
    // The height of a virtualized list keeps changing as the rows near its end are rendered.
    onContentSizeChange(_width, height) {
      if (isRevealingRef.current) listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
    onTouchStart() {
      isRevealingRef.current = false;
    },
  };
}
