import { daysInWeek } from 'date-fns/constants';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { PLANNED_FAST_KINDS, type PlannedFast } from '../../domain/journal/fast-rules';
import { listDates } from '../../domain/journal/journal-dates';
import { cancelPlannedFastAtom, planFastAtom, plannedFastsAtom } from '../../state/journal/planned-fasts';
import { islamicDayAtom, ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { ListSection } from '../../ui/lists/list-section';
import { ActionSheet } from '../../ui/sheets/action-sheet';
import { FastPlanRow } from './fast-plan-row';
import { formatDateRange } from './format-journal';

const KIND_ICONS = { fasted: MoonIcon, makeUp: ClockCounterClockwiseIcon };

/** Returns the first day whose Maghrib is still to come. It skips a current Ramadan, whose days take no plan. */
function useFirstDate(): CivilDate {
  const { date } = useAtomValue(islamicDayAtom);
  const ramadan = useAtomValue(ramadanMonthAtom);
  return date >= ramadan.firstDate ? addCivilDays(ramadan.lastDate, 1) : date;
}

/** Shows seven days at a time. */
export function FastPlanner(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const firstDate = useFirstDate();
  const plans = useAtomValue(plannedFastsAtom);
  const planFast = useSetAtom(planFastAtom);
  const cancelPlan = useSetAtom(cancelPlannedFastAtom);
  const [weekOffset, setWeekOffset] = useState(0);
  const [sheet, setSheet] = useState({ date: firstDate, isVisible: false });
  const week = { startDate: addCivilDays(firstDate, weekOffset * daysInWeek), dayCount: daysInWeek };
  const findPlan = (date: CivilDate): PlannedFast | undefined => plans.find((plan) => plan.date === date);
  const planActions = PLANNED_FAST_KINDS.map((kind) => ({
    icon: KIND_ICONS[kind],
    title: t(`journal.fasts.kinds.${kind}`),
    onPress: () => planFast({ date: sheet.date, kind }),
  }));
  const cancelAction = {
    icon: XIcon,
    title: t('journal.fasts.cancelPlan'),
    onPress: () => cancelPlan(sheet.date),
  };
  return (
    <>
      <ListSection footer={t('journal.fasts.planFooter')}>
        <PeriodSwitcher
          title={formatDateRange(week, locale)}
          previousLabel={t('journal.previousWeek')}
          nextLabel={t('journal.nextWeek')}
          disabledStep={weekOffset === 0 ? -1 : undefined}
          scaling="limited"
          onStep={(weekCount) => setWeekOffset(weekOffset + weekCount)}
        />
        {listDates(week).map((date) => (
          <FastPlanRow
            key={date}
            date={date}
            plan={findPlan(date)}
            onPress={() => setSheet({ date, isVisible: true })}
          />
        ))}
      </ListSection>
      <ActionSheet
        isVisible={sheet.isVisible}
        title={locale.formatWeekdayAndDate(sheet.date)}
        actions={findPlan(sheet.date) ? [...planActions, cancelAction] : planActions}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}
