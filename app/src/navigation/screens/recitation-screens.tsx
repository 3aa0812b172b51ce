import { DownloadsScreen } from '../../features/recitation/downloads-screen';
import { PlayerScreen } from '../../features/recitation/player-screen';
import { RecitersScreen } from '../../features/recitation/reciters-screen';
import type { RecitationRoutes } from '../../routes/recitation-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const RECITATION_SCREENS: ScreenDefinitions<RecitationRoutes> = {
  // From iOS 26, a swipe anywhere goes back by default, which would take over a drag on the seek bar.
  Player: { getComponent: () => PlayerScreen, link: 'player', options: { fullScreenGestureEnabled: false } },
  Reciters: { getComponent: () => RecitersScreen, link: 'reciters' },
  ReciterDownloads: { getComponent: () => DownloadsScreen, link: 'reciters/:reciterId' },
};
