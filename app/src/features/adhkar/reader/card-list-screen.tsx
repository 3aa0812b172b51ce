import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeClosedIcon } from 'phosphor-react-native/src/icons/EyeClosed';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactElement, ReactNode } from 'react';

import { isRoutineId } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { getScopeAtom, hidesDisputedAtom } from '../../../state/adhkar/reader-settings';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/screen/screen';
import { ScreenBarSlot } from '../../../ui/screen/screen-bar';
import { useTheme } from '../../../ui/theme';
import type { CardHandlers } from './card-body';
import { CounterBar } from './counter-bar';
import { DhikrList } from './dhikr-list';
import { RuqyahListenButton } from './listen-buttons';
import { ReaderHeader } from './reader-header';
import type { OpenSheet } from './reader-sheet';
import { ScopeSwitch } from './scope-switch';

/** With large text the scope switch would push the first dhikr out of view, so only the menu has the scope. */
function renderListHeader(categoryId: CategoryId, hasLargeText: boolean): ReactElement | null {
  if (categoryId === 'ruqyah-quran') return <RuqyahListenButton />;
  return isRoutineId(categoryId) && !hasLargeText ? <ScopeSwitch routineId={categoryId} /> : null;
}

interface CardListScreenProps extends Pick<CardHandlers, 'onTap'> {
  session: ReaderSession;
  banner: ReactNode;
  playbackBar: ReactNode;
  onOpenSheet: OpenSheet;
  onEyesFree: () => void;
}

export function CardListScreen({
  session,
  banner,
  playbackBar,
  onTap,
  onOpenSheet,
  onEyesFree,
}: CardListScreenProps): ReactNode {
  const { categoryId } = session;
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const { navigate } = useRootNavigation();
  const scope = useAtomValue(getScopeAtom(categoryId));
  const hidesDisputed = useAtomValue(hidesDisputedAtom);
  const isPersonal = categoryId === PERSONAL_CATEGORY_ID;
  const actions = (
    <>
      {isPersonal && (
        <IconButton icon={PlusIcon} label={t('adhkar.mine.add')} onPress={() => navigate('DhikrForm')} />
      )}
      {!isPersonal && !hasLargeText && (
        <IconButton icon={EyeClosedIcon} label={t('adhkar.eyesFree.title')} onPress={onEyesFree} />
      )}
      <IconButton
        icon={TextAaIcon}
        label={t('adhkar.options.title')}
        onPress={() => onOpenSheet('options')}
      />
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        label={t('adhkar.reader.categoryMenu')}
        onPress={() => onOpenSheet('categoryMenu')}
      />
    </>
  );
  return (
    <Screen>
      <ReaderHeader session={session} actions={actions} />
      {banner}
      <DhikrList
        key={`${scope}/${hidesDisputed}`}
        session={session}
        header={renderListHeader(categoryId, hasLargeText)}
        onTap={onTap}
        onOpenSheet={onOpenSheet}
      />
      {playbackBar}
      <ScreenBarSlot />
      <CounterBar session={session} onTap={onTap} />
    </Screen>
  );
}
