import { formatSource } from '@remembrance/content/adhkar/source-names';
import type {
  AdhkarCategoryId,
  Dhikr,
  Grade,
  GraderId,
  GradingDispute,
  HadithSource,
} from '@remembrance/content/types/adhkar';
import { isDeepStrictEqual } from 'node:util';

import { includesUnvowelledWords } from './arabic-words';
import { findNarrations, type AdhkarReference, type Narration } from './reference';

/** The categories that keep the familiar entries of Hisn al-Muslim whose grading is disputed. */
const DISPUTE_CATEGORY_IDS: AdhkarCategoryId[] = ['morning', 'evening', 'sleep', 'after-prayer'];
const ACCEPTED_GRADE = /sahih|hasan/i;

/** Al-Albani's name, or one of his collections of authentic hadith. */
const ALBANI_CITATION = /الألباني|صحيح الجامع|صحيح الترغيب/;

const GRADE_BY_REFERENCE_NAME: Record<string, Grade> = {
  Sahih: 'sahih',
  'Hasan Sahih': 'hasan-sahih',
  Hasan: 'hasan',
  'Sahih Isnaad': 'sahih-isnad',
  'Hasan Isnaad': 'hasan-isnad',
  Daif: 'daif',
  'Daif Isnaad': 'daif-isnad',
  Mawdu: 'mawdu',
};

const GRADER_BY_REFERENCE_NAME: Record<string, GraderId> = {
  'Al-Albani': 'albani',
  'Shuaib Al Arnaut': 'arnaut',
  'Muhammad Muhyi Al-Din Abdul Hamid': 'abdul-hamid',
  'Muhammad Fouad Abd al-Baqi': 'abdul-baqi',
  'Abu Ghuddah': 'abu-ghuddah',
  'Bashar Awad Maarouf': 'bashar',
  'Ahmad Muhammad Shakir': 'shakir',
  'Zubair Ali Zai': 'zubair',
};

function getExpectedGrading({ collection, grades }: Narration): string {
  if (collection === 'bukhari' || collection === 'muslim') return `sahih by ${collection}`;
  const gradeName = grades.find(({ name }) => name === 'Al-Albani')?.grade ?? 'ungraded';
  return `${GRADE_BY_REFERENCE_NAME[gradeName] ?? gradeName} by albani`;
}

function verifyGrade(source: HadithSource, reference: AdhkarReference): string[] {
  const [narration] = findNarrations(reference, source);
  if (narration === undefined) return [`${formatSource(source, 'en')}: not in the reference`];
  const expected = getExpectedGrading(narration);
  const actual = `${source.grade} by ${source.grader}`;
  return actual === expected
    ? []
    : [`${formatSource(source, 'en')}: expected ${expected}, received ${actual}`];
}

function getExpectedDispute({ grades }: Narration): GradingDispute {
  const dispute: GradingDispute = { acceptedBy: ['qahtani'], weakenedBy: [] };
  for (const { name, grade } of grades) {
    const grader = GRADER_BY_REFERENCE_NAME[name];
    if (grader === undefined) throw new Error(`GRADER_BY_REFERENCE_NAME has no entry for ${name}`);
    dispute[ACCEPTED_GRADE.test(grade) ? 'acceptedBy' : 'weakenedBy'].push(grader);
  }
  return dispute;
}

function verifyDispute(dhikr: Dhikr, sources: HadithSource[], reference: AdhkarReference): string[] {
  const [weakNarration] = sources
    .filter(({ grade }) => !ACCEPTED_GRADE.test(grade))
    .flatMap((source) => findNarrations(reference, source));
  const expected = weakNarration && getExpectedDispute(weakNarration);
  return isDeepStrictEqual(dhikr.dispute, expected) ? [] : [`dispute must be ${JSON.stringify(expected)}`];
}

/** Checks that an undisputed text from outside the six books has a footnote that cites al-Albani. */
function verifyHisnFootnote(dhikr: Dhikr, reference: AdhkarReference): string[] {
  if (dhikr.kind === 'quran' || dhikr.dispute !== undefined) return [];
  const citesAlbani = reference.hisnEntries.some(
    ({ text, source }) =>
      ALBANI_CITATION.test(source) && includesUnvowelledWords(text.replace('ﷺ', ''), dhikr.text),
  );
  return citesAlbani ? [] : ['the footnote in Hisn al-Muslim does not cite al-Albani'];
}

export function verifyGrading(dhikr: Dhikr, reference: AdhkarReference): string[] {
  if (dhikr.dispute !== undefined && !DISPUTE_CATEGORY_IDS.includes(dhikr.categoryId)) {
    return [`category ${dhikr.categoryId} allows no disputed entry`];
  }
  const sources = dhikr.sources.filter((source) => source.collection !== 'hisn-al-muslim');
  if (sources.length === 0) return verifyHisnFootnote(dhikr, reference);
  return [
    ...sources.flatMap((source) => verifyGrade(source, reference)),
    ...verifyDispute(dhikr, sources, reference),
  ];
}
