import { useAtomValue } from 'jotai/react';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useState, type ReactNode } from 'react';

import { addCalendarMonths, getCalendarMonth } from '../../domain/calendar/calendar-month';
import type { CivilDate } from '../../domain/calendar/civil-date';
import { useRootNavigation } from '../../routes/root-routes';
import { formatCalendarName } from '../../state/calendar/format-calendar';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { currentSightingAtom } from '../../state/calendar/sighting';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { DaySheet } from './day-sheet';
import { MonthCard } from './month-card';
import { MonthStartSection } from './month-start-section';
import { SightingCard } from './sighting-card';

interface CalendarScreenProps {
  /** Returns the list of coming occasions, whose rows call `openDay`. */
  renderOccasions: (openDay: (date: CivilDate) => void) => ReactNode;
}

export function CalendarScreen({ renderOccasions }: CalendarScreenProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useRootNavigation();
  const today = useAtomValue(todayAtom);
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const { hijriCalendarId } = useAtomValue(prayerSettingsAtom);
  const sighting = useAtomValue(currentSightingAtom);
  const [monthOffset, setMonthOffset] = useState(0);
  const [sheet, setSheet] = useState({ date: today, isVisible: false });

  const month = addCalendarMonths(getCalendarMonth(today, 'hijri', hijriCalendar), monthOffset);
  const openDay = (date: CivilDate): void => setSheet({ date, isVisible: true });

  return (
    <Screen>
      <ScreenHeader
        title={t('hijriCalendar.title')}
        subtitle={formatCalendarName(hijriCalendarId, locale)}
        actions={
          <IconButton
            icon={GearSixIcon}
            label={t('hijriCalendar.settings')}
            onPress={() => navigation.navigate('HijriSettings')}
          />
        }
      />
      <ScreenScrollView>
        {sighting && <SightingCard sighting={sighting} />}
        <MonthCard
          month={month}
          onStep={(monthCount) => setMonthOffset((offset) => offset + monthCount)}
          onSelectDate={openDay}
        />
        {monthOffset !== 0 && (
          <Button variant="secondary" label={t('prayer.backToToday')} onPress={() => setMonthOffset(0)} />
        )}
        <MonthStartSection month={month} />
        {renderOccasions(openDay)}
      </ScreenScrollView>
      <DaySheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Screen>
  );
}
