import { useSetAtom } from 'jotai/react';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useServices } from '../../state/core/services';
import { locateDeviceAtom, type PositionError } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { useTheme } from '../../ui/theme';

type GpsState = { status: 'idle' | 'locating' | 'located' } | { status: 'failed'; error: PositionError };

/** The alternatives to a city search: GPS, with its errors, and typed coordinates. */
export function LocationMethods({ onLocated }: { onLocated: () => void }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { systemLinks } = useServices();
  const navigation = useRootNavigation();
  const locateDevice = useSetAtom(locateDeviceAtom);
  const [gps, setGps] = useState<GpsState>({ status: 'idle' });
  const isLocating = gps.status === 'locating';

  // An effect does not run after the user has left, so a late fix cannot close another screen.
  const notifyLocated = useEffectEvent(() => navigation.isFocused() && onLocated());
  useEffect(() => {
    if (gps.status === 'located') notifyLocated();
  }, [gps]);

  const startLocating = async (): Promise<void> => {
    if (isLocating) return;
    setGps({ status: 'locating' });
    const error = await locateDevice();
    setGps(error ? { status: 'failed', error } : { status: 'located' });
  };

  return (
    <>
      {gps.status === 'failed' && (
        <Banner
          tone="error"
          message={t(`location.errors.${gps.error}`)}
          action={
            gps.error === 'permissionDenied'
              ? { label: t('common.openSettings'), onPress: systemLinks.openAppSettings }
              : { label: t('common.retry'), onPress: startLocating }
          }
        />
      )}
      <ListSection>
        <ListRow
          icon={NavigationArrowIcon}
          title={t('location.useGps')}
          subtitle={t(isLocating ? 'location.locating' : 'location.useGpsHint')}
          trailing={
            isLocating ? (
              <ActivityIndicator aria-label={t('location.locating')} color={colors.primary} />
            ) : undefined
          }
          onPress={startLocating}
        />
        <ListRow
          icon={CrosshairIcon}
          title={t('location.enterCoordinates')}
          onPress={() => navigation.navigate('Coordinates')}
        />
      </ListSection>
    </>
  );
}
