import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState, type ReactNode } from 'react';

import type { CivilDate } from '../../../domain/calendar/civil-date';
import { isSameRole } from '../../../domain/timetable-import/import-draft';
import type { ColumnRole, ImportedColumn } from '../../../domain/timetable-import/import-types';
import { useLocale } from '../../../state/settings/locale';
import { ChoiceRow } from '../../../ui/lists/choice-row';
import { ListRow } from '../../../ui/lists/list-row';
import { ListSection } from '../../../ui/lists/list-section';
import { FirstDateRow } from './first-date-row';
import { formatColumnTitle, formatRole } from './format-import';
import { listRoles } from './role-sheet';

const MAX_SUGGESTION_COUNT = 4;

interface DateQuestionCardProps {
  suggestions: CivilDate[];
  /** The first date of the preview. */
  firstDate: CivilDate;
  answer: CivilDate | undefined;
  onAnswer: (date: CivilDate) => void;
}

export function DateQuestionCard({
  suggestions,
  firstDate,
  answer,
  onAnswer,
}: DateQuestionCardProps): ReactNode {
  const { t, formatDate } = useLocale();
  return (
    <ListSection>
      <ListRow
        icon={QuestionIcon}
        title={t('timetableImport.questions.firstDate')}
        subtitle={t('timetableImport.questions.firstDateHint')}
      />
      {[...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT).map((date) => (
        <ChoiceRow
          key={date}
          title={formatDate(date)}
          isSelected={date === answer}
          onSelect={() => onAnswer(date)}
        />
      ))}
      <FirstDateRow title={t('timetableImport.questions.otherDate')} date={firstDate} onChange={onAnswer} />
    </ListSection>
  );
}

interface ColumnQuestionCardProps {
  kind: 'fajrOrIqamah' | 'columnRole';
  column: ImportedColumn;
  answer: ColumnRole | null | undefined;
  onAnswer: (role: ColumnRole | null) => void;
  onShowAllRoles: () => void;
}

export function ColumnQuestionCard({
  kind,
  column,
  answer,
  onAnswer,
  onShowAllRoles,
}: ColumnQuestionCardProps): ReactNode {
  const { t, formatDigits } = useLocale();
  // An answer changes the column's role, and the choices must stay in place.
  const [likelyRoles] = useState(() => (column.role ? listRoles(column.role.name) : []));
  const isAboutFajr = kind === 'fajrOrIqamah';
  const roles = isAboutFajr ? likelyRoles : [...likelyRoles, null];
  const isSelected = (role: ColumnRole | null): boolean => answer !== undefined && isSameRole(role, answer);
  const values = { column: formatColumnTitle(column, t), time: formatDigits(column.sampleText) };
  return (
    <ListSection>
      <ListRow
        icon={QuestionIcon}
        title={t(`timetableImport.questions.${kind}`, values)}
        subtitle={
          isAboutFajr ? t('timetableImport.questions.fajrOrIqamahHint') : t('timetableImport.sample', values)
        }
      />
      {roles.map((role, index) => (
        <ChoiceRow
          key={index}
          title={formatRole(role, t)}
          isSelected={isSelected(role)}
          onSelect={() => onAnswer(role)}
        />
      ))}
      {!isAboutFajr && (
        <ListRow
          title={t('timetableImport.questions.otherRole')}
          value={answer && !roles.some(isSelected) ? formatRole(answer, t) : undefined}
          onPress={onShowAllRoles}
        />
      )}
    </ListSection>
  );
}
