import { readFileSync } from 'node:fs';

import type { Edition, EditionText, Script } from '../../src/types/edition';
import { resolvePackageFile } from '../files';
import { loadFontMetrics } from '../mushaf/font-metrics';

/** The package in @expo-google-fonts and the family with which the app draws each script. */
const FONTS_BY_SCRIPT: Record<Script, [packageName: string, family: string]> = {
  latin: ['readex-pro', 'ReadexPro'],
  cyrillic: ['onest', 'Onest'],
  arabic: ['amiri', 'Amiri'],
  persian: ['noto-sans-arabic', 'NotoSansArabic'],
  nastaliq: ['noto-nastaliq-urdu', 'NotoNastaliqUrdu'],
  bengali: ['noto-sans-bengali', 'NotoSansBengali'],
  devanagari: ['noto-sans-devanagari', 'NotoSansDevanagari'],
};

/** Rejects if the font of the edition's script lacks a glyph for a character of `editionText`. */
export async function assertFontCoverage({ id, language }: Edition, editionText: EditionText): Promise<void> {
  const [packageName, family] = FONTS_BY_SCRIPT[language.script];
  const fontPath = resolvePackageFile(
    `@expo-google-fonts/${packageName}`,
    `400Regular/${family}_400Regular.ttf`,
  );
  const font = await loadFontMetrics(readFileSync(fontPath), `${family}, the font of ${id},`);
  for (const character of new Set(editionText.join(''))) font.measureText(character);
}
