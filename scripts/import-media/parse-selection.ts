import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';

/** Parses "all", or numbers and ranges such as "1,36,78-114", into ascending surah numbers. */
export function parseSurahs(text: string): number[] {
  const parts = text === 'all' ? [`1-${SURAH_COUNT}`] : text.split(',');
  const surahs = parts.flatMap((part) => {
    const [, firstText, lastText = firstText] = /^\s*(\d+)\s*(?:-\s*(\d+)\s*)?$/.exec(part) ?? [];
    const first = Number(firstText);
    const last = Number(lastText);
    if (!(first >= 1 && first <= last && last <= SURAH_COUNT))
      throw new RangeError(`--surahs takes numbers and ranges from 1 to ${SURAH_COUNT}, received "${part}"`);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
  return [...new Set(surahs)].sort((first, second) => first - second);
}

/** Returns the entries that `text` names: "all", "none", or comma-separated ids. */
export function selectEntries<Entry extends { id: string }>(
  entries: Entry[],
  text: string,
  optionName: string,
): Entry[] {
  if (text === 'all') return entries;
  if (text === 'none') return [];
  const ids = text.split(',').map((id) => id.trim().toLowerCase());
  const knownIds = entries.map(({ id }) => id);
  const unknownId = ids.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined)
    throw new RangeError(
      `${optionName} takes all, none or any of ${knownIds.join(', ')}; received "${unknownId}"`,
    );
  return entries.filter(({ id }) => ids.includes(id));
}
