import { LANGUAGES } from '@remembrance/content/types/language';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { DIGIT_STYLES, TIME_FORMATS } from '../../domain/settings/display-settings';
import { LANGUAGE_DEFINITIONS } from '../../i18n/languages';
import { changeLanguageAtom, useLocale } from '../../state/settings/locale';
import { displaySettingsAtom, updateDisplaySettingsAtom } from '../../state/settings/settings';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection, SectionTitle } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { TimesPreview } from './times-preview';

const DIGIT_SAMPLES = { arabicIndic: '١٢٣', western: '123' };

export function LanguageScreen(): ReactNode {
  const { t, language, nativeNumbers } = useLocale();
  const settings = useAtomValue(displaySettingsAtom);
  const updateSettings = useSetAtom(updateDisplaySettingsAtom);
  const changeLanguage = useSetAtom(changeLanguageAtom);
  return (
    <Screen>
      <ScreenHeader title={t('settings.language.title')} />
      <ScreenScrollView>
        <TimesPreview />
        <ListSection title={t('settings.language.label')}>
          {LANGUAGES.map((option) => (
            <ChoiceRow
              key={option}
              title={LANGUAGE_DEFINITIONS[option].nativeName}
              isSelected={option === language}
              onSelect={() => changeLanguage(option)}
            />
          ))}
        </ListSection>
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
              options={DIGIT_STYLES.map((value) => ({ value, label: DIGIT_SAMPLES[value] }))}
              value={settings.digitStyle}
              onChange={(digitStyle) => updateSettings({ digitStyle })}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
