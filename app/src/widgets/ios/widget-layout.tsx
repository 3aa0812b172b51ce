import {
  AccessoryWidgetBackground,
  HStack,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
  rotationEffect,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type {
  NextPrayerContent,
  PrayerTimesContent,
  RemembranceContent,
  WidgetContent,
} from '../../domain/widgets/widget-snapshot';
import type { ColorScheme } from '../../ui/tokens/colors';
import type { WidgetColors } from '../../ui/tokens/widget-colors';

export interface IosWidgetProps {
  content: WidgetContent;
  colorsByScheme: Record<ColorScheme, WidgetColors>;
  /** True when the app's layout direction is the opposite of the system's, which SwiftUI follows. */
  reversesRows: boolean;
  /** The locale that selects the digits of the countdown. */
  timerLocale: string;
}

/**
 * The layout of every iOS widget. Babel replaces this function with its source text, which the widget extension
 * evaluates. It can reference only its parameters, JavaScript built-ins and the unaliased exports of @expo/ui,
 * so its helpers are nested, and it avoids syntax that needs a Babel helper, such as an array spread.
 */
export function renderIosWidget(props: IosWidgetProps, context: WidgetEnvironment): JSX.Element {
  'widget';
  const { content } = props;
  const isLockScreen = context.widgetFamily?.startsWith('accessory');
  // On a tinted home screen and on the lock screen, iOS removes the background and recolors the content.
  const isTinted = context.widgetRenderingMode !== 'fullColor';
  const colors = props.colorsByScheme[isTinted || context.colorScheme === 'dark' ? 'dark' : 'light'];

  const orderRow = (cells: JSX.Element[]): JSX.Element[] => (props.reversesRows ? cells.reverse() : cells);

  const renderLine = (
    text: string,
    size: number,
    color = colors.text,
    weight: 'regular' | 'semibold' = 'regular',
  ): JSX.Element => (
    <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
  );

  function renderStarDivider(): JSX.Element {
    const line = <Rectangle modifiers={[frame({ width: 28, height: 1 }), opacity(0.5)]} />;
    const squareFrame = frame({ width: 7, height: 7 });
    return (
      <HStack spacing={7} modifiers={[foregroundStyle(colors.accent), padding({ vertical: 5 })]}>
        {line}
        <ZStack>
          <Rectangle modifiers={[squareFrame]} />
          <Rectangle modifiers={[squareFrame, rotationEffect(45)]} />
        </ZStack>
        {line}
      </HStack>
    );
  }

  function renderTimeCell({ label, time, isHighlighted }: PrayerTimesContent['times'][number]): JSX.Element {
    const modifiers = [padding({ vertical: 10, horizontal: 2 }), frame({ maxWidth: Infinity })];
    const highlightColor = isTinted ? '#FFFFFF33' : colors.accentContainer;
    if (isHighlighted)
      modifiers.push(background(highlightColor, shapes.roundedRectangle({ cornerRadius: 14 })));
    return (
      <VStack key={label} spacing={3} modifiers={modifiers}>
        {renderLine(label, 11, isHighlighted ? colors.accent : colors.textSecondary)}
        {renderLine(time, 15, isHighlighted ? colors.accent : colors.text, 'semibold')}
      </VStack>
    );
  }

  function renderPrayerTimes({ date, hijriDate, times, footer }: PrayerTimesContent): JSX.Element {
    const dateCells = [
      renderLine(date, 14, colors.text, 'semibold'),
      <Spacer key="spacer" />,
      renderLine(hijriDate, 12, colors.accent),
    ];
    return (
      <VStack spacing={0}>
        <HStack>{orderRow(dateCells)}</HStack>
        <Spacer minLength={2} />
        <HStack spacing={0}>{orderRow(times.map(renderTimeCell))}</HStack>
        <Spacer minLength={2} />
        {renderLine(footer, 12, colors.textSecondary)}
      </VStack>
    );
  }

  function renderNextPrayer({ title, time, targetTimestamp, footer }: NextPrayerContent): JSX.Element {
    const summary = renderLine(`${title} ${time}`, 15, colors.text, 'semibold');
    const renderTimer = (size: number): JSX.Element => (
      <Text
        timerInterval={{ lower: context.date ?? new Date(), upper: new Date(targetTimestamp) }}
        modifiers={[font({ size }), monospacedDigit(), environment('locale', props.timerLocale)]}
      />
    );
    if (context.widgetFamily === 'accessoryInline') return summary;
    if (context.widgetFamily === 'accessoryCircular') {
      return (
        <ZStack>
          <AccessoryWidgetBackground />
          <VStack spacing={0} modifiers={[padding({ all: 6 })]}>
            {renderLine(title, 11)}
            {renderLine(time, 14, colors.text, 'semibold')}
            {renderTimer(11)}
          </VStack>
        </ZStack>
      );
    }
    return (
      <VStack spacing={0}>
        {isLockScreen ? summary : renderLine(title, 15, colors.text, 'semibold')}
        {!isLockScreen && renderLine(time, 28)}
        {renderTimer(isLockScreen ? 24 : 14)}
        {!isLockScreen && renderStarDivider()}
        {!isLockScreen && renderLine(footer, 12)}
      </VStack>
    );
  }

  function renderRemembrance({ text, meaning, citation }: RemembranceContent): JSX.Element {
    return (
      <VStack spacing={5}>
        <Text modifiers={[font({ size: meaning === '' ? 23 : 19 })]}>{text}</Text>
        {meaning === '' ? (
          renderStarDivider()
        ) : (
          <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.textSecondary)]}>{meaning}</Text>
        )}
        {renderLine(citation, 11, colors.accent)}
      </VStack>
    );
  }

  function renderContent(): JSX.Element {
    if (content.kind === 'prayerTimes') return renderPrayerTimes(content);
    if (content.kind === 'nextPrayer') return renderNextPrayer(content);
    if (content.kind === 'remembrance') return renderRemembrance(content);
    return (
      <VStack spacing={6}>
        {!isLockScreen && renderStarDivider()}
        <Text modifiers={[font({ size: 14 })]}>{content.message}</Text>
      </VStack>
    );
  }

  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.backgroundTop, colors.backgroundBottom],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };
  // iOS 16 has neither content margins nor container backgrounds.
  const drawsContainer = !isLockScreen && context.widgetContentMargins === undefined;
  return (
    <VStack
      modifiers={[
        foregroundStyle(colors.text),
        multilineTextAlignment('center'),
        minimumScaleFactor(0.5),
        padding({ all: drawsContainer ? 14 : 0 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        drawsContainer
          ? background(gradient)
          : containerBackground(isLockScreen ? 'clear' : gradient, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
