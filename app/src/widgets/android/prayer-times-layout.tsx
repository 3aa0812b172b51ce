import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { PrayerTimesContent } from '../../domain/widgets/widget-snapshot';
import { TextLine, type LayoutProps } from './widget-parts';

/** The library draws its views outside any window, where a row always runs from left to right. */
function Row({ cells, isRightToLeft }: { cells: JSX.Element[]; isRightToLeft: boolean }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      {isRightToLeft ? [...cells].reverse() : cells}
    </FlexWidget>
  );
}

export function PrayerTimesLayout({
  content,
  colors,
  scale,
  isRightToLeft,
}: LayoutProps<PrayerTimesContent>): JSX.Element {
  const dateCells = [
    <FlexWidget key="date" style={{ width: 0, flex: 6 }}>
      <TextLine
        text={content.date}
        color={colors.text}
        maxFontSize={14 * scale}
        font="medium"
        align={isRightToLeft ? 'right' : 'left'}
      />
    </FlexWidget>,
    <FlexWidget key="hijriDate" style={{ width: 0, flex: 5 }}>
      <TextLine
        text={content.hijriDate}
        color={colors.accent}
        maxFontSize={12 * scale}
        align={isRightToLeft ? 'left' : 'right'}
      />
    </FlexWidget>,
  ];
  const timeCells = content.times.map(({ label, time, isHighlighted }) => (
    <FlexWidget
      key={label}
      style={{
        width: 0,
        flex: 1,
        paddingHorizontal: 2,
        paddingVertical: 7 * scale,
        borderRadius: 14 * scale,
        backgroundColor: isHighlighted ? colors.accentContainer : '#00000000',
      }}
    >
      <TextLine
        text={label}
        color={isHighlighted ? colors.accent : colors.textSecondary}
        maxFontSize={11 * scale}
      />
      <TextLine
        text={time}
        color={isHighlighted ? colors.accent : colors.text}
        maxFontSize={15 * scale}
        font="medium"
      />
    </FlexWidget>
  ));
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'space-between' }}>
      <Row cells={dateCells} isRightToLeft={isRightToLeft} />
      <Row cells={timeCells} isRightToLeft={isRightToLeft} />
      <TextLine text={content.footer} color={colors.textSecondary} maxFontSize={12 * scale} />
    </FlexWidget>
  );
}
