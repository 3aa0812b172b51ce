import { useAtomValue } from 'jotai/react';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { locationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ComingOccasions } from './coming-occasions';
import { RamadanCard } from './ramadan-card';
import { SuhoorSection, type SuhoorAlarmSlots } from './suhoor-section';

interface RamadanScreenProps extends SuhoorAlarmSlots {
  /** The calendar's question about the announcement. */
  sightingPrompt: ReactNode;
  /** The journal's control for today's fast. */
  fastLog: ReactNode;
}

export function RamadanScreen({ sightingPrompt, fastLog, ...alarmSlots }: RamadanScreenProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const location = useAtomValue(locationAtom);
  return (
    <Screen>
      <ScreenHeader title={t('ramadan.title')} />
      <ScreenScrollView>
        {sightingPrompt}
        <RamadanCard />
        {fastLog}
        {location === null && (
          <Banner
            icon={MapPinIcon}
            message={t('ramadan.noLocation')}
            action={{ label: t('prayer.chooseLocation'), onPress: () => navigation.navigate('Location') }}
          />
        )}
        <SuhoorSection {...alarmSlots} />
        <ListSection>
          <ListRow
            icon={CalendarDotsIcon}
            title={t('ramadan.timetable')}
            onPress={() => navigation.navigate('RamadanTimetable')}
          />
          <ListRow
            icon={BookOpenTextIcon}
            title={t('ramadan.khatmah')}
            subtitle={t('ramadan.khatmahHint')}
            onPress={() => navigation.navigate('Khatmah')}
          />
          <ListRow
            icon={MoonIcon}
            title={t('hijriCalendar.title')}
            subtitle={t('ramadan.calendarHint')}
            onPress={() => navigation.navigate('Calendar')}
          />
        </ListSection>
        <ComingOccasions />
      </ScreenScrollView>
    </Screen>
  );
}
