import { useStore } from 'jotai/react';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { manualLocationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { LocationPicker } from './location-picker';

/** The location step of the first launch. */
export function LocationStep({ onComplete }: { onComplete: () => void }): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const store = useStore();
  // Typed coordinates are stored by another screen.
  useEffect(() => store.sub(manualLocationAtom, onComplete), [store, onComplete]);
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant={hasLargeText ? 'heading' : 'title'} scaling="limited">
          {t('prayer.noLocationTitle')}
        </Text>
        {!hasLargeText && <Text color="textSecondary">{t('prayer.noLocationMessage')}</Text>}
      </View>
      <LocationPicker onPicked={onComplete} />
    </>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 } });
