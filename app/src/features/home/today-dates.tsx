import { useAtomValue } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { foreignTimeZoneLabelAtom, hijriTodayLabelAtom, todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { displaySettingsAtom } from '../../state/settings/settings';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { TEXT_VARIANTS } from '../../ui/tokens/typography';

interface GregorianDateProps {
  variant: 'caption' | 'headline';
  scale: number;
}

/** Uses short names if the long ones wrap, because a wrapped text fills its row and detaches the caret. */
function GregorianDate({ variant, scale }: GregorianDateProps): ReactNode {
  const { formatWeekdayAndDate } = useLocale();
  const { textScale, lineHeightFactor } = useTheme();
  const today = useAtomValue(todayAtom);
  const [wrappedText, setWrappedText] = useState<string | null>(null);
  const longText = formatWeekdayAndDate(today);
  const lineHeight = TEXT_VARIANTS[variant].lineHeight * lineHeightFactor * textScale * scale;

  const detectWrap = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (nativeEvent.layout.height > 1.5 * lineHeight) setWrappedText(longText);
  };

  return (
    <View onLayout={detectWrap} style={styles.gregorianRow}>
      <Text variant={variant} scale={scale} color="onArtwork" style={styles.gregorianDate}>
        {wrappedText === longText ? formatWeekdayAndDate(today, 'short') : longText}
      </Text>
      <Icon icon={CaretRightIcon} size={12} weight="bold" color="onArtwork" isDirectional />
    </View>
  );
}

/** Today's Hijri and Gregorian dates, which open the calendar. */
export function TodayDates({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const { isHijriDateVisible } = useAtomValue(displaySettingsAtom);
  const hijriLabel = useAtomValue(hijriTodayLabelAtom);
  const timeZoneLabel = useAtomValue(foreignTimeZoneLabelAtom);
  const headlineScale = isCompact ? 0.88 : 1;
  return (
    <Touchable
      accessibilityHint={t('hijriCalendar.open')}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.dates}
    >
      {isHijriDateVisible ? (
        <>
          <Text variant="headline" scale={headlineScale} color="onArtwork">
            {hijriLabel}
          </Text>
          <GregorianDate variant="caption" scale={1} />
        </>
      ) : (
        <GregorianDate variant="headline" scale={headlineScale} />
      )}
      {timeZoneLabel !== null && (
        <Text variant="label" color="onArtwork">
          {timeZoneLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dates: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  gregorianRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  gregorianDate: { flexShrink: 1 },
});
