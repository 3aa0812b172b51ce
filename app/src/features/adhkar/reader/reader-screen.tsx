import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERSONAL_CATEGORY_ID, type CategoryId } from '../../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useRootNavigation } from '../../../routes/root-routes';
import { resetCountsAtom } from '../../../state/adhkar/counts';
import { getCategoryAdhkarAtom } from '../../../state/adhkar/resolved-adhkar';
import { useScreenWakeLock } from '../../../state/core/use-screen-wake-lock';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { Banner } from '../../../ui/feedback/banner';
import { Screen, ScreenFooter } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { CategoryMenu } from './category-menu';
import { CompletionState } from './completion-state';
import { DhikrList } from './dhikr-list';
import { DhikrMenu } from './dhikr-menu';
import { EmptyCategory } from './empty-category';
import { ReaderHeader } from './reader-header';
import { ReaderOptionsSheet } from './reader-options-sheet';
import { RestoreDefaultsSheet } from './restore-defaults-sheet';

type SheetName = 'options' | 'categoryMenu' | 'dhikrMenu' | 'restore';

export function ReaderScreen({
  categoryId,
  dhikrId,
}: {
  categoryId: CategoryId;
  dhikrId?: string;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const adhkar = useAtomValue(getCategoryAdhkarAtom(categoryId));
  const resetCounts = useSetAtom(resetCountsAtom);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [menuDhikr, setMenuDhikr] = useState<ResolvedDhikr | null>(null);
  const [listKey, setListKey] = useState(0);
  const [isLinkBroken, setIsLinkBroken] = useState(
    () => dhikrId !== undefined && !adhkar.some(({ id }) => id === dhikrId),
  );
  useScreenWakeLock(useIsFocused());

  const closeSheet = (): void => setVisibleSheet(null);
  const confirmRestore = (): void => setVisibleSheet('restore');
  const openAddForm = (): void => navigation.navigate('DhikrForm');
  const openDhikrMenu = useCallback((dhikr: ResolvedDhikr) => {
    setMenuDhikr(dhikr);
    setVisibleSheet('dhikrMenu');
  }, []);
  /** Mounts a new list, which opens at the first unfinished card. */
  const restartList = (): void => setListKey(listKey + 1);
  const resetCategory = (): void => {
    resetCounts(categoryId);
    restartList();
  };

  return (
    <Screen>
      {adhkar.length === 0 ? (
        <ScreenHeader title={t(`adhkar.titles.${categoryId}`)} />
      ) : (
        <ReaderHeader
          categoryId={categoryId}
          onOpenOptions={() => setVisibleSheet('options')}
          onOpenMenu={() => setVisibleSheet('categoryMenu')}
        />
      )}
      {isLinkBroken && (
        <View style={styles.banner}>
          <Banner
            message={t('adhkar.reader.missingDhikr')}
            action={{ label: t('common.close'), onPress: () => setIsLinkBroken(false) }}
          />
        </View>
      )}
      {adhkar.length === 0 ? (
        <EmptyCategory categoryId={categoryId} onAdd={openAddForm} onRestore={confirmRestore} />
      ) : (
        <DhikrList
          key={listKey}
          adhkar={adhkar}
          linkedDhikrId={listKey === 0 ? dhikrId : undefined}
          footer={<CompletionState categoryId={categoryId} onReset={resetCategory} />}
          onOpenMenu={openDhikrMenu}
        />
      )}
      {categoryId === PERSONAL_CATEGORY_ID && adhkar.length > 0 && (
        <ScreenFooter>
          <Button variant="secondary" icon={PlusIcon} label={t('adhkar.mine.add')} onPress={openAddForm} />
        </ScreenFooter>
      )}

      <ReaderOptionsSheet isVisible={visibleSheet === 'options'} onClose={closeSheet} />
      <CategoryMenu
        categoryId={categoryId}
        isVisible={visibleSheet === 'categoryMenu'}
        onClose={closeSheet}
        onReset={resetCategory}
        onRestore={confirmRestore}
      />
      {menuDhikr && (
        <DhikrMenu dhikr={menuDhikr} isVisible={visibleSheet === 'dhikrMenu'} onClose={closeSheet} />
      )}
      {categoryId !== PERSONAL_CATEGORY_ID && (
        <RestoreDefaultsSheet
          categoryId={categoryId}
          isVisible={visibleSheet === 'restore'}
          onClose={closeSheet}
          onRestored={restartList}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
