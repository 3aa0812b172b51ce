import type { AdhkarRoutes } from '../../routes/adhkar-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const ADHKAR_SCREENS: ScreenDefinitions<AdhkarRoutes> = {};
