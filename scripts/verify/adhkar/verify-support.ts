import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { Dhikr } from '@remembrance/content/types/adhkar';

import { includesUnvowelledWords } from './arabic-words';
import { findNarrations, type AdhkarReference } from './reference';

/** The words of a hadith that support the occasion, count or virtue of entries whose text it lacks. */
export interface SupportingQuotation {
  collection: string;
  number: number;
  entryIds: string[];
  words: string;
}

/** Checks that each supporting hadith contains its quotation or, without one or a `wording`, `dhikr.text`. */
export function verifySupport(
  dhikr: Dhikr,
  reference: AdhkarReference,
  quotations: SupportingQuotation[],
): string[] {
  const failures: string[] = [];
  const unusedQuotations = new Set(quotations);
  for (const source of dhikr.kind === 'hadith' ? dhikr.sources.slice(1) : dhikr.sources) {
    if (source.collection === 'hisn-al-muslim') continue;
    const quotation = quotations.find(
      ({ collection, number }) => collection === source.collection && number === source.number,
    );
    if (quotation !== undefined) unusedQuotations.delete(quotation);
    else if (source.wording !== undefined) continue;
    const words = quotation?.words ?? (dhikr.kind === 'hadith' ? dhikr.text : null);
    const narrations = findNarrations(reference, source);
    if (words === null || !narrations.some(({ text }) => includesUnvowelledWords(text, words))) {
      failures.push(`${formatSource(source, 'en')}: contains neither the text nor a supporting quotation`);
    }
  }
  return [...failures, ...[...unusedQuotations].map(({ words }) => `unused supporting quotation (${words})`)];
}
