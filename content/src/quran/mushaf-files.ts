import type { MushafData } from '../types/mushaf';

/** The files of a mushaf edition are its data, and either one font or a font for each page. */
export const MUSHAF_DATA_FILE_NAME = 'pages.json';
export const TEXT_FONT_FILE_NAME = 'font.ttf';

export function getPageFontFileName(page: number): string {
  return `p${page}.ttf`;
}

export function getFontFileName({ hasPageFonts }: MushafData, page: number): string {
  return hasPageFonts ? getPageFontFileName(page) : TEXT_FONT_FILE_NAME;
}
