export interface NumberSymbols {
  /** The ten digits, from zero. */
  digits: string;
  /** An ICU locale that uses these digits. */
  locale: string;
  groupSeparator: string;
  decimalSeparator: string;
}

export interface NumberFormatters {
  /** Converts the ASCII digits in `value` without grouping: a year, a hadith number, "2:255". */
  formatDigits: (value: string | number) => string;
  /** Groups thousands and rounds to at most `maxFractionDigits` (default 2). */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** Writes "+5", "−5" or "0". */
  formatSignedNumber: (value: number) => string;
}

export function createNumberFormatters({
  digits,
  groupSeparator,
  decimalSeparator,
}: NumberSymbols): NumberFormatters {
  const replacements: Record<string, string> = {
    ...Object.fromEntries([...digits].entries()),
    ',': groupSeparator,
    '.': decimalSeparator,
  };
  const localizeCharacters = (text: string, pattern: RegExp): string =>
    text.replace(pattern, (character) => replacements[character] ?? character);

  const formatNumber = (value: number, maxFractionDigits = 2): string => {
    const rounded = String(Number(value.toFixed(maxFractionDigits)));
    const grouped = rounded.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
    return localizeCharacters(grouped.replace('-', '−'), /[\d,.]/g);
  };

  return {
    formatDigits: digits.startsWith('0') ? String : (value) => localizeCharacters(String(value), /\d/g),
    formatNumber,
    formatSignedNumber: (value) => (value > 0 ? '+' : '') + formatNumber(value),
  };
}
