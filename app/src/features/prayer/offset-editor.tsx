import { addMinutes } from 'date-fns/addMinutes';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { getApproachedTimeName } from '../../domain/prayer/limit-offsets';
import { MAX_OFFSET_MINUTES } from '../../domain/prayer/prayer-settings';
import type { PrayerTimeName, PrayerTimes } from '../../domain/prayer/prayer-times';
import { plannedFastDatesAtom } from '../../state/journal/planned-fasts';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, setPrayerOffsetAtom } from '../../state/settings/settings';
import { Banner } from '../../ui/feedback/banner';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';

interface OffsetEditorProps {
  name: PrayerTimeName;
  times: PrayerTimes;
  timeZone: string;
}

export function OffsetEditor({ name, times, timeZone }: OffsetEditorProps): ReactNode {
  const { t, formatTime, formatSignedNumber } = useLocale();
  const offset = useAtomValue(prayerSettingsAtom).offsets[name];
  const setOffset = useSetAtom(setPrayerOffsetAtom);
  const isPlannedFast = useAtomValue(plannedFastDatesAtom).includes(times.date);
  const appliedOffset = times.appliedOffsets[name];
  const calculatedTime = formatTime(addMinutes(times[name], -appliedOffset), timeZone);

  const notices: string[] = [];
  if (name === 'maghrib' && offset < 0 && times.mayBeRamadan) {
    notices.push(t('prayer.offset.limitedByRamadan'));
  } else if (name === 'maghrib' && offset < 0 && isPlannedFast) {
    notices.push(t('prayer.offset.limitedByFast'));
  } else if (appliedOffset !== offset) {
    const adjacentPrayer = t(`prayer.names.${getApproachedTimeName(name, offset)}`);
    notices.push(
      t('prayer.offset.limitedByOrder', {
        minutes: formatSignedNumber(appliedOffset),
        prayer: t(`prayer.names.${name}`),
        adjacentPrayer,
      }),
    );
  }
  if (name === 'maghrib' && appliedOffset < 0)
    notices.push(t('prayer.offset.earlyMaghrib', { time: calculatedTime }));
  if (name === 'fajr' && appliedOffset > 0)
    notices.push(t('prayer.offset.lateFajr', { time: calculatedTime }));

  return (
    <>
      {/* A sheet grows upward, so a notice above the stepper does not move its buttons. */}
      {notices.length > 0 && <Banner message={notices.join(' ')} />}
      <ListSection>
        <StepperRow
          title={t('prayer.offset.title')}
          subtitle={t('prayer.offset.calculated', { time: calculatedTime })}
          value={offset}
          valueText={
            offset === 0
              ? t('calendar.noAdjustment')
              : t('calendar.minutesShort', { minutes: formatSignedNumber(offset) })
          }
          min={-MAX_OFFSET_MINUTES}
          max={MAX_OFFSET_MINUTES}
          onChange={(minutes) => setOffset(name, minutes)}
        />
      </ListSection>
    </>
  );
}
