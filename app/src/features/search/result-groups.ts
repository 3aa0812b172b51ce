import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import type { SearchTarget } from '../../state/search/recent-results';
import type { SearchResult } from '../../state/search/search';
import { listVerseItems, type VerseItem } from '../../state/search/verse-items';

const GROUP_NAMES = ['screens', 'categories', 'adhkar', 'surahs', 'verses'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export type ResultEntry =
  | { kind: 'row'; target: SearchTarget; subtitle?: string }
  | { kind: 'dhikr'; dhikr: ResolvedDhikr }
  | VerseItem;

export interface ResultGroup {
  name: GroupName;
  entries: ResultEntry[];
}

/** Returns the groups that have a result. The surah or passage that the query names comes first. */
export function listResultGroups({ screens = [], categories, adhkar, quran }: SearchResult): ResultGroup[] {
  const { surahs = [], passage = [], isDirectMatch = false } = quran ?? {};
  const entries: Record<GroupName, ResultEntry[]> = {
    screens: screens.map(({ name, term }) => ({
      kind: 'row',
      target: { kind: 'screen', name },
      subtitle: term,
    })),
    categories: categories.map((id) => ({ kind: 'row', target: { kind: 'category', id } })),
    adhkar: adhkar.map((dhikr) => ({ kind: 'dhikr', dhikr })),
    surahs: surahs.map(({ number }) => ({ kind: 'row', target: { kind: 'surah', surah: number } })),
    verses: quran ? listVerseItems(quran) : [],
  };
  const leadingNames: GroupName[] = isDirectMatch ? [passage.length > 0 ? 'verses' : 'surahs'] : [];
  return [...new Set([...leadingNames, ...GROUP_NAMES])]
    .map((name) => ({ name, entries: entries[name] }))
    .filter((group) => group.entries.length > 0);
}
