import { normalizeUrdu, removeMarkup } from './clean-entry';

it.each([
  ['id-kemenag', 'satu1) dua,22)tiga. 333)', 'satu dua, tiga.'],
  ['id-ringkas', '12-13. Satu', 'Satu'],
  ['ar-mukhtasar', '3 - 4 - _كلمة_ أخرى', 'كلمة أخرى'],
  ['en-mukhtasar', '() -. One', 'One'],
])('removes the markup of %s', (editionId, entry, expectedEntry) => {
  expect(removeMarkup(editionId, entry)).toBe(expectedEntry);
});

it('gives Urdu its own heh and no presentation forms but the salawat', () => {
  expect(normalizeUrdu('\ufefb \u0648\u0647 \ufdfa')).toBe('\u0644\u0627 \u0648\u06c1 \ufdfa');
});
