import { useAtomValue } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { useState, type ReactNode } from 'react';

import { usesImportedIqamah } from '../../domain/mosque/mosque-times';
import { findTimetableDay } from '../../domain/mosque/stored-timetable';
import {
  CONGREGATION_NAMES,
  getNextCongregationDate,
  toPrayerName,
  type CongregationName,
} from '../../domain/prayer/jumuah';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { mosqueAtom } from '../../state/mosque/mosque';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet } from '../../ui/sheets/sheet';
import { IqamahEditor } from './iqamah-editor';

interface IqamahRowProps {
  name: CongregationName;
  times: PrayerTimes;
  timeZone: string;
  onPress: () => void;
}

function IqamahRow({ name, times, timeZone, onPress }: IqamahRowProps): ReactNode {
  const { t, formatTime } = useLocale();
  const { iqamahRules, alertLeadMinutes, timetable } = useAtomValue(mosqueAtom);
  const prayer = toPrayerName(name);
  const iqamah = times.iqamah[prayer];
  const rule = iqamahRules[name];
  const leadMinutes = alertLeadMinutes[name];
  const formatMinutes = (minutes: number): string => t('calendar.minutesShort', { minutes });

  function describeSource(): string | undefined {
    const day = findTimetableDay(timetable, times.date);
    if (!rule) return day?.iqamah[prayer] === undefined ? undefined : t('iqamah.importedSummary');
    if (name !== 'jumuah' && usesImportedIqamah(prayer, times, day, timeZone))
      return t('iqamah.importedSummary');
    if (rule.kind === 'fixed') return t('iqamah.kinds.fixed');
    return rule.minutes === 0
      ? t('iqamah.noDelay')
      : t('iqamah.delaySummary', { duration: formatMinutes(rule.minutes) });
  }

  const source = describeSource();
  const alerts = leadMinutes ? [t('iqamah.alertSummary', { duration: formatMinutes(leadMinutes) })] : [];
  const missingText = t(source ? 'iqamah.notShown' : 'iqamah.kinds.none');
  return (
    <ListRow
      icon={name === 'jumuah' ? MosqueIcon : PRAYER_ICONS[name]}
      title={formatSalahName(name, t)}
      subtitle={source && [source, ...alerts].join('\n')}
      value={iqamah ? formatTime(iqamah, timeZone) : missingText}
      onPress={onPress}
    />
  );
}

/** The next iqamah of each prayer and of Jumu‘ah, each with a sheet that edits it. */
export function IqamahSection({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const { t, localize, formatTime } = useLocale();
  const [sheet, setSheet] = useState<{ name: CongregationName; isVisible: boolean }>({
    name: 'fajr',
    isVisible: false,
  });
  const { location, todayTimes, calculateTimes } = schedule;
  const getTimes = (name: CongregationName): PrayerTimes =>
    calculateTimes(getNextCongregationDate(name, todayTimes.date));
  const sheetPrayer = toPrayerName(sheet.name);
  return (
    <>
      <ListSection
        title={t('iqamah.title')}
        footer={t('myMosque.placeHint', { city: localize(location.cityName) })}
      >
        {CONGREGATION_NAMES.map((name) => (
          <IqamahRow
            key={name}
            name={name}
            times={getTimes(name)}
            timeZone={location.timeZone}
            onPress={() => setSheet({ name, isVisible: true })}
          />
        ))}
      </ListSection>
      <Sheet
        isVisible={sheet.isVisible}
        title={formatSalahName(sheet.name, t)}
        subtitle={t('iqamah.adhanAt', {
          time: formatTime(getTimes(sheet.name)[sheetPrayer], location.timeZone),
        })}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        <IqamahEditor prayer={sheetPrayer} times={getTimes(sheet.name)} />
      </Sheet>
    </>
  );
}
