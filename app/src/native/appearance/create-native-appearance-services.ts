import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Appearance } from 'react-native';

import type { AppearanceServices } from '../../services/appearance-services';
import { createAppIcon } from './app-icon';
import { backgroundPhoto } from './background-photo';

export function createNativeAppearanceServices(): AppearanceServices {
  return {
    nativeTheme: { setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme) },
    appIcon: createAppIcon(),
    backgroundPhoto,
    appInfo: { version: `${nativeApplicationVersion} (${nativeBuildVersion})` },
  };
}
