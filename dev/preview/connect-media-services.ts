import type { MediaServices } from '../../app/src/services/media-services';
import type { FakeServices } from '../fakes/create-fake-services';

export function connectMediaServices(_apiUrl: string, _fakes: FakeServices): Partial<MediaServices> {
  return {};
}
