import { useAtomValue } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';

import type { CategoryId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { getProgressAtom } from '../../../state/adhkar/progress';
import { useLocale } from '../../../state/settings/locale';
import { EmptyState } from '../../../ui/feedback/empty-state';

interface CompletionStateProps {
  categoryId: CategoryId;
  onReset: () => void;
}

/** Renders nothing until every dhikr of the category is done. */
export function CompletionState({ categoryId, onReset }: CompletionStateProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const { isComplete } = useAtomValue(getProgressAtom(categoryId));
  if (!isComplete) return null;
  return (
    <EmptyState
      icon={CheckCircleIcon}
      title={t('adhkar.reader.completeTitle')}
      message={t('adhkar.reader.completeMessage')}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
      secondaryAction={{ label: t('adhkar.reader.startAgain'), onPress: onReset }}
    />
  );
}
