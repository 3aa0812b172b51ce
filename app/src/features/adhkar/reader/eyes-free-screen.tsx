import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactNode } from 'react';

import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/screen/screen';
import { ThemeProvider, useTheme } from '../../../ui/theme';
import { EYES_FREE_COLORS } from '../../../ui/tokens/dhikr-colors';
import { EyesFreeCounter } from './eyes-free-counter';
import { ReaderHeader } from './reader-header';

export function EyesFreeScreen({
  session,
  onExit,
}: {
  session: ReaderSession;
  onExit: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <ThemeProvider {...useTheme()} colorScheme="dark" colorOverrides={EYES_FREE_COLORS} wallpaper={null}>
      <Screen>
        <ReaderHeader
          session={session}
          actions={<IconButton icon={EyeIcon} label={t('adhkar.eyesFree.exit')} onPress={onExit} />}
        />
        <EyesFreeCounter session={session} />
      </Screen>
    </ThemeProvider>
  );
}
