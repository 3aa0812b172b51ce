import { useAtomValue, useStore } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressAtom } from '../../../state/adhkar/progress';
import { acceptsTap } from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { getScopeAtom } from '../../../state/adhkar/reader-settings';
import { useLocale } from '../../../state/settings/locale';
import { EmptyState } from '../../../ui/feedback/empty-state';

/** Renders nothing until the category is complete. It appears at the touch position, so it offers no reset. */
export function CompletionState({ session }: { session: ReaderSession }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useRootNavigation();
  const { isComplete } = useAtomValue(getProgressAtom(session.categoryId));
  const scope = useAtomValue(getScopeAtom(session.categoryId));
  if (!isComplete) return null;
  const closeReader = (): void => {
    if (acceptsTap(store.get, session)) navigation.goBack();
  };
  return (
    <EmptyState
      icon={CheckCircleIcon}
      title={t('adhkar.reader.completeTitle')}
      message={t(
        scope === 'all' ? 'adhkar.reader.completeMessage' : 'adhkar.reader.essentialsCompleteMessage',
      )}
      action={{ label: t('common.done'), onPress: closeReader }}
    />
  );
}
