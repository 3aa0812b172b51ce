import type { Dhikr } from '@remembrance/content/types/adhkar';

import { includesUnvowelledWords } from './arabic-words';
import { findNarrations, includesDhikr, type AdhkarReference, type HisnEntry } from './reference';

const BRACKETED_ARABIC = /\[[\u0621-\u0652][^\]]*\]/g;

/** A chapter of Hisn al-Muslim, with either the entry for its occasion or the reason that it has none. */
export interface ChapterLink {
  chapter: string;
  entryId?: string;
  /** For a chapter that does not quote the entry whole: words that it shares with a hadith that the entry cites. */
  sharedWords?: string;
  reason?: string;
}

export interface Coverage {
  chapterCount: number;
  coveredChapterCount: number;
  failures: string[];
}

function isChapterCovered(
  { chapter, entryId, sharedWords }: ChapterLink,
  catalog: Dhikr[],
  reference: AdhkarReference,
): boolean {
  const dhikr = catalog.find(({ id }) => id === entryId);
  if (dhikr === undefined) return false;
  const hisnEntries = reference.hisnEntries.filter((entry) => entry.chapter === chapter);
  if (sharedWords === undefined) return hisnEntries.some((entry) => includesDhikr(entry, dhikr));
  const narrations = dhikr.sources.flatMap((source) => findNarrations(reference, source));
  return [hisnEntries, narrations].every((records) =>
    records.some(({ text }) => includesUnvowelledWords(text, sharedWords)),
  );
}

function verifyBrackets(catalog: Dhikr[], hisnEntries: HisnEntry[]): string[] {
  const listBracketedTexts = ({ text }: { text: string }): string[] => text.match(BRACKETED_ARABIC) ?? [];
  const catalogTexts = catalog.filter((dhikr) => dhikr.kind === 'hadith').flatMap(listBracketedTexts);
  return hisnEntries
    .flatMap(listBracketedTexts)
    .filter((words) => !catalogTexts.some((text) => includesUnvowelledWords(text, words)))
    .map((words) => `no entry has these words of Hisn al-Muslim in brackets: ${words}`);
}

/** Checks that `catalog` has every chapter of Hisn al-Muslim and every addition that it brackets. */
export function verifyCoverage(catalog: Dhikr[], reference: AdhkarReference, links: ChapterLink[]): Coverage {
  const chapters = new Set(reference.hisnEntries.map(({ chapter }) => chapter));
  const failures = verifyBrackets(catalog, reference.hisnEntries);
  let coveredChapterCount = 0;
  for (const chapter of chapters) {
    const link = links.find((candidate) => candidate.chapter === chapter);
    if (link !== undefined && isChapterCovered(link, catalog, reference)) coveredChapterCount++;
    else if (link?.reason === undefined)
      failures.push(`chapter has no matching entry and no reason: ${chapter}`);
  }
  return { chapterCount: chapters.size, coveredChapterCount, failures };
}
