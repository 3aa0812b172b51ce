import { listGradings } from '@remembrance/content/adhkar/gradings';
import { formatSource } from '@remembrance/content/adhkar/source-names';
import type {
  Dhikr,
  Grade,
  GraderId,
  Grading,
  GradingDispute,
  HadithSource,
} from '@remembrance/content/types/adhkar';
import { isDeepStrictEqual } from 'node:util';

import { findNarrations, includesDhikr, type AdhkarReference, type Narration } from './reference';
import { verifyFootnote } from './verify-footnote';

const ACCEPTED_GRADE = /sahih|hasan/i;

const GRADE_BY_REFERENCE_NAME: Record<string, Grade> = {
  Sahih: 'sahih',
  'Hasan Sahih': 'hasan-sahih',
  Hasan: 'hasan',
  'Sahih Isnaad': 'sahih-isnad',
  'Hasan Isnaad': 'hasan-isnad',
  'Isnaad Sahih': 'sahih-isnad',
  'Isnaad Hasan': 'hasan-isnad',
  'Sahih Lighairihi': 'sahih-li-ghayrih',
  'Hasan Lighairihi': 'hasan-li-ghayrih',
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

/** The reference grades a hadith that is also in Bukhari or Muslim as "Sahih Muslim (2042)". */
const CROSS_REFERENCE = / (Bukhari|Muslim).*/;

/** Returns the gradings of a narration, with al-Albani's first. */
function listExpectedGradings({ collection, grades }: Narration): Grading[] {
  if (collection === 'bukhari' || collection === 'muslim') return [{ grade: 'sahih', grader: collection }];
  const gradings = grades.map(parseGrading);
  return [
    ...gradings.filter(({ grader }) => grader === 'albani'),
    ...gradings.filter(({ grader }) => grader !== 'albani'),
  ];
}

function parseGrading({ name, grade: gradeName }: Narration['grades'][number]): Grading {
  const grade = GRADE_BY_REFERENCE_NAME[gradeName.replace(CROSS_REFERENCE, '')];
  const grader = GRADER_BY_REFERENCE_NAME[name];
  if (grade === undefined) throw new Error(`GRADE_BY_REFERENCE_NAME has no entry for ${gradeName}`);
  if (grader === undefined) throw new Error(`GRADER_BY_REFERENCE_NAME has no entry for ${name}`);
  return { grade, grader };
}

function formatGradings(gradings: Grading[]): string {
  return gradings.map(({ grade, grader }) => `${grade} by ${grader}`).join(', ');
}

function verifyGrade(source: HadithSource, reference: AdhkarReference): string[] {
  const [narration] = findNarrations(reference, source);
  if (narration === undefined) return [`${formatSource(source, 'en')}: not in the reference`];
  const expected = formatGradings(listExpectedGradings(narration));
  const actual = formatGradings(listGradings(source));
  return actual === expected
    ? []
    : [`${formatSource(source, 'en')}: expected ${expected}; received ${actual}`];
}

function getExpectedDispute({ grades }: Narration): GradingDispute {
  const dispute: GradingDispute = { acceptedBy: ['qahtani'], weakenedBy: [] };
  for (const { grade, grader } of grades.map(parseGrading)) {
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

export function verifyGrading(dhikr: Dhikr, reference: AdhkarReference): string[] {
  if (dhikr.dispute !== undefined && !reference.hisnEntries.some((entry) => includesDhikr(entry, dhikr))) {
    return ['a disputed entry must be in Hisn al-Muslim'];
  }
  const [firstSource] = dhikr.sources;
  const sources = dhikr.sources.filter((source) => source.collection !== 'hisn-al-muslim');
  if (sources.length === 0 && firstSource?.collection === 'hisn-al-muslim') {
    return verifyFootnote(dhikr, firstSource, reference.hisnEntries);
  }
  return [
    ...sources.flatMap((source) => verifyGrade(source, reference)),
    ...verifyDispute(dhikr, sources, reference),
  ];
}
