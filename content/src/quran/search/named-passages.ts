import { findExactValues } from '../../search/dictionary';
import type { Surah, VerseReference } from '../../types/quran';
import { listReferences } from './list-references';
import { createNameIndex, findForEachKey, findSimilarNames, type NameIndex } from './name-index';

type NamedPassage = [names: string, surah: number, firstAyah: number, lastAyah?: number];

/** Names that identify a passage alone. */
const PROPER_NAMES: NamedPassage[] = [
  ['al-Kursi, Ayatulkursi, Ayetelkürsi, الكرسي, কুরসি', 2, 255],
  ['Amanar Rasul, Amenerrasulü', 2, 285, 286],
  ['al-Mubahalah, المباهلة', 3, 61],
  ['Dua Yunus, Doa Nabi Yunus, دعاء يونس, دعاء ذي النون, দোয়া ইউনুস', 21, 87],
  ['Hüvallahüllezi', 59, 22, 24],
  ['Laylatul Qadr, Laylat al-Qadr, Shab-e-Qadr, Night of Power', 97, 1, 5],
  ['at-Tahajjud, التهجد', 17, 79],
  ['at-Tawhid, التوحيد', 112, 1, 4],
  ['Seribu Dinar', 65, 2, 3],
  ['Ashabul Kahf, Ashab al-Kahf, Seven Sleepers, أهل الكهف', 18, 9],
  ['Isra Miraj, Isra and Miraj, الإسراء والمعراج', 17, 1],
];

/** Names that identify a passage beside the word "verse": "the light verse", "آية الدين". */
const VERSE_NAMES: NamedPassage[] = [
  ['Throne, Trône', 2, 255],
  ['al-Birr, البر', 2, 177],
  ['as-Siyam, Fasting, Puasa, الصيام, الصوم', 2, 183, 185],
  ['ar-Riba, الربا', 2, 275],
  ['ad-Dayn, Debt, Longest, الدين, المداينة, أطول', 2, 282],
  ['Inheritance, المواريث, الميراث', 4, 11, 12],
  ['al-Kalalah, الكلالة', 4, 176],
  ['al-Wudu, Ablution, الوضوء, التيمم', 5, 6],
  ['as-Sayf, Sword, السيف', 9, 5],
  ['Karimah, کریمہ', 21, 87],
  ['an-Nur, Light, Lumière, النور', 24, 35],
  ['at-Tathir, Purification, التطهير', 33, 33],
  ['al-Hijab, الحجاب', 33, 53],
  ['al-Hijab, الحجاب', 33, 59],
  ['al-Hijab, الحجاب', 24, 31],
];

/** By surah number: where the passage starts that people mean by "the end of" the surah. */
const ENDING_FIRST_AYAHS: Record<number, number> = { 2: 285, 3: 190, 18: 101, 59: 22 };

export type PassageIndex = Record<'properNames' | 'verseNames', NameIndex<VerseReference[]>>;

function indexPassages(passages: NamedPassage[]): NameIndex<VerseReference[]> {
  return createNameIndex(passages.map(([names, ...range]) => [names.split(', '), listReferences(...range)]));
}

export function createPassageIndex(): PassageIndex {
  return {
    properNames: indexPassages(PROPER_NAMES),
    verseNames: indexPassages([...PROPER_NAMES, ...VERSE_NAMES]),
  };
}

/** Returns the verses whose popular name has one of `keys`. */
export function findNamedVerses(
  nameIndex: NameIndex<VerseReference[]>,
  keys: string[],
  includesSimilar: boolean,
): VerseReference[] {
  const exactMatches = findForEachKey(nameIndex.names, keys, findExactValues);
  const passages =
    includesSimilar && exactMatches.length === 0 ? findSimilarNames(nameIndex, keys) : exactMatches;
  return [...new Set(passages)].flat();
}

export function listEndingVerses({ number, verseCount }: Surah): VerseReference[] {
  return listReferences(number, ENDING_FIRST_AYAHS[number] ?? verseCount, verseCount);
}
