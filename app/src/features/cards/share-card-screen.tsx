import type { Card } from '@remembrance/content/types/cards';
import { useAtomValue } from 'jotai/react';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';

import { useRootNavigation, type RouteProps } from '../../routes/root-routes';
import { describeDhikr } from '../../state/adhkar/dhikr-descriptions';
import { getDhikrAtom } from '../../state/adhkar/resolved-adhkar';
import { useCardDescription } from '../../state/cards/use-card-description';
import { passageTranslationAtom } from '../../state/editions/passage-editions';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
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

function ShareCard({ card }: { card: Card }): ReactNode {
  const { t } = useLocale();
  const { value: description, errorBanner } = useCardDescription(card, useAtomValue(passageTranslationAtom));
  if (description) return <ShareEditor description={description} imageKey={card.imageKey} />;
  return (
    <Screen>
      <ScreenHeader title={t('common.share')} />
      <ScreenScrollView>{errorBanner && <Banner {...errorBanner} />}</ScreenScrollView>
    </Screen>
  );
}

export function ShareCardScreen({ route: { params } }: RouteProps<'ShareCard'>): ReactNode {
  return 'id' in params ? <ShareDhikr id={params.id} /> : <ShareCard card={params} />;
}
