import { useAtomValue, useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import type { JournalDay } from '../../domain/journal/journal-day';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { getJournalDayAtom } from '../../state/journal/journal-days';
import { journalPauseAtom } from '../../state/journal/journal-pause';
import { logJournalDayAtom } from '../../state/journal/journal-records';
import { useLocale } from '../../state/settings/locale';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { DayPrayers } from './day-prayers';
import { ExtraLogSection } from './extra-log-section';
import { formatQuranFacts, formatRoutineFacts } from './format-journal';

function RecordedSection({ day }: { day: JournalDay }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const rows = [
    { icon: BeadsIcon, title: t('journal.rows.adhkar'), facts: formatRoutineFacts(day, locale) },
    { icon: BookOpenIcon, title: t('journal.rows.quran'), facts: formatQuranFacts(day, locale) },
  ].filter(({ facts }) => facts.length > 0);
  if (rows.length === 0) return null;
  return (
    <ListSection title={t('journal.recorded')}>
      {rows.map(({ facts, ...row }) => (
        <ListRow key={row.title} {...row} subtitle={locale.formatDetails(facts)} />
      ))}
    </ListSection>
  );
}

/** Edits everything that is logged on `date`. */
export function DaySheet({
  date,
  ...sheetProps
}: { date: CivilDate } & Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t, formatWeekdayAndDate, formatHijriDate } = useLocale();
  const day = useAtomValue(getJournalDayAtom(date));
  const hijriDate = toHijriDate(date, useAtomValue(hijriCalendarAtom));
  const pause = useAtomValue(journalPauseAtom);
  const logDay = useSetAtom(logJournalDayAtom);
  const pauseTexts = { title: t('journal.pause.paused'), subtitle: t('journal.pause.dayHint') };
  return (
    <Sheet {...sheetProps} title={formatWeekdayAndDate(date)} subtitle={formatHijriDate(hijriDate)}>
      <DayPrayers date={date} />
      <ExtraLogSection day={day} />
      <RecordedSection day={day} />
      <ListSection>
        {pause !== null && date >= pause.startDate ? (
          <ListRow {...pauseTexts} />
        ) : (
          <SwitchRow
            {...pauseTexts}
            value={day.isPaused}
            onChange={(isPaused) => logDay(date, (stored) => ({ ...stored, isPaused }))}
          />
        )}
      </ListSection>
    </Sheet>
  );
}
