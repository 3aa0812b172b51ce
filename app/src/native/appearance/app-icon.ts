import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import {
  APP_ICON_IDS,
  DEFAULT_APP_ICON_ID,
  NATIVE_ICON_NAMES,
  type AppIconId,
} from '../../domain/appearance/appearance';
import type { AppIcon } from '../../services/appearance-services';

function getReportedIconId(): AppIconId {
  const name = getAppIconName();
  return APP_ICON_IDS.find((id) => NATIVE_ICON_NAMES[id] === name) ?? DEFAULT_APP_ICON_ID;
}

/**
 * On Android, the library reports and disables the alias that started the current activity. A second change
 * during one activity would leave two launcher entries, so `setIcon` rejects it.
 */
export function createAppIcon(): AppIcon {
  let appliedIconId: AppIconId | undefined;
  return {
    closesAppOnChange: Platform.OS === 'android',
    getIconId: () => appliedIconId ?? getReportedIconId(),
    async setIcon(iconId) {
      if (appliedIconId !== undefined && appliedIconId !== getReportedIconId()) {
        throw new Error(`Cannot set iconId=${iconId} before the activity restarts with ${appliedIconId}`);
      }
      await setAlternateAppIcon(NATIVE_ICON_NAMES[iconId]);
      appliedIconId = iconId;
    },
  };
}
