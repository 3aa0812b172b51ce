import { useState, type PropsWithChildren, type ReactNode } from 'react';

import type { CivilDate } from '../../../domain/calendar/civil-date';
import { MAX_UNCONFIRMED_FAJR_DELAY_MINUTES } from '../../../domain/prayer/fit-prayer-settings';
import {
  getQuestionKey,
  setColumnRole,
  type ImportDraft,
} from '../../../domain/timetable-import/import-draft';
import type { ImportAnswers, ImportQuestion } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { Banner } from '../../../ui/feedback/banner';
import { ListRow } from '../../../ui/lists/list-row';
import { ListSection } from '../../../ui/lists/list-section';
import { ColumnsSummaryRow } from './columns-summary-row';
import { FaultSection } from './fault-section';
import { FirstDateRow } from './first-date-row';
import { formatColumnTitle, formatRole } from './format-import';
import { ColumnQuestionCard, DateQuestionCard } from './question-cards';
import { RoleSheet } from './role-sheet';

export interface ImportReviewProps {
  draft: ImportDraft;
  onAnswer: (answers: ImportAnswers) => void;
}

/** What the user answers or corrects: the questions, the faulty rows, `children`, the first date and the columns. */
export function ImportReview({ draft, onAnswer, children }: PropsWithChildren<ImportReviewProps>): ReactNode {
  const { t, formatDigits, formatSpokenDuration } = useLocale();
  const [sheet, setSheet] = useState<{ columnIndex?: number; isVisible: boolean }>({ isVisible: false });
  const [areColumnsExpanded, setAreColumnsExpanded] = useState(false);
  const { answers, askedQuestions, context } = draft;
  const { columns, rows, maxFajrDelayMinutes } = draft.reading;
  const firstDate = rows.find(({ date }) => date !== null)?.date ?? context.today;
  const sheetColumn = columns.find(({ index }) => index === sheet.columnIndex);
  const answerFirstDate = (date: CivilDate): void => onAnswer({ ...answers, firstDate: date });

  function renderQuestion(question: ImportQuestion): ReactNode {
    const key = getQuestionKey(question);
    if (question.kind === 'firstDate') {
      return (
        <DateQuestionCard
          key={key}
          suggestions={question.suggestions}
          firstDate={firstDate}
          answer={answers.firstDate}
          onAnswer={answerFirstDate}
        />
      );
    }
    const { kind, columnIndex } = question;
    const column = columns.find(({ index }) => index === columnIndex);
    return (
      column && (
        <ColumnQuestionCard
          key={key}
          kind={kind}
          column={column}
          answer={answers.columnRoles?.[columnIndex]}
          onAnswer={(role) => onAnswer(setColumnRole(answers, columnIndex, role))}
          onShowAllRoles={() => setSheet({ columnIndex, isVisible: true })}
        />
      )
    );
  }

  return (
    <>
      {askedQuestions.map(renderQuestion)}
      {maxFajrDelayMinutes > MAX_UNCONFIRMED_FAJR_DELAY_MINUTES && (
        <Banner
          message={t('timetableImport.laterSuhoor', { duration: formatSpokenDuration(maxFajrDelayMinutes) })}
        />
      )}
      <FaultSection rows={rows} />
      {children}
      <ListSection footer={areColumnsExpanded ? t('timetableImport.columnsHint') : undefined}>
        {askedQuestions.every(({ kind }) => kind !== 'firstDate') && (
          <FirstDateRow title={t('timetableImport.firstDate')} date={firstDate} onChange={answerFirstDate} />
        )}
        <ColumnsSummaryRow
          columns={columns}
          isExpanded={areColumnsExpanded}
          onPress={() => setAreColumnsExpanded(!areColumnsExpanded)}
        />
        {areColumnsExpanded &&
          columns.map((column) => (
            <ListRow
              key={column.index}
              title={formatColumnTitle(column, t)}
              subtitle={t('timetableImport.sample', { time: formatDigits(column.sampleText) })}
              value={formatRole(column.role, t)}
              onPress={() => setSheet({ columnIndex: column.index, isVisible: true })}
            />
          ))}
      </ListSection>
      {sheetColumn && (
        <RoleSheet
          isVisible={sheet.isVisible}
          column={sheetColumn}
          onSelect={(role) => onAnswer(setColumnRole(answers, sheetColumn.index, role))}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}
