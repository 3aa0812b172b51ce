import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { appearanceAtom } from '../state/appearance/appearance';
import { wallpaperAtom } from '../state/appearance/wallpaper';
import { useServices } from '../state/core/services';
import { useLocale } from '../state/settings/locale';
import { displaySettingsAtom } from '../state/settings/settings';
import { FontLoggerContext } from '../ui/text/script-fonts';
import { ThemeProvider } from '../ui/theme';
import { ACCENTS, BASE_COLORS } from '../ui/tokens/colors';
import { createControlLabels } from './control-labels';
import { loadInterfaceFontsAtom, typesetLanguageAtom } from './fonts';

/** Builds the theme from the user's settings. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, language, isRightToLeft } = useLocale();
  const { logger } = useServices();
  const typesetLanguage = useAtomValue(typesetLanguageAtom);
  const loadInterfaceFonts = useSetAtom(loadInterfaceFontsAtom);
  useEffect(() => {
    if (language !== typesetLanguage) void loadInterfaceFonts();
  }, [language, typesetLanguage, loadInterfaceFonts]);
  const { theme, textScalePercent } = useAtomValue(displaySettingsAtom);
  const { accentId } = useAtomValue(appearanceAtom);
  const wallpaper = useAtomValue(wallpaperAtom);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const labels = useMemo(() => createControlLabels(t), [t]);
  return (
    <ThemeProvider
      colorScheme={colorScheme}
      accentColors={ACCENTS[accentId]}
      wallpaper={wallpaper}
      isRightToLeft={isRightToLeft}
      language={EDITION_LANGUAGES[typesetLanguage]}
      appTextScale={textScalePercent / 100}
      labels={labels}
    >
      {/* `direction` mirrors the layout at once; I18nManager follows only after a reload. */}
      <View
        style={{
          flex: 1,
          direction: isRightToLeft ? 'rtl' : 'ltr',
          backgroundColor: BASE_COLORS[colorScheme].background,
        }}
      >
        <FontLoggerContext value={logger}>{children}</FontLoggerContext>
      </View>
    </ThemeProvider>
  );
}
