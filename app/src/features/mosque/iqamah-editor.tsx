import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { getMinuteOfDay } from '../../domain/calendar/local-time';
import { MAX_IQAMAH_DELAY_MINUTES, type IqamahRule } from '../../domain/mosque/iqamah-rule';
import { MAX_ALERT_LEAD_MINUTES } from '../../domain/mosque/mosque';
import { hasOutdatedRule, usesImportedIqamah } from '../../domain/mosque/mosque-times';
import { findTimetableDay } from '../../domain/mosque/stored-timetable';
import { getNameOnDate } from '../../domain/prayer/jumuah';
import type { PrayerName, PrayerTimes } from '../../domain/prayer/prayer-times';
import { setIqamahAlertAtom, setIqamahRuleAtom } from '../../state/mosque/iqamah';
import { mosqueAtom } from '../../state/mosque/mosque';
import { timeZoneAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Banner } from '../../ui/feedback/banner';
import { ListSection, SectionTitle } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { TimeRow } from '../../ui/lists/time-row';

const DEFAULT_DELAY_MINUTES = 10;
const ALERT_STEP_MINUTES = 5;

function createRule(
  kind: IqamahRule['kind'] | 'none',
  start: Date,
  timeZone: string,
): IqamahRule | undefined {
  if (kind === 'none') return undefined;
  if (kind === 'delay') return { kind, minutes: DEFAULT_DELAY_MINUTES };
  const time = roundToNearestMinutes(addMinutes(start, DEFAULT_DELAY_MINUTES), {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  return { kind, minuteOfDay: getMinuteOfDay(time, timeZone) };
}

/** Edits the iqamah of `prayer` and its alert. With the `times` of a Friday, Dhuhr is Jumu‘ah. */
export function IqamahEditor({ prayer, times }: { prayer: PrayerName; times: PrayerTimes }): ReactNode {
  const { t, formatTime, formatMinuteOfDay, formatDayAndMonth } = useLocale();
  const timeZone = useAtomValue(timeZoneAtom);
  const { iqamahRules, alertLeadMinutes, timetable } = useAtomValue(mosqueAtom);
  const setRule = useSetAtom(setIqamahRuleAtom);
  const setAlert = useSetAtom(setIqamahAlertAtom);

  const name = getNameOnDate(prayer, times.date);
  const rule = iqamahRules[name];
  const leadMinutes = alertLeadMinutes[name] ?? 0;
  const day = findTimetableDay(timetable, times.date);
  const isImported = day?.iqamah[prayer] !== undefined;
  const isRuleOverridden = rule && name !== 'jumuah' && usesImportedIqamah(prayer, times, day, timeZone);
  const title = t(name === 'jumuah' ? 'iqamah.jumuahTitle' : 'iqamah.title');

  return (
    <>
      <SectionTitle title={title} />
      {isRuleOverridden && <Banner message={t('iqamah.importedNotice')} />}
      {hasOutdatedRule(prayer, times, iqamahRules) && (
        <Banner message={t('iqamah.outsidePrayerTime', { date: formatDayAndMonth(times.date) })} />
      )}
      <SegmentedControl
        label={title}
        options={[
          { value: 'none', label: t(isImported ? 'iqamah.kinds.imported' : 'iqamah.kinds.none') },
          { value: 'delay', label: t('iqamah.kinds.delay') },
          { value: 'fixed', label: t('iqamah.kinds.fixed') },
        ]}
        value={rule?.kind ?? 'none'}
        onChange={(kind) => kind !== rule?.kind && setRule(name, createRule(kind, times[prayer], timeZone))}
      />
      {(rule !== undefined || isImported) && (
        <ListSection>
          {rule?.kind === 'delay' && (
            <StepperRow
              title={t('iqamah.delay')}
              subtitle={formatTime(addMinutes(times[prayer], rule.minutes), timeZone)}
              value={rule.minutes}
              valueText={t('calendar.minutesShort', { minutes: rule.minutes })}
              min={0}
              max={MAX_IQAMAH_DELAY_MINUTES}
              onChange={(minutes) => setRule(name, { ...rule, minutes })}
            />
          )}
          {rule?.kind === 'fixed' && (
            <TimeRow
              title={t('iqamah.kinds.fixed')}
              minuteOfDay={rule.minuteOfDay}
              valueText={formatMinuteOfDay(rule.minuteOfDay)}
              onChange={(minuteOfDay) => setRule(name, { ...rule, minuteOfDay })}
            />
          )}
          <StepperRow
            title={t('iqamah.alert')}
            value={leadMinutes}
            valueText={
              leadMinutes === 0 ? t('iqamah.noAlert') : t('calendar.minutesShort', { minutes: leadMinutes })
            }
            min={0}
            max={MAX_ALERT_LEAD_MINUTES}
            step={ALERT_STEP_MINUTES}
            onChange={(minutes) => setAlert(name, minutes)}
          />
        </ListSection>
      )}
    </>
  );
}
