import { useAtomValue } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { PropsWithChildren, ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { prayerScheduleAtom } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Skyline } from '../../ui/ornaments/skyline';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { CurrentSkyline } from './current-skyline';
import { HomeHeader } from './home-header';
import { TodayTimes, type TodayTimesProps } from './today-times';

/** `children` are the sections of other features. */
export function HomeScreen({
  renderLogButton,
  children,
}: PropsWithChildren<Pick<TodayTimesProps, 'renderLogButton'>>): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const schedule = useAtomValue(prayerScheduleAtom);
  const skyName = schedule?.period.name ?? 'fajr';
  return (
    <SkyScreen
      skyName={skyName}
      artwork={schedule ? <CurrentSkyline schedule={schedule} /> : <Skyline name={skyName} />}
      header={<HomeHeader schedule={schedule} />}
    >
      {schedule ? (
        <TodayTimes schedule={schedule} renderLogButton={renderLogButton} />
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
