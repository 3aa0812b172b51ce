import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createLocale, resolveLanguage } from '../i18n/locale';
import type { DeviceLocale } from '../services/device-services';
import { FailureView } from '../ui/screen/failure-view';
import { ThemeProvider } from '../ui/theme';
import { createControlLabels } from './control-labels';

/** Shown when storage is unreadable. It uses the device's language and theme, since no setting is available. */
export function LoadFailureScreen({
  deviceLocale,
  onRetry,
}: {
  deviceLocale: DeviceLocale;
  onRetry: () => void;
}): ReactNode {
  const { t, isRightToLeft } = createLocale({ language: resolveLanguage(deviceLocale.getLanguageCodes()) });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider
      colorScheme={colorScheme}
      isRightToLeft={isRightToLeft}
      appTextScale={1}
      labels={createControlLabels(t)}
    >
      <FailureView
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        retryLabel={t('common.retry')}
        onRetry={onRetry}
      />
    </ThemeProvider>
  );
}
