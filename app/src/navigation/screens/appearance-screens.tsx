import { AboutScreen } from '../../features/about/about-screen';
import { SourcesScreen } from '../../features/about/sources-screen';
import { AppearanceScreen } from '../../features/appearance/appearance-screen';
import type { AppearanceRoutes } from '../../routes/appearance-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const APPEARANCE_SCREENS: ScreenDefinitions<AppearanceRoutes> = {
  Appearance: { getComponent: () => AppearanceScreen, link: 'settings/appearance' },
  About: { getComponent: () => AboutScreen, link: 'about' },
  Sources: { getComponent: () => SourcesScreen, link: 'about/sources' },
};
