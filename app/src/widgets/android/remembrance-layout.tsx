import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { RemembranceContent } from '../../domain/widgets/widget-snapshot';
import { FittedText, StarDivider, TextLine, type LayoutProps } from './widget-parts';

export function RemembranceLayout({ content, colors, scale }: LayoutProps<RemembranceContent>): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', alignItems: 'center' }}>
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        <FittedText text={content.text} color={colors.text} maxFontSize={26 * scale} font="amiri" />
      </FlexWidget>
      {content.meaning === '' ? (
        <StarDivider color={colors.accent} scale={scale} />
      ) : (
        <FittedText
          text={content.meaning}
          color={colors.textSecondary}
          maxFontSize={12 * scale}
          height={36 * scale}
        />
      )}
      <TextLine text={content.citation} color={colors.accent} maxFontSize={11 * scale} />
    </FlexWidget>
  );
}
