import { useAtomValue } from 'jotai/react';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { Fragment, useMemo, useState, type ReactNode } from 'react';

import { calculatePrayerTimes } from '../../domain/prayer/calculate-prayer-times';
import { fitPrayerSettings, type FitRequest } from '../../domain/prayer/fit-prayer-settings';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import type { PrayerName } from '../../domain/prayer/prayer-times';
import { hasActiveTimetableAtom } from '../../state/mosque/timetable';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection, SectionFooter } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ComparisonTable } from './comparison-table';

interface FitReviewProps extends Omit<FitRequest, 'confirmedNames'> {
  onEdit: () => void;
  onApply: (settings: PrayerSettings) => void;
}

export function FitReview({
  date,
  location,
  currentSettings,
  mosqueTimes,
  onEdit,
  onApply,
}: FitReviewProps): ReactNode {
  const { t, formatTime, formatSpokenDuration } = useLocale();
  const hasActiveTimetable = useAtomValue(hasActiveTimetableAtom);
  const [confirmedNames, setConfirmedNames] = useState<PrayerName[]>([]);
  const { settings, fastShortenings, unexplainedNames } = useMemo(
    () => fitPrayerSettings({ date, location, currentSettings, mosqueTimes, confirmedNames }),
    [date, location, currentSettings, mosqueTimes, confirmedNames],
  );
  const timesBefore = calculatePrayerTimes(date, location, currentSettings);

  const describeEntry = (name: PrayerName): { prayer: string; time: string } => ({
    prayer: t(`prayer.names.${name}`),
    time: formatTime(mosqueTimes[name] ?? timesBefore[name], location.timeZone),
  });

  const describeUnexplained = (name: PrayerName): string => {
    const isEarlyIftar =
      name === 'maghrib' &&
      timesBefore.mayBeRamadan &&
      (mosqueTimes.maghrib ?? Infinity) < timesBefore.maghrib;
    return isEarlyIftar ? t('prayer.offset.limitedByRamadan') : t('mosque.unexplained', describeEntry(name));
  };

  return (
    <>
      <ScreenScrollView>
        {hasActiveTimetable && <SectionFooter text={t('myMosque.inUse')} />}
        {fastShortenings.map(({ name, minutes }) => (
          <Fragment key={name}>
            <Banner
              title={t('mosque.shortensFast', { duration: formatSpokenDuration(minutes) })}
              message={t(`mosque.${name}Warning`, describeEntry(name))}
            />
            <ListSection>
              <SwitchRow
                title={t('mosque.confirmStart', describeEntry(name))}
                value={confirmedNames.includes(name)}
                onChange={(isConfirmed) =>
                  setConfirmedNames(
                    isConfirmed
                      ? [...confirmedNames, name]
                      : confirmedNames.filter((other) => other !== name),
                  )
                }
              />
            </ListSection>
          </Fragment>
        ))}
        {unexplainedNames.map((name) => (
          <Banner key={name} tone="error" message={describeUnexplained(name)} />
        ))}
        <ComparisonTable
          timesBefore={timesBefore}
          timesAfter={calculatePrayerTimes(date, location, settings)}
          timeZone={location.timeZone}
        />
        <ListSection>
          <ListRow
            icon={SunHorizonIcon}
            title={t(`settings.methods.${settings.method}`)}
            subtitle={`${t('settings.calculation.madhab')}: ${t(`settings.calculation.madhabs.${settings.madhab}`)}`}
          />
        </ListSection>
        <Button variant="plain" label={t('mosque.editTimes')} onPress={onEdit} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('mosque.apply')}
          isDisabled={settings === currentSettings}
          onPress={() => onApply(settings)}
        />
      </ScreenFooter>
    </>
  );
}
