import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_HIJRI_OFFSET_DAYS } from '../../domain/calendar/hijri-settings';
import { hijriTodayLabelAtom, todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import {
  displaySettingsAtom,
  prayerSettingsAtom,
  updateDisplaySettingsAtom,
  updatePrayerSettingsAtom,
} from '../../state/settings/settings';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { SwitchRow } from '../../ui/lists/switch-row';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { HijriCalendarSection } from './hijri-calendar-section';

export function HijriScreen(): ReactNode {
  const { t, formatWeekdayAndDate, formatSignedNumber } = useLocale();
  const hijriLabel = useAtomValue(hijriTodayLabelAtom);
  const today = useAtomValue(todayAtom);
  const { hijriOffset } = useAtomValue(prayerSettingsAtom);
  const { isHijriDateVisible } = useAtomValue(displaySettingsAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const updateDisplaySettings = useSetAtom(updateDisplaySettingsAtom);
  return (
    <Screen>
      <ScreenHeader title={t('settings.hijri.title')} />
      <ScreenScrollView>
        <HighlightCard style={styles.preview}>
          <Text variant="heading" color="onArtwork" align="center" aria-live="polite">
            {hijriLabel}
          </Text>
          <StarDivider color="onArtworkAccent" />
          <Text color="onArtworkSecondary" align="center">
            {formatWeekdayAndDate(today)}
          </Text>
        </HighlightCard>
        <HijriCalendarSection />
        <ListSection footer={t('settings.hijri.offsetHint')}>
          <StepperRow
            title={t('settings.hijri.offset')}
            value={hijriOffset}
            valueText={hijriOffset === 0 ? t('calendar.noAdjustment') : formatSignedNumber(hijriOffset)}
            min={-MAX_HIJRI_OFFSET_DAYS}
            max={MAX_HIJRI_OFFSET_DAYS}
            onChange={(dayCount) => updatePrayerSettings({ hijriOffset: dayCount })}
          />
        </ListSection>
        <ListSection>
          <SwitchRow
            title={t('settings.hijri.visible')}
            value={isHijriDateVisible}
            onChange={(isVisible) => updateDisplaySettings({ isHijriDateVisible: isVisible })}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { gap: 6, paddingVertical: 28 } });
