import { useAtomValue } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { hasOutdatedRule } from '../../domain/mosque/mosque-times';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { getNightTimes } from '../../domain/prayer/night-times';
import type { PrayerName, PrayerTimeName, PrayerTimes } from '../../domain/prayer/prayer-times';
import { getIslamicDay } from '../../domain/ramadan/islamic-day';
import { useRootNavigation } from '../../routes/root-routes';
import { mosqueAtom } from '../../state/mosque/mosque';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { Sheet } from '../../ui/sheets/sheet';
import { Card } from '../../ui/surfaces/card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { DaySwitcher } from './day-switcher';
import { DaytimeIntervalsSection } from './daytime-intervals-section';
import { LinkOfferCard } from './link-offer-card';
import { listPrayerRows } from './list-prayer-rows';
import { MadhabControl } from './madhab-control';
import { MethodOfferCard } from './method-offer-card';
import { MethodUpgradeCard } from './method-upgrade-card';
import { OffsetEditor } from './offset-editor';
import { OffsetsBanner } from './offsets-banner';
import { PrayerHeader } from './prayer-header';
import { PrayerRow } from './prayer-row';
import { StalePositionBanner } from './stale-position-banner';
import { SunArc } from './sun-arc';
import { useHasSunArch } from './sun-arch';
import { TimeOriginText } from './time-origin-text';
import { TimetableEndCard } from './timetable-end-card';

interface PrayerScreenProps {
  schedule: PrayerSchedule;
  /** Returns the icon at the end of a prayer's row. */
  renderAlertIcon: (name: PrayerName) => ReactNode;
  /** Returns that icon's meaning for a screen reader. */
  getAlertLabel: (name: PrayerName) => string;
  /** Returns the settings that a prayer's sheet shows below the offset. */
  renderAlertSettings: (name: PrayerName) => ReactNode;
  /** Returns the section after those, or before them if the iqamah is outdated. */
  renderIqamahSettings: (name: PrayerName, times: PrayerTimes) => ReactNode;
  /** Returns the journal's control beside a prayer's row. */
  renderLogButton?: (reference: PrayerReference) => ReactNode;
  /** Returns the journal's choices at the top of a prayer's sheet. */
  renderLogChoices: (reference: PrayerReference) => ReactNode;
  /** Shown below the times. */
  adhkarOffer: ReactNode;
  /** Shown above the times. */
  notice: ReactNode;
  footer: ReactNode;
}

interface SheetState {
  name: PrayerTimeName;
  date: CivilDate;
  isVisible: boolean;
  /** Set when the sheet opens, so that correcting the iqamah does not move its controls. */
  isIqamahFirst?: boolean;
}

/** The days from `today` to the shown date. It returns to 0 when `today` changes, as the tab stays mounted. */
function useDayOffset(today: CivilDate): [number, (dayOffset: number) => void] {
  const [selection, setSelection] = useState({ today, dayOffset: 0 });
  return [
    selection.today === today ? selection.dayOffset : 0,
    (dayOffset) => setSelection({ today, dayOffset }),
  ];
}

export function PrayerScreen({
  schedule,
  renderAlertIcon,
  getAlertLabel,
  renderAlertSettings,
  renderIqamahSettings,
  renderLogButton,
  renderLogChoices,
  adhkarOffer,
  notice,
  footer,
}: PrayerScreenProps): ReactNode {
  const { t, formatTime, formatDetails, formatWeekdayAndDate } = useLocale();
  const { hasLargeText } = useTheme();
  const hasSunArch = useHasSunArch();
  const navigation = useRootNavigation();
  const { iqamahRules } = useAtomValue(mosqueAtom);
  const [dayOffset, setDayOffset] = useDayOffset(schedule.todayTimes.date);
  const [sheet, setSheet] = useState<SheetState>({
    name: 'fajr',
    date: schedule.todayTimes.date,
    isVisible: false,
  });

  const { calculateTimes, todayTimes, period } = schedule;
  const { timeZone } = schedule.location;
  const times = calculateTimes(addCivilDays(todayTimes.date, dayOffset));
  // Before Fajr, the current night began on the previous date.
  const night = getNightTimes(dayOffset === 0 ? period.previous.date : times.date, calculateTimes);
  // From Maghrib, today's list shows the suhoor that is still to come.
  const fastTimes = dayOffset === 0 ? calculateTimes(getIslamicDay(period).date) : times;
  const createStat = (label: string, time: Date): { label: string; value: string } => ({
    label,
    value: formatTime(time, timeZone),
  });

  const isIqamahOutdated = (name: PrayerTimeName, rowTimes: PrayerTimes): boolean =>
    dayOffset >= 0 && name !== 'sunrise' && hasOutdatedRule(name, rowTimes, iqamahRules);

  const sheetTimes = calculateTimes(sheet.date);
  const sheetTime = formatTime(sheetTimes[sheet.name], timeZone);
  const isSheetTimeCalculated = !sheetTimes.importedTimeNames.includes(sheet.name);
  const iqamahSettings = sheet.name !== 'sunrise' && renderIqamahSettings(sheet.name, sheetTimes);

  return (
    <SkyScreen
      skyName={period.name}
      artwork={!hasLargeText && !hasSunArch && <SunArc times={todayTimes} />}
      header={<PrayerHeader schedule={schedule} />}
    >
      {notice}
      <StalePositionBanner />
      <MethodUpgradeCard />
      <LinkOfferCard />
      <MethodOfferCard />
      <TimetableEndCard />
      <DaySwitcher
        date={times.date}
        isToday={dayOffset === 0}
        onStep={(dayCount) => setDayOffset(dayOffset + dayCount)}
      />
      <View style={styles.rows}>
        {listPrayerRows(schedule, dayOffset).map(({ name, times: rowTimes, status }) => (
          <PrayerRow
            key={`${name}/${rowTimes.date}`}
            name={name}
            times={rowTimes}
            listDate={times.date}
            timeZone={timeZone}
            status={status}
            isIqamahOutdated={isIqamahOutdated(name, rowTimes)}
            trailing={name !== 'sunrise' && renderAlertIcon(name)}
            trailingLabel={name === 'sunrise' ? undefined : getAlertLabel(name)}
            accessory={
              renderLogButton &&
              (name === 'sunrise' ? null : renderLogButton({ prayer: name, date: rowTimes.date }))
            }
            onPress={() =>
              setSheet({
                name,
                date: rowTimes.date,
                isVisible: true,
                isIqamahFirst: isIqamahOutdated(name, rowTimes),
              })
            }
          />
        ))}
      </View>
      {adhkarOffer}
      <Card style={styles.card}>
        {fastTimes.mayBeRamadan && (
          <StatRow
            variant="headline"
            stats={[
              createStat(t('prayer.imsak'), fastTimes.imsak),
              createStat(t('prayer.suhoorEnd'), fastTimes.suhoorEnd),
            ]}
          />
        )}
        <StatRow
          variant="headline"
          stats={[
            createStat(t('prayer.midnight'), night.midnight),
            createStat(t('prayer.lastThird'), night.lastThird),
          ]}
        />
      </Card>
      {times.isEstimated && <Banner message={t('prayer.estimatedNotice')} />}
      {dayOffset === 0 ? (
        footer
      ) : (
        <Button variant="secondary" label={t('prayer.backToToday')} onPress={() => setDayOffset(0)} />
      )}
      <OffsetsBanner />
      <ListSection>
        <ListRow
          icon={MosqueIcon}
          title={t('myMosque.title')}
          subtitle={t('myMosque.subtitle')}
          onPress={() => navigation.navigate('MyMosque')}
        />
      </ListSection>
      <DaytimeIntervalsSection times={times} timeZone={timeZone} />

      <Sheet
        isVisible={sheet.isVisible}
        title={formatPrayerName(sheet.name, sheetTimes.date, t)}
        subtitle={
          sheet.date === times.date ? sheetTime : formatDetails([sheetTime, formatWeekdayAndDate(sheet.date)])
        }
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        {sheet.name !== 'sunrise' && renderLogChoices({ prayer: sheet.name, date: sheetTimes.date })}
        <TimeOriginText name={sheet.name} times={sheetTimes} location={schedule.location} />
        {isSheetTimeCalculated && sheet.name === 'asr' && <MadhabControl date={sheetTimes.date} />}
        {isSheetTimeCalculated && <OffsetEditor name={sheet.name} times={sheetTimes} timeZone={timeZone} />}
        {sheet.isIqamahFirst && iqamahSettings}
        {sheet.name !== 'sunrise' && renderAlertSettings(sheet.name)}
        {!sheet.isIqamahFirst && iqamahSettings}
      </Sheet>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -8, marginTop: -6, marginBottom: -6 },
  card: { gap: GAP, paddingVertical: 10 },
});
