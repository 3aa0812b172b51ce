export interface FontMetrics {
  /** Returns the advance of `text` in em. Throws if the font lacks a glyph for it. */
  measureText(text: string): number;
}

/** Shapes with HarfBuzz, as Android does. `fontData` is a TrueType file, and `fontName` names it in errors. */
export async function loadFontMetrics(fontData: Uint8Array, fontName: string): Promise<FontMetrics> {
  const harfBuzz = await import('harfbuzzjs');
  const face = new harfBuzz.Face(new harfBuzz.Blob(fontData));
  const font = new harfBuzz.Font(face);
  const buffer = new harfBuzz.Buffer();
  const widthsEm = new Map<string, number>();

  const shapeText = (text: string): number => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfBuzz.shape(font, buffer);
    // After shaping, `codepoint` is the glyph ID, and 0 is .notdef.
    if (buffer.getGlyphInfos().some(({ codepoint }) => codepoint === 0)) {
      throw new Error(`${fontName} lacks a glyph for "${text}"`);
    }
    return buffer.getGlyphPositions().reduce((sum, { xAdvance }) => sum + xAdvance, 0) / face.upem;
  };

  return {
    measureText(text) {
      const widthEm = widthsEm.get(text) ?? shapeText(text);
      widthsEm.set(text, widthEm);
      return widthEm;
    },
  };
}
