import type { AlertRoutes } from '../../routes/alert-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const ALERT_SCREENS: ScreenDefinitions<AlertRoutes> = {};
