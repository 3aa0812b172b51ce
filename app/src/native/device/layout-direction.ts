import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../../services/device-services';

export const layoutDirection: LayoutDirection = {
  setRightToLeft(isRightToLeft) {
    // allowRTL(false) keeps English left to right on a device whose own language is right to left.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  async reloadIfChanged(isRightToLeft, prepareReload) {
    if (I18nManager.isRTL === isRightToLeft) return;
    await prepareReload();
    await reloadAppAsync('Layout direction changed');
  },
};
