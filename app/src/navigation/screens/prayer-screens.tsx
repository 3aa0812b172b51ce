import type { ReactNode } from 'react';

import { CoordinatesScreen } from '../../features/location/coordinates-screen';
import { LocationGate } from '../../features/location/location-gate';
import { LocationScreen } from '../../features/location/location-screen';
import { TimeZoneScreen } from '../../features/location/time-zone-screen';
import { MosqueScreen } from '../../features/mosque/mosque-screen';
import { StalePositionBanner } from '../../features/prayer/stale-position-banner';
import { QiblaScreen } from '../../features/qibla/qibla-screen';
import { CalculationScreen } from '../../features/settings/calculation-screen';
import { HijriScreen } from '../../features/settings/hijri-screen';
import { LanguageScreen } from '../../features/settings/language-screen';
import { MethodScreen } from '../../features/settings/method-screen';
import { TimetableScreen } from '../../features/timetable/timetable-screen';
import type { PrayerRoutes } from '../../routes/prayer-routes';
import type { RouteProps } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { ScreenHeader } from '../../ui/screen/screen-header';
import type { ScreenDefinitions } from '../screen-definitions';

function TimetableRoute({ route }: RouteProps<'Timetable'>): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('timetable.title')} />}>
      {(schedule) => <TimetableScreen schedule={schedule} initialCalendar={route.params?.calendar} />}
    </LocationGate>
  );
}

function QiblaRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('qibla.title')} />}>
      {({ location }) => <QiblaScreen location={location} banner={<StalePositionBanner />} />}
    </LocationGate>
  );
}

function TimeZoneRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('location.timeZone.title')} />}>
      {({ location }) => <TimeZoneScreen location={location} />}
    </LocationGate>
  );
}

function MosqueRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('mosque.title')} />}>
      {(schedule) => <MosqueScreen schedule={schedule} />}
    </LocationGate>
  );
}

export const PRAYER_SCREENS: ScreenDefinitions<PrayerRoutes> = {
  Timetable: { component: TimetableRoute, link: 'timetable' },
  Qibla: { component: QiblaRoute, link: 'qibla' },
  Location: { component: LocationScreen, link: 'location' },
  Coordinates: { component: CoordinatesScreen, link: 'location/coordinates' },
  TimeZone: { component: TimeZoneRoute, link: 'location/time-zone' },
  CalculationSettings: { component: CalculationScreen, link: 'settings/prayer-times' },
  MethodSettings: { component: MethodScreen, link: 'settings/method' },
  MosqueSettings: { component: MosqueRoute, link: 'settings/mosque' },
  HijriSettings: { component: HijriScreen, link: 'settings/hijri' },
  LanguageSettings: { component: LanguageScreen, link: 'settings/language' },
};
