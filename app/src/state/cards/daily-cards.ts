import { getPoolCard } from '@remembrance/content/cards/card-pools';
import { CARD_KINDS, type Card, type CardKind } from '@remembrance/content/types/cards';
import { daysInWeek } from 'date-fns/constants';
import { atom } from 'jotai/vanilla';

import { FRIDAY, getWeekday, toEpochDay, type CivilDate } from '../../domain/calendar/civil-date';
import { chooseFeaturedKind } from '../../domain/cards/featured-kind';
import { createAtomFamily } from '../core/atom-family';
import { todayAtom } from '../prayer/today';
import { feedCards } from './daily-feed';

/** Each pool advances by one card a day, and the Friday greetings by one a week. */
export function getBundledCard(date: CivilDate, kind: CardKind): Card {
  const epochDay = toEpochDay(date);
  return kind === 'status' && getWeekday(date) === FRIDAY
    ? getPoolCard('friday', Math.floor(epochDay / daysInWeek))
    : getPoolCard(kind, epochDay);
}

const todayFeedCardsAtom = atom((get) => get(feedCards.getRecordAtom(get(todayAtom))) ?? []);

const getTodayCardAtom = createAtomFamily((kind: CardKind) =>
  atom(
    (get) =>
      get(todayFeedCardsAtom).find((card) => card.kind === kind) ?? getBundledCard(get(todayAtom), kind),
  ),
);

export const todayCardsAtom = atom((get) => CARD_KINDS.map((kind) => get(getTodayCardAtom(kind))));

/** The card on Home. */
export const featuredCardAtom = atom((get) => {
  const feedKinds = get(todayFeedCardsAtom).map(({ kind }) => kind);
  return get(getTodayCardAtom(chooseFeaturedKind(get(todayAtom), feedKinds)));
});
