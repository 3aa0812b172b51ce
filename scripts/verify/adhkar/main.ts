import { listAdhkar, listAllAdhkar } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { ADHKAR_CATEGORY_IDS } from '@remembrance/content/types/adhkar';

import differences from './accepted-differences.json';
import { readAdhkarReference } from './reference';
import quotations from './supporting-quotations.json';
import { hasHisnWording, verifyCatalog } from './verify-catalog';

const catalog = listAllAdhkar();
const failures = verifyCatalog(catalog, readAdhkarReference(), { differences, quotations });
const counts = {
  entries: catalog.length,
  'distinct-texts': new Set(catalog.map((dhikr) => resolveDhikrText(dhikr).text)).size,
  'quran-passages': catalog.filter(({ kind }) => kind === 'quran').length,
  'six-book-wordings': catalog.filter((dhikr) => dhikr.kind === 'hadith' && !hasHisnWording(dhikr)).length,
  'hisn-al-muslim-wordings': catalog.filter(hasHisnWording).length,
  'disputed-entries': catalog.filter(({ dispute }) => dispute !== undefined).length,
  'accepted-differences': differences.length,
  'supporting-quotations': quotations.length,
};

for (const categoryId of ADHKAR_CATEGORY_IDS)
  console.log(`category ${categoryId}: ${listAdhkar(categoryId).length}`);
for (const [name, count] of Object.entries(counts)) console.log(`${name}: ${count}`);
for (const failure of failures) console.error(failure);
console.log(`failures: ${failures.length}`);
process.exitCode = failures.length === 0 ? 0 : 1;
