import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../tokens/layout';

const MIN_TWO_COLUMN_WIDTH = 640;
const SKY_COLUMN_FRACTION = 0.45;

/** Centers a view at no more than MAX_CONTENT_WIDTH. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** The width of a screen's or a sheet's content, margins included. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}

/** In a wide window, the sky of a SkyScreen is a column beside its body. */
export function useSkyLayout(): { isColumn: boolean; width: number } {
  const { width } = useWindowDimensions();
  const isColumn = width >= MIN_TWO_COLUMN_WIDTH;
  return { isColumn, width: isColumn ? Math.round(width * SKY_COLUMN_FRACTION) : width };
}
