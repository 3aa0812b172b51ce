import { useAtomValue, useSetAtom } from 'jotai/react';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import type { PlannedFast } from '../../domain/journal/fast-rules';
import { isFasted } from '../../domain/journal/journal-day';
import { getJournalDayAtom } from '../../state/journal/journal-days';
import { logJournalDayAtom } from '../../state/journal/journal-records';
import { fastDateAtom, todayFastKindAtom } from '../../state/journal/today-fast';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { DaySheet } from './day-sheet';
import { MARK_TARGET_STYLE, PrayerMark } from './prayer-mark';

/** Its mark logs the fast of `fastDateAtom` as `kind`, or undoes that. The rest of the row opens that day's sheet. */
export function TodayFastRow({ kind }: Pick<PlannedFast, 'kind'>): ReactNode {
  const { t, formatDetails, formatWeekdayAndDate } = useLocale();
  const date = useAtomValue(fastDateAtom);
  const isYesterday = useAtomValue(todayAtom) > date;
  const { fast } = useAtomValue(getJournalDayAtom(date));
  const logDay = useSetAtom(logJournalDayAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const status = fast ? t(`journal.fasts.statuses.${fast}`) : t('journal.notLogged');
  return (
    <>
      <ListRow
        icon={MoonIcon}
        title={t(`journal.fasts.${isYesterday ? 'yesterday' : 'today'}.${kind}`)}
        subtitle={isYesterday ? formatDetails([formatWeekdayAndDate(date, 'short'), status]) : status}
        onPress={() => setIsSheetVisible(true)}
        trailing={
          <Touchable
            role="checkbox"
            aria-checked={isFasted(fast)}
            aria-label={t(isYesterday ? 'journal.fasts.logYesterday' : 'journal.fasts.logToday')}
            isRepeatable={false}
            onPress={() => logDay(date, (day) => ({ ...day, fast: isFasted(day.fast) ? undefined : kind }))}
            style={MARK_TARGET_STYLE}
          >
            <PrayerMark kind={isFasted(fast) ? 'onTime' : 'current'} />
          </Touchable>
        }
      />
      <DaySheet date={date} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

/** Shown on a day of Ramadan or a planned day. */
export function TodayFastCard(): ReactNode {
  const kind = useAtomValue(todayFastKindAtom);
  return (
    kind && (
      <ListSection>
        <TodayFastRow kind={kind} />
      </ListSection>
    )
  );
}
