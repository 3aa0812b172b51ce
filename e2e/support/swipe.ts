import type { Page } from '@playwright/test';

const STEP_COUNT = 6;

interface Point {
  x: number;
  y: number;
}

export async function swipeBetween(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= STEP_COUNT; index++) {
    const fraction = index / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const swipeLeft = (page: Page) => swipeBetween(page, { x: 280, y: 420 }, { x: 120, y: 420 });

/** Moves two fingers from 100 to 150 points apart. */
export async function pinchOut(page: Page) {
  const session = await page.context().newCDPSession(page);
  const listPoints = (span: number) =>
    [-1, 1].map((side, id) => ({ id, x: 195 + (side * span) / 2, y: 420 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: listPoints(100) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: listPoints(150) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
