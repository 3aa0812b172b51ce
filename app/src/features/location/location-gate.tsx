import { useAtomValue } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { prayerScheduleAtom, type PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';

interface LocationGateProps {
  header: ReactNode;
  children: (schedule: PrayerSchedule) => ReactNode;
}

/** Renders a screen that needs a location, or asks for one under `header`. */
export function LocationGate({ header, children }: LocationGateProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const schedule = useAtomValue(prayerScheduleAtom);
  if (schedule) return children(schedule);
  return (
    <Screen>
      {header}
      <ScreenScrollView>
        <EmptyState
          icon={MapPinIcon}
          title={t('prayer.noLocationTitle')}
          message={t('prayer.noLocationMessage')}
          action={{ label: t('prayer.chooseLocation'), onPress: () => navigation.navigate('Location') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
