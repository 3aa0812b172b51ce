import { useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { useRootNavigation } from '../../routes/root-routes';
import { changeLanguageAtom, useLocale } from '../../state/settings/locale';
import { updateDisplaySettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { LanguageGrid } from '../../ui/controls/language-grid';
import { Skyline } from '../../ui/ornaments/skyline';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { StepIndicator } from './step-indicator';

export function LanguageStep({ onComplete }: { onComplete: () => void }): ReactNode {
  const { t, language } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const updateSettings = useSetAtom(updateDisplaySettingsAtom);
  const changeLanguage = useSetAtom(changeLanguageAtom);

  // A choice is previewed at once; the reload that a new direction needs waits for the confirmation.
  const confirmLanguage = (): void => {
    onComplete();
    void changeLanguage(language);
  };

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" scale={1.25} scaling="none" color="onArtwork" align="center">
        {t('common.appName')}
      </Text>
      <StarDivider color="onArtworkAccent" />
      <Text color="onArtwork" align="center">
        {t('onboarding.tagline')}
      </Text>
    </View>
  );

  return (
    <SkyScreen skyName="fajr" artwork={!hasLargeText && <Skyline name="fajr" />} header={header}>
      <View style={styles.choices}>
        <Text role="heading" variant="heading" align="center">
          {t('onboarding.chooseLanguage')}
        </Text>
        <LanguageGrid
          label={t('onboarding.chooseLanguage')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(option) => updateSettings({ language: option })}
        />
      </View>
      <StepIndicator step="language" />
      <View>
        <Button label={t('common.continue')} onPress={confirmLanguage} />
        <Button
          variant="plain"
          label={t('onboarding.restoreBackup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
    </SkyScreen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  header: {
    gap: 10,
    paddingHorizontal: 28,
    paddingTop: hasLargeText ? GAP : 24,
    paddingBottom: hasLargeText ? 64 : 150,
  },
  choices: { flexGrow: 1, gap: GAP, paddingTop: 8 },
}));
