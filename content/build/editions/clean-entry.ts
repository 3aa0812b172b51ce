type Replacement = [pattern: RegExp, replacement: string];

/** "3 - 4 - " or "12-13. " before a commentary on several verses. The app shows the range itself. */
const VERSE_RANGE_PREFIX: Replacement = [/^\d+ ?- ?\d+ ?[-.] ?/, ''];

/** The markup of each source that the app does not show. */
const MARKUP_BY_EDITION_ID: Record<string, Replacement[]> = {
  // Footnote markers. The source has no footnotes.
  'id-kemenag': [
    [/\d+\)(?=\p{L})/gu, ' '],
    [/ ?\d+\)/g, ''],
  ],
  'id-ringkas': [VERSE_RANGE_PREFIX],
  // Underscores enclose emphasized words.
  'ar-mukhtasar': [VERSE_RANGE_PREFIX, [/_/g, '']],
  // A verse range that has lost its numbers: "() -. ".
  'en-mukhtasar': [[/^\(\)[ &.-]+/, '']],
};

export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function removeMarkup(editionId: string, entry: string): string {
  return applyReplacements(entry, MARKUP_BY_EDITION_ID[editionId] ?? []);
}

/** Replaces presentation forms, Arabic heh and yeh, and the high hamza with the code points that Urdu fonts draw. */
export function normalizeUrdu(entry: string): string {
  return entry
    .replace(/[\ufb50-\ufbff\ufe70-\ufefc]/g, (presentationForm) => presentationForm.normalize('NFKC'))
    .replaceAll('\u0647', '\u06c1')
    .replaceAll('\u064a', '\u06cc')
    .replaceAll('\u0674', '\u0654');
}
