import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  type EditableFields,
} from './dhikr-records';
import { countCharacters, findTextError, parseTarget } from './form-fields';

/** The form's values as typed. */
export type DhikrInput = Omit<EditableFields, 'repeatTarget'> & { repeatTarget: string };

/** Returns the length limit of a form that opens with `initialText`. */
export function getMaxTextLength(initialText: string): number {
  return countCharacters(initialText) > MAX_TEXT_LENGTH ? MAX_LONG_TEXT_LENGTH : MAX_TEXT_LENGTH;
}

type ParsedInput =
  | { fields: EditableFields; invalidField?: undefined }
  | { fields?: undefined; invalidField: 'text' | 'title' | 'repeatTarget' | 'note' };

/** Returns the fields to store, or the name of the first invalid field of `input`. */
export function parseDhikrInput(input: DhikrInput, maxTextLength: number): ParsedInput {
  const repeatTarget = parseTarget(input.repeatTarget);
  const title = input.title ?? '';
  const titleError = findTextError(title, MAX_TITLE_LENGTH);
  if (findTextError(input.text, maxTextLength) !== null) return { invalidField: 'text' };
  if (titleError === 'tooLong') return { invalidField: 'title' };
  if (repeatTarget === null) return { invalidField: 'repeatTarget' };
  if (countCharacters(input.note) > MAX_NOTE_LENGTH) return { invalidField: 'note' };
  const fields = { text: input.text.trim(), repeatTarget, color: input.color, note: input.note.trim() };
  return { fields: { ...fields, title: titleError === 'empty' ? undefined : title.trim() } };
}
