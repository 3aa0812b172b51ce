import { useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FakeLayoutDirection } from '../fakes/device/fake-system';

/** Applies the layout direction through `dir`, which is the browser's equivalent of I18nManager. */
export function DirectionRoot({
  layoutDirection,
  children,
}: {
  layoutDirection: FakeLayoutDirection;
  children: ReactNode;
}): ReactNode {
  const dir = useSyncExternalStore(
    (onChange) => layoutDirection.subscribe(onChange),
    () => (layoutDirection.isRightToLeft ? 'rtl' : 'ltr'),
  );
  useLayoutEffect(() => document.documentElement.setAttribute('dir', dir), [dir]);
  return (
    <View style={{ flex: 1 }} {...{ dir }}>
      {children}
    </View>
  );
}
