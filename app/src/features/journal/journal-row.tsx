import { useAtomValue } from 'jotai/react';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { isJournalPausedAtom } from '../../state/journal/journal-pause';
import { weekCountsAtom } from '../../state/journal/prayer-log';
import { recentRamadanAtom } from '../../state/journal/ramadan-totals';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';

/** The entry point on Home. */
export function JournalRow(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const isPaused = useAtomValue(isJournalPausedAtom);
  const recentRamadan = useAtomValue(recentRamadanAtom);
  const { prayedCount, dueCount } = useAtomValue(weekCountsAtom);
  const formatSubtitle = (): string => {
    if (isPaused) return t('journal.pause.paused');
    if (recentRamadan !== null) return t('journal.ramadan.ready');
    return prayedCount > 0
      ? t('journal.weekCount', { prayedCount, count: dueCount })
      : t('journal.invitation');
  };
  return (
    <ListRow
      icon={NotebookIcon}
      title={t('journal.title')}
      subtitle={formatSubtitle()}
      onPress={() => navigate('Journal')}
    />
  );
}
