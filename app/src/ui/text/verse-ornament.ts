const FIRST_ORNAMENT_CODE_POINT = 0xfc00;

/**
 * Returns the one character that the Quran font draws as the ornament of verse `ayah`. The font also forms
 * ornaments from digits, but the text shaper of older Android versions reverses those, so 12 is drawn as 21.
 */
export function formatVerseOrnament(ayah: number): string {
  return String.fromCodePoint(FIRST_ORNAMENT_CODE_POINT + ayah - 1);
}
