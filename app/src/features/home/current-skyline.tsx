import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { calculateMoonElongation, calculateSunAltitude } from '../../domain/sky/sky-state';
import { nowAtom } from '../../state/core/device';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { Skyline } from '../../ui/ornaments/skyline';

/** The skyline with the sun's height and the moon's phase of this minute. */
export function CurrentSkyline({ schedule: { period, location } }: { schedule: PrayerSchedule }): ReactNode {
  const now = useAtomValue(nowAtom);
  const elongation = calculateMoonElongation(now);
  return (
    <Skyline
      name={period.name}
      sunAltitude={calculateSunAltitude(now, location)}
      // The southern hemisphere sees the other side lit.
      moonElongation={location.latitude < 0 ? 360 - elongation : elongation}
    />
  );
}
