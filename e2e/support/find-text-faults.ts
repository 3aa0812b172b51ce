/** Runs in the page. Returns a description of each text that is clipped or that breaks inside a word. */
export function findTextFaults(): string[] {
  /** A longer run of letters is test data that no line can hold. */
  const WORD_PATTERN = /(?<![\p{L}\p{M}\p{N}])[\p{L}\p{M}\p{N}]{2,16}(?![\p{L}\p{M}\p{N}])/gu;
  /** Line boxes may exceed their container by this fraction of the font size without losing ink. */
  const CLIP_TOLERANCE_EM = 0.3;

  const faults = new Set<string>();
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  function checkWordBreaks(node: Text) {
    // An address has no space to break at.
    if (/\S[@.]\S/.test(node.data)) return;
    const range = new Range();
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.add(`Line break inside a word: "${word}"`);
    }
  }

  function checkClipping(element: Element) {
    const description = element.textContent.slice(0, 60);
    const style = getComputedStyle(element);
    const tolerance = parseFloat(style.fontSize) * CLIP_TOLERANCE_EM;
    const overflows =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + tolerance;
    // An excerpt is allowed in a control, which opens the whole text.
    if (overflows && style.overflow !== 'visible' && !element.closest('[tabindex="0"]'))
      faults.add(`Truncated: "${description}"`);

    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor !== null; ancestor = ancestor.parentElement) {
      const { overflow } = getComputedStyle(ancestor);
      if (/auto|scroll/.test(overflow)) break;
      if (overflow === 'visible') continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      const excess = Math.max(
        left - bounds.left,
        bounds.right - right,
        top - bounds.top,
        bounds.bottom - bottom,
      );
      if (excess > tolerance) faults.add(`Clipped by its container: "${description}"`);
    }
  }

  function checkPlaceholder(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (context === null || input.value !== '') return;
    context.font = font;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(input.placeholder).width > availableWidth + 1)
      faults.add(`Truncated placeholder: "${input.placeholder}"`);
  }

  for (const element of [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(isShown)) {
    checkClipping(element);
    for (const node of element.childNodes) if (node instanceof Text) checkWordBreaks(node);
  }
  [...document.querySelectorAll('input')].filter(isShown).forEach(checkPlaceholder);
  return [...faults];
}
