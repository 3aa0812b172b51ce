import { useAtom, useAtomValue } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { useState, type ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { MosqueTimes } from '../../domain/prayer/fit-prayer-settings';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { useRootNavigation } from '../../routes/root-routes';
import { endDeviationAtom } from '../../state/mosque/timetable-end';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { DiscardGuard } from '../../ui/sheets/discard-guard';
import { FitReview } from './fit-review';
import { MosqueTimesForm, type TimeTexts } from './mosque-times-form';

type Step =
  | { name: 'entry' }
  | { name: 'review'; date: CivilDate; mosqueTimes: MosqueTimes }
  | { name: 'applied'; date: CivilDate; previousSettings: PrayerSettings };

/** Starts from the last day of a timetable whose deviation is matchable, and otherwise from typed times. */
export function MatchMosqueScreen({
  schedule: { location, todayTimes, calculateTimes },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const navigation = useRootNavigation();
  const [settings, setSettings] = useAtom(prayerSettingsAtom);
  // The typed times keep their date if midnight passes.
  const [entryDate] = useState(todayTimes.date);
  const [texts, setTexts] = useState<TimeTexts>({});
  const deviation = useAtomValue(endDeviationAtom);
  const [firstStep] = useState<Step>(
    deviation?.isMatchable
      ? { name: 'review', date: deviation.date, mosqueTimes: deviation.mosqueTimes }
      : { name: 'entry' },
  );
  const [step, setStep] = useState(firstStep);
  const date = step.name === 'entry' ? entryDate : step.date;
  const hasTypedTimes = Object.values(texts).some(Boolean);

  const applySettings = (fittedSettings: PrayerSettings): void => {
    setStep({ name: 'applied', date, previousSettings: settings });
    setSettings(fittedSettings);
  };

  const restoreSettings = (previousSettings: PrayerSettings): void => {
    setSettings(previousSettings);
    setStep(hasTypedTimes ? { name: 'entry' } : firstStep);
  };

  return (
    <Screen>
      <ScreenHeader title={t('mosque.title')} subtitle={formatWeekdayAndDate(date)} />
      {step.name === 'entry' && (
        <MosqueTimesForm
          currentTimes={calculateTimes(date)}
          timeZone={location.timeZone}
          texts={texts}
          onChangeTexts={setTexts}
          onSubmit={(mosqueTimes) => setStep({ name: 'review', date, mosqueTimes })}
        />
      )}
      {step.name === 'review' && (
        <FitReview
          date={date}
          location={location}
          currentSettings={settings}
          mosqueTimes={step.mosqueTimes}
          onEdit={() => setStep({ name: 'entry' })}
          onApply={applySettings}
        />
      )}
      {step.name === 'applied' && (
        <ScreenScrollView>
          <EmptyState
            icon={MosqueIcon}
            title={t('mosque.appliedTitle')}
            message={t('mosque.appliedMessage')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
            secondaryAction={{
              label: t('common.undo'),
              onPress: () => restoreSettings(step.previousSettings),
            }}
          />
        </ScreenScrollView>
      )}
      <DiscardGuard hasChanges={step.name !== 'applied' && hasTypedTimes} />
    </Screen>
  );
}
