import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { NextPrayerContent } from '../../domain/widgets/widget-snapshot';
import { StarDivider, TextLine, type LayoutProps } from './widget-parts';

/** Shows a date where iOS shows a countdown, because the image stays for 30 minutes or longer. */
export function NextPrayerLayout({ content, colors, scale }: LayoutProps<NextPrayerContent>): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', alignItems: 'center' }}>
      <TextLine text={content.title} color={colors.text} maxFontSize={15 * scale} font="medium" />
      <TextLine text={content.time} color={colors.text} maxFontSize={28 * scale} />
      <TextLine text={content.date} color={colors.text} maxFontSize={12 * scale} />
      <StarDivider color={colors.accent} scale={scale} />
      <TextLine text={content.footer} color={colors.text} maxFontSize={12 * scale} />
    </FlexWidget>
  );
}
