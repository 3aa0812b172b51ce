import type { AppearanceServices } from '../../services/appearance-services';

export function createNativeAppearanceServices(): AppearanceServices {
  return {};
}
