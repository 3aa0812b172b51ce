import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { listRegionalMethods } from '../../domain/prayer/country-methods';
import { isApproximateMethod, PRESET_METHOD_IDS } from '../../domain/prayer/methods';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { locationAtom } from '../../state/location/location';
import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { useTimesDescription } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Sheet } from '../../ui/sheets/sheet';
import { CustomAnglesForm } from './custom-angles-form';

export function MethodScreen(): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const settings = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  const countryCode = useAtomValue(locationAtom)?.countryCode;
  const describeTimes = useTimesDescription();
  const [isEditingAngles, setIsEditingAngles] = useState(false);
  const regionalMethods = listRegionalMethods(countryCode ?? '');

  const renderMethod = (method: PrayerSettings['method']): ReactNode => (
    <ChoiceRow
      key={method}
      title={formatMethod(method, locale)}
      subtitle={describeTimes({ method }, ['fajr', 'maghrib', 'isha'])}
      isSelected={method === settings.method}
      onSelect={() => (method === 'Custom' ? setIsEditingAngles(true) : updateSettings({ method }))}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('settings.calculation.method')} />
      <ScreenScrollView>
        <ListSection
          title={
            countryCode &&
            t('settings.calculation.countryMethod', { country: getCountryName(countryCode, language) })
          }
          footer={regionalMethods.some(isApproximateMethod) ? t('prayer.approximateHint') : undefined}
        >
          {regionalMethods.map(renderMethod)}
        </ListSection>
        <ListSection title={t('settings.calculation.otherMethods')}>
          {PRESET_METHOD_IDS.filter((method) => !regionalMethods.includes(method)).map(renderMethod)}
          {renderMethod('Custom')}
        </ListSection>
      </ScreenScrollView>
      <Sheet
        isVisible={isEditingAngles}
        title={t('settings.methods.Custom')}
        onClose={() => setIsEditingAngles(false)}
      >
        <CustomAnglesForm onSaved={() => setIsEditingAngles(false)} />
      </Sheet>
    </Screen>
  );
}
