import type { AlertServices } from '../../services/alert-services';

export function createNativeAlertServices(): AlertServices {
  return {};
}
