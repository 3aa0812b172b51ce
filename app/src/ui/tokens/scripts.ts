import { FONT_FAMILIES } from './typography';

interface Typeface {
  fontFamily: string;
  direction: 'ltr' | 'rtl';
  /** Makes the script as legible as Latin text of the same variant. */
  sizeFactor: number;
  lineHeightEm: number;
}

export const SCRIPT_TYPEFACES = {
  latin: { fontFamily: FONT_FAMILIES.regular, direction: 'ltr', sizeFactor: 1, lineHeightEm: 1.5 },
  cyrillic: { fontFamily: 'Onest_400Regular', direction: 'ltr', sizeFactor: 1.03, lineHeightEm: 1.5 },
  arabic: { fontFamily: FONT_FAMILIES.amiri, direction: 'rtl', sizeFactor: 1.25, lineHeightEm: 1.9 },
  persian: { fontFamily: 'NotoSansArabic_400Regular', direction: 'rtl', sizeFactor: 1.07, lineHeightEm: 2.1 },
  nastaliq: {
    fontFamily: 'NotoNastaliqUrdu_400Regular',
    direction: 'rtl',
    sizeFactor: 1.15,
    lineHeightEm: 2.5,
  },
  bengali: {
    fontFamily: 'NotoSansBengali_400Regular',
    direction: 'ltr',
    sizeFactor: 1.07,
    lineHeightEm: 1.7,
  },
  devanagari: {
    fontFamily: 'NotoSansDevanagari_400Regular',
    direction: 'ltr',
    sizeFactor: 1.07,
    lineHeightEm: 1.7,
  },
} as const satisfies Record<string, Typeface>;

export type ScriptName = keyof typeof SCRIPT_TYPEFACES;

export interface TextLanguage {
  /** Selects the screen reader's voice. */
  code: string;
  script: ScriptName;
}

export interface InterfaceTypeface {
  fontFamilies: Record<keyof typeof FONT_FAMILIES, string>;
  /** Multiplies the line height of interface text. */
  lineHeightFactor: number;
}

function createNotoTypeface(name: string, lineHeightFactor: number): InterfaceTypeface {
  const [regular, semibold] = [`${name}_400Regular`, `${name}_600SemiBold`];
  return {
    fontFamilies: { ...FONT_FAMILIES, light: regular, regular, medium: semibold, semibold },
    lineHeightFactor,
  };
}

/** The scripts that Readex Pro lacks. Nastaliq is too tall for controls, which use Naskh letters. */
const INTERFACE_TYPEFACES: Partial<Record<ScriptName, InterfaceTypeface>> = {
  nastaliq: createNotoTypeface('NotoSansArabic', 1.12),
  bengali: createNotoTypeface('NotoSansBengali', 1.04),
};

export function getInterfaceTypeface(script: ScriptName): InterfaceTypeface {
  return INTERFACE_TYPEFACES[script] ?? { fontFamilies: FONT_FAMILIES, lineHeightFactor: 1 };
}
