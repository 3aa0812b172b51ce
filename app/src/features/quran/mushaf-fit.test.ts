import { listPageLines } from '@remembrance/content/quran/mushaf-pages';

import { calculatePageFontSize, fitLine, PAGE_MARGIN } from '../../domain/quran/line-fit';

const PAGES = Array.from({ length: 604 }, (_, index) => listPageLines(index + 1));

describe.each([320, 360, 390, 430])('all 604 pages at %d points', (screenWidth) => {
  const pageWidth = screenWidth - 2 * PAGE_MARGIN;
  const fittedLines = PAGES.flatMap((lines) => {
    const fontSize = calculatePageFontSize(lines, pageWidth);
    return lines
      .filter((line) => line.kind === 'text')
      .map((line) => ({ ...line, ...fitLine(line, fontSize, pageWidth), fontSize }));
  });

  it('keeps every line within the page', () => {
    expect(Math.max(...fittedLines.map(({ width, scaleX }) => width * scaleX))).toBeCloseTo(pageWidth);
  });

  it('fills the page with every line that is not centered', () => {
    const justifiedLines = fittedLines.filter((line) => !line.isCentered);

    expect(Math.min(...justifiedLines.map(({ width, scaleX }) => width * scaleX))).toBeCloseTo(pageWidth);
  });

  it('leaves at least 0.2 em between words', () => {
    const gaps = fittedLines.map(
      ({ width, fontSize, widthEm, tokenCount }) => (width / fontSize - widthEm) / (tokenCount - 1),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(0.2);
  });
});
