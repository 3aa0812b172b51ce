import { useAtomValue, useSetAtom } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';

import { resolveMethod } from '../../domain/prayer/method-parameters';
import { getMethod, HIGH_LATITUDE_RULES, MADHABS } from '../../domain/prayer/prayer-settings';
import { useRootNavigation } from '../../routes/root-routes';
import { locationAtom } from '../../state/location/location';
import { hasActiveTimetableAtom } from '../../state/mosque/timetable';
import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { useTimesDescription } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { Banner } from '../../ui/feedback/banner';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { TimesPreview } from './times-preview';

export function CalculationScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useRootNavigation();
  const settings = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  const describeTimes = useTimesDescription();
  const location = useAtomValue(locationAtom);
  const hasActiveTimetable = useAtomValue(hasActiveTimetableAtom);
  const method = location ? resolveMethod(getMethod(settings), location) : getMethod(settings);
  const hasHighLatitudeRule = method.highLatitudeRule === undefined;
  return (
    <Screen>
      <ScreenHeader title={t('settings.calculation.title')} />
      <ScreenScrollView>
        {hasActiveTimetable ? <Banner tone="success" message={t('myMosque.inUse')} /> : <TimesPreview />}
        <ListSection>
          <ListRow
            icon={SunHorizonIcon}
            title={t('settings.calculation.method')}
            subtitle={formatMethod(settings.method, locale)}
            onPress={() => navigation.navigate('MethodSettings')}
          />
          <ListRow
            icon={MosqueIcon}
            title={t('myMosque.title')}
            subtitle={t('myMosque.subtitle')}
            onPress={() => navigation.navigate('MyMosque')}
          />
          {!hasActiveTimetable && (
            <ListRow
              icon={SlidersHorizontalIcon}
              title={t('mosque.title')}
              subtitle={t('mosque.subtitle')}
              onPress={() => navigation.navigate('MosqueSettings')}
            />
          )}
        </ListSection>
        <ListSection title={t('settings.calculation.madhab')}>
          {MADHABS.map((madhab) => (
            <ChoiceRow
              key={madhab}
              title={t(`settings.calculation.madhabs.${madhab}`)}
              subtitle={describeTimes({ madhab }, ['asr'])}
              isSelected={madhab === settings.madhab}
              onSelect={() => updateSettings({ madhab })}
            />
          ))}
        </ListSection>
        {hasHighLatitudeRule && (
          <ListSection
            title={t('settings.calculation.highLatitudeRule')}
            footer={t('settings.calculation.highLatitudeHint')}
          >
            {HIGH_LATITUDE_RULES.map((highLatitudeRule) => (
              <ChoiceRow
                key={highLatitudeRule}
                title={t(`settings.calculation.highLatitudeRules.${highLatitudeRule}`)}
                subtitle={describeTimes({ highLatitudeRule }, ['fajr', 'isha'])}
                isSelected={highLatitudeRule === settings.highLatitudeRule}
                onSelect={() => updateSettings({ highLatitudeRule })}
              />
            ))}
          </ListSection>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
