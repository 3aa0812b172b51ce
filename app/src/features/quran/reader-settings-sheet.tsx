import { useAtomValue, useSetAtom } from 'jotai/react';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { SubtitlesIcon } from 'phosphor-react-native/src/icons/Subtitles';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { ZOOM_PERCENT } from '../../domain/quran/mushaf-settings';
import { READER_MODES, TEXT_SIZE_PERCENT } from '../../domain/quran/reader-settings';
import {
  mushafSettingsAtom,
  readerModeAtom,
  updateMushafSettingsAtom,
} from '../../state/quran/mushaf-settings';
import { useRootNavigation } from '../../routes/root-routes';
import { readableTranslationsAtom } from '../../state/editions/edition-choices';
import {
  readerSettingsAtom,
  showsTranslationAtom,
  updateReaderSettingsAtom,
} from '../../state/quran/reader-settings';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';
import { EditionWifiBanner } from './edition-wifi-banner';
import { MushafChoices } from './mushaf/mushaf-choices';

export function ReaderSettingsSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t, localize, formatDetails } = useLocale();
  const { navigate } = useRootNavigation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const translations = useAtomValue(readableTranslationsAtom);
  const settings = useAtomValue(readerSettingsAtom);
  const showsTranslation = useAtomValue(showsTranslationAtom);
  const updateSettings = useSetAtom(updateReaderSettingsAtom);
  const mode = useAtomValue(readerModeAtom);
  const { zoomPercent, isSepia } = useAtomValue(mushafSettingsAtom);
  const updateMushafSettings = useSetAtom(updateMushafSettingsAtom);
  const sepiaRow = (
    <SwitchRow
      icon={ScrollIcon}
      title={t('quran.reader.sepia')}
      value={isSepia}
      onChange={(value) => updateMushafSettings({ isSepia: value })}
    />
  );
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction} title={t('quran.reader.settings')}>
      <SegmentedControl
        label={t('quran.reader.mode')}
        options={READER_MODES.map((value) => ({
          value,
          label: t(`quran.reader.modes.${value}`),
        }))}
        value={mode}
        onChange={(value) => updateSettings({ mode: value })}
      />
      <EditionWifiBanner />
      {mode === 'mushaf' ? (
        <ListSection>
          <StepperRow
            icon={MagnifyingGlassPlusIcon}
            title={t('quran.reader.zoom')}
            {...ZOOM_PERCENT}
            value={zoomPercent}
            valueText={t('quran.reader.percent', { percent: zoomPercent })}
            onChange={(value) => updateMushafSettings({ zoomPercent: value })}
          />
          {sepiaRow}
        </ListSection>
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
            value={showsTranslation}
            onChange={(value) => updateSettings({ showsTranslation: value })}
          />
          <ListRow
            icon={GlobeIcon}
            title={t('editions.chooseTranslations')}
            subtitle={formatDetails(translations.map(({ name }) => localize(name)))}
            onPress={() => closeThenRun(() => navigate('QuranTranslations'))}
          />
          <SwitchRow
            icon={SubtitlesIcon}
            title={t('quran.reader.transliteration')}
            subtitle={t('quran.reader.transliterationHint')}
            value={settings.showsTransliteration}
            onChange={(showsTransliteration) => updateSettings({ showsTransliteration })}
          />
          {sepiaRow}
        </ListSection>
      )}
      {mode === 'mushaf' && <MushafChoices />}
    </Sheet>
  );
}
