import { daysInWeek } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import { getPlanRestriction, PLANNED_FAST_KINDS, type PlannedFast } from '../../domain/journal/fast-rules';
import { listDates } from '../../domain/journal/journal-dates';
import { getOccasionDay } from '../../domain/ramadan/occasions';
import { useRootNavigation } from '../../routes/root-routes';
import { suhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { formatOccasionName } from '../../state/calendar/format-calendar';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { cancelPlannedFastAtom, planFastAtom, plannedFastsAtom } from '../../state/journal/planned-fasts';
import { prayerCalculatorAtom } from '../../state/prayer/prayer-times';
import { timeZoneAtom } from '../../state/prayer/today';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { Touchable } from '../../ui/controls/touchable';
import { ChoiceMark } from '../../ui/lists/choice-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { ActionSheet } from '../../ui/sheets/action-sheet';
import { Text } from '../../ui/text/text';
import { formatDateRange } from './format-journal';

const KIND_ICONS = { fasted: MoonIcon, makeUp: ClockCounterClockwiseIcon };

function PlanText({ date, kind }: PlannedFast): ReactNode {
  const { t, formatTime, formatDetails } = useLocale();
  const suhoorEnd = useAtomValue(prayerCalculatorAtom)?.(date).suhoorEnd;
  const { leadMinutes } = useAtomValue(suhoorAlarmAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const time = suhoorEnd && formatTime(subMinutes(suhoorEnd, leadMinutes), timeZone);
  return (
    <Text variant="caption" weight="medium" color="primary">
      {formatDetails([t(`journal.fasts.kinds.${kind}`), ...(time ? [t('ramadan.alarmTime', { time })] : [])])}
    </Text>
  );
}

interface PlanRowProps {
  date: CivilDate;
  plan: PlannedFast | undefined;
  onPress: () => void;
}

function PlanRow({ date, plan, onPress }: PlanRowProps): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const { navigate } = useRootNavigation();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const restriction = getPlanRestriction(date, hijriCalendar);
  const occasion = getOccasionDay(date, hijriCalendar);
  const title = locale.formatWeekdayAndDate(date);
  const details = [
    locale.formatHijriDayAndMonth(toHijriDate(date, hijriCalendar)),
    ...(occasion ? [formatOccasionName(occasion, locale)] : []),
  ];
  if (restriction !== null) {
    return (
      <ListRow
        title={title}
        subtitle={formatDetails([...details, t(`journal.fasts.restrictions.${restriction}`)])}
        onPress={restriction === 'unannounced' ? () => navigate('Calendar') : undefined}
      />
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={ROW_STYLE}>
      <RowContent title={title} subtitle={formatDetails(details)}>
        {plan && <PlanText {...plan} />}
      </RowContent>
      <ChoiceMark isSelected={plan !== undefined} />
    </Touchable>
  );
}

/** Seven days at a time, from the first whose Maghrib is still to come. */
export function FastPlanner(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const firstDate = useAtomValue(islamicDayAtom).date;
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
          <PlanRow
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
