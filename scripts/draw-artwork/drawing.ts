/** One image file to render. */
export interface Drawing {
  /** Relative to app/assets. The extension is .png or .webp. */
  path: string;
  width: number;
  height: number;
  /** The content of the SVG element. */
  markup: string;
}
