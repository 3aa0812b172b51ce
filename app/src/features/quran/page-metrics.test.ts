import { listPageLines } from '@remembrance/content/quran/mushaf-pages';

import { calculateLineMetrics } from './page-metrics';

const LINES = listPageLines(563);
const WIDTH = 296;

it('uses the whole width when the height allows it', () => {
  expect(calculateLineMetrics(LINES, WIDTH, 500).lineWidth).toBeCloseTo(WIDTH);
});

it('fits all 15 lines above the player on a 568-point screen', () => {
  expect(calculateLineMetrics(LINES, WIDTH, 360).lineHeight * 15).toBeCloseTo(360);
});

it('keeps the text at 12 points when the height is too small for the page', () => {
  expect(calculateLineMetrics(LINES, WIDTH, 100).fontSize).toBe(12);
});
