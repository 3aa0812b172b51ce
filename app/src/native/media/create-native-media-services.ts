import type { MediaServices } from '../../services/media-services';

export function createNativeMediaServices(_apiUrl: string | undefined): MediaServices {
  return {};
}
