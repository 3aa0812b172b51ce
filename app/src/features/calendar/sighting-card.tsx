import { useAtomValue, useSetAtom } from 'jotai/react';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Sighting } from '../../domain/calendar/announcements';
import { getWeekday, type CivilDate } from '../../domain/calendar/civil-date';
import { suhoorAlarmAtom } from '../../state/alerts/suhoor-alarm';
import { setMonthStartAtom } from '../../state/calendar/hijri-calendar';
import { todayAtom } from '../../state/prayer/today';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { Icon } from '../../ui/icons/icon';
import { Gradient } from '../../ui/ornaments/gradient';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { DUSK_GRADIENT } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../ui/tokens/layout';
import { SightingAnswer } from './sighting-answer';

/** Asks which of its two dates was announced for `sighting`. An answer can be changed. */
export function SightingCard({
  sighting,
  onAnswer,
}: {
  sighting: Sighting;
  onAnswer?: (startDate: CivilDate) => void;
}): ReactNode {
  const { t, formatDayAndMonth, formatWeekday, formatWeekdayAndDate } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const today = useAtomValue(todayAtom);
  const islamicDay = useAtomValue(islamicDayAtom);
  const suhoorAlarm = useAtomValue(suhoorAlarmAtom);
  const setMonthStart = useSetAtom(setMonthStartAtom);

  const { name, earlyStartDate, lateStartDate, startDate, isAnnounced } = sighting;
  const hasEarlyDateEnded = islamicDay.date > earlyStartDate;

  const formatAnswer = (date: CivilDate): string => {
    if (hasEarlyDateEnded) return formatWeekday(getWeekday(date));
    const day = today < earlyStartDate ? 'evening' : 'nextDay';
    return t(`sighting.${name}.${day}.${date === earlyStartDate ? 'early' : 'late'}`);
  };

  const formatCaption = (date: CivilDate): string =>
    t(!isAnnounced && date === startDate ? `sighting.${name}.expectedOn` : `sighting.${name}.startsOn`, {
      date: formatDayAndMonth(date, 'short'),
    });

  const formatMessage = (): string => {
    if (isAnnounced) return t(`sighting.${name}.answered`, { date: formatWeekdayAndDate(startDate) });
    if (hasEarlyDateEnded) return t(`sighting.${name}.chooseDay`);
    return t(suhoorAlarm.isEnabled ? 'sighting.alarmStaysOn' : 'sighting.timesStayOn');
  };

  const message = (
    <Text variant="caption" color="onArtwork" aria-live={isAnnounced ? 'polite' : undefined}>
      {formatMessage()}
    </Text>
  );

  return (
    <View style={styles.card}>
      <Gradient colors={DUSK_GRADIENT} angleDegrees={160} />
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" variant="headline" color="onArtwork">
            {t(`sighting.${name}.question`)}
          </Text>
          {!hasLargeText && message}
        </View>
        {!hasLargeText && <Icon icon={MoonIcon} size={32} weight="fill" color="onArtworkAccent" />}
      </View>
      <View role="radiogroup" aria-label={t(`sighting.${name}.question`)} style={styles.answers}>
        {[earlyStartDate, lateStartDate].map((date) => (
          <SightingAnswer
            key={date}
            label={formatAnswer(date)}
            caption={formatCaption(date)}
            isSelected={isAnnounced && date === startDate}
            onSelect={() => {
              onAnswer?.(date);
              setMonthStart(sighting, date);
            }}
          />
        ))}
      </View>
      {/* Below stacked answers, a change in the message's height does not move them. */}
      {hasLargeText && message}
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  card: {
    gap: GAP,
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: DUSK_GRADIENT[0],
  },
  heading: { flexDirection: 'row', gap: GAP },
  texts: { flex: 1, gap: 4 },
  answers: { flexDirection: hasLargeText ? 'column' : 'row', gap: 8 },
}));
