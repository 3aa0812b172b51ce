export const WIDTH = 1080;
export const CENTER_X = WIDTH / 2;

/** The dimensions of one background image, in pixels. */
export interface Canvas {
  height: number;
  /** The center of a moon or another ornament above the text. */
  ornamentY: number;
  /** The band around the app's TEXT_AREAS. It stays dark and free of dots, which would read as diacritics. */
  textTop: number;
  textBottom: number;
  horizonY: number;
  /** The bounds of an arch or a border. */
  frame: { inset: number; top: number; bottom: number };
  /** Multiplies the size of ornaments and the height of scenery. */
  scale: number;
}

/** A story crops its top and bottom, and a tall phone its sides. */
export const PORTRAIT_CANVAS: Canvas = {
  height: 2160,
  ornamentY: 440,
  textTop: 630,
  textBottom: 1580,
  horizonY: 1880,
  frame: { inset: 100, top: 300, bottom: 1840 },
  scale: 1,
};

export const SQUARE_CANVAS: Canvas = {
  height: 1080,
  ornamentY: 140,
  textTop: 260,
  textBottom: 820,
  horizonY: 985,
  frame: { inset: 76, top: 72, bottom: 1000 },
  scale: 0.56,
};
