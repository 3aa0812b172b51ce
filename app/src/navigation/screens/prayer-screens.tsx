import type { ReactNode } from 'react';

import { AlertProblemLine } from '../../features/alerts/alert-problem-line';
import { CoordinatesScreen } from '../../features/location/coordinates-screen';
import { LocationGate } from '../../features/location/location-gate';
import { LocationScreen } from '../../features/location/location-screen';
import { TimeZoneScreen } from '../../features/location/time-zone-screen';
import { ImportScreen } from '../../features/mosque/import/import-screen';
import { MatchMosqueScreen } from '../../features/mosque/match-mosque-screen';
import { MyMosqueScreen } from '../../features/mosque/my-mosque-screen';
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

function MatchMosqueRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('mosque.title')} />}>
      {(schedule) => <MatchMosqueScreen schedule={schedule} />}
    </LocationGate>
  );
}

function MyMosqueRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('myMosque.title')} />}>
      {(schedule) => (
        <MyMosqueScreen schedule={schedule} alertNotice={<AlertProblemLine showsOnlyBlocking />} />
      )}
    </LocationGate>
  );
}

function TimetableImportRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('timetableImport.title')} />}>
      {({ location }) => <ImportScreen location={location} />}
    </LocationGate>
  );
}

export const PRAYER_SCREENS: ScreenDefinitions<PrayerRoutes> = {
  Timetable: { getComponent: () => TimetableRoute, link: 'timetable' },
  Qibla: { getComponent: () => QiblaRoute, link: 'qibla' },
  Location: { getComponent: () => LocationScreen, link: 'location' },
  Coordinates: { getComponent: () => CoordinatesScreen, link: 'location/coordinates' },
  TimeZone: { getComponent: () => TimeZoneRoute, link: 'location/time-zone' },
  CalculationSettings: { getComponent: () => CalculationScreen, link: 'settings/prayer-times' },
  MethodSettings: { getComponent: () => MethodScreen, link: 'settings/method' },
  MosqueSettings: { getComponent: () => MatchMosqueRoute, link: 'settings/mosque' },
  MyMosque: { getComponent: () => MyMosqueRoute, link: 'mosque' },
  TimetableImport: { getComponent: () => TimetableImportRoute, link: 'mosque/import' },
  HijriSettings: { getComponent: () => HijriScreen, link: 'settings/hijri' },
  LanguageSettings: { getComponent: () => LanguageScreen, link: 'settings/language' },
};
