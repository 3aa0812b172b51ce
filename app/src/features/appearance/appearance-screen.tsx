import { useAtomValue, useSetAtom } from 'jotai/react';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState, type ReactNode } from 'react';

import { TEXT_SCALE_PERCENT_RANGE, THEME_PREFERENCES } from '../../domain/settings/display-settings';
import { useLocale } from '../../state/settings/locale';
import { displaySettingsAtom, updateDisplaySettingsAtom } from '../../state/settings/settings';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListSection, SectionTitle } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ThemeProvider, useTheme } from '../../ui/theme';
import { AccentSection } from './accent-section';
import { BackgroundSection } from './background-section';
import { IconSection } from './icon-section';

export function AppearanceScreen(): ReactNode {
  const { t } = useLocale();
  const settings = useAtomValue(displaySettingsAtom);
  const updateSettings = useSetAtom(updateDisplaySettingsAtom);
  const theme = useTheme();
  // The stepper and all above it keep their size, so that it stays at the touch position.
  const [initialTextScale] = useState(theme.appTextScale);
  return (
    <ThemeProvider {...theme} appTextScale={initialTextScale}>
      <Screen>
        <ScreenHeader title={t('appearance.title')} />
        <ScreenScrollView>
          <SectionTitle title={t('appearance.theme')} />
          <SegmentedControl
            label={t('appearance.theme')}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <ListSection footer={t('appearance.textSizeHint')}>
            <StepperRow
              icon={TextAaIcon}
              title={t('appearance.textSize')}
              value={settings.textScalePercent}
              valueText={t('appearance.percent', { percent: settings.textScalePercent })}
              {...TEXT_SCALE_PERCENT_RANGE}
              onChange={(textScalePercent) => updateSettings({ textScalePercent })}
            />
          </ListSection>
          <ThemeProvider {...theme}>
            <AccentSection />
            <IconSection />
            <BackgroundSection />
          </ThemeProvider>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
