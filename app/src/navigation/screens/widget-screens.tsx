import { WidgetsScreen } from '../../features/widgets/widgets-screen';
import type { WidgetRoutes } from '../../routes/widget-routes';
import type { ScreenDefinitions } from '../screen-definitions';

export const WIDGET_SCREENS: ScreenDefinitions<WidgetRoutes> = {
  Widgets: { getComponent: () => WidgetsScreen, link: 'widgets' },
};
