import { useAtomValue } from 'jotai/react';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';

import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { describeDhikr } from '../../state/adhkar/dhikr-descriptions';
import { getDhikrAtom } from '../../state/adhkar/resolved-adhkar';
import { describeCard } from '../../state/cards/describe-card';
import { passageTranslationAtom } from '../../state/editions/passage-editions';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/screen/screen';
import { ShareEditor } from './share-editor';

/** Shares a dhikr as the user's reader shows it: built in, edited or personal. */
function ShareDhikr({ id }: { id: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { goBack } = useRootNavigation();
  const dhikr = useAtomValue(getDhikrAtom(id));
  const translation = useAtomValue(passageTranslationAtom);
  if (dhikr) return <ShareEditor description={describeDhikr(dhikr, locale, translation)} />;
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
  const translation = useAtomValue(passageTranslationAtom);
  if ('id' in params) return <ShareDhikr id={params.id} />;
  return <ShareEditor description={describeCard(params, locale, translation)} imageKey={params.imageKey} />;
}
