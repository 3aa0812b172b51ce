import { act, renderHook } from '@testing-library/react-native';

import { useWordFit } from './use-word-fit';

const NORMAL_STYLE = { fontSize: 15, lineHeight: 22 };
const DOUBLED_STYLE = { fontSize: 30, lineHeight: 44 };

/** Returns the font size of a word about 7.6 em wide after it is laid out in `lineCount` lines of `width`. */
async function getFittedFontSize(textStyle: typeof NORMAL_STYLE, width: number, lineCount: number) {
  const { result } = await renderHook(() => useWordFit('Confidentialité', textStyle, NORMAL_STYLE.fontSize));
  const layout = { width, height: lineCount * textStyle.lineHeight };
  await act(() => result.current.onLayout?.({ nativeEvent: { layout } }));
  return result.current.fittedStyle.fontSize;
}

it('shrinks an enlarged text until its widest word fits the line', async () => {
  expect(await getFittedFontSize(DOUBLED_STYLE, 160, 2)).toBe(21);
});

it('keeps the size of a text that has not wrapped', async () => {
  expect(await getFittedFontSize(DOUBLED_STYLE, 220, 1)).toBe(30);
});

it('does not shrink a text below its normal size', async () => {
  expect(await getFittedFontSize(DOUBLED_STYLE, 60, 4)).toBe(15);
});
