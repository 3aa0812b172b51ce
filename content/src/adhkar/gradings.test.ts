import { getDhikr, listAllAdhkar } from './catalog';
import { findPrimarySource, getOverallGrade, listGradings } from './gradings';
import { GRADE_NAMES, GRADER_NAMES } from './source-names';

it('has a name for every grade and grader in the catalog', () => {
  const gradings = listAllAdhkar().flatMap(({ sources }) => sources.flatMap(listGradings));

  expect(gradings.filter(({ grade, grader }) => !(grade in GRADE_NAMES && grader in GRADER_NAMES))).toEqual(
    [],
  );
});

it('lists the grade of al-Albani before those of the other graders', () => {
  const [source] = getDhikr('morning-hasbiyallah').sources;

  const [firstGrading, ...otherGradings] = listGradings(source);

  expect(firstGrading).toEqual({ grade: 'mawdu', grader: 'albani' });
  expect(otherGradings).toContainEqual(expect.objectContaining({ grader: 'zubair' }));
});

it('prefers a hadith to Hisn al-Muslim as the primary source', () => {
  expect(findPrimarySource(getDhikr('morning-sayyid-al-istighfar'))).toMatchObject({
    collection: 'bukhari',
    number: 6306,
  });
});

it.each([
  ['morning-no-harm', 'sahih'],
  ['morning-ayat-al-kursi', 'quran'],
  ['morning-hasbiyallah', 'disputed'],
  ['in-prayer-qunut-umar', 'sahih-isnad'],
  ['daily-life-newborn', null],
])('gives %s the overall grade %s', (id, expected) => {
  expect(getOverallGrade(getDhikr(id))).toBe(expected);
});
