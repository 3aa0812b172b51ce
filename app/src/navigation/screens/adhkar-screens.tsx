import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { AddDhikrScreen, EditDhikrScreen } from '../../features/adhkar/editing/dhikr-form-screens';
import { OrderScreen } from '../../features/adhkar/editing/order-screen';
import { RuqyahScreen } from '../../features/adhkar/list/ruqyah-screen';
import { MissingTargetScreen } from '../../features/adhkar/missing-target-screen';
import { ReaderScreen } from '../../features/adhkar/reader/reader-screen';
import { ReaderPlaybackBar } from '../../features/recitation/reader-playback-bar';
import { PhraseFormScreen } from '../../features/tasbih/phrase-form-screen';
import { TasbihScreen } from '../../features/tasbih/tasbih-screen';
import type { AdhkarRoutes } from '../../routes/adhkar-routes';
import type { RouteProps } from '../../routes/root-routes';
import { getCategoryAtom } from '../../state/adhkar/categories';
import type { ScreenDefinitions } from '../screen-definitions';

function CategoryRoute({ route: { params } }: RouteProps<'AdhkarCategory'>): ReactNode {
  const category = useAtomValue(getCategoryAtom(params.categoryId));
  if (category === null) return <MissingTargetScreen />;
  // A link that arrives while the reader is open changes the parameters of the same route.
  return (
    <ReaderScreen
      key={`${category.id}/${params.dhikrId}`}
      categoryId={category.id}
      dhikrId={params.dhikrId}
      playbackBar={<ReaderPlaybackBar />}
    />
  );
}

function OrderRoute({ route }: RouteProps<'AdhkarOrder'>): ReactNode {
  return <OrderScreen {...route.params} />;
}

function DhikrFormRoute({ route }: RouteProps<'DhikrForm'>): ReactNode {
  const dhikrId = route.params?.dhikrId;
  return dhikrId === undefined ? <AddDhikrScreen /> : <EditDhikrScreen dhikrId={dhikrId} />;
}

export const ADHKAR_SCREENS: ScreenDefinitions<AdhkarRoutes> = {
  // From iOS 26, a swipe anywhere on the screen would go back instead of finishing a card.
  AdhkarCategory: {
    getComponent: () => CategoryRoute,
    link: 'adhkar/:categoryId',
    options: { fullScreenGestureEnabled: false },
  },
  AdhkarOrder: { getComponent: () => OrderRoute },
  DhikrForm: { getComponent: () => DhikrFormRoute },
  Ruqyah: { getComponent: () => RuqyahScreen, link: 'ruqyah' },
  Tasbih: { getComponent: () => TasbihScreen, link: 'tasbih' },
  TasbihPhraseForm: { getComponent: () => PhraseFormScreen },
};
