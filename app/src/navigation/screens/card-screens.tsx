import { AssortedCardsScreen } from '../../features/cards/assorted-cards-screen';
import { DailyCardsScreen } from '../../features/cards/daily-cards-screen';
import { ShareCardScreen } from '../../features/cards/share-card-screen';
import type { CardRoutes } from '../../routes/card-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const CARD_SCREENS: ScreenDefinitions<CardRoutes> = {
  // From iOS 26, a swipe anywhere on the screen would go back instead of changing the card.
  AssortedCards: {
    getComponent: () => AssortedCardsScreen,
    link: 'cards',
    options: { fullScreenGestureEnabled: false },
  },
  DailyCards: { getComponent: () => DailyCardsScreen, link: 'cards/today' },
  ShareCard: { getComponent: () => ShareCardScreen },
};
