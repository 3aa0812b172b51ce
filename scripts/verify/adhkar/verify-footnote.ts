import type { Dhikr, Grading, HisnSource } from '@remembrance/content/types/adhkar';
import { isDeepStrictEqual } from 'node:util';

import { includesDhikr, type HisnEntry } from './reference';

const VOWEL_MARKS = /[\u064b-\u0652]/g;

/** The statements of a grade that occur in the footnotes of Hisn al-Muslim. */
const GRADE_STATEMENTS: (Grading & { pattern: RegExp })[] = [
  { grade: 'sahih', grader: 'albani', pattern: /صححه الألباني/ },
  {
    grade: 'sahih-isnad',
    grader: 'albani',
    pattern: /صحح إسناده الألباني|الألباني في .+(وهذا إسناد صحيح|صحيح الإسناد)/,
  },
  { grade: 'sahih', grader: 'hakim', pattern: /الحاكم،? وصححه/ },
  { grade: 'sahih', grader: 'ibn-hibban', pattern: /صححه ابن حبان/ },
  { grade: 'sahih', grader: 'ibn-hajar', pattern: /قال الحافظ: \(\(هذا حديث صحيح/ },
  { grade: 'hasan', grader: 'ibn-hajar', pattern: /حسنه الحافظ/ },
  { grade: 'sahih-isnad', grader: 'arnaut', pattern: /صحح إسناده (شعيب )?الأرناؤوط/ },
];

function parseGradings(footnote: string): Grading[] {
  const unvowelledFootnote = footnote.replace(VOWEL_MARKS, '');
  return GRADE_STATEMENTS.filter(({ pattern }) => pattern.test(unvowelledFootnote)).map(
    ({ grade, grader }) => ({ grade, grader }),
  );
}

/** Checks that an entry whose only source is Hisn al-Muslim has the grades of its footnote there. */
export function verifyFootnote(dhikr: Dhikr, source: HisnSource, hisnEntries: HisnEntry[]): string[] {
  const candidates = hisnEntries
    .filter((entry) => includesDhikr(entry, dhikr))
    .map((entry) => parseGradings(entry.source));
  return candidates.some((gradings) => isDeepStrictEqual(gradings, source.gradings ?? []))
    ? []
    : [`Hisn al-Muslim: gradings must be one of ${JSON.stringify(candidates)}`];
}
