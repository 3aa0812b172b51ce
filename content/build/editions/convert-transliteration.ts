import { resolveApostrophes } from '../consonants';
import { readStandardTexts } from '../quran/sources';
import { applyReplacements } from './clean-entry';

/** From the Indonesian ministry's scheme to the app's, in the order of application. */
const REPLACEMENTS: [RegExp, string][] = [
  // The ending that is silent at a pause. The source omits the comma after a few pauses.
  [/\(\p{L}+\)(?= \p{L})/gu, ','],
  [/\(\p{L}+\)/gu, ''],
  [/ - |,(?=\S)/g, ', '],
  [/- | -/g, '-'],
  // A short pause without a breath.
  [/…/g, ', '],
  // A hyphen splits two letters that would read as a digraph.
  [/(sy|[tdsgṡż])h/g, '$1-h'],
  [/([Ss])y/g, '$1h'],
  // The source splits "ny" and "sy", which are digraphs only in Indonesian.
  [/(n|sh?)-y/g, '$1y'],
  [/([Gg])/g, '$1h'],
  [/ṡ/g, 'th'],
  [/Ṡ/g, 'Th'],
  [/ż/g, 'dh'],
  [/Ż/g, 'Dh'],
  [/([Aa])i/g, '$1y'],
  [/([Aa])u/g, '$1w'],
];

/** Throws if the consonants of an entry differ from those of its verse. */
export function convertTransliteration(entries: string[]): string[] {
  const standardTexts = readStandardTexts();
  return entries.map((entry, verseIndex) => {
    if (entry === '') return entry;
    const text = resolveApostrophes(
      String(standardTexts[verseIndex]),
      applyReplacements(entry, REPLACEMENTS),
    );
    // The scheme writes no hamza at the start of a word.
    return text.replace(/(^|[ -])’/g, '$1');
  });
}
