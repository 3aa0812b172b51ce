import type { ReactNode, Ref } from 'react';
import { PixelRatio, View, type ViewInstance } from 'react-native';

import type { BackgroundId } from '../../domain/appearance/appearance';
import { IMAGE_SIZES, type ImageFormat } from '../../domain/cards/card-settings';
import type { CardDescription } from '../../state/cards/describe-card';
import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, CARD_RADIUS } from '../../ui/tokens/layout';
import { CardBackground } from './card-background';
import { ArtworkCardText } from './card-text';
import { FittedBox } from './fitted-box';
import { TEXT_AREAS } from './text-areas';

/** A text of more than `maxLength` characters would be tiny in the text area, so it gets a larger panel. */
const LAYOUTS = {
  square: { variant: 'square', maxLength: 480, pixelsPerPoint: 2.7, panel: { width: 992, height: 992 } },
  story: { variant: 'portrait', maxLength: 1100, pixelsPerPoint: 3, panel: { width: 980, height: 1640 } },
} as const;

const PANEL_PADDING_PIXELS = 48;

interface CardImageProps {
  /** Receives the view to capture. */
  ref: Ref<ViewInstance>;
  description: CardDescription;
  showsMeaning: boolean;
  format: ImageFormat;
  backgroundId: BackgroundId;
  feedImageUrl?: string;
  previewHeight: number;
  /** Gives every image of a series the panel, whatever its length. */
  isInSeries: boolean;
}

/**
 * The image that is shared. A capture cannot be resized without cropping or blur, so the view has the image's
 * exact size in pixels, and only its parent is scaled to `previewHeight`.
 */
export function CardImage({
  ref,
  description,
  showsMeaning,
  format,
  backgroundId,
  feedImageUrl,
  previewHeight,
  isInSeries,
}: CardImageProps): ReactNode {
  const styles = useStyles();
  const toPoints = (pixels: number): number => pixels / PixelRatio.get();
  const { variant, maxLength, pixelsPerPoint, panel } = LAYOUTS[format];
  const width = toPoints(IMAGE_SIZES[format].width);
  const height = toPoints(IMAGE_SIZES[format].height);
  const background = BACKGROUND_IMAGES[backgroundId];
  const previewScale = previewHeight / height;

  const meaningLength = showsMeaning ? (description.meaning?.length ?? 0) : 0;
  const hasPanel = isInSeries || description.text.length + meaningLength > maxLength;
  const area = hasPanel ? panel : TEXT_AREAS[variant];
  const padding = hasPanel ? toPoints(PANEL_PADDING_PIXELS) : 0;

  return (
    <View style={[styles.preview, styles.centered, { width: width * previewScale, height: previewHeight }]}>
      <View style={{ width, height, transform: [{ scale: previewScale }] }}>
        <View ref={ref} testID="card-image" collapsable={false} style={[styles.centered, { width, height }]}>
          <CardBackground artwork={background[variant]} feedImageUrl={feedImageUrl} />
          <View
            accessible
            style={hasPanel && [styles.panel, { padding, backgroundColor: background.baseColor }]}
          >
            <FittedBox
              key={`${format}/${meaningLength}/${description.citation}`}
              width={toPoints(area.width) - 2 * padding}
              height={toPoints(area.height) - 2 * padding}
              maxScale={toPoints(pixelsPerPoint)}
            >
              {(scale) => (
                <ArtworkCardText description={description} showsMeaning={showsMeaning} scale={scale} />
              )}
            </FittedBox>
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  preview: { alignSelf: 'center', borderRadius: CARD_RADIUS, overflow: 'hidden' },
  panel: { borderRadius: 12, borderWidth: BORDER_WIDTH, borderColor: colors.onArtworkAccent },
}));
