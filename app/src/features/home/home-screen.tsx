import { useAtomValue } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { useRootNavigation } from '../../routes/root-routes';
import { prayerScheduleAtom, type PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Skyline } from '../../ui/ornaments/skyline';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { HomeHeader } from './home-header';

/** Today's five prayers. The next one shows its coming time, which after Isha is tomorrow's. */
function TodayTimes({ schedule: { todayTimes, period, location } }: { schedule: PrayerSchedule }): ReactNode {
  const { t, formatTimeParts } = useLocale();
  const items = PRAYER_NAMES.map((name) => {
    const isHighlighted = name === period.next.name;
    const time = isHighlighted ? period.next.time : todayTimes[name];
    return {
      label: t(`prayer.names.${name}`),
      time: formatTimeParts(time, location.timeZone).clock,
      isHighlighted,
    };
  });
  return <TimeStrip items={items} />;
}

/** `children` are the sections of other features. */
export function HomeScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const schedule = useAtomValue(prayerScheduleAtom);
  const skyName = schedule?.period.name ?? 'fajr';
  return (
    <SkyScreen
      skyName={skyName}
      artwork={<Skyline name={skyName} />}
      header={<HomeHeader schedule={schedule} />}
    >
      {schedule ? (
        <TodayTimes schedule={schedule} />
      ) : (
        <Button
          icon={MapPinIcon}
          label={t('prayer.chooseLocation')}
          onPress={() => navigation.navigate('Location')}
        />
      )}
      {children}
    </SkyScreen>
  );
}
