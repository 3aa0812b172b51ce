import { normalizeSearchText } from '@remembrance/content/text/normalize';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';
import { minutesInDay } from 'date-fns/constants';

import { addCivilDays, toEpochDay, type CivilDate } from '../calendar/civil-date';
import { toInstant } from '../calendar/local-time';
import { SNAPSHOT_DAY_COUNT } from './widget-snapshot';

/** Each limit is about two lines of a widget that is four cells wide. Diacritics take no width. */
const MAX_UNVOWELLED_TEXT_LENGTH = 70;
const MAX_MEANING_LENGTH = 100;
const ADHKAR_PER_DAY = 4;

/** True for an undisputed, cited supplication that a widget can show whole at a readable size. */
export function isWidgetDhikr(dhikr: HadithDhikr, meaning: string): boolean {
  return (
    dhikr.dispute === undefined &&
    dhikr.sources.every(({ collection }) => collection !== 'hisn-al-muslim') &&
    meaning.length <= MAX_MEANING_LENGTH &&
    normalizeSearchText(dhikr.text).length <= MAX_UNVOWELLED_TEXT_LENGTH
  );
}

/** Rotates through `adhkar` by date and hour alone, so rewriting a snapshot does not change the current one. */
export function scheduleWidgetAdhkar(
  adhkar: HadithDhikr[],
  firstDate: CivilDate,
  timeZone: string,
): { startTimestamp: number; dhikr: HadithDhikr }[] {
  const firstSlotIndex = toEpochDay(firstDate) * ADHKAR_PER_DAY;
  return Array.from({ length: SNAPSHOT_DAY_COUNT * ADHKAR_PER_DAY }, (_, slotOffset) => {
    const dhikr = adhkar[(firstSlotIndex + slotOffset) % adhkar.length];
    if (dhikr === undefined) throw new RangeError('adhkar must not be empty');
    const date = addCivilDays(firstDate, Math.floor(slotOffset / ADHKAR_PER_DAY));
    const minuteOfDay = (slotOffset % ADHKAR_PER_DAY) * (minutesInDay / ADHKAR_PER_DAY);
    return { startTimestamp: toInstant(date, minuteOfDay, timeZone).getTime(), dhikr };
  });
}
