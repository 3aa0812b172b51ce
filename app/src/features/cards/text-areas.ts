/** The size of the portrait artwork, in pixels. */
export const PORTRAIT_SIZE = { width: 1080, height: 2160 };

/** The central area that every built-in background keeps dark and free of ornament, in its pixels. */
export const TEXT_AREAS = {
  portrait: { width: 780, height: 900 },
  square: { width: 800, height: 560 },
};
