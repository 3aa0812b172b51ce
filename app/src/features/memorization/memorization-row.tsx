import { useAtomValue } from 'jotai/react';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { hasMemorizedAtom } from '../../state/memorization/memorized';
import { hasRevisedTodayAtom, todayRevisionAtom } from '../../state/memorization/revision';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { formatSpan } from './format-span';

function useStatusText(): string {
  const locale = useLocale();
  const { t } = locale;
  const hasMemorized = useAtomValue(hasMemorizedAtom);
  const hasRevisedToday = useAtomValue(hasRevisedTodayAtom);
  const revision = useAtomValue(todayRevisionAtom);
  if (!hasMemorized) return t('memorization.invitation');
  if (revision) return t('memorization.revision.todayPassage', { passage: formatSpan(revision, locale) });
  return t(hasRevisedToday ? 'memorization.revision.done' : 'memorization.revision.nothingDue');
}

/** The entry point on the Quran tab. */
export function MemorizationRow(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  return (
    <ListRow
      icon={SealCheckIcon}
      title={t('memorization.title')}
      subtitle={useStatusText()}
      onPress={() => navigate('Memorization')}
    />
  );
}
