import type { QuranRoutes } from '../../routes/quran-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const QURAN_SCREENS: ScreenDefinitions<QuranRoutes> = {};
