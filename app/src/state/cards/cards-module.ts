import type { StateModule } from '../core/state-module';
import { reconcileNotificationsAtom } from '../notifications/reconcile-notifications';
import { assortedCardIndexAtom } from './assorted-cards';
import { cardSettingsAtom } from './card-settings';
import { dailyContentSeriesAtom } from './daily-content-notification';
import { feedCards, feedStatusAtom, refreshDailyFeedAtom } from './daily-feed';
import { likedCards } from './liked-cards';

export const cardsModule: StateModule = {
  storedDefinitions: [
    cardSettingsAtom.definition,
    likedCards.definition,
    assortedCardIndexAtom.definition,
    feedCards.definition,
    feedStatusAtom.definition,
  ],
  alertSeriesAtom: dailyContentSeriesAtom,
  async refreshState(store) {
    // The background task must not end before the notification is scheduled.
    if (await store.set(refreshDailyFeedAtom)) await store.set(reconcileNotificationsAtom);
  },
};
