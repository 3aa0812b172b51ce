import type { CardRoutes } from '../../routes/card-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const CARD_SCREENS: ScreenDefinitions<CardRoutes> = {};
