import { useAtomValue, useSetAtom } from 'jotai/react';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { UserLocation } from '../../domain/location/user-location';
import { listRegionalMethods } from '../../domain/prayer/country-methods';
import { useRootNavigation } from '../../routes/root-routes';
import { hasActiveTimetableAtom } from '../../state/mosque/timetable';
import { useMethodSummary } from '../../state/prayer/use-method-summary';
import { useMadhabOptions } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { MethodCard } from '../../ui/controls/method-card';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Banner } from '../../ui/feedback/banner';
import { Skyline } from '../../ui/ornaments/skyline';
import { ScreenFooter } from '../../ui/screen/screen';
import { SkyScreen } from '../../ui/screen/sky-screen';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { StepIndicator } from './step-indicator';
import { useStepBack } from './use-step-back';

/** Asks which of the region's methods, and which Asr, the user's mosque follows. */
export function TimesStep({
  location,
  onComplete,
}: {
  location: UserLocation;
  onComplete: () => void;
}): ReactNode {
  const { t, localize } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const summarizeMethod = useMethodSummary();
  const settings = useAtomValue(prayerSettingsAtom);
  const updateSettings = useSetAtom(updatePrayerSettingsAtom);
  const madhabOptions = useMadhabOptions();
  const hasActiveTimetable = useAtomValue(hasActiveTimetableAtom);
  const navigation = useRootNavigation();
  const goBack = useStepBack('times');
  // A restored method from outside the region stays in the list after another is selected.
  const [methods] = useState(() => [
    ...new Set([...listRegionalMethods(location.countryCode), settings.method]),
  ]);

  const madhabChoice = (
    <View style={styles.madhabRow}>
      <Text>{t('prayer.names.asr')}</Text>
      <View style={styles.madhabControl}>
        <SegmentedControl
          label={t('settings.calculation.madhab')}
          options={madhabOptions}
          value={settings.madhab}
          onChange={(madhab) => updateSettings({ madhab })}
        />
      </View>
    </View>
  );

  const importButton = (
    <Button
      variant="plain"
      label={t('timetableImport.link')}
      onPress={() => navigation.navigate('TimetableImport')}
    />
  );

  return (
    <SkyScreen
      skyName="fajr"
      artwork={!hasLargeText && <Skyline name="fajr" hasMoon={false} />}
      header={
        <View style={styles.header}>
          <IconButton
            icon={CaretLeftIcon}
            isDirectional
            color="onArtwork"
            label={t('common.back')}
            onPress={goBack}
          />
          <View style={styles.stepIndicator}>
            <StepIndicator step="times" isOnArtwork />
          </View>
        </View>
      }
      footer={
        <ScreenFooter>
          {!hasLargeText && madhabChoice}
          <Button label={t('common.continue')} onPress={onComplete} />
          {!hasLargeText && importButton}
        </ScreenFooter>
      }
    >
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center" scaling="limited">
          {t('prayer.timesStep.title')}
        </Text>
        <Text color="textSecondary" align="center" scaling="limited">
          {t('settings.calculation.preview', { city: localize(location.cityName) })}
        </Text>
      </View>
      {hasActiveTimetable && <Banner tone="success" message={t('myMosque.inUse')} />}
      <View role="radiogroup" aria-label={t('settings.calculation.method')} style={styles.methods}>
        {methods.map((method) => (
          <MethodCard
            key={method}
            {...summarizeMethod(method)}
            isSelected={method === settings.method}
            onSelect={() => updateSettings({ method })}
          />
        ))}
      </View>
      {hasLargeText && madhabChoice}
      {hasLargeText && importButton}
      <Text variant="caption" color="textSecondary" align="center">
        {t('prayer.timesStep.hint')}
      </Text>
    </SkyScreen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  header: { height: hasLargeText ? MIN_TARGET_SIZE : 116, flexDirection: 'row', paddingHorizontal: 8 },
  stepIndicator: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center', marginEnd: MIN_TARGET_SIZE },
  titles: { gap: 2, paddingTop: 6 },
  methods: { gap: 8 },
  madhabRow: hasLargeText
    ? { gap: 4 }
    : { flexDirection: 'row', alignItems: 'center', gap: GAP, marginBottom: 8 },
  madhabControl: hasLargeText ? {} : { flexGrow: 1, width: 0 },
}));
