import type { Atom, Store } from 'jotai/vanilla';

import type { AlertSeries } from '../../domain/notifications/alert-series';
import type { StoredDefinition } from '../storage/stored-atoms';
import { createInjectedAtom } from './injected-atom';

export type RefreshReason = 'launch' | 'foreground' | 'background';

/** What one feature contributes to the store. */
export interface StateModule {
  storedDefinitions: StoredDefinition[];
  /** The feature's alerts that are turned on. */
  alertSeriesAtom?: Atom<AlertSeries[]>;
  /** Starts subscriptions, which last as long as the store. Runs before the first frame, so it must be fast. */
  startSubscriptions?: (store: Store) => void;
  /** Starts the subscriptions that read much data. Runs after the first frame, so not in a background task. */
  startDeferredSubscriptions?: (store: Store) => void;
  /** Runs after the first frame, on each return to the foreground, and in the background task, which awaits it. */
  refreshState?: (store: Store, reason: RefreshReason) => Promise<void>;
}

export const stateModulesAtom = createInjectedAtom<StateModule[]>('stateModulesAtom');
