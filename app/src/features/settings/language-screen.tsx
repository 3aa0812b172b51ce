import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { DIGIT_STYLES, TIME_FORMATS } from '../../domain/settings/display-settings';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { changeLanguageAtom, useLocale } from '../../state/settings/locale';
import { displaySettingsAtom, updateDisplaySettingsAtom } from '../../state/settings/settings';
import { LanguageGrid } from '../../ui/controls/language-grid';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SectionTitle } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { TimesPreview } from './times-preview';

export function LanguageScreen(): ReactNode {
  const { t, language, nativeNumbers, westernNumbers, usesNativeDigits } = useLocale();
  const settings = useAtomValue(displaySettingsAtom);
  const updateSettings = useSetAtom(updateDisplaySettingsAtom);
  const changeLanguage = useSetAtom(changeLanguageAtom);
  return (
    <Screen>
      <ScreenHeader title={t('settings.language.title')} />
      <ScreenScrollView>
        <TimesPreview />
        <SectionTitle title={t('settings.language.label')} />
        <LanguageGrid
          label={t('settings.language.label')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
        <SectionTitle title={t('settings.language.timeFormat')} />
        <SegmentedControl
          label={t('settings.language.timeFormat')}
          options={TIME_FORMATS.map((value) => ({
            value,
            label: t(`settings.language.timeFormats.${value}`),
          }))}
          value={settings.timeFormat}
          onChange={(timeFormat) => updateSettings({ timeFormat })}
        />
        {nativeNumbers && (
          <>
            <SectionTitle title={t('settings.language.digits')} />
            <SegmentedControl
              label={t('settings.language.digits')}
              options={DIGIT_STYLES.map((value) => ({
                value,
                label: (value === 'native' ? nativeNumbers : westernNumbers).digits.slice(1, 4),
              }))}
              value={usesNativeDigits ? 'native' : 'western'}
              onChange={(digitStyle) => updateSettings({ digitStyle })}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
