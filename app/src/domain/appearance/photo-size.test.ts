import { calculateDownscaledSize } from './photo-size';

const SCREEN = { width: 1170, height: 2532 };

it.each([
  ['fits a landscape photo to the height', { width: 4032, height: 3024 }, { width: 3376, height: 2532 }],
  ['fits a very tall photo to the width', { width: 1500, height: 4000 }, { width: 1170, height: 3120 }],
  ['does not enlarge a small photo', { width: 640, height: 480 }, { width: 640, height: 480 }],
])('%s', (_name, photo, expectedSize) => {
  expect(calculateDownscaledSize(photo, SCREEN)).toEqual(expectedSize);
});
