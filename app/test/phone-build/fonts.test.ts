import { existsSync } from 'node:fs';

import { FONT_FAMILIES } from '../../src/ui/tokens/typography';
import { resolveAppPath } from './prebuild-output';

it.each(Object.values(FONT_FAMILIES))('embeds the font %s in the Android assets', (fontFamily) => {
  expect(existsSync(resolveAppPath(`android/app/src/main/assets/fonts/${fontFamily}.ttf`))).toBe(true);
});
