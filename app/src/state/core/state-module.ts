import type { Atom, Store, WritableAtom } from 'jotai/vanilla';

import type { AlertSeries } from '../../domain/notifications/alert-series';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import type { StoredDefinition } from '../storage/stored-atoms';
import { createInjectedAtom } from './injected-atom';

export type RefreshReason = 'launch' | 'foreground' | 'background';

/** A button on the notification of a prayer. Android shows at most three. */
export interface NotificationAction {
  id: string;
  /** Null hides the button. */
  titleAtom: Atom<string | null>;
  /** Runs without a screen on Android, and before the first frame of a cold start on iOS. */
  handlePressAtom: WritableAtom<null, [PrayerReference], void | Promise<void>>;
}

/** What one feature contributes to the store. */
export interface StateModule {
  storedDefinitions: StoredDefinition[];
  /** The feature's alerts that are turned on. */
  alertSeriesAtom?: Atom<AlertSeries[]>;
  notificationActions?: NotificationAction[];
  /** Starts subscriptions, which last as long as the store. Runs before the first frame, so it must be fast. */
  startSubscriptions?: (store: Store) => void;
  /** Starts the subscriptions that read much data. Runs after the first frame, so not in a background task. */
  startDeferredSubscriptions?: (store: Store) => void;
  /** Runs after the first frame, on each return to the foreground, and in the background task, which awaits it. */
  refreshState?: (store: Store, reason: RefreshReason) => Promise<void>;
}

export const stateModulesAtom = createInjectedAtom<StateModule[]>('stateModulesAtom');
