import type { CardKind } from '@remembrance/content/types/cards';

import { FRIDAY, getWeekday, type CivilDate } from '../calendar/civil-date';

/** From Sunday to Saturday. */
const KINDS_BY_WEEKDAY: CardKind[] = ['dua', 'dhikr', 'verse', 'status', 'dua', 'status', 'verse'];

/** Returns the kind of card that Home shows on `date`. Except on Friday, a card of the feed comes first. */
export function chooseFeaturedKind(date: CivilDate, feedKinds: CardKind[]): CardKind {
  const weekday = getWeekday(date);
  const kind = KINDS_BY_WEEKDAY[weekday] ?? 'verse';
  return weekday === FRIDAY || feedKinds.includes(kind) ? kind : (feedKinds[0] ?? kind);
}
