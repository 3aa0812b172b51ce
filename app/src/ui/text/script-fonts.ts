import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { useFonts } from 'expo-font';
import { createContext, use, useEffect } from 'react';

import { SCRIPT_TYPEFACES, type ScriptName } from '../tokens/scripts';

/** The fonts that the app does not load at launch. */
const FONT_SOURCES: Partial<Record<ScriptName, number>> = {
  cyrillic: Onest_400Regular,
  persian: NotoSansArabic_400Regular,
  nastaliq: NotoNastaliqUrdu_400Regular,
  bengali: NotoSansBengali_400Regular,
  devanagari: NotoSansDevanagari_400Regular,
};

/** Receives the failure of a font. The design system cannot import the logger. */
export const FontLoggerContext = createContext<{ logError(message: string, cause: unknown): void } | null>(
  null,
);

/**
 * Loads the fonts of `scripts` on mount only, so give the component a `key` that changes with them. Returns false
 * while they load. After a failure it returns true, and the system's font for the script draws the text.
 */
export function useScriptFonts(scripts: ScriptName[]): boolean {
  const fontEntries = scripts.flatMap((script) => {
    const source = FONT_SOURCES[script];
    return source === undefined ? [] : [[SCRIPT_TYPEFACES[script].fontFamily, source] as const];
  });
  const [isLoaded, error] = useFonts(Object.fromEntries(fontEntries));
  const logger = use(FontLoggerContext);
  const scriptNames = scripts.join();
  useEffect(() => {
    if (error !== null) logger?.logError(`Loading the fonts of scripts=${scriptNames} failed`, error);
  }, [error, logger, scriptNames]);
  return isLoaded || error !== null;
}
