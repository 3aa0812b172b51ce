// The iOS variant. Android has its own file, because @expo/ui/swift-ui binds native views on import.
import type { WidgetServices } from '../../services/widget-services';
import { iosWidgets } from './ios-widgets';

export function createNativeWidgetServices(): WidgetServices {
  return { widgets: iosWidgets };
}
