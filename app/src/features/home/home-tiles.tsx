import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Tile } from '../../ui/surfaces/tile';

export function HomeTiles(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <View style={styles.tiles}>
      <Tile icon={CompassIcon} label={t('qibla.title')} onPress={() => navigation.navigate('Qibla')} />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 9 } });
