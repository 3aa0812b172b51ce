import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

type Scrollable = Parameters<typeof useScrollToTop>[0]['current'];

/** Returns the ref of a tab's scroll view or list, which returns to its top when the selected tab is pressed. */
export function useTabScrollRef<
  Instance extends Scrollable = ComponentRef<typeof ScrollView>,
>(): RefObject<Instance | null> {
  const scrollRef = useRef<Instance>(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}
