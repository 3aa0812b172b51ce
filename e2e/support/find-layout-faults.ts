/** Runs in the page. Returns a description of each horizontal overflow and each unlabelled control. */
export function findLayoutFaults(): string[] {
  const faults: string[] = [];
  const describeElement = (element: Element) => (element.ariaLabel ?? element.textContent ?? '').slice(0, 60);

  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));

  for (const element of document.querySelectorAll('[dir="auto"], [role], input, textarea, [tabindex="0"]')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden="true"]')) continue;

    if ((left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element)) {
      faults.push(`Outside the viewport: "${describeElement(element)}"`);
    }
    const role = element.getAttribute('role') ?? '';
    const isControl =
      /^(button|tab|radio|switch|checkbox|slider)$/.test(role) || element.matches('input, textarea');
    if (isControl && describeElement(element).trim() === '')
      faults.push(`No label: ${element.outerHTML.slice(0, 120)}`);
    if (role === '' && element.matches('div[tabindex="0"]') && describeElement(element) !== '')
      faults.push(`No role: "${describeElement(element)}"`);
    if (/^(radio|switch|checkbox)$/.test(role) && !element.hasAttribute('aria-checked')) {
      faults.push(`No checked state: "${describeElement(element)}"`);
    }
    if (isControl && Math.max(width, height) < 43.5 && getComputedStyle(element).display !== 'inline') {
      faults.push(`Target below 44 points: "${describeElement(element)}"`);
    }
  }
  return faults;
}
