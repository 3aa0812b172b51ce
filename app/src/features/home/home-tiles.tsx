import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { Tile } from '../../ui/surfaces/tile';

export function HomeTiles(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <View style={styles.tiles}>
      <Tile icon={BeadsIcon} label={t('tasbih.title')} onPress={() => navigation.navigate('Tasbih')} />
      <Tile icon={CompassIcon} label={t('qibla.title')} onPress={() => navigation.navigate('Qibla')} />
      <Tile icon={ShieldCheckIcon} label={t('adhkar.ruqyah')} onPress={() => navigation.navigate('Ruqyah')} />
      <Tile icon={ImagesIcon} label={t('cards.title')} onPress={() => navigation.navigate('AssortedCards')} />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 9 } });
