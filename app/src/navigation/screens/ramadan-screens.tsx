import type { RamadanRoutes } from '../../routes/ramadan-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const RAMADAN_SCREENS: ScreenDefinitions<RamadanRoutes> = {};
