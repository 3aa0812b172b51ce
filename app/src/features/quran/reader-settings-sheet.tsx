import { useAtomValue, useSetAtom } from 'jotai/react';
import { SubtitlesIcon } from 'phosphor-react-native/src/icons/Subtitles';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { readerSettingsSchema, TEXT_SIZE_PERCENT } from '../../domain/quran/reader-settings';
import {
  readerSettingsAtom,
  showsTranslationAtom,
  updateReaderSettingsAtom,
} from '../../state/quran/reader-settings';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Banner } from '../../ui/feedback/banner';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';

export function ReaderSettingsSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  const settings = useAtomValue(readerSettingsAtom);
  const showsTranslation = useAtomValue(showsTranslationAtom);
  const updateSettings = useSetAtom(updateReaderSettingsAtom);
  return (
    <Sheet {...sheetProps} title={t('quran.reader.settings')}>
      <SegmentedControl
        label={t('quran.reader.mode')}
        options={readerSettingsSchema.shape.mode.options.map((value) => ({
          value,
          label: t(`quran.reader.modes.${value}`),
        }))}
        value={settings.mode}
        onChange={(mode) => updateSettings({ mode })}
      />
      {settings.mode === 'mushaf' ? (
        <Banner message={t('quran.reader.mushafNote')} />
      ) : (
        <ListSection>
          <StepperRow
            icon={TextAaIcon}
            title={t('quran.reader.textSize')}
            {...TEXT_SIZE_PERCENT}
            value={settings.textSizePercent}
            valueText={t('quran.reader.percent', { percent: settings.textSizePercent })}
            onChange={(textSizePercent) => updateSettings({ textSizePercent })}
          />
          <SwitchRow
            icon={TranslateIcon}
            title={t('quran.reader.translation')}
            subtitle={t('quran.reader.translator')}
            value={showsTranslation}
            onChange={(value) => updateSettings({ showsTranslation: value })}
          />
          <SwitchRow
            icon={SubtitlesIcon}
            title={t('quran.reader.transliteration')}
            subtitle={t('quran.reader.transliterationHint')}
            value={settings.showsTransliteration}
            onChange={(showsTransliteration) => updateSettings({ showsTransliteration })}
          />
        </ListSection>
      )}
    </Sheet>
  );
}
