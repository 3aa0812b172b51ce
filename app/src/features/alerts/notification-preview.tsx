import { Image } from 'expo-image';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAdhanBody, notificationCityAtom } from '../../state/alerts/notification-city';
import { installedIconIdAtom } from '../../state/appearance/app-icon';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { prayerScheduleAtom, type PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { APP_ICON_IMAGES } from '../../ui/icons/app-icon-images';
import { Sky } from '../../ui/ornaments/sky';
import { Skyline } from '../../ui/ornaments/skyline';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { CARD_PADDING, GAP, SHEET_RADIUS } from '../../ui/tokens/layout';

function NotificationCard({ schedule: { location, period } }: { schedule: PrayerSchedule }): ReactNode {
  const locale = useLocale();
  const { t, formatTime, formatDetails } = locale;
  const city = useAtomValue(notificationCityAtom);
  const iconId = useAtomValue(installedIconIdAtom);
  const prayer = formatSalahName(period.next.name, t);
  return (
    <Card style={styles.notification}>
      <Image source={APP_ICON_IMAGES[iconId]} style={styles.appIcon} />
      <View style={styles.texts}>
        <Text weight="medium">
          {formatDetails([prayer, formatTime(period.next.time, location.timeZone)])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatAdhanBody(prayer, city, locale)}
        </Text>
      </View>
    </Card>
  );
}

/** An illustration of the next prayer's notification under its sky. Without a location, only a sky. */
export function NotificationPreview(): ReactNode {
  const schedule = useAtomValue(prayerScheduleAtom);
  const skyName = schedule?.period.next.name ?? 'maghrib';
  return (
    <View aria-hidden style={styles.illustration}>
      <Sky name={skyName} />
      <Skyline name={skyName} hasMoon={false} />
      {schedule && <NotificationCard schedule={schedule} />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 170, borderRadius: SHEET_RADIUS, overflow: 'hidden' },
  notification: { flexDirection: 'row', alignItems: 'center', gap: GAP, margin: CARD_PADDING, padding: GAP },
  appIcon: { width: 40, height: 40, borderRadius: 10 },
  texts: { flex: 1 },
});
