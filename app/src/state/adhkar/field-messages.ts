import { countCharacters, findTextError, parseTarget, TARGET_RANGE } from '../../domain/adhkar/form-fields';
import type { Translator } from '../../i18n/translator';

interface TextRules {
  maxLength: number;
  /** False for an optional field, and for a required one until the first attempt to save. */
  reportsEmpty: boolean;
}

export function getTextFieldMessages(
  input: string,
  { maxLength, reportsEmpty }: TextRules,
  t: Translator,
): { hint: string; error?: string } {
  const lengths = { length: countCharacters(input), max: maxLength };
  const hint = t('adhkar.form.length', lengths);
  const error = findTextError(input, maxLength);
  if (error === 'tooLong') return { hint, error: t('adhkar.form.tooLong', lengths) };
  return error === 'empty' && reportsEmpty ? { hint, error: t('adhkar.form.empty') } : { hint };
}

export function getTargetError(input: string, t: Translator): string | undefined {
  return parseTarget(input) === null ? t('adhkar.form.targetError', TARGET_RANGE) : undefined;
}
