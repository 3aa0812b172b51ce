import { formatVerseOrnament } from './verse-ornament';

it.each([
  [1, '\ufc00'],
  [12, '\ufc0b'],
  [286, '\ufd1d'],
])('writes verse %d as one character, which no text shaper can reorder', (ayah, expectedCharacter) => {
  expect(formatVerseOrnament(ayah)).toBe(expectedCharacter);
});
