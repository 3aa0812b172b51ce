import { subMinutes } from 'date-fns/subMinutes';
import { useAtomValue } from 'jotai/react';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday, toDateParts, type CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import { getPlanRestriction, type PlannedFast } from '../../domain/journal/fast-rules';
import { getOccasionDay } from '../../domain/ramadan/occasions';
import { useRootNavigation } from '../../routes/root-routes';
import { suhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { formatOccasionName } from '../../state/calendar/format-calendar';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { prayerCalculatorAtom } from '../../state/prayer/prayer-times';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Caret } from '../../ui/icons/caret';
import { Icon } from '../../ui/icons/icon';
import { ChoiceMark } from '../../ui/lists/choice-row';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';

const BADGE_TONES = {
  open: { background: 'primaryContainer', foreground: 'primary' },
  planned: { background: 'primary', foreground: 'onPrimary' },
  restricted: { background: 'background', foreground: 'textSecondary' },
} as const;

function DateBadge({ date, tone }: { date: CivilDate; tone: keyof typeof BADGE_TONES }): ReactNode {
  const { formatWeekday, formatDigits } = useLocale();
  const { colors } = useTheme();
  const { background, foreground } = BADGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} align="center">
        {formatWeekday(getWeekday(date), 'short')}
      </Text>
      <Text variant="headline" color={foreground} align="center">
        {formatDigits(toDateParts(date).day)}
      </Text>
    </View>
  );
}

function usePlanText(plan: PlannedFast | undefined): string | undefined {
  const { t, formatTime, formatDetails } = useLocale();
  const calculateTimes = useAtomValue(prayerCalculatorAtom);
  const { leadMinutes } = useAtomValue(suhoorAlarmAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  if (plan === undefined) return undefined;
  const kindText = t(`journal.fasts.kinds.${plan.kind}`);
  if (!calculateTimes) return kindText;
  const time = formatTime(subMinutes(calculateTimes(plan.date).suhoorEnd, leadMinutes), timeZone);
  return formatDetails([kindText, t('ramadan.alarmTime', { time })]);
}

interface FastPlanRowProps {
  date: CivilDate;
  plan: PlannedFast | undefined;
  onPress: () => void;
}

/** One day of the planner, with its occasion and its plan, or the reason why it can have none. */
export function FastPlanRow({ date, plan, onPress }: FastPlanRowProps): ReactNode {
  const locale = useLocale();
  const { hasLargeText } = useTheme();
  const { navigate } = useRootNavigation();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const planText = usePlanText(plan);
  const restriction = getPlanRestriction(date, hijriCalendar);
  const occasion = getOccasionDay(date, hijriCalendar);

  const dateText = locale.formatWeekdayAndDate(date);
  const hijriText = locale.formatHijriDayAndMonth(toHijriDate(date, hijriCalendar));
  const occasionText = occasion && formatOccasionName(occasion, locale);
  const statusText = restriction ? locale.t(`journal.fasts.restrictions.${restriction}`) : planText;
  const rowProps = {
    'aria-label': [dateText, hijriText, occasionText, statusText].filter(Boolean).join(', '),
    style: ROW_STYLE,
  };
  const allowedTone = plan ? 'planned' : 'open';
  const content = (
    <>
      {!hasLargeText && <DateBadge date={date} tone={restriction ? 'restricted' : allowedTone} />}
      <RowContent title={hijriText} subtitle={hasLargeText ? dateText : undefined}>
        {occasionText && (
          <Text variant="caption" color="accentText">
            {occasionText}
          </Text>
        )}
        {statusText && (
          <Text variant="caption" color={restriction ? 'textSecondary' : 'primary'}>
            {statusText}
          </Text>
        )}
      </RowContent>
    </>
  );

  if (restriction === null) {
    return (
      <Touchable {...rowProps} onPress={() => onPress()}>
        {content}
        <ChoiceMark isSelected={plan !== undefined} />
      </Touchable>
    );
  }
  return restriction === 'unannounced' ? (
    <Touchable {...rowProps} onPress={() => navigate('Calendar')}>
      {content}
      <Caret />
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
      {restriction === 'forbidden' && <Icon icon={ProhibitIcon} size={24} weight="light" color="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 50, paddingHorizontal: 3, paddingTop: 5, paddingBottom: 2, borderRadius: 13 },
});
