export type Curve = (position: number) => number;

/** Returns the polynomial through five `values` at the positions 0 to 4, by Newton's forward differences. */
export function fitQuartic(values: number[]): Curve {
  const [y0 = NaN, y1 = NaN, y2 = NaN, y3 = NaN, y4 = NaN] = values;
  const c1 = y1 - y0;
  const c2 = (y2 - 2 * y1 + y0) / 2;
  const c3 = (y3 - 3 * y2 + 3 * y1 - y0) / 6;
  const c4 = (y4 - 4 * y3 + 6 * y2 - 4 * y1 + y0) / 24;
  return (x) => y0 + x * (c1 + (x - 1) * (c2 + (x - 2) * (c3 + (x - 3) * c4)));
}
