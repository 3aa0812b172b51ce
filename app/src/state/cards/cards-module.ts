import type { StateModule } from '../core/state-module';
import { assortedCardIndexAtom } from './assorted-cards';
import { cardSettingsAtom } from './card-settings';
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
  refreshState: (store) => store.set(refreshDailyFeedAtom),
};
