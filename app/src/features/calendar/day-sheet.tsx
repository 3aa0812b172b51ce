import { useAtomValue } from 'jotai/react';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { PRAYER_TIME_NAMES, type PrayerTimeName, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { useRootNavigation } from '../../routes/root-routes';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import { prayerCalculatorAtom } from '../../state/prayer/prayer-times';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Sheet } from '../../ui/sheets/sheet';
import { Card } from '../../ui/surfaces/card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { describeDay } from './describe-day';

const MARK_ICONS = { occasion: CalendarStarIcon, oddNight: MoonStarsIcon, unannounced: HourglassMediumIcon };

function PrayerTimeRow({ name, times }: { name: PrayerTimeName; times: PrayerTimes }): ReactNode {
  const { t, formatTime } = useLocale();
  const { hasLargeText } = useTheme();
  const timeZone = useAtomValue(timeZoneAtom);
  const timeText = <Text variant="headline">{formatTime(times[name], timeZone)}</Text>;
  return (
    <View accessible style={ROW_STYLE}>
      <RowContent
        icon={PRAYER_ICONS[name]}
        title={formatPrayerName(name, times.date, t)}
        subtitle={times.estimatedTimeNames.includes(name) ? t('prayer.estimated') : undefined}
      >
        {hasLargeText && timeText}
      </RowContent>
      {!hasLargeText && timeText}
    </View>
  );
}

function DayTimes({ times }: { times: PrayerTimes }): ReactNode {
  const { t, formatTime } = useLocale();
  const timeZone = useAtomValue(timeZoneAtom);
  return (
    <>
      {times.mayBeRamadan && (
        <Card style={styles.fastTimes}>
          <StatRow
            variant="headline"
            stats={[
              { label: t('ramadan.boundaries.suhoorEnd'), value: formatTime(times.suhoorEnd, timeZone) },
              { label: t('ramadan.boundaries.iftar'), value: formatTime(times.maghrib, timeZone) },
            ]}
          />
        </Card>
      )}
      <ListSection>
        {PRAYER_TIME_NAMES.map((name) => (
          <PrayerTimeRow key={name} name={name} times={times} />
        ))}
      </ListSection>
    </>
  );
}

interface DaySheetProps {
  date: CivilDate;
  isVisible: boolean;
  onClose: () => void;
}

/** The occasions and prayer times of `date`. */
export function DaySheet({ date, isVisible, onClose }: DaySheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatWeekdayAndDate, formatHijriDate } = locale;
  const navigation = useRootNavigation();
  const calculateTimes = useAtomValue(prayerCalculatorAtom);
  const { hijriDate, marks } = describeDay(date, useAtomValue(hijriCalendarAtom), locale);
  return (
    <Sheet
      isVisible={isVisible}
      title={formatHijriDate(hijriDate)}
      subtitle={formatWeekdayAndDate(date)}
      onClose={onClose}
    >
      {marks.map(({ kind, title, message }) => (
        <Banner key={kind} icon={MARK_ICONS[kind]} title={title} message={message} />
      ))}
      {calculateTimes ? (
        <DayTimes times={calculateTimes(date)} />
      ) : (
        <Banner
          icon={MapPinIcon}
          message={t('prayer.noLocationMessage')}
          action={{ label: t('prayer.chooseLocation'), onPress: () => navigation.navigate('Location') }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fastTimes: { paddingVertical: 10 } });
