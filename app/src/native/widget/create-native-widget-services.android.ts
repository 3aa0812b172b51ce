import type { WidgetServices } from '../../services/widget-services';
import { androidWidgets } from './android-widgets';

export function createNativeWidgetServices(): WidgetServices {
  return { widgets: androidWidgets };
}
