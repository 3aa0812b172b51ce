import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { NextPrayerContent } from '../../domain/widgets/widget-snapshot';
import type { IosWidgetProps } from './widget-layout';

export interface IosCountdownProps extends IosWidgetProps {
  content: NextPrayerContent;
  startTimestamp: number;
}

/** The layout of the Live Activity. The widget extension evaluates it under the limits of `renderIosWidget`. */
export function renderIosCountdown(
  props: IosCountdownProps,
  context: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { content, reversesRows } = props;
  const colors = props.colorsByScheme.light;

  const renderLine = (text: string, size: number, color = colors.text): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: 'medium' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  /** A timer takes all the width that it is offered. Once it has ended, the time itself replaces it. */
  function renderTimer(size: number, maxWidth: number): JSX.Element {
    if (context.isStale) return renderLine(content.time, size, colors.accent);
    return (
      <Text
        timerInterval={{ lower: new Date(props.startTimestamp), upper: new Date(content.targetTimestamp) }}
        modifiers={[
          font({ size }),
          foregroundStyle(colors.accent),
          monospacedDigit(),
          multilineTextAlignment(reversesRows ? 'leading' : 'trailing'),
          minimumScaleFactor(0.6),
          environment('locale', props.timerLocale),
          frame({ maxWidth }),
        ]}
      />
    );
  }

  const cells = [
    <VStack key="texts" spacing={3} alignment={reversesRows ? 'trailing' : 'leading'}>
      {renderLine(context.isStale ? content.title : `${content.title} ${content.time}`, 17)}
      {renderLine(content.footer, 13, colors.textSecondary)}
    </VStack>,
    <Spacer key="spacer" />,
    renderTimer(34, 150),
  ];
  const row = <HStack>{reversesRows ? cells.reverse() : cells}</HStack>;
  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.backgroundTop)]}>{row}</VStack>
    ),
    compactLeading: renderLine(content.title, 14),
    compactTrailing: renderTimer(14, 58),
    minimal: <Image systemName="moon.stars.fill" color={colors.accent} />,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{row}</VStack>,
  };
}
