import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '../../services/device-services';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewImage(view, { fileName, size }) {
    // react-native-view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view as ViewInstance, {
      format: 'png',
      fileName,
      // The default iOS strategy fails for a view that is larger than the screen.
      useRenderInContext: true,
      ...(size && { width: size.width / pixelsPerUnit, height: size.height / pixelsPerUnit }),
    });
    // iOS returns a path, Android a URI.
    await shareAsync(path.startsWith('file://') ? path : `file://${path}`, {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
