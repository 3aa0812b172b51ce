import { useAtom } from 'jotai/react';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { SubtitlesIcon } from 'phosphor-react-native/src/icons/Subtitles';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { TEXT_SIZE_PERCENT_RANGE } from '../../../domain/adhkar/reader-settings';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { useLocale } from '../../../state/settings/locale';
import { ListSection } from '../../../ui/lists/list-section';
import { StepperRow } from '../../../ui/lists/stepper-row';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { Sheet, type SheetProps } from '../../../ui/sheets/sheet';

export function ReaderOptionsSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  const [settings, updateSettings] = useAtom(readerSettingsAtom);
  // A card needs one text, so the transliteration replaces the Arabic if nothing else is shown.
  const showArabic = (showsArabic: boolean): void =>
    updateSettings({
      showsArabic,
      ...(!showsArabic && !settings.showsTranslation && { showsTransliteration: true }),
    });
  return (
    <Sheet title={t('adhkar.options.title')} {...sheetProps}>
      <ListSection footer={t('adhkar.options.credit')}>
        <StepperRow
          icon={TextAaIcon}
          title={t('adhkar.options.textSize')}
          value={settings.textSizePercent}
          valueText={t('adhkar.options.percent', { percent: settings.textSizePercent })}
          onChange={(textSizePercent) => updateSettings({ textSizePercent })}
          {...TEXT_SIZE_PERCENT_RANGE}
        />
        <SwitchRow
          icon={BookOpenTextIcon}
          title={t('adhkar.options.arabic')}
          value={settings.showsArabic}
          onChange={showArabic}
        />
        <SwitchRow
          icon={TranslateIcon}
          title={t('adhkar.options.translation')}
          value={settings.showsTranslation}
          onChange={(showsTranslation) => updateSettings({ showsTranslation })}
        />
        <SwitchRow
          icon={SubtitlesIcon}
          title={t('adhkar.options.transliteration')}
          value={settings.showsTransliteration}
          onChange={(showsTransliteration) => updateSettings({ showsTransliteration })}
        />
      </ListSection>
      <ListSection>
        <SwitchRow
          icon={ScalesIcon}
          title={t('adhkar.options.hideDisputed')}
          subtitle={t('adhkar.options.hideDisputedHint')}
          value={settings.hidesDisputed}
          onChange={(hidesDisputed) => updateSettings({ hidesDisputed })}
        />
      </ListSection>
    </Sheet>
  );
}
