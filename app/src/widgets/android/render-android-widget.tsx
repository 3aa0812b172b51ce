import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { PromptContent, WidgetContent } from '../../domain/widgets/widget-snapshot';
import type { ColorScheme } from '../../ui/tokens/colors';
import { CARD_RADIUS } from '../../ui/tokens/layout';
import { getWidgetColors } from '../../ui/tokens/widget-colors';
import { NextPrayerLayout } from './next-prayer-layout';
import { PrayerTimesLayout } from './prayer-times-layout';
import { RemembranceLayout } from './remembrance-layout';
import { FittedText, StarDivider, type LayoutProps } from './widget-parts';

/** In density-independent pixels. */
interface Size {
  width: number;
  height: number;
}

/** The size at which each layout has a scale of 1. */
const REFERENCE_SIZES: Record<WidgetContent['kind'], Size> = {
  nextPrayer: { width: 140, height: 150 },
  prayerTimes: { width: 310, height: 130 },
  remembrance: { width: 310, height: 160 },
  prompt: { width: 140, height: 150 },
};
const MAX_SCALE = 1.3;

function PromptLayout({ content, colors, scale }: LayoutProps<PromptContent>): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', alignItems: 'center' }}>
      <StarDivider color={colors.accent} scale={scale} />
      <FittedText text={content.message} color={colors.text} maxFontSize={14 * scale} height={64 * scale} />
    </FlexWidget>
  );
}

function ContentLayout({ content, ...props }: LayoutProps<WidgetContent>): JSX.Element {
  switch (content.kind) {
    case 'nextPrayer':
      return <NextPrayerLayout content={content} {...props} />;
    case 'prayerTimes':
      return <PrayerTimesLayout content={content} {...props} />;
    case 'remembrance':
      return <RemembranceLayout content={content} {...props} />;
    case 'prompt':
      return <PromptLayout content={content} {...props} />;
  }
}

/**
 * Returns a tree for each color scheme; the launcher switches between their images by itself. The library calls
 * components as plain functions, so none may use a hook or return null or a fragment.
 */
export function renderAndroidWidget(
  content: WidgetContent,
  size: Size,
  isRightToLeft: boolean,
): Record<ColorScheme, JSX.Element> {
  const referenceSize = REFERENCE_SIZES[content.kind];
  const scale = Math.min(size.width / referenceSize.width, size.height / referenceSize.height, MAX_SCALE);

  const renderScheme = (colorScheme: ColorScheme): JSX.Element => {
    const colors = getWidgetColors(content, colorScheme);
    return (
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: content.url }}
        accessibilityLabel={content.accessibilityLabel}
        style={{
          width: 'match_parent',
          height: 'match_parent',
          justifyContent: 'center',
          padding: 12 * scale,
          borderRadius: CARD_RADIUS,
          backgroundGradient: {
            from: colors.backgroundTop,
            to: colors.backgroundBottom,
            orientation: 'TOP_BOTTOM',
          },
        }}
      >
        <ContentLayout content={content} colors={colors} scale={scale} isRightToLeft={isRightToLeft} />
      </FlexWidget>
    );
  };
  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
