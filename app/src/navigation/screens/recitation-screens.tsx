import type { RecitationRoutes } from '../../routes/recitation-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const RECITATION_SCREENS: ScreenDefinitions<RecitationRoutes> = {};
