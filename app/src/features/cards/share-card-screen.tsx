import { useAtomValue } from 'jotai/react';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';

import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { getDhikrDescriptionAtom } from '../../state/adhkar/dhikr-descriptions';
import { describeCard } from '../../state/cards/describe-card';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/screen/screen';
import { ShareEditor } from './share-editor';

/** Shares a dhikr as the user's reader shows it: built in, edited or personal. */
function ShareDhikr({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const { goBack } = useRootNavigation();
  const description = useAtomValue(getDhikrDescriptionAtom(id));
  if (description !== null) return <ShareEditor description={description} />;
  return (
    <Screen>
      <EmptyState
        icon={ImageIcon}
        title={t('cards.dhikrDeleted')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}

export function ShareCardScreen({ route: { params } }: RouteProps<'ShareCard'>): ReactNode {
  const locale = useLocale();
  if ('id' in params) return <ShareDhikr id={params.id} />;
  return <ShareEditor description={describeCard(params, locale)} imageKey={params.imageKey} />;
}
