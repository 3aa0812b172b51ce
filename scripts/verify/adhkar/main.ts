import { listAdhkar, listAllAdhkar } from '@remembrance/content/adhkar/catalog';
import { ADHKAR_CATEGORY_IDS } from '@remembrance/content/types/adhkar';

import differences from './accepted-differences.json';
import chapterLinks from './hisn-chapters.json';
import { readAdhkarReference } from './reference';
import quotations from './supporting-quotations.json';
import { verifyCatalog } from './verify-catalog';
import { verifyCoverage } from './verify-coverage';
import { verifyPhrases } from './verify-phrases';

const reference = readAdhkarReference();
const catalog = listAllAdhkar();
const hadithEntries = catalog.filter((dhikr) => dhikr.kind === 'hadith');
const hisnWordingCount = hadithEntries.filter(
  ({ sources }) => sources[0]?.collection === 'hisn-al-muslim',
).length;
const coverage = verifyCoverage(catalog, reference, chapterLinks);
const failures = [
  ...verifyCatalog(catalog, reference, { differences, quotations }),
  ...hadithEntries.flatMap((dhikr) => verifyPhrases(dhikr).map((failure) => `${dhikr.id}: ${failure}`)),
  ...coverage.failures,
];
const counts = {
  entries: catalog.length,
  'distinct-texts': new Set(catalog.map(({ wordingId }) => wordingId)).size,
  'quran-passages': catalog.length - hadithEntries.length,
  'six-book-wordings': hadithEntries.length - hisnWordingCount,
  'hisn-al-muslim-wordings': hisnWordingCount,
  'hisn-chapters': coverage.coveredChapterCount,
  'reference-chapters': coverage.chapterCount,
  phrases: hadithEntries.flatMap(({ phrases }) => phrases).length,
  'disputed-entries': catalog.filter(({ dispute }) => dispute !== undefined).length,
  'accepted-differences': differences.length,
  'supporting-quotations': quotations.length,
};

for (const categoryId of ADHKAR_CATEGORY_IDS)
  console.log(`category ${categoryId}: ${listAdhkar(categoryId).length}`);
for (const [name, count] of Object.entries(counts)) console.log(`${name}: ${count}`);
for (const { chapter, reason } of chapterLinks) {
  if (reason !== undefined) console.log(`omitted chapter ${chapter}: ${reason}`);
}
for (const failure of failures) console.error(failure);
console.log(`failures: ${failures.length}`);
process.exitCode = failures.length === 0 ? 0 : 1;
