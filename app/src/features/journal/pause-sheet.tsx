import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { pauseJournalAtom, pauseMuteEndDateAtom } from '../../state/journal/journal-pause';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import type { SheetProps } from '../../ui/sheets/sheet';

export function PauseSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const muteEndDate = useAtomValue(pauseMuteEndDateAtom);
  const pauseJournal = useSetAtom(pauseJournalAtom);
  const [mutesAdhan, setMutesAdhan] = useState(false);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('journal.pause.title')}
      message={t('journal.pause.message')}
      confirmLabel={t('journal.pause.confirm')}
      onConfirm={() => pauseJournal({ mutesAdhan })}
    >
      <ListSection>
        <SwitchRow
          title={t('journal.pause.mute')}
          subtitle={t('journal.pause.muteHint', { date: formatDayAndMonth(muteEndDate) })}
          value={mutesAdhan}
          onChange={setMutesAdhan}
        />
      </ListSection>
    </ConfirmSheet>
  );
}
