import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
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
      // Only the default fonts are loaded. The system's draw any other script.
      language={EDITION_LANGUAGES.en}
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
