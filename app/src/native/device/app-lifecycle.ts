import { AppState } from 'react-native';

import type { AppLifecycle } from '../../services/device-services';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS passes through "inactive" for system dialogs and the app switcher.
      if (status === 'active' || status === 'background') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
