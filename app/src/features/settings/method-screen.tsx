import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRegionalMethods } from '../../domain/prayer/country-methods';
import { isApproximateMethod, PRESET_METHOD_IDS } from '../../domain/prayer/methods';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { locationAtom } from '../../state/location/location';
import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { useMethodSummary } from '../../state/prayer/use-method-summary';
import { useTimesDescription } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { MethodCard } from '../../ui/controls/method-card';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection, SECTION_TITLE_GAP, SectionFooter, SectionTitle } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Sheet } from '../../ui/sheets/sheet';
import { CustomAnglesForm } from './custom-angles-form';

export function MethodScreen(): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const settings = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  const countryCode = useAtomValue(locationAtom)?.countryCode ?? '';
  const describeTimes = useTimesDescription();
  const summarizeMethod = useMethodSummary();
  const [isEditingAngles, setIsEditingAngles] = useState(false);
  const regionalMethods = listRegionalMethods(countryCode);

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
        <View style={styles.regionalMethods}>
          {countryCode !== '' && (
            <SectionTitle
              title={t('settings.calculation.countryMethod', {
                country: getCountryName(countryCode, language),
              })}
            />
          )}
          {regionalMethods.map((method) => (
            <MethodCard
              key={method}
              {...summarizeMethod(method)}
              isSelected={method === settings.method}
              onSelect={() => updateSettings({ method })}
            />
          ))}
          {regionalMethods.some(isApproximateMethod) && <SectionFooter text={t('prayer.approximateHint')} />}
        </View>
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

const styles = StyleSheet.create({ regionalMethods: { gap: SECTION_TITLE_GAP } });
