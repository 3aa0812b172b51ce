import { useAtomValue, useSetAtom } from 'jotai/react';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import { listCorrectionDates } from '../../domain/calendar/announcements';
import { getMonthRange, type CalendarMonth } from '../../domain/calendar/calendar-month';
import type { CivilDate } from '../../domain/calendar/civil-date';
import { hijriCalendarAtom, setMonthStartAtom } from '../../state/calendar/hijri-calendar';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet } from '../../ui/sheets/sheet';

/** The first day of `month`, with a sheet to confirm or correct it. */
export function MonthStartSection({ month }: { month: CalendarMonth }): ReactNode {
  const { t, formatMonth, formatWeekdayAndDate } = useLocale();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const setMonthStart = useSetAtom(setMonthStartAtom);
  // The dates are fixed while the sheet is open, because a choice that removes another answer changes them.
  const [sheet, setSheet] = useState<{ dates: CivilDate[]; isVisible: boolean }>({
    dates: [],
    isVisible: false,
  });

  const { startDate } = getMonthRange(month, hijriCalendar);
  const isAnnounced = hijriCalendar.isAnnounced(month);
  return (
    <>
      <ListSection>
        <ListRow
          icon={MoonIcon}
          title={t('hijriCalendar.monthStart')}
          subtitle={t(isAnnounced ? 'hijriCalendar.announced' : 'occasions.expected', {
            date: formatWeekdayAndDate(startDate),
          })}
          onPress={() => setSheet({ dates: listCorrectionDates(settings, month), isVisible: true })}
        />
      </ListSection>
      <Sheet
        isVisible={sheet.isVisible}
        title={t('hijriCalendar.monthStart')}
        subtitle={formatMonth(month)}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        <ListSection footer={t('hijriCalendar.monthStartFooter')}>
          {sheet.dates.map((date) => (
            <ChoiceRow
              key={date}
              title={formatWeekdayAndDate(date)}
              isSelected={isAnnounced && date === startDate}
              onSelect={() => setMonthStart(month, date)}
            />
          ))}
          <ChoiceRow
            title={t('hijriCalendar.notAnnounced')}
            isSelected={!isAnnounced}
            onSelect={() => setMonthStart(month, null)}
          />
        </ListSection>
      </Sheet>
    </>
  );
}
