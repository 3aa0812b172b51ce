// Lets Expo load the TypeScript config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.remembrance.prayer';

const config: ExpoConfig = {
  name: 'Remembrance',
  slug: 'remembrance',
  scheme: 'remembrance',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    supportsTablet: true,
    // Multitasking would require the upside-down orientation, which the Qibla compass cannot detect on iOS.
    requireFullScreen: true,
    infoPlist: {
      UISupportedInterfaceOrientations: ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        (name) => `UIInterfaceOrientation${name}`,
      ),
    },
  },
  android: { package: APPLICATION_ID },
  plugins: [
    './plugins/with-device.ts',
    './plugins/with-appearance.ts',
    './plugins/with-fonts.ts',
    './plugins/with-alerts.ts',
    './plugins/with-media.ts',
    './plugins/with-widgets.ts',
    './plugins/with-backup.ts',
  ],
};

export default config;
