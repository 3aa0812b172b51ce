import { calculateFollowOffset, countVisibleLines } from './visible-lines';

describe('countVisibleLines', () => {
  it.each([
    ['shows all lines that fit', 300, 3, 5, { arabic: 3, translation: 5 }],
    ['divides the height in proportion', 300, 8, 10, { arabic: 4, translation: 4 }],
    ['gives the Arabic two lines beside a long translation', 300, 4, 60, { arabic: 2, translation: 8 }],
    ['keeps a line for a short translation', 300, 40, 2, { arabic: 5, translation: 2 }],
    ['gives the whole height to a verse without a translation', 300, 8, 0, { arabic: 6, translation: 0 }],
    ['shows one line of each at any height', 10, 8, 10, { arabic: 1, translation: 1 }],
  ])('%s', (_behavior, height, arabicLineCount, translationLineCount, expectedCounts) => {
    const arabic = { lineCount: arabicLineCount, lineHeight: 50 };
    const translation = { lineCount: translationLineCount, lineHeight: 25 };

    expect(countVisibleLines(height, arabic, translation)).toEqual(expectedCounts);
  });
});

describe('calculateFollowOffset', () => {
  const heights = { viewportHeight: 150, contentHeight: 400, lineHeight: 50 };
  const progressValues = Array.from({ length: 101 }, (_, percent) => percent / 100);

  it('moves line by line from the first line to the last', () => {
    const offsets = new Set(progressValues.map((progress) => calculateFollowOffset(progress, heights)));

    expect([...offsets]).toEqual([0, 50, 100, 150, 200, 250]);
  });

  it('keeps the recited point in the viewport', () => {
    const distancesFromTop = progressValues.map(
      (progress) => progress * heights.contentHeight - calculateFollowOffset(progress, heights),
    );

    expect(distancesFromTop.filter((distance) => distance < 0 || distance > 150)).toEqual([]);
  });

  it.each([
    ['a text that fits', 500],
    ['a viewport that is not measured', 0],
  ])('does not scroll %s', (_description, viewportHeight) => {
    expect(calculateFollowOffset(1, { ...heights, viewportHeight })).toBe(0);
  });
});
