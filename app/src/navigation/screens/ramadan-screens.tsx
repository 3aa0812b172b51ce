import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { PermissionBanner } from '../../features/alerts/permission-banner';
import { SuhoorSoundRow } from '../../features/alerts/suhoor-alarm-row';
import { CalendarScreen } from '../../features/calendar/calendar-screen';
import { SightingAnswerRow, SightingPrompt } from '../../features/calendar/sighting-prompt';
import { TodayFastCard } from '../../features/journal/today-fast-row';
import { LocationGate } from '../../features/location/location-gate';
import { ComingOccasions } from '../../features/ramadan/coming-occasions';
import { RamadanScreen } from '../../features/ramadan/ramadan-screen';
import { TimetableScreen } from '../../features/timetable/timetable-screen';
import type { RamadanRoutes } from '../../routes/ramadan-routes';
import { ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { ScreenHeader } from '../../ui/screen/screen-header';
import type { ScreenDefinitions } from '../screen-definitions';

function CalendarRoute(): ReactNode {
  return <CalendarScreen renderOccasions={(openDay) => <ComingOccasions onSelectDate={openDay} />} />;
}

function RamadanRoute(): ReactNode {
  return (
    <RamadanScreen
      sightingPrompt={
        <>
          <SightingPrompt />
          <SightingAnswerRow />
        </>
      }
      fastLog={<TodayFastCard />}
      permissionBanner={<PermissionBanner />}
      soundRow={<SuhoorSoundRow />}
    />
  );
}

function RamadanTimetableRoute(): ReactNode {
  const { t } = useLocale();
  const { month } = useAtomValue(ramadanMonthAtom);
  return (
    <LocationGate header={<ScreenHeader title={t('ramadan.timetable')} />}>
      {(schedule) => <TimetableScreen schedule={schedule} initialMonth={month} />}
    </LocationGate>
  );
}

export const RAMADAN_SCREENS: ScreenDefinitions<RamadanRoutes> = {
  Calendar: { getComponent: () => CalendarRoute, link: 'calendar' },
  Ramadan: { getComponent: () => RamadanRoute, link: 'ramadan' },
  RamadanTimetable: { getComponent: () => RamadanTimetableRoute, link: 'ramadan/timetable' },
};
