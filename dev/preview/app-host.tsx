import { Fragment, useSyncExternalStore, type ReactNode } from 'react';

import { ListenerSet } from '../fakes/listener-set';

const appChanges = new ListenerSet<void>();
let mountedApp: ReactNode = null;
let mountCount = 0;

/** Replaces the app in `AppHost`. No component keeps its state. */
export function mountApp(app: ReactNode): void {
  mountCount += 1;
  mountedApp = <Fragment key={mountCount}>{app}</Fragment>;
  appChanges.notifyListeners();
}

export function AppHost(): ReactNode {
  return useSyncExternalStore(
    (onChange) => appChanges.subscribe(onChange),
    () => mountedApp,
  );
}
