import type { WidgetServices } from '../../services/widget-services';

export function createNativeWidgetServices(): WidgetServices {
  return {};
}
