import { useAtom } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { useState, type ReactNode } from 'react';

import type { MosqueTimes } from '../../domain/prayer/fit-prayer-settings';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { useRootNavigation } from '../../routes/root-routes';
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
  | { name: 'review'; mosqueTimes: MosqueTimes }
  | { name: 'applied'; previousSettings: PrayerSettings };

export function MatchMosqueScreen({
  schedule: { location, todayTimes, calculateTimes },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const navigation = useRootNavigation();
  const [settings, setSettings] = useAtom(prayerSettingsAtom);
  // The typed times keep their date if midnight passes.
  const [date] = useState(todayTimes.date);
  const [texts, setTexts] = useState<TimeTexts>({});
  const [step, setStep] = useState<Step>({ name: 'entry' });

  const applySettings = (fittedSettings: PrayerSettings): void => {
    setStep({ name: 'applied', previousSettings: settings });
    setSettings(fittedSettings);
  };

  const restoreSettings = (previousSettings: PrayerSettings): void => {
    setSettings(previousSettings);
    setStep({ name: 'entry' });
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
          onSubmit={(mosqueTimes) => setStep({ name: 'review', mosqueTimes })}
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
      <DiscardGuard hasChanges={step.name !== 'applied' && Object.values(texts).some(Boolean)} />
    </Screen>
  );
}
