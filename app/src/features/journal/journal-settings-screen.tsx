import { useAtomValue, useSetAtom } from 'jotai/react';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import { OPTIONAL_PRAYERS, setMembership } from '../../domain/journal/journal-day';
import { useServices } from '../../state/core/services';
import { eraseJournalAtom, setJournalEnabledAtom } from '../../state/journal/journal-lifecycle';
import { journalSettingsAtom, updateJournalSettingsAtom } from '../../state/journal/journal-settings';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';

const OPTIONAL_PRAYER_ICONS = { sunnah: SunIcon, witr: MoonStarsIcon, tarawih: MosqueIcon };

export function JournalSettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { toast } = useServices();
  const { isEnabled, optionalPrayers } = useAtomValue(journalSettingsAtom);
  const updateSettings = useSetAtom(updateJournalSettingsAtom);
  const setEnabled = useSetAtom(setJournalEnabledAtom);
  const eraseJournal = useSetAtom(eraseJournalAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('journal.settings.title')} />
      <ScreenScrollView>
        <ListSection footer={t('journal.settings.privacy')}>
          <SwitchRow
            icon={NotebookIcon}
            title={t('journal.settings.enabled')}
            value={isEnabled}
            onChange={setEnabled}
          />
        </ListSection>
        {isEnabled && (
          <ListSection title={t('journal.settings.optionalRows')}>
            {OPTIONAL_PRAYERS.map((prayer) => (
              <SwitchRow
                key={prayer}
                icon={OPTIONAL_PRAYER_ICONS[prayer]}
                title={t(`journal.optionalPrayers.${prayer}`)}
                subtitle={t(`journal.settings.optionalHints.${prayer}`)}
                value={optionalPrayers.includes(prayer)}
                onChange={(isShown) =>
                  updateSettings({ optionalPrayers: setMembership(optionalPrayers, prayer, isShown) })
                }
              />
            ))}
          </ListSection>
        )}
        <ListSection>
          <ListRow
            icon={TrashIcon}
            title={t('journal.settings.erase')}
            isDestructive
            hasCaret={false}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListSection>
      </ScreenScrollView>
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('journal.settings.eraseTitle')}
        message={t('journal.settings.eraseMessage')}
        confirmLabel={t('journal.settings.eraseConfirm')}
        isDestructive
        onConfirm={() => {
          eraseJournal();
          toast.showMessage(t('journal.settings.erased'), 'success');
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
