import { getWholeText } from '@remembrance/content/quran/test/bundled-verses';

import { fitLine } from '../../../domain/quran/line-fit';
import { calculateLineMetrics, PAGE_MARGIN } from '../../../domain/quran/page-metrics';
import { typesetBundledPage } from './typeset-page';

const TEXT = getWholeText();
const PAGES = Array.from({ length: 604 }, (_, index) => typesetBundledPage(index + 1, TEXT));

describe.each([320, 360, 390, 430])('all 604 pages in the bundled font at %d points', (screenWidth) => {
  const pageWidth = screenWidth - 2 * PAGE_MARGIN;
  const fittedLines = PAGES.flatMap(({ lines, spacing }) => {
    const metrics = calculateLineMetrics(lines, spacing, { width: pageWidth, height: 240 });
    return lines
      .filter((line) => line.kind === 'text')
      .map((line) => ({ ...line, ...fitLine(line, metrics), fontSize: metrics.fontSize }));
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
