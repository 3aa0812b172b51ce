import { verifyCoverage } from './verify-coverage';

// The texts are abridged and the number is arbitrary.
const narrations = [{ collection: 'abudawud', number: 1, text: 'خَرَّ سَاجِدًا شَاكِرًا', grades: [] }];
const entry = {
  id: 'entry',
  kind: 'hadith',
  text: 'غُفْرَانَكَ',
  sources: [{ collection: 'abudawud', number: 1 }],
};

function verifyChapter(text, link, dhikr = entry) {
  const reference = { narrations, hisnEntries: [{ chapter: 'Chapter', text }] };
  return verifyCoverage([dhikr], reference, [{ chapter: 'Chapter', ...link }]);
}

it('counts a chapter that contains the text of its entry', () => {
  expect(verifyChapter('غفرانك', { entryId: 'entry' })).toEqual({
    chapterCount: 1,
    coveredChapterCount: 1,
    failures: [],
  });
});

it('counts a chapter that refers to the verses of its entry', () => {
  const dhikr = { id: 'entry', kind: 'quran', passage: { surah: 18, firstAyah: 1, lastAyah: 10 } };

  expect(verifyChapter('QuranText[(18:1:10)]', { entryId: 'entry' }, dhikr).coveredChapterCount).toBe(1);
});

it('counts a chapter that quotes a hadith that its entry cites', () => {
  expect(verifyChapter('خر ساجدا', { entryId: 'entry', sharedWords: 'ساجدا' }).coveredChapterCount).toBe(1);
});

it.each([
  ['has no link', { chapter: 'Other' }],
  ['is linked to an unknown entry', { entryId: 'unknown' }],
  ['lacks the text of its entry', { entryId: 'entry' }],
  ['has sharedWords that the cited hadith lacks', { entryId: 'entry', sharedWords: 'بسم الله' }],
  ['lacks its sharedWords', { entryId: 'entry', sharedWords: 'ساجدا' }],
])('rejects a chapter that %s', (_, link) => {
  expect(verifyChapter('بسم الله', link)).toMatchObject({
    coveredChapterCount: 0,
    failures: [expect.stringContaining('no matching entry')],
  });
});

it('accepts a chapter that has a reason, without counting it', () => {
  expect(verifyChapter('بسم الله', { reason: 'Fixture.' })).toMatchObject({
    coveredChapterCount: 0,
    failures: [],
  });
});

it('rejects bracketed words that the catalog has without brackets', () => {
  expect(verifyChapter('[غفرانك]', { entryId: 'entry' }).failures).toEqual([
    expect.stringContaining('in brackets'),
  ]);
});
