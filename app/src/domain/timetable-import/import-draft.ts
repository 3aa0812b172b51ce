import { mergeListsById } from '../storage/merge-lists';
import type {
  ColumnRole,
  Grid,
  ImportAnswers,
  ImportContext,
  ImportQuestion,
  TimetableReading,
} from './import-types';
import { readTimetable } from './read-timetable';

/** An import that the user is reviewing. */
export interface ImportDraft {
  grid: Grid;
  context: ImportContext;
  answers: ImportAnswers;
  reading: TimetableReading;
  /** The open and the answered questions, in the order in which they were first asked. */
  askedQuestions: ImportQuestion[];
}

export function isSameRole(first: ColumnRole | null, second: ColumnRole | null): boolean {
  return first?.kind === second?.kind && first?.name === second?.name;
}

/** Equal for two questions about the same column. */
export function getQuestionKey(question: ImportQuestion): string | number {
  return question.kind === 'firstDate' ? question.kind : question.columnIndex;
}

function isAnswered(question: ImportQuestion, { firstDate, columnRoles = {} }: ImportAnswers): boolean {
  return question.kind === 'firstDate' ? firstDate !== undefined : question.columnIndex in columnRoles;
}

/** Throws a TimetableImportError. */
export function createDraft(grid: Grid, context: ImportContext): ImportDraft {
  const reading = readTimetable(grid, context);
  return { grid, context, answers: {}, reading, askedQuestions: reading.questions };
}

/** Reads the timetable again with `answers`. Throws a TimetableImportError. */
export function applyAnswers(draft: ImportDraft, answers: ImportAnswers): ImportDraft {
  const reading = readTimetable(draft.grid, draft.context, answers);
  const openKeys = reading.questions.map(getQuestionKey);
  const remainingQuestions = draft.askedQuestions.filter(
    (question) => isAnswered(question, answers) || openKeys.includes(getQuestionKey(question)),
  );
  return {
    ...draft,
    answers,
    reading,
    askedQuestions: mergeListsById(remainingQuestions, reading.questions, getQuestionKey),
  };
}

/** Gives `role` to one column, and takes it from any other. */
export function setColumnRole(
  answers: ImportAnswers,
  columnIndex: number,
  role: ColumnRole | null,
): ImportAnswers {
  const otherRoles = Object.entries(answers.columnRoles ?? {}).map(
    ([index, otherRole]) => [index, isSameRole(otherRole, role) ? null : otherRole] as const,
  );
  return { ...answers, columnRoles: { ...Object.fromEntries(otherRoles), [columnIndex]: role } };
}
