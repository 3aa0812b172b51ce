import { ADHKAR_CATEGORY_IDS } from '../types/adhkar';
import { listAdhkar } from './catalog';
import { ENTRY_COUNTS } from './entry-counts';

it('has the number of entries of each category', () => {
  const expectedCounts = Object.fromEntries(ADHKAR_CATEGORY_IDS.map((id) => [id, listAdhkar(id).length]));

  expect(ENTRY_COUNTS).toEqual(expectedCounts);
});
