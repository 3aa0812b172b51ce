import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reciter } from '../../domain/recitation/reciter';
import { useRootNavigation } from '../../routes/root-routes';
import { stopPreviewAtom } from '../../state/recitation/reciter-preview';
import { recitersAtom, refreshCatalogAtom, selectedReciterAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { CatalogNotice } from './catalog-notice';
import { MiniPlayer } from './mini-player';
import { preventNameBreaks } from './prevent-name-breaks';
import { ReciterRow } from './reciter-row';
import { StorageSection } from './storage-section';

function SelectedReciterCard({ reciter }: { reciter: Reciter }): ReactNode {
  const { t, localize } = useLocale();
  const { navigate } = useRootNavigation();
  return (
    <Touchable onPress={() => navigate('ReciterDownloads', { reciterId: reciter.id })}>
      <HighlightCard style={styles.card}>
        <View style={styles.texts}>
          <Text variant="caption" color="onArtworkAccent">
            {t('recitation.currentReciter')}
          </Text>
          <Text variant="heading" color="onArtwork">
            {preventNameBreaks(localize(reciter.name))}
          </Text>
          <Text variant="caption" color="onArtworkSecondary">
            {t('downloads.manage')}
          </Text>
        </View>
        <Icon icon={CaretRightIcon} size={20} color="onArtwork" isDirectional />
      </HighlightCard>
    </Touchable>
  );
}

export function RecitersScreen(): ReactNode {
  const { t } = useLocale();
  const reciters = useAtomValue(recitersAtom);
  const selectedReciter = useAtomValue(selectedReciterAtom);
  const refreshCatalog = useSetAtom(refreshCatalogAtom);
  const stopPreview = useSetAtom(stopPreviewAtom);
  useFocusEffect(
    useCallback(() => {
      void refreshCatalog();
      return stopPreview;
    }, [refreshCatalog, stopPreview]),
  );
  return (
    <Screen>
      <ScreenHeader title={t('recitation.title')} />
      <ScreenScrollView>
        {selectedReciter.recordings.length === 0 ? (
          <CatalogNotice />
        ) : (
          <SelectedReciterCard reciter={selectedReciter} />
        )}
        <StorageSection />
        <ListSection title={t('recitation.allReciters')}>
          {reciters.map((reciter) => (
            <ReciterRow key={reciter.id} reciter={reciter} isSelected={reciter === selectedReciter} />
          ))}
        </ListSection>
      </ScreenScrollView>
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
});
