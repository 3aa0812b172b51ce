import { createLiveActivity, createWidget } from 'expo-widgets';

import { INITIAL_PROMPT, WIDGET_NAMES, type WidgetContent } from '../../domain/widgets/widget-snapshot';
import { getWidgetColors } from '../../ui/tokens/widget-colors';
import { renderIosCountdown } from './countdown-layout';
import { renderIosWidget, type IosWidgetProps } from './widget-layout';

export interface IosLayoutOptions {
  reversesRows: boolean;
  timerLocale: string;
}

export function createIosWidgetProps(
  content: WidgetContent,
  { reversesRows, timerLocale }: IosLayoutOptions,
): IosWidgetProps {
  return {
    content,
    colorsByScheme: { light: getWidgetColors(content, 'light'), dark: getWidgetColors(content, 'dark') },
    reversesRows,
    timerLocale,
  };
}

/** The props of WidgetKit's placeholder and of a widget without a timeline. Without them, the layout throws. */
const INITIAL_PROPS = createIosWidgetProps(INITIAL_PROMPT, {
  reversesRows: false,
  timerLocale: 'en_US',
});

export const IOS_WIDGETS = WIDGET_NAMES.map((name) => ({
  name,
  widget: createWidget(name, renderIosWidget, INITIAL_PROPS),
}));

export const IOS_COUNTDOWN = createLiveActivity('PrayerCountdown', renderIosCountdown);
