import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { resolveMethod } from '../../domain/prayer/method-parameters';
import { getMethod } from '../../domain/prayer/prayer-settings';
import type { PrayerLocation, PrayerTimeName, PrayerTimes } from '../../domain/prayer/prayer-times';
import { getTimeOrigin } from '../../domain/prayer/time-origin';
import { formatMethod, formatOffset } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Text } from '../../ui/text/text';

interface TimeOriginTextProps {
  name: PrayerTimeName;
  times: PrayerTimes;
  location: PrayerLocation;
}

/** One sentence that says where a time comes from. */
export function TimeOriginText({ name, times, location }: TimeOriginTextProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const settings = useAtomValue(prayerSettingsAtom);
  const origin = getTimeOrigin(name, times, resolveMethod(getMethod(settings), location));
  const offset = times.appliedOffsets[name];
  return (
    <Text variant="caption" color="textSecondary">
      {times.importedTimeNames.includes(name)
        ? t('prayer.importedOrigin')
        : t(`prayer.${offset === 0 ? 'origin' : 'adjustedOrigin'}.${origin.kind}`, {
            method: formatMethod(settings.method, locale),
            rule: t(`settings.calculation.highLatitudeRules.${settings.highLatitudeRule}`),
            minutes: 'minutes' in origin ? origin.minutes : 0,
            offset: formatOffset(offset, locale),
          })}
    </Text>
  );
}
