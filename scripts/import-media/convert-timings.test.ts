import { convertTimings } from './convert-timings';

const AUDIO = { verseCount: 2, durationMs: 60_000 };

const createSource = (rows) => rows.map(([ayah, start, end]) => ({ ayah, start_time: start, end_time: end }));

it('drops the basmala, which the source lists as verse 0', () => {
  const source = createSource([
    [0, 0, 4000],
    [1, 4000, 9000],
    [2, 9000, 59_000],
  ]);

  expect(convertTimings(source, AUDIO)).toEqual([
    { startMs: 4000, endMs: 9000 },
    { startMs: 9000, endMs: 59_000 },
  ]);
});

it.each([
  ['a repeated verse', [1, 9000, 59_000], 'Expected verses 1 to 2'],
  ['a verse that ends before it starts', [2, 9000, 8000], 'verse 2 are not ascending'],
  ['timings of a longer recording', [2, 9000, 70_000], 'the audio ends at 60000 ms'],
  ['timings of a shorter recording', [2, 9000, 20_000], 'the audio ends at 60000 ms'],
])('rejects %s', (_description, secondRow, expectedMessage) => {
  expect(() => convertTimings(createSource([[1, 0, 9000], secondRow]), AUDIO)).toThrow(expectedMessage);
});
