import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { adhanSettingsAtom, getPrayerVoiceAtom } from '../../state/adhan/adhan-settings';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Sheet } from '../../ui/sheets/sheet';
import { useTheme } from '../../ui/theme';
import { MuteSection } from './mute-section';
import { PrayerAlertSettings } from './prayer-alert-settings';
import { StatusBanner } from './status-banner';
import { StatusLink } from './status-link';

function PrayerSummaryRow({ prayer, onPress }: { prayer: PrayerName; onPress: () => void }): ReactNode {
  const { t, localize, formatSpokenDuration } = useLocale();
  const { hasLargeText } = useTheme();
  const { mode, toneId, advanceMinutes } = useAtomValue(adhanSettingsAtom)[prayer];
  const voice = useAtomValue(getPrayerVoiceAtom(prayer));

  const modeName = t(`adhan.modes.${mode}`);
  const toneName = t(`alerts.sounds.${toneId}`);
  const details = [
    mode === 'adhan' && (voice ? localize(voice.name) : toneName),
    mode === 'tone' && toneName,
    hasLargeText && (mode === 'silent' || mode === 'off') && modeName,
    mode !== 'off' &&
      advanceMinutes > 0 &&
      t('adhan.advance.summary', { duration: formatSpokenDuration(advanceMinutes) }),
  ].filter((detail) => detail !== false);
  return (
    <ListRow
      icon={PRAYER_ICONS[prayer]}
      title={formatSalahName(prayer, t)}
      subtitle={details.length > 0 ? details.join('\n') : undefined}
      value={hasLargeText ? undefined : modeName}
      onPress={onPress}
    />
  );
}

interface AdhanSettingsScreenProps {
  schedule: PrayerSchedule;
  renderOffsetEditor: (prayer: PrayerName) => ReactNode;
}

export function AdhanSettingsScreen({ schedule, renderOffsetEditor }: AdhanSettingsScreenProps): ReactNode {
  const { t, formatTime } = useLocale();
  const [sheet, setSheet] = useState<{ prayer: PrayerName; isVisible: boolean }>({
    prayer: 'fajr',
    isVisible: false,
  });
  return (
    <Screen>
      <ScreenHeader title={t('adhan.title')} />
      <ScreenScrollView>
        <StatusBanner />
        <ListSection title={t('adhan.prayers')}>
          {PRAYER_NAMES.map((prayer) => (
            <PrayerSummaryRow
              key={prayer}
              prayer={prayer}
              onPress={() => setSheet({ prayer, isVisible: true })}
            />
          ))}
        </ListSection>
        <MuteSection />
        <StatusLink />
      </ScreenScrollView>
      <Sheet
        isVisible={sheet.isVisible}
        title={formatSalahName(sheet.prayer, t)}
        subtitle={formatTime(schedule.todayTimes[sheet.prayer], schedule.location.timeZone)}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        {renderOffsetEditor(sheet.prayer)}
        <PrayerAlertSettings prayer={sheet.prayer} />
      </Sheet>
    </Screen>
  );
}
