import { useAtomValue, useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import { isOptionalPrayerOffered } from '../../domain/journal/day-counts';
import { listFastChoices } from '../../domain/journal/fast-rules';
import {
  FAST_STATUSES,
  PRAYER_STATUSES,
  setActivity,
  type JournalDay,
} from '../../domain/journal/journal-day';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { getJournalDayAtom } from '../../state/journal/journal-days';
import { journalPauseAtom } from '../../state/journal/journal-pause';
import { logJournalDayAtom } from '../../state/journal/journal-records';
import { optionalPrayersAtom } from '../../state/journal/journal-settings';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { formatQuranFacts, formatRoutineFacts } from './format-journal';
import { PrayerStatusRow } from './prayer-status-row';
import { StatusLegend } from './status-legend';

/** The optional prayers and the fast. */
function DayChips({ day }: { day: JournalDay }): ReactNode {
  const { t } = useLocale();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const logDay = useSetAtom(logJournalDayAtom);
  const prayerChips = useAtomValue(optionalPrayersAtom)
    .filter((prayer) => isOptionalPrayerOffered(prayer, day.date, hijriCalendar))
    .map((prayer) => ({
      label: t(`journal.optionalPrayers.${prayer}`),
      isSelected: day.activities.includes(prayer),
      toggleChoice: (stored: JournalDay) => setActivity(stored, prayer, !stored.activities.includes(prayer)),
    }));
  const fastChoices = listFastChoices(day.date, hijriCalendar);
  const fastChips = FAST_STATUSES.filter((fast) => fast === day.fast || fastChoices.includes(fast)).map(
    (fast) => ({
      label: t(`journal.fasts.statuses.${fast}`),
      isSelected: day.fast === fast,
      toggleChoice: (stored: JournalDay) => ({ ...stored, fast: stored.fast === fast ? undefined : fast }),
    }),
  );
  return (
    <View style={styles.chips}>
      {[...prayerChips, ...fastChips].map(({ toggleChoice, ...chip }) => (
        <Chip
          key={chip.label}
          {...chip}
          role="checkbox"
          icon={chip.isSelected ? CheckIcon : PlusIcon}
          onPress={() => logDay(day.date, toggleChoice)}
        />
      ))}
    </View>
  );
}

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
    <Sheet
      {...sheetProps}
      title={formatWeekdayAndDate(date)}
      subtitle={formatHijriDate(hijriDate)}
      isFullHeight
    >
      <ListSection>
        {PRAYER_NAMES.map((prayer) => (
          <PrayerStatusRow key={prayer} date={date} prayer={prayer} />
        ))}
      </ListSection>
      <StatusLegend statuses={PRAYER_STATUSES} />
      <DayChips day={day} />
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

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
