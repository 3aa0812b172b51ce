import { useAtomValue } from 'jotai/react';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';

import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import { toHijriDate } from '../../domain/calendar/hijri';
import { useRootNavigation } from '../../routes/root-routes';
import { suhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';

/** Links from Home to the Ramadan screen on each night and day that is certainly in Ramadan. */
export function RamadanRow(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const { date, isNight } = useAtomValue(islamicDayAtom);
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const { isEnabled } = useAtomValue(suhoorAlarmAtom);
  if (getRamadanCertainty(date, hijriCalendar) !== 'yes') return null;
  const { day } = toHijriDate(date, hijriCalendar);
  return (
    <ListSection>
      <ListRow
        icon={MoonStarsIcon}
        title={t(isNight ? 'ramadan.homeRow.night' : 'ramadan.homeRow.day', { day })}
        subtitle={t(isEnabled ? 'ramadan.homeRow.alarmOn' : 'ramadan.homeRow.alarmOff')}
        onPress={() => navigation.navigate('Ramadan')}
      />
    </ListSection>
  );
}
