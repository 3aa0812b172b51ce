import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';
import { SCRIPT_TYPEFACES, type TextLanguage } from '../tokens/scripts';
import { TEXT_VARIANTS } from '../tokens/typography';
import { createOverhangStyle } from './arabic-text';
import { useScriptFonts } from './script-fonts';
import { useTextStyle, type TextMetrics, type TextProps } from './text';
import { useWordFit } from './use-word-fit';

export interface ScriptTextProps extends Omit<TextProps, 'weight' | 'direction'> {
  /** The default is the interface language. */
  language?: TextLanguage;
  /** The words of `children` that contain nested text elements, so that the widest one can be fitted. */
  plainText?: string;
}

/** Returns the metrics of a text `variant` in `script`, for `useTextStyle`. */
export function getScriptMetrics(
  script: TextLanguage['script'],
  variant: TextProps['variant'] = 'body',
): TextMetrics {
  const { sizeFactor, lineHeightEm } = SCRIPT_TYPEFACES[script];
  const fontSize = TEXT_VARIANTS[variant].fontSize * sizeFactor;
  return { ...TEXT_VARIANTS[variant], fontSize, lineHeight: fontSize * lineHeightEm };
}

function TypesetText({
  language: { code, script },
  variant,
  color,
  align,
  scale = 1,
  scaling,
  style,
  plainText,
  ...props
}: ScriptTextProps & { language: TextLanguage }): ReactNode {
  const { fontFamily, direction } = SCRIPT_TYPEFACES[script];
  const isFontReady = useScriptFonts([script]);
  const metrics = getScriptMetrics(script, variant);
  const textStyle = useTextStyle(metrics, { color, align, direction, scale, scaling });
  const normalFontSize = metrics.fontSize * (scaling === 'none' ? scale : Math.min(scale, 1));
  const { fittedStyle, onLayout } = useWordFit(plainText ?? props.children, textStyle, normalFontSize);
  // A phone does not measure a text again when its font arrives, so the family is set only then.
  const fontStyle = isFontReady ? { fontFamily } : { opacity: 0 };
  const overhangStyle =
    direction === 'rtl' && props.numberOfLines === undefined && createOverhangStyle(textStyle);
  return (
    <NativeText
      allowFontScaling={false}
      accessibilityLanguage={code}
      onLayout={onLayout}
      style={[fittedStyle, fontStyle, overhangStyle, style]}
      {...props}
    />
  );
}

/** Text in any language, with the font, direction and line height of its script. The font loads on first use. */
export function ScriptText(props: ScriptTextProps): ReactNode {
  const theme = useTheme();
  const language = props.language ?? theme.language;
  return <TypesetText key={language.script} {...props} language={language} />;
}
