import { useAtomValue, useSetAtom } from 'jotai/react';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import type { ReactNode } from 'react';

import { setJournalEnabledAtom } from '../../state/journal/journal-lifecycle';
import { isJournalEnabledAtom } from '../../state/journal/journal-settings';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScreenScrollView } from '../../ui/screen/screen';

/** The scrolling content of a screen: `children`, or an offer to turn the journal on. */
export function JournalGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const isEnabled = useAtomValue(isJournalEnabledAtom);
  const setEnabled = useSetAtom(setJournalEnabledAtom);
  return (
    <ScreenScrollView>
      {isEnabled ? (
        children
      ) : (
        <EmptyState
          icon={NotebookIcon}
          title={t('journal.off.title')}
          message={t('journal.off.message')}
          action={{ label: t('journal.off.action'), onPress: () => setEnabled(true) }}
        />
      )}
    </ScreenScrollView>
  );
}
