import { useAtomValue } from 'jotai/react';

import { toEpochDay } from '../../domain/calendar/civil-date';
import { todayAtom } from '../../state/prayer/today';
import { ramadanMonthAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';

/** Returns "30 days until Ramadan", or undefined during Ramadan. */
export function useRamadanCountdown(): string | undefined {
  const { t } = useLocale();
  const count = toEpochDay(useAtomValue(ramadanMonthAtom).firstDate) - toEpochDay(useAtomValue(todayAtom));
  return count > 0 ? t('journal.fasts.untilRamadan', { count }) : undefined;
}
