import { useAtomValue, useSetAtom } from 'jotai/react';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useEffect, useState, type ReactNode } from 'react';

import type { UserLocation } from '../../domain/location/user-location';
import { calculateQibla } from '../../domain/qibla/qibla';
import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import { latestFixAtom, refreshPositionAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { KaabaIcon } from '../../ui/icons/kaaba-icon';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Sheet } from '../../ui/sheets/sheet';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { QiblaCompass } from './qibla-compass';

function QiblaContent({ location }: { location: UserLocation }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const latestPosition = useAtomValue(latestFixAtom)?.position;
  // In Makkah, a move too short to change the prayer times can reverse the Qibla.
  const position = location.mode === 'gps' ? (latestPosition ?? location) : location;
  const { bearingDegrees, distanceKm, needsPrecisePosition } = calculateQibla(position);
  const isApproximate = location.mode === 'gps' ? latestPosition === undefined : location.isCityCenter;

  if (needsPrecisePosition && isApproximate) {
    const action = {
      label: t('qibla.setExactPosition'),
      icon: CrosshairIcon,
      onPress: () => navigation.navigate('Location'),
    };
    return (
      <EmptyState
        icon={KaabaIcon}
        title={t('qibla.nearKaabaTitle')}
        message={t('qibla.nearKaabaMessage')}
        action={action}
      />
    );
  }
  if (bearingDegrees !== null)
    return <QiblaCompass position={position} bearingDegrees={bearingDegrees} distanceKm={distanceKm} />;
  if (needsPrecisePosition)
    return (
      <EmptyState icon={KaabaIcon} title={t('qibla.atKaabaTitle')} message={t('qibla.atKaabaMessage')} />
    );
  return (
    <EmptyState
      icon={GlobeHemisphereWestIcon}
      title={t('qibla.antipodeTitle')}
      message={t('qibla.antipodeMessage')}
    />
  );
}

export function QiblaScreen({ location, banner }: { location: UserLocation; banner: ReactNode }): ReactNode {
  const { t, localize } = useLocale();
  const [isAboutVisible, setIsAboutVisible] = useState(false);
  const refreshPosition = useSetAtom(refreshPositionAtom);
  useEffect(() => void refreshPosition(), [refreshPosition]);

  return (
    <Screen>
      <ScreenHeader
        title={t('qibla.title')}
        subtitle={formatLocationName(location, { t, localize })}
        actions={
          <IconButton icon={InfoIcon} label={t('qibla.about')} onPress={() => setIsAboutVisible(true)} />
        }
      />
      <ScreenScrollView>
        {banner}
        <QiblaContent location={location} />
      </ScreenScrollView>
      <Sheet isVisible={isAboutVisible} title={t('qibla.about')} onClose={() => setIsAboutVisible(false)}>
        <Card>
          <Text>{t('qibla.aboutMessage')}</Text>
        </Card>
      </Sheet>
    </Screen>
  );
}
