import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { Announcement } from '../feedback/announcement';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { FONT_FAMILIES, MIN_FONT_SIZE, TEXT_SCALE_LIMITS, TEXT_VARIANTS } from '../tokens/typography';
import { addDirectionMark } from './direction-mark';
import { useWordFit } from './use-word-fit';

export interface TextProps extends Omit<NativeTextProps, 'onLayout'> {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: 'light' | 'regular' | 'medium' | 'semibold';
  color?: ColorName;
  /** Relative to `direction`. */
  align?: 'start' | 'center' | 'end';
  /** The direction of the text's own language. The default is the layout's. */
  direction?: 'ltr' | 'rtl';
  /** Multiplies the variant's size. */
  scale?: number;
  /** How far the text follows the user's text scale. The default is "full". */
  scaling?: keyof typeof TEXT_SCALE_LIMITS;
}

export interface TextMetrics {
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  lineHeight: number;
  maxScale: number;
}

type TextStyleOptions = Pick<TextProps, 'weight' | 'color' | 'align' | 'direction' | 'scale' | 'scaling'>;

export function useTextStyle(
  metrics: TextMetrics,
  { weight, color = 'text', align = 'start', direction, scale = 1, scaling = 'full' }: TextStyleOptions,
): TextStyle {
  const { colors, textScale, isRightToLeft, fontFamilies } = useTheme();
  const requestedFactor = scale * Math.min(textScale, TEXT_SCALE_LIMITS[scaling], metrics.maxScale);
  const sizeFactor =
    scaling === 'none' ? requestedFactor : Math.max(requestedFactor, MIN_FONT_SIZE / metrics.fontSize);
  return {
    color: colors[color],
    fontFamily: fontFamilies[weight ?? metrics.font],
    fontSize: metrics.fontSize * sizeFactor,
    lineHeight: Math.round(metrics.lineHeight * sizeFactor),
    // The default alignment is the start of the text node's layout direction, which `direction` sets.
    textAlign: align === 'start' ? undefined : align,
    direction,
    writingDirection: direction ?? (isRightToLeft ? 'rtl' : 'ltr'),
  };
}

/** The dots of a final ya lie below the line box, where a text view clips. This enlarges the view only. */
function createDescenderStyle({ fontSize = 0 }: TextStyle): TextStyle {
  const overhang = Math.ceil(fontSize * 0.2);
  return { paddingBottom: overhang, marginBottom: -overhang };
}

const SALAWAT_LIGATURE = '\ufdfa';

/** Sets SALAWAT_LIGATURE in Amiri, because the interface font has no glyph for it. */
function applyLigatureFont(text: string): ReactNode {
  if (!text.includes(SALAWAT_LIGATURE)) return text;
  return text.split(SALAWAT_LIGATURE).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <NativeText style={{ fontFamily: FONT_FAMILIES.amiri }}>{SALAWAT_LIGATURE}</NativeText>}
      {segment}
    </Fragment>
  ));
}

/** Interface text. It applies the system text scale itself, so that the in-app scale shares its limit. */
export function Text({
  variant = 'body',
  weight,
  color,
  align,
  direction,
  scale = 1,
  scaling,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const metrics = TEXT_VARIANTS[variant];
  const lineHeight = metrics.lineHeight * useTheme().lineHeightFactor;
  const textStyle = useTextStyle(
    { ...metrics, lineHeight },
    {
      weight,
      color,
      align,
      direction,
      scale,
      scaling,
    },
  );
  const { fittedStyle, onLayout } = useWordFit(children, textStyle, metrics.fontSize * scale);
  const textDirection = textStyle.writingDirection === 'rtl' ? 'rtl' : 'ltr';
  const descenderStyle = textDirection === 'rtl' && createDescenderStyle(fittedStyle);
  const isAlert = props.role === 'alert';
  const isAnnounced = isAlert || props['aria-live'] === 'polite';
  return (
    <>
      <NativeText
        allowFontScaling={false}
        onLayout={onLayout}
        style={[fittedStyle, descenderStyle, style]}
        {...props}
      >
        {typeof children === 'string'
          ? applyLigatureFont(addDirectionMark(children, textDirection))
          : children}
      </NativeText>
      {isAnnounced && typeof children === 'string' && <Announcement message={children} isAlert={isAlert} />}
    </>
  );
}
