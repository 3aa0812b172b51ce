import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  NextPrayerContent,
  PrayerTimesContent,
  RemembranceContent,
  WidgetContent,
} from '../../domain/widgets/widget-snapshot';
import { useServices } from '../../state/core/services';
import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { Gradient } from '../../ui/ornaments/gradient';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text, type TextProps } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { CARD_RADIUS } from '../../ui/tokens/layout';
import { TEXT_VARIANTS } from '../../ui/tokens/typography';
import { getWidgetColors, type WidgetColors } from '../../ui/tokens/widget-colors';

const WIDGET_HEIGHT = 158;

/** A widget has a fixed size, so its text ignores the user's text scale. */
function PreviewText({
  size,
  hexColor,
  ...props
}: TextProps & { size: number; hexColor?: string }): ReactNode {
  return (
    <Text
      color="onArtwork"
      align="center"
      scale={size / TEXT_VARIANTS.body.fontSize}
      scaling="none"
      style={hexColor !== undefined && { color: hexColor }}
      {...props}
    />
  );
}

function NextPrayerPreview({ content }: { content: NextPrayerContent }): ReactNode {
  const { formatClockDuration } = useLocale();
  const hasCountdown = useServices().widgets.platform === 'ios';
  const remainingSeconds = useSecondsUntil(new Date(content.targetTimestamp), useIsFocused() && hasCountdown);
  return (
    <>
      <PreviewText size={15} weight="medium">
        {content.title}
      </PreviewText>
      <PreviewText size={27}>{content.time}</PreviewText>
      <PreviewText size={hasCountdown ? 14 : 11}>
        {hasCountdown ? formatClockDuration(remainingSeconds) : content.date}
      </PreviewText>
      <StarDivider color="onArtworkAccent" />
      <PreviewText size={12}>{content.footer}</PreviewText>
    </>
  );
}

function PrayerTimesPreview({
  content,
  colors,
}: {
  content: PrayerTimesContent;
  colors: WidgetColors;
}): ReactNode {
  const timeSize = content.times.some(({ time }) => time.length > '00:00'.length) ? 11 : 14;
  return (
    <View style={styles.prayerTimes}>
      <View style={styles.dates}>
        <PreviewText size={13} weight="medium" hexColor={colors.text}>
          {content.date}
        </PreviewText>
        <PreviewText size={11} hexColor={colors.accent}>
          {content.hijriDate}
        </PreviewText>
      </View>
      <View style={styles.timeCells}>
        {content.times.map(({ label, time, isHighlighted }) => (
          <View
            key={label}
            style={[styles.timeCell, isHighlighted && { backgroundColor: colors.accentContainer }]}
          >
            <PreviewText size={10} hexColor={isHighlighted ? colors.accent : colors.textSecondary}>
              {label}
            </PreviewText>
            <PreviewText
              size={timeSize}
              weight="medium"
              hexColor={isHighlighted ? colors.accent : colors.text}
            >
              {time}
            </PreviewText>
          </View>
        ))}
      </View>
      <PreviewText size={11} hexColor={colors.textSecondary}>
        {content.footer}
      </PreviewText>
    </View>
  );
}

function RemembrancePreview({
  content,
  colors,
}: {
  content: RemembranceContent;
  colors: WidgetColors;
}): ReactNode {
  return (
    <>
      <ArabicText color="onArtwork" align="center" scale={0.8} scaling="none">
        {content.text}
      </ArabicText>
      {content.meaning === '' ? (
        <StarDivider color="onArtworkAccent" />
      ) : (
        <PreviewText size={12} hexColor={colors.textSecondary}>
          {content.meaning}
        </PreviewText>
      )}
      <PreviewText size={11} hexColor={colors.accent}>
        {content.citation}
      </PreviewText>
    </>
  );
}

/** An illustration of a widget with its real content. The real layouts are in src/widgets. */
export function WidgetPreview({
  content,
  isSquare,
}: {
  content: WidgetContent;
  isSquare: boolean;
}): ReactNode {
  const colors = getWidgetColors(content, useTheme().colorScheme);
  return (
    <View
      accessible
      role="img"
      aria-label={content.accessibilityLabel}
      style={[styles.widget, isSquare && styles.square]}
    >
      <Gradient colors={[colors.backgroundTop, colors.backgroundBottom]} />
      {content.kind === 'nextPrayer' && <NextPrayerPreview content={content} />}
      {content.kind === 'prayerTimes' && <PrayerTimesPreview content={content} colors={colors} />}
      {content.kind === 'remembrance' && <RemembrancePreview content={content} colors={colors} />}
      {content.kind === 'prompt' && (
        <>
          <StarDivider color="onArtworkAccent" />
          <PreviewText size={14}>{content.message}</PreviewText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    minHeight: WIDGET_HEIGHT,
    justifyContent: 'center',
    gap: 3,
    padding: 10,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  square: { width: WIDGET_HEIGHT },
  prayerTimes: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: 4 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  timeCells: { flexDirection: 'row' },
  timeCell: { flexGrow: 1, minWidth: '16%', gap: 2, paddingVertical: 9, borderRadius: 14 },
});
