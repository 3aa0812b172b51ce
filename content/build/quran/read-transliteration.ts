import { readSourceJson, SOURCES } from './sources';

/** Each misprint is replaced by the same Arabic word as this edition spells it in another verse. */
const ERRATA = [
  { verseKey: '46:32', misprint: 'awliyaa', sourceVerseKey: '5:51', sourceWordIndex: 10 },
  { verseKey: '114:6', misprint: 'wa alnnasm', sourceVerseKey: '32:13', sourceWordIndex: 14 },
];

/** Removes the source's markup, and writes ayn as an apostrophe where the source has "AA". */
function toPlainText(text: string): string {
  return text.replace(/<\/?\w+>/g, '').replace(/AA(?!A)/g, "'");
}

/** `verseKeys` has "<surah>:<ayah>" at each verse index. */
export function readTransliteration(verseKeys: string[]): string[] {
  const texts = readSourceJson(SOURCES.transliteration).map(toPlainText);
  const getText = (verseKey: string): string => String(texts[verseKeys.indexOf(verseKey)]);
  for (const { verseKey, misprint, sourceVerseKey, sourceWordIndex } of ERRATA) {
    const text = getText(verseKey);
    if (!text.includes(misprint)) throw new Error(`Expected the misprint "${misprint}" in ${verseKey}`);
    const correction = String(getText(sourceVerseKey).split(' ')[sourceWordIndex]);
    texts[verseKeys.indexOf(verseKey)] = text.replace(misprint, correction);
  }
  return texts;
}
