import { normalizeSearchText } from '../text/normalize';
import type { Surah } from '../types/quran';
import { listSurahs } from './surahs';

const ARTICLE = /^(?:(?:[ae]l|a[dnrstz]|a[dst]h|the) |ال)/;

/** Other names in common use. */
const ALIASES: Record<number, string[]> = {
  1: ['الحمد', 'أم الكتاب'],
  3: ['Al Imran', 'عمران'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  36: ['ياسين'],
  40: ["Al-Mu'min", 'المؤمن'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  94: ['Al-Inshirah', 'الانشراح'],
  99: ['Az-Zilzal'],
  111: ['Al-Lahab', 'اللهب'],
};

/** Reduces the transliterations of one name to one key: "yaseen" and "ya sin" both give "iasin". */
export function toNameKey(normalizedName: string): string {
  return normalizedName
    .replaceAll(' ', '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');
}

function listNameKeys(normalizedName: string): string[] {
  return [normalizedName, normalizedName.replace(ARTICLE, '')].map(toNameKey).filter(Boolean);
}

interface SurahKeys {
  surah: Surah;
  nameKeys: string[];
  meaning: string;
}

let surahKeys: SurahKeys[] | undefined;

function listSurahKeys(): SurahKeys[] {
  surahKeys ??= listSurahs().map((surah) => ({
    surah,
    nameKeys: [surah.name.en, surah.name.ar, ...(ALIASES[surah.number] ?? [])]
      .map(normalizeSearchText)
      .flatMap(listNameKeys),
    meaning: normalizeSearchText(surah.meaning),
  }));
  return surahKeys;
}

/**
 * Returns the surahs named exactly `normalizedQuery`, then those whose name starts with it, then those with a
 * word that does in their English meaning.
 */
export function searchSurahs(normalizedQuery: string): Surah[] {
  if (normalizedQuery === '') return [];
  const queryKeys = listNameKeys(normalizedQuery);
  const candidates = listSurahKeys();
  const matches = [
    ...candidates.filter(({ nameKeys }) => nameKeys.some((key) => queryKeys.includes(key))),
    ...candidates.filter(({ nameKeys }) =>
      nameKeys.some((key) => queryKeys.some((queryKey) => key.startsWith(queryKey))),
    ),
    ...candidates.filter(({ meaning }) => ` ${meaning}`.includes(` ${normalizedQuery}`)),
  ];
  return [...new Set(matches)].map(({ surah }) => surah);
}
