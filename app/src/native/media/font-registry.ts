import { loadAsync } from 'expo-font';

import type { FontRegistry } from '../../services/media-services';

export const fontRegistry: FontRegistry = {
  registerFont: (fontFamily, uri) => loadAsync(fontFamily, uri),
};
