import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai/react';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { Coordinates } from '../../domain/location/coordinates';
import { isForegroundAtom } from '../../state/core/device';
import { useQiblaCompass } from '../../state/qibla/use-qibla-compass';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { Card } from '../../ui/surfaces/card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { CompassDial } from './compass-dial';

/** A screen reader hears the instruction again each time the turn changes by this angle. */
const ANNOUNCEMENT_STEP_DEGREES = 30;

interface QiblaCompassProps {
  position: Coordinates;
  bearingDegrees: number;
  distanceKm: number;
}

export function QiblaCompass({ position, bearingDegrees, distanceKm }: QiblaCompassProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  const { status, reading } = useQiblaCompass(position, bearingDegrees, isFocused && isForeground);
  const roundedBearing = Math.round(bearingDegrees) % 360;
  const needsCalibration = status === 'uncalibrated' || reading?.needsCalibration;
  const compassHint = t(needsCalibration ? 'qibla.lowAccuracy' : 'qibla.holdFlat');

  const getInstruction = (): string => {
    if (status === 'unavailable') return t('qibla.staticBearing', { degrees: roundedBearing });
    if (status === 'rotated') return t('qibla.turnUpright');
    if (reading === undefined) return t('qibla.waiting');
    if (reading.isAligned) return t('qibla.aligned');
    return t(reading.turnDegrees > 0 ? 'qibla.turnRight' : 'qibla.turnLeft', {
      degrees: Math.round(Math.abs(reading.turnDegrees)),
    });
  };

  const announcementKey = reading?.isAligned
    ? 'aligned'
    : reading && Math.floor(reading.turnDegrees / ANNOUNCEMENT_STEP_DEGREES);
  const announceInstruction = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(getInstruction()),
  );
  useEffect(() => {
    if (announcementKey !== undefined) announceInstruction();
  }, [announcementKey]);

  return (
    <>
      <View style={styles.compass}>
        <View style={styles.instruction}>
          <Text
            variant="title"
            weight="medium"
            color={reading?.isAligned ? 'primary' : 'text'}
            align="center"
          >
            {getInstruction()}
          </Text>
          <Text color="textSecondary" align="center">
            {status === 'unavailable' ? t('qibla.staticHint') : compassHint}
          </Text>
        </View>
        <CompassDial
          headingDegrees={reading?.headingDegrees ?? 0}
          bearingDegrees={bearingDegrees}
          turnDegrees={reading?.turnDegrees ?? 0}
          isAligned={reading?.isAligned ?? false}
          hasNeedle={status === 'active' || status === 'unavailable'}
        />
      </View>
      <Card>
        <StatRow
          stats={[
            { label: t('qibla.bearing'), value: t('qibla.degrees', { degrees: roundedBearing }) },
            {
              label: t('qibla.distance'),
              value: t('qibla.kilometers', { distance: formatNumber(distanceKm, distanceKm < 10 ? 1 : 0) }),
            },
          ]}
        />
      </Card>
      {status === 'unavailable' && <Banner message={t('qibla.noCompass')} />}
      {needsCalibration && <Banner icon={InfinityIcon} message={t('qibla.calibrate')} />}
    </>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  // Large text wraps to a varying number of lines, which would move a dial that is below it.
  compass: hasLargeText ? { flexDirection: 'column-reverse' } : { gap: GAP },
  instruction: hasLargeText ? {} : { paddingTop: 32, paddingBottom: 16 },
}));
